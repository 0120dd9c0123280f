const [expoIgnorePattern, ...otherIgnorePatterns] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

const serverProject = require('./functions/jest.config');

function toRoots(directories) {
  return directories.map((directory) => `<rootDir>/${directory}`);
}

const logicProject = {
  ...serverProject,
  rootDir: '.',
  displayName: 'logic',
  roots: toRoots(['constants', 'content', 'domain', 'locales', 'packages', 'stores']),
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: toRoots(['app', 'components', 'hooks', 'services', 'tests/acceptance']),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.js'],
  moduleNameMapper: {
    '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  transformIgnorePatterns: [
    expoIgnorePattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|'),
    ...otherIgnorePatterns,
  ],
}));

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [logicProject, '<rootDir>/functions/jest.config.js', ...platformProjects],
};

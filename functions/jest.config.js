module.exports = {
  displayName: 'server',
  rootDir: '..',
  testEnvironment: 'node',
  roots: ['<rootDir>/functions/src', '<rootDir>/dev/functions', '<rootDir>/scripts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/functions/dist'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

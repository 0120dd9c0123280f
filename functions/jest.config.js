const ESM_ONLY_PACKAGES = [
  '@audio',
  '@echogarden',
  'fast-check',
  'is-network-error',
  'jose',
  'p-retry',
  'pitchy',
];

module.exports = {
  displayName: 'server',
  rootDir: '..',
  testEnvironment: 'node',
  roots: ['<rootDir>/functions/src', '<rootDir>/dev/functions', '<rootDir>/scripts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/functions/dist'],
  // Reading a global through Jest's sandbox is slow in the signal processing loops.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    '/node_modules/.+\\.js$': '<rootDir>/functions/jestEsmTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(.+/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

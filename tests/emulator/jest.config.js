const { transform, transformIgnorePatterns } = require('../../functions/jest.config');

module.exports = {
  displayName: 'emulator',
  rootDir: '../..',
  roots: ['<rootDir>/tests/emulator'],
  modulePathIgnorePatterns: ['<rootDir>/tests/emulator/dist'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  // The test files share the emulators' data and the loopback servers' ports.
  maxWorkers: 1,
  transform,
  transformIgnorePatterns,
};

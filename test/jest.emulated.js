module.exports = {
  ...require('./jest.base'),
  globalSetup: '<rootDir>/test/emulators/jestSetup.js',
  globalTeardown: '<rootDir>/test/emulators/jestTeardown.js',
  testTimeout: 90_000,
};

module.exports = {
  ...require('./jest.base'),
  roots: ['core', 'lib', 'locales', 'components', 'functions/src', 'dev', 'test/unit'].map(
    (folder) => `<rootDir>/${folder}`,
  ),
  testTimeout: 60_000,
};

const baseConfig = require('./jest.base');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@shopify/flash-list',
  'standard-navigation',
  'uniwind',
  'culori',
  'jsbarcode',
  'd3-',
];

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: baseConfig.rootDir,
  roots: ['<rootDir>/test/native'],
  moduleNameMapper: baseConfig.moduleNameMapper,
  setupFiles: ['<rootDir>/test/native/mocks.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

module.exports = {
  rootDir: baseConfig.rootDir,
  testTimeout: 600_000,
  projects: [
    { ...baseConfig, displayName: 'release', roots: ['<rootDir>/test/bundles'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

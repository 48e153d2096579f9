const release = require('../app.config');

module.exports = {
  ...release,
  slug: 'quotino-dev',
  platforms: [...release.platforms, 'web'],
  ios: { ...release.ios, bundleIdentifier: `${release.ios.bundleIdentifier}.dev` },
  android: { ...release.android, package: `${release.android.package}.dev` },
  web: { output: 'single', favicon: release.icon },
};

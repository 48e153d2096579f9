const { version } = require('./package.json');
const permissions = require('./locales/permissions.json');

const APP_ID = 'app.quotino';
const PURPLE = '#4A1570';

/** Firebase's e-mail links reach the app through this domain. */
const linkDomain = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Quotino',
  slug: 'quotino',
  scheme: 'quotino',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  locales: Object.fromEntries(Object.entries(permissions).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkDomain ? [`applinks:${linkDomain}`] : [],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // The storage key never leaves the phone, so a backup of the data could not be opened.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/mark.png'),
      monochromeImage: require.resolve('./assets/mark.png'),
      backgroundColor: PURPLE,
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_MEDIA_IMAGES',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkDomain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkDomain, pathPrefix: '/__/auth/links' }],
          },
        ]
      : [],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    // Every translation is left-to-right. By default, a right-to-left system language would mirror the layout.
    ['expo-localization', { supportedLocales: Object.keys(permissions), supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: permissions.en.NSFaceIDUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: permissions.en.NSFaceIDUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: permissions.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissions.en.NSPhotoLibraryUsageDescription,
        cameraPermission: permissions.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: require.resolve('./assets/notification.png'), color: PURPLE }],
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/mark.png'), imageWidth: 220, backgroundColor: PURPLE },
    ],
    [require.resolve('./plugins/withStorageSize'), { megabytes: 512 }],
    require.resolve('./plugins/withoutMessagingAutoStart'),
  ],
};

import { Platform } from 'react-native';

/** The store that sells Pro on this platform. */
export const APP_STORE =
  Platform.OS === 'ios'
    ? { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' }
    : { name: 'Google Play', subscriptionsUrl: 'https://play.google.com/store/account/subscriptions' };

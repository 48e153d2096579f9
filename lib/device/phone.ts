import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { DeviceServices } from '@/lib/services';
import { phoneBiometrics } from './biometrics';
import { phoneDisplay } from './display';
import { phoneFiles } from './files';
import { phoneNotifier } from './notifier';
import { phonePresence } from './presence';
import { phoneSharing } from './sharing';

const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneServices: DeviceServices = {
  storage: AsyncStorage,
  secrets: {
    get: (name) => getItemAsync(name, KEYCHAIN),
    set: (name, value) => setItemAsync(name, value, KEYCHAIN),
  },
  presence: phonePresence,
  files: phoneFiles,
  sharing: phoneSharing,
  display: phoneDisplay,
  biometrics: phoneBiometrics,
  notifier: phoneNotifier,
  openUrl: openURL,
};

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface Biometrics {
  /** Whether the device has a face, fingerprint or passcode enrolled. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, which falls back to the device passcode, and returns whether it succeeded. */
  authenticate(prompt: string): Promise<boolean>;
  /** Hides the app's content from the app switcher, whose snapshot can be taken before JavaScript renders. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export const phoneBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Sets Android's FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};

import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { inTurn } from '@/lib/inTurn';

export interface Display {
  /** While enabled, the screen is at maximum brightness and does not sleep. Never rejects. */
  setCheckoutMode(isEnabled: boolean): Promise<void>;
}

const KEEP_AWAKE_TAG = 'checkout';
const runSerially = inTurn();
/** The brightness before checkout mode, or null while the mode is disabled. */
let previousBrightness: number | null = null;

async function enableCheckoutMode(): Promise<void> {
  previousBrightness ??= await getBrightnessAsync();
  await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
}

async function disableCheckoutMode(): Promise<void> {
  if (previousBrightness === null) return;
  const brightness = previousBrightness;
  previousBrightness = null;
  await Promise.all([
    // On Android, any explicit value remains a window override that disables adaptive brightness.
    Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(brightness),
    deactivateKeepAwake(KEEP_AWAKE_TAG),
  ]);
}

export const phoneDisplay: Display = {
  // Serialised, so that maximum brightness is never read as the value to restore. Errors are ignored: Android
  // rejects these calls once the activity is destroyed, and the code is still visible without them.
  setCheckoutMode: (isEnabled) =>
    runSerially(isEnabled ? enableCheckoutMode : disableCheckoutMode).catch(() => undefined),
};

import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

export interface Display {
  /** Turns the screen to full brightness, and resolves to the way back. */
  brighten(): Promise<() => Promise<void>>;
}

export const phoneDisplay: Display = {
  async brighten() {
    const before = await getBrightnessAsync();
    await setBrightnessAsync(1);
    return () => setBrightnessAsync(before);
  },
};

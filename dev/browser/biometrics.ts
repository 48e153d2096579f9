import type { Biometrics } from '@/lib/device/biometrics';

/** `confirm` blocks rendering, so the lock screen gets this long to paint first. */
const PROMPT_DELAY_MS = 200;

/** A `confirm` dialog stands in for the system prompt: OK authenticates and Cancel fails. */
export const browserBiometrics = (): Biometrics => ({
  isAvailable: async () => true,
  authenticate: (prompt) =>
    new Promise((resolve) => setTimeout(() => resolve(confirm(prompt)), PROMPT_DELAY_MS)),
  // A browser has no app switcher.
  setAppSwitcherProtection: async () => undefined,
});

import { createStore } from 'zustand/vanilla';
import { firstPreferences } from '@/lib/app/preferences';
import { phoneServices } from '@/lib/device/phone';
import { createVault } from '@/lib/storage/vault';
import { createMemoryStorage, IDENTITY_CIPHER } from '@/test/support/memoryDevice';
import { createMemoryFiles } from '@/test/support/receiptFiles';

export const services = {
  ...phoneServices,
  files: createMemoryFiles(),
  operator: { name: 'Example Ltd', address: '1 Example Street, Milan, Italy', email: 'privacy@example.com' },
  firebase: { options: {}, linkOrigin: 'https://example.com' },
};

/** Creates the value of `RuntimeContext` for `identityState`, with the phone's services and no Firebase. */
export const createRuntime = (identityState) => ({
  services,
  firebase: { auth: { currentUser: null } },
  deviceVault: createVault(createMemoryStorage(), IDENTITY_CIPHER, 'device'),
  preferences: createStore(() => ({ ...firstPreferences('en'), onboardingDone: true })),
  identity: { store: createStore(() => identityState) },
});

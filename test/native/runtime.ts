import { createStore } from 'zustand/vanilla';
import { newId, type Person } from '@/dev/scenario/person';
import { firstPreferences } from '@/lib/app/preferences';
import { systemClock } from '@/lib/clock';
import { phoneServices } from '@/lib/device/phone';
import { openEngine } from '@/lib/session/engine';
import { openSession } from '@/lib/session/session';
import { createVault } from '@/lib/storage/vault';
import type { MemoryDatabase } from '@/test/support/memoryDatabase';
import { createMemoryStorage, IDENTITY_CIPHER, IDLE_PRESENCE } from '@/test/support/memoryDevice';
import { createSimulatedRemote } from '@/test/unit/simulation/remote';

const clock = { ...systemClock, after: () => () => {} };
const faultFreeScheduler = {
  clock,
  shouldFail: () => false,
  addTask: (task) => Promise.resolve().then(task),
};

const services = {
  ...phoneServices,
  files: { list: async () => [], read: async () => null },
  operator: { name: 'Example Ltd', address: '1 Example Street, Milan, Italy', email: 'privacy@example.com' },
  firebase: { options: {}, linkOrigin: 'https://example.com' },
};

const createMemoryVault = () => createVault(createMemoryStorage(), IDENTITY_CIPHER, 'test');

export async function openMemorySession(database: MemoryDatabase, person: Person) {
  const network = { connected: true, requestTimes: [], readPaths: [] };
  const engine = await openEngine({
    userId: person.userId,
    remote: createSimulatedRemote(faultFreeScheduler, database, person, network),
    vault: createMemoryVault(),
    presence: IDLE_PRESENCE,
    clock,
    newId,
  });
  return openSession({ engine, services, cipher: IDENTITY_CIPHER });
}

/** Creates the value of `RuntimeContext` for `identityState`, with the phone's services and no Firebase. */
export const createRuntime = (identityState) => ({
  services,
  firebase: { auth: { currentUser: null } },
  deviceVault: createMemoryVault(),
  preferences: createStore(() => ({ ...firstPreferences('en'), onboardingDone: true })),
  identity: { store: createStore(() => identityState) },
});

import { newId, type Person } from '@/dev/scenario/person';
import { systemClock } from '@/lib/clock';
import { openEngine } from '@/lib/session/engine';
import { openSession } from '@/lib/session/session';
import { createVault } from '@/lib/storage/vault';
import { createSimulatedRemote } from '../unit/simulation/remote';
import { createMemoryStorage, IDENTITY_CIPHER, IDLE_PRESENCE } from './memoryDevice';

/** Opens a session of `person`, with every feature store, on the memory `world`. Its timers never fire. */
export async function openMemorySession(
  world,
  person: Person,
  { services, storage = createMemoryStorage(), cipher = IDENTITY_CIPHER, connected = true },
) {
  const clock = { ...systemClock, now: world.server.now, after: () => () => {} };
  const scheduler = { clock, shouldFail: () => false, addTask: (task) => Promise.resolve().then(task) };
  const network = { connected, requestTimes: [], readPaths: [] };
  const engine = await openEngine({
    userId: person.userId,
    remote: createSimulatedRemote(scheduler, world.database, person, network),
    vault: createVault(storage, cipher, `accounts/${person.userId}`),
    presence: IDLE_PRESENCE,
    clock,
    newId,
  });
  return openSession({ engine, services, cipher });
}

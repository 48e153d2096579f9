import { World } from '@/dev/scenario/world';
import { createServer } from '@/functions/src/server';
import { MemoryDatabase } from './memoryDatabase';

/** Creates a scenario `World` that runs the real request handlers on an in-memory database. */
export function createMemoryWorld(services = {}) {
  const database = new MemoryDatabase();
  const server = createServer({
    db: database,
    auth: { getUsers: async (users) => ({ users }), deleteUser: async () => {} },
    keyring: () => new Map([[1, Buffer.alloc(32, 1)]]),
    now: Date.now,
    logError(_message, error) {
      throw error;
    },
    ...services,
  });
  const world = new World({ server, createLogin: async () => {}, close: async () => {} });
  return Object.assign(world, { database });
}

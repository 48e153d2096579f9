import { openWorld } from '@/dev/scenario/emulated';
import { newId } from '@/dev/scenario/person';
import { demandingIndexes } from './indexes';

/** A world for one test file, in a project of its own, where no trigger fires. `services` replace the server's. */
export function testWorld(services = {}) {
  const world = openWorld(`demo-${newId().slice(0, 12)}`, (server) => ({
    ...server,
    db: demandingIndexes(server.db),
    ...services,
  }));
  afterAll(() => world.close());
  return world;
}

export const refusal = (code, gate?) => ({ ok: false, error: gate ? { code, gate } : { code } });

import { createMemoryWorld } from '@/test/support/memoryWorld';
import { SimulatedDevice } from './device';
import { Scheduler } from './scheduler';

/** Creates a group of two Pro accounts and one external person, and three devices that are not running yet. */
export async function createSimulation(seed = 1) {
  const scheduler = new Scheduler(seed);
  const world = createMemoryWorld({ now: scheduler.clock.now });
  const ada = await world.person('Ada', { pro: true });
  const ben = await world.person('Ben', { pro: true });
  const group = await world.group(ada, { members: [ben], externals: ['Cy'] });
  const devices = [
    new SimulatedDevice('adaPhone', ada, scheduler, world.database),
    new SimulatedDevice('adaTablet', ada, scheduler, world.database),
    new SimulatedDevice('benPhone', ben, scheduler, world.database),
  ];
  return { scheduler, world, ada, ben, group, devices };
}

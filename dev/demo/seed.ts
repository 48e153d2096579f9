import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';
import { openWorld } from '../scenario/emulated';
import { seedCards } from './cards';
import { seedGroups } from './groups';
import { seedPayouts } from './payouts';
import { seedReceipts } from './receipts';
import { seedSubscriptions } from './subscriptions';

/** Fills new emulators with made-up data, through the same commands that the app sends. */
export async function seedIfEmpty(ports: Ports): Promise<void> {
  const world = openWorld(PROJECT_ID);
  const triggers = (verb: string) =>
    fetch(`http://${LOOPBACK}:${ports.hub}/functions/${verb}BackgroundTriggers`, { method: 'PUT' });

  if ((await world.query({ collection: 'users', where: [], limit: 1 })).length === 0) {
    await triggers('disable');
    const demo = await seedGroups(world);
    for (const seed of [seedSubscriptions, seedPayouts, seedCards, seedReceipts]) await seed(demo);
    await triggers('enable');
  }
  await world.close();
}

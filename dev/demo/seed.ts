import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';
import { openWorld } from '../scenario/emulated';
import { seedCards } from './cards';
import { seedGroups } from './groups';
import { seedPayouts } from './payouts';
import { seedReceipts } from './receipts';
import { seedRecentActivity } from './recentActivity';
import { seedSubscriptions } from './subscriptions';

const FEATURE_SEEDERS = [seedSubscriptions, seedPayouts, seedCards, seedReceipts, seedRecentActivity];

/** Seeds the emulators on `ports` with fictional data, through the real command handlers, unless a user exists. */
export async function seedIfEmpty(ports: Ports): Promise<void> {
  const world = openWorld(PROJECT_ID);
  const switchTriggers = (action: 'enable' | 'disable') =>
    fetch(`http://${LOOPBACK}:${ports.hub}/functions/${action}BackgroundTriggers`, { method: 'PUT' });

  if ((await world.query({ collection: 'users', where: [], limit: 1 })).length === 0) {
    await switchTriggers('disable');
    const demo = await seedGroups(world);
    for (const seedFeature of FEATURE_SEEDERS) await seedFeature(demo);
    await switchTriggers('enable');
  }
  await world.close();
}

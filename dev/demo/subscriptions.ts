import { addDays } from '@/core/days/day';
import { nthDueDate } from '@/core/schedule/dueDates';
import { SubscriptionScenario } from '../scenario/subscriptions';
import type { Demo } from './groups';

/** Seeds a year of subscriptions, including two price rises, a paused one, and one service in two groups. */
export async function seedSubscriptions({ world, giulia, marco, lea, flat, trip }: Demo): Promise<void> {
  const today = world.today();
  const flatSubscriptions = new SubscriptionScenario(world, flat);
  /** Moves the clock `monthCount` months back from the day that is `dayOffset` days from today. */
  const travelBack = (monthCount: number, dayOffset: number) =>
    world.travelTo(nthDueDate(addDays(today, dayOffset), 'monthly', -monthCount));

  travelBack(11, 2);
  const netflix = await flatSubscriptions.add(giulia, {
    name: 'Netflix',
    amountMinor: 1299,
    among: [giulia, marco, lea],
  });
  travelBack(9, 5);
  const spotify = await flatSubscriptions.add(marco, { name: 'Spotify Family', amountMinor: 1800 });
  travelBack(7, 12);
  const dazn = await flatSubscriptions.add(giulia, {
    name: 'DAZN',
    amountMinor: 3499,
    among: [giulia, marco, 'Pablo'],
  });
  travelBack(5, -3);
  await flatSubscriptions.edit(giulia, netflix.id, { amountMinor: 1500 });
  travelBack(4, -7);
  await flatSubscriptions.add(lea, {
    name: 'Google One',
    amountMinor: 9600,
    cycle: 'yearly',
    among: [giulia, lea],
  });
  travelBack(2, -4);
  await flatSubscriptions.pause(giulia, dazn.id);

  world.travelTo(addDays(today, -3));
  await new SubscriptionScenario(world, trip).add(marco, {
    name: 'Netflix',
    amountMinor: 1398,
    among: [marco, giulia, 'Tom'],
  });
  await flatSubscriptions.edit(marco, spotify.id, { amountMinor: 2000 });

  world.travelTo(null);
  await flatSubscriptions.billDueCycles();
}

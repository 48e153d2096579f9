import { addDays, type Day } from '@/core/days/day';
import { nthDueDate } from '@/core/schedule/dueDates';
import { listUnbilledDays } from '@/core/subscriptions/state';
import { SubscriptionScenario } from '../scenario/subscriptions';
import type { Demo } from './groups';

/** Seeds a year of subscriptions, including two price rises, a paused one, and one service in two groups. */
export async function seedSubscriptions({ world, giulia, marco, lea, flat, trip }: Demo): Promise<void> {
  const today = world.today();
  const flatSubscriptions = new SubscriptionScenario(world, flat);
  const getPastDay = (monthsAgo: number, dayOffset: number) =>
    nthDueDate(addDays(today, dayOffset), 'monthly', -monthsAgo);

  /** Sets the clock to `day`, billing each earlier cycle on its own due day. */
  async function advanceToDay(day: Day) {
    const dueDays = (await flat.rows('subscriptions')).flatMap((row) => listUnbilledDays(row, day));
    for (const dueDay of dueDays.sort()) {
      world.travelTo(dueDay);
      await flatSubscriptions.billDueCycles();
    }
    world.travelTo(day);
  }

  await advanceToDay(getPastDay(11, 2));
  const netflix = await flatSubscriptions.add(giulia, {
    name: 'Netflix',
    amountMinor: 1299,
    among: [giulia, marco, lea],
  });
  await advanceToDay(getPastDay(9, 5));
  const spotify = await flatSubscriptions.add(marco, { name: 'Spotify Family', amountMinor: 1800 });
  await advanceToDay(getPastDay(7, 12));
  const dazn = await flatSubscriptions.add(giulia, {
    name: 'DAZN',
    amountMinor: 3499,
    among: [giulia, marco, 'Pablo'],
  });
  await advanceToDay(getPastDay(5, -3));
  await flatSubscriptions.edit(giulia, netflix.id, { amountMinor: 1500 });
  await advanceToDay(getPastDay(4, -7));
  await flatSubscriptions.add(lea, {
    name: 'Google One',
    amountMinor: 9600,
    cycle: 'yearly',
    among: [giulia, lea],
  });
  await advanceToDay(getPastDay(2, -4));
  await flatSubscriptions.pause(giulia, dazn.id);

  await advanceToDay(addDays(today, -3));
  await new SubscriptionScenario(world, trip).add(marco, {
    name: 'Netflix',
    amountMinor: 1398,
    among: [marco, giulia, 'Tom'],
  });
  await flatSubscriptions.edit(marco, spotify.id, { amountMinor: 2000 });

  await advanceToDay(today);
}

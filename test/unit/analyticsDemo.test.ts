import { resolveScope } from '@/core/analytics/scope';
import { buildInsights } from '@/core/analytics/tips/insights';
import { unique } from '@/core/collections';
import { monthOf } from '@/core/days/day';
import { newestFirst } from '@/core/ledger/order';
import { seedGroups } from '@/dev/demo/groups';
import { seedSubscriptions } from '@/dev/demo/subscriptions';
import { createMemoryWorld } from '../support/memoryWorld';

const readLedger = async (group, person) => ({
  group: await group.read(),
  me: { id: group.idOf(person) },
  expenses: (await group.rows('expenses')).sort(newestFirst),
  subscriptions: await group.rows('subscriptions'),
});

test.each(['2027-02-01', '2027-06-15', '2027-10-31'])(
  'the demo data yields every kind of tip on %s',
  async (today) => {
    const demo = await seedGroups(createMemoryWorld({ now: () => Date.parse(`${today}T12:00:00Z`) }));
    await seedSubscriptions(demo);
    const ledgers = await Promise.all([demo.flat, demo.trip].map((group) => readLedger(group, demo.giulia)));

    const { tips } = buildInsights(resolveScope(ledgers, { basis: 'group' }), monthOf(today), today);

    expect(unique(tips.map(({ kind }) => kind))).toEqual([
      'pace',
      'categorySpike',
      'smallPurchases',
      'duplicateService',
      'priceRise',
      'extraMember',
    ]);
  },
);

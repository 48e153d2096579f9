import { compare } from '@/core/collections';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { createMemoryWorld } from './memoryWorld';

/** Creates a group of Anna (creator), Ben and the external person Cleo, with the clock on `day`. */
export async function createSubscriptionWorld(day = '2030-01-10', world = createMemoryWorld()) {
  world.travelTo(day);
  const [anna, ben] = [await world.person('Anna'), await world.person('Ben')];
  const group = await world.group(anna, { members: [ben], externals: ['Cleo'] });
  const subscriptions = new SubscriptionScenario(world, group);
  const listExpenses = async () => (await group.rows('expenses')).sort((a, b) => compare(a.date, b.date));

  return {
    world,
    anna,
    ben,
    group,
    subscriptions,
    listExpenses,
    listBilledDays: async () => (await listExpenses()).map(({ date }) => date),
    async runBillingOn(billingDay) {
      world.travelTo(billingDay);
      await subscriptions.billDueCycles();
    },
    /** Sends `subscription.<action>` for the current version of `subscriptionId`. */
    async sendAction(person, action, subscriptionId, input = {}) {
      const { updatedAt: baseUpdatedAt } = await subscriptions.read(subscriptionId);
      return person.send({
        type: `subscription.${action}`,
        groupId: group.id,
        subscriptionId,
        baseUpdatedAt,
        ...input,
      });
    },
    /** Returns the group's data in the shape that screens receive. */
    readLedger: async (person) => ({
      group: await group.read(),
      me: { id: group.idOf(person) },
      subscriptions: await group.rows('subscriptions'),
      expenses: (await listExpenses()).reverse(),
    }),
  };
}

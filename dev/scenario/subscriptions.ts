import type { GroupCommand } from '@/core/ledger/commands';
import { getSubscriptionFields, type Subscription, type SubscriptionFields } from '@/core/model/subscription';
import { billDueSubscription } from '@/functions/src/subscriptions/billingJob';
import type { ScenarioGroup, Who } from './group';
import { newId, type Person } from './person';
import type { World } from './world';

export interface SubscriptionOptions extends Partial<SubscriptionFields> {
  /** Defaults to the owner. */
  payer?: Who;
  /** Defaults to everyone in the group. */
  among?: readonly Who[];
  backfill?: boolean;
}

/** Creates and changes the subscriptions of `group` through the real command handlers. */
export class SubscriptionScenario {
  constructor(
    private readonly world: World,
    private readonly group: ScenarioGroup,
  ) {}

  buildAddCommand(
    owner: Person,
    { payer = owner, among, backfill = true, ...fields }: SubscriptionOptions = {},
  ) {
    const { group, world } = this;
    return {
      type: 'subscription.add',
      groupId: group.id,
      subscriptionId: newId(),
      backfill,
      fields: {
        name: 'Netflix',
        amountMinor: 1500,
        cycle: 'monthly',
        startDate: world.today(),
        endDate: null,
        payerParticipantId: group.idOf(payer),
        participantIds: among?.map((who) => group.idOf(who)) ?? [...group.ids.values()],
        ...fields,
      },
    } satisfies GroupCommand;
  }

  async add(owner: Person, options?: SubscriptionOptions): Promise<Subscription> {
    const command = this.buildAddCommand(owner, options);
    await owner.run(command);
    return this.read(command.subscriptionId);
  }

  read(subscriptionId: string): Promise<Subscription> {
    return this.world.require<Subscription>(`subscriptions/${subscriptionId}`);
  }

  async edit(owner: Person, subscriptionId: string, patch: Partial<SubscriptionFields>): Promise<void> {
    const subscription = await this.read(subscriptionId);
    await owner.run<GroupCommand>({
      type: 'subscription.edit',
      groupId: this.group.id,
      subscriptionId,
      baseUpdatedAt: subscription.updatedAt,
      fields: { ...getSubscriptionFields(subscription), ...patch },
      backfill: true,
    });
  }

  async pause(owner: Person, subscriptionId: string): Promise<void> {
    const { groupId, updatedAt: baseUpdatedAt } = await this.read(subscriptionId);
    await owner.run<GroupCommand>({ type: 'subscription.pause', groupId, subscriptionId, baseUpdatedAt });
  }

  /** Runs the billing job's per-subscription step for this group only, on the world's clock. */
  async billDueCycles(): Promise<void> {
    for (const subscription of await this.group.rows('subscriptions'))
      await billDueSubscription(this.world.server, subscription);
  }
}

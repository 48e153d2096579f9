import type { Share } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import type { Subscription, SubscriptionFields } from '@/core/model/subscription';
import type { Cycle } from '@/core/schedule/dueDates';
import { equalShares, shareOf } from '@/core/split/shares';

type Roster = Pick<Group, 'people'>;
type Split = Pick<SubscriptionFields, 'amountMinor' | 'participantIds'>;

const CYCLES_PER_YEAR: Record<Cycle, number> = { weekly: 52, monthly: 12, yearly: 1 };

export const getYearlyCost = (amountMinor: number, cycle: Cycle): number =>
  amountMinor * CYCLES_PER_YEAR[cycle];

/** Returns the monthly average of `amountMinor` per `cycle`, rounded to a minor unit. */
export const getMonthlyCost = (amountMinor: number, cycle: Cycle): number =>
  Math.round(getYearlyCost(amountMinor, cycle) / 12);

/** Returns the equal shares of one cycle in the group's list order, which assigns the remainder. */
export function getCycleShares(group: Roster, { amountMinor, participantIds }: Split): Share[] {
  const selectedIds = new Set(participantIds);
  return equalShares(
    amountMinor,
    group.people.map(({ id }) => id).filter((id) => selectedIds.has(id)),
  );
}

/** Returns the share of `participantId` in one cycle, or undefined if they are not in `split`. */
export const getCycleShare = (group: Roster, split: Split, participantId: string): number | undefined =>
  shareOf({ shares: getCycleShares(group, split) }, participantId);

/** Monthly averages in minor units of `currency`. */
export interface MonthlyTotals {
  currency: string;
  totalMinor: number;
  shareMinor: number;
  /** The full price minus the member's share, over the subscriptions that the member takes part in. */
  savingMinor: number;
}

interface SubscriptionLedger {
  group: Pick<Group, 'people' | 'currency'>;
  me: { id: string };
  subscriptions: readonly Subscription[];
}

/** Returns one entry for each currency that has an active subscription in `ledgers`. */
export function getMonthlyTotals(ledgers: readonly SubscriptionLedger[]): MonthlyTotals[] {
  const totalsByCurrency = new Map<string, MonthlyTotals>();
  for (const { group, me, subscriptions } of ledgers) {
    const { currency } = group;
    for (const subscription of subscriptions.filter(({ active }) => active)) {
      const totals = totalsByCurrency.get(currency) ?? {
        currency,
        totalMinor: 0,
        shareMinor: 0,
        savingMinor: 0,
      };
      const monthlyCost = getMonthlyCost(subscription.amountMinor, subscription.cycle);
      const cycleShare = getCycleShare(group, subscription, me.id);
      totals.totalMinor += monthlyCost;
      if (cycleShare !== undefined) {
        const monthlyShare = getMonthlyCost(cycleShare, subscription.cycle);
        totals.shareMinor += monthlyShare;
        totals.savingMinor += monthlyCost - monthlyShare;
      }
      totalsByCurrency.set(currency, totals);
    }
  }
  return [...totalsByCurrency.values()];
}

export interface ParticipantCost {
  participantId: string;
  monthlyMinor: number;
  subscriptionNames: string[];
}

/** Returns the monthly cost of each person who takes part in an active subscription, in list order. */
export function getParticipantCosts(
  group: Roster,
  subscriptions: readonly Subscription[],
): ParticipantCost[] {
  const costs = new Map<string, ParticipantCost>();
  for (const subscription of subscriptions.filter(({ active }) => active)) {
    for (const { participantId, amountMinor } of getCycleShares(group, subscription)) {
      const cost = costs.get(participantId) ?? { participantId, monthlyMinor: 0, subscriptionNames: [] };
      cost.monthlyMinor += getMonthlyCost(amountMinor, subscription.cycle);
      cost.subscriptionNames.push(subscription.name);
      costs.set(participantId, cost);
    }
  }
  return group.people.flatMap(({ id }) => costs.get(id) ?? []);
}

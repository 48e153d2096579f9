import { compare } from '@/core/collections';
import type { Subscription } from '@/core/model/subscription';
import { foldText } from '@/core/text';
import { getYearlyCost } from './costs';

export const SORT_ORDERS = ['nextDue', 'cost', 'name', 'newest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const COMPARATORS: Record<SortOrder, (a: Subscription, b: Subscription) => number> = {
  nextDue: (a, b) => compare(a.nextDue, b.nextDue),
  cost: (a, b) => getYearlyCost(b.amountMinor, b.cycle) - getYearlyCost(a.amountMinor, a.cycle),
  name: (a, b) => compare(foldText(a.name), foldText(b.name)),
  newest: (a, b) => b.createdAt - a.createdAt,
};

/** Returns a sorted copy of `subscriptions`. Ties are ordered by name. */
export const sortSubscriptions = (subscriptions: readonly Subscription[], order: SortOrder): Subscription[] =>
  [...subscriptions].sort((a, b) => COMPARATORS[order](a, b) || COMPARATORS.name(a, b));

import { monthOf, type Day, type Month } from '@/core/days/day';
import type { Scope } from '../scope';
import { findCategorySpikes } from './categorySpike';
import { buildComparison } from './comparison';
import { findPace } from './pace';
import { findSmallPurchases } from './smallPurchases';
import { findDuplicateServices, findExtraMemberSaving, findPriceRises } from './subscriptions';
import type { Tip } from './types';

export interface Insights {
  tips: Tip[];
  /** False if too few earlier months exist for the tips that compare months. */
  hasBaseline: boolean;
}

/** Subscription tips describe the present, so only the current month has them. A future month has no tips. */
export function buildInsights(scope: Scope, month: Month, today: Day): Insights {
  const comparison = buildComparison(scope, month, today);
  const hasBaseline = comparison !== undefined;
  if (month > monthOf(today)) return { tips: [], hasBaseline };

  const tips: Tip[] = comparison ? [...findPace(comparison), ...findCategorySpikes(comparison)] : [];
  tips.push(...findSmallPurchases(scope, month, today));
  if (month === monthOf(today))
    tips.push(
      ...findDuplicateServices(scope),
      ...findPriceRises(scope, today),
      ...findExtraMemberSaving(scope),
    );
  return { tips, hasBaseline };
}

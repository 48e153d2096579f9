import { sum } from '@/core/collections';
import { CATEGORIES, type Category } from '@/core/model/expense';
import { filterByCategory, sumSpending, type SpendingItem } from '../spending';
import { getMean } from '../statistics';
import type { Comparison } from './comparison';
import type { PaceTip } from './types';

/** Billed a fixed number of times a month, so paying early or late does not change the month's total. */
const RECURRING_CATEGORIES: readonly Category[] = ['rent', 'utilities', 'subscription'];
/** A total within this fraction of the mean counts as level. */
const LEVEL_TOLERANCE = 0.05;

function projectCategoryTotal({ selected, baseline }: Comparison, category: Category): number {
  const sumCategory = (items: SpendingItem[]) => sumSpending(filterByCategory(items, category));
  const spentMinor = sumCategory(selected.elapsed);
  const postdatedMinor = sumCategory(selected.remaining);
  const meanElapsedMinor = getMean(baseline.map(({ elapsed }) => sumCategory(elapsed)));
  const meanRemainingMinor = getMean(baseline.map(({ remaining }) => sumCategory(remaining)));
  return RECURRING_CATEGORIES.includes(category)
    ? Math.max(spentMinor + postdatedMinor, meanElapsedMinor + meanRemainingMinor)
    : spentMinor + Math.max(postdatedMinor, meanRemainingMinor);
}

function getDirection(totalMinor: number, averageMinor: number): PaceTip['direction'] {
  if (Math.abs(totalMinor - averageMinor) <= LEVEL_TOLERANCE * averageMinor) return 'level';
  return totalMinor > averageMinor ? 'above' : 'below';
}

/** Compares the month's total with the mean. A partial month is projected from the rest of earlier months. */
export function findPace(comparison: Comparison): PaceTip[] {
  const { period, isPartialMonth, selected, baseline } = comparison;
  const items = selected.elapsed;
  const averageMinor = getMean(
    baseline.map(({ elapsed, remaining }) => sumSpending(elapsed) + sumSpending(remaining)),
  );
  if (items.length === 0 || averageMinor <= 0) return [];
  const figureMinor = isPartialMonth
    ? sum(CATEGORIES.map((category) => projectCategoryTotal(comparison, category)))
    : sumSpending(items);
  const direction = getDirection(figureMinor, averageMinor);
  return [
    {
      kind: 'pace',
      id: 'pace',
      figureMinor,
      direction,
      averageMinor,
      monthCount: baseline.length,
      isPartialMonth,
      period,
      items,
    },
  ];
}

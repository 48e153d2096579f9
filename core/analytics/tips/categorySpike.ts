import { CATEGORIES, type Category } from '@/core/model/expense';
import { filterByCategory, sumSpending } from '../spending';
import { getMean, getUpperMedian } from '../statistics';
import type { Comparison } from './comparison';
import type { CategorySpikeTip } from './types';

const MIN_SPIKE_RATIO = 1.3;
/** The smallest excess to report, as a fraction of the baseline's spending in all categories. */
const MIN_EXCESS_FRACTION = 0.02;
const MAX_TIP_COUNT = 2;

/** Returns the categories furthest above their mean for the same days of earlier months. */
export function findCategorySpikes(comparison: Comparison): CategorySpikeTip[] {
  const { period, isPartialMonth, selected, baseline } = comparison;
  const minExcessMinor = MIN_EXCESS_FRACTION * getMean(baseline.map(({ elapsed }) => sumSpending(elapsed)));

  function findSpike(category: Category): CategorySpikeTip | undefined {
    const items = filterByCategory(selected.elapsed, category);
    const spentMinor = sumSpending(items);
    const earlierTotals = baseline.map(({ elapsed }) => sumSpending(filterByCategory(elapsed, category)));
    const averageMinor = getMean(earlierTotals);
    // The median rejects a regular bill that only sometimes falls before the cutoff day.
    const references = [averageMinor, getUpperMedian(earlierTotals)];
    const isSpike = references.every((amount) => amount > 0 && spentMinor >= MIN_SPIKE_RATIO * amount);
    const figureMinor = spentMinor - averageMinor;
    if (!isSpike || figureMinor < minExcessMinor) return undefined;
    return {
      kind: 'categorySpike',
      id: `categorySpike-${category}`,
      figureMinor,
      category,
      averageMinor,
      monthCount: baseline.length,
      isPartialMonth,
      period,
      items,
    };
  }

  return CATEGORIES.flatMap((category) => findSpike(category) ?? [])
    .sort((a, b) => b.figureMinor - a.figureMinor)
    .slice(0, MAX_TIP_COUNT);
}

import type { StorePlan } from './billing';

const MONTHS_PER_YEAR = 12;

/** Returns the monthly cost of `yearlyPlan` in minor units, rounded up so that it is never understated. */
export const getMonthlyEquivalent = (yearlyPlan: StorePlan): number =>
  Math.ceil(yearlyPlan.priceMinor / MONTHS_PER_YEAR);

/**
 * Returns the percentage that `plan` saves against a year of the monthly plan in `plans`, or 0 if it saves
 * nothing. It is rounded down so that it is never overstated.
 */
export function getSavingPercent(plan: StorePlan, plans: readonly StorePlan[]): number {
  const monthlyPlan = plans.find(
    ({ period, currency }) => period === 'monthly' && currency === plan.currency,
  );
  if (plan.period !== 'yearly' || !monthlyPlan) return 0;
  const yearTotalMinor = monthlyPlan.priceMinor * MONTHS_PER_YEAR;
  const savingMinor = yearTotalMinor - plan.priceMinor;
  return savingMinor > 0 ? Math.floor((100 * savingMinor) / yearTotalMinor) : 0;
}

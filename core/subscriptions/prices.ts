import { addDays, type Day } from '@/core/days/day';
import type { BillingState, Price, Rate, Subscription } from '@/core/model/subscription';
import { getYearlyCost } from './costs';

/** How many days a price change stays announced after its first due day. */
const PRICE_NOTICE_DAYS = 14;

export interface PriceChange {
  previous: Price;
  latest: Price;
}

export const isSameRate = (a: Rate, b: Rate): boolean =>
  a.amountMinor === b.amountMinor && a.cycle === b.cycle;

/** Returns the yearly cost of `latest` minus that of `previous`, in minor units. */
export const getYearlyDifference = (previous: Rate, latest: Rate): number =>
  getYearlyCost(latest.amountMinor, latest.cycle) - getYearlyCost(previous.amountMinor, previous.cycle);

/** Returns the price that applies from `nextDue`. */
export const getNextPrice = ({ nextDue, amountMinor, cycle }: Rate & BillingState): Price => ({
  from: nextDue,
  amountMinor,
  cycle,
});

/** Keeps the prices that were billed. A price that was not billed yet is replaced, and follows `nextDue`. */
export function buildPriceHistory(before: Subscription, after: Subscription): Price[] {
  const billedPrices = before.prices.filter(({ from }) => from < before.nextDue);
  const lastBilledPrice = billedPrices.at(-1);
  if (lastBilledPrice && isSameRate(lastBilledPrice, after)) return billedPrices;
  return [...billedPrices, getNextPrice(after)];
}

/** Returns the most recent price change, or undefined if the price never changed. */
export function getLatestPriceChange({ prices }: Pick<Subscription, 'prices'>): PriceChange | undefined {
  const [previous, latest] = [prices.at(-2), prices.at(-1)];
  return previous && latest && { previous, latest };
}

/** Returns the price change of an active subscription while it is upcoming or recent, or undefined. */
export function getAnnouncedPriceChange(subscription: Subscription, today: Day): PriceChange | undefined {
  const change = getLatestPriceChange(subscription);
  if (!subscription.active || !change) return undefined;
  return today <= addDays(change.latest.from, PRICE_NOTICE_DAYS) ? change : undefined;
}

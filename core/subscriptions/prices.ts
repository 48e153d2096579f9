import { addDays, type Day } from '@/core/days/day';
import type { Subscription } from '@/core/model/subscription';

/** How many days a price change stays announced after its first due day. */
const PRICE_NOTICE_DAYS = 14;

export interface PriceChange {
  /** The first due day at `newMinor`. */
  from: Day;
  oldMinor: number;
  newMinor: number;
}

/** Returns the most recent price change, or undefined if the price never changed. */
export function getLatestPriceChange({ prices }: Pick<Subscription, 'prices'>): PriceChange | undefined {
  const [previous, latest] = [prices.at(-2), prices.at(-1)];
  if (!previous || !latest) return undefined;
  return { from: latest.from, oldMinor: previous.amountMinor, newMinor: latest.amountMinor };
}

/** Returns the price change of an active subscription while it is upcoming or recent, or undefined. */
export function getAnnouncedPriceChange(subscription: Subscription, today: Day): PriceChange | undefined {
  const change = getLatestPriceChange(subscription);
  return subscription.active && change && today <= addDays(change.from, PRICE_NOTICE_DAYS)
    ? change
    : undefined;
}

import { addDays, monthOf, type Day, type Month } from '@/core/days/day';
import { decimalsOf } from '@/core/money/currency';
import { getYearlyCost } from '@/core/subscriptions/costs';
import type { Scope } from '../scope';
import { getMonthPeriod, listSpending, sumSpending } from '../spending';
import type { SmallPurchasesTip } from './types';

const MIN_PURCHASE_COUNT = 5;
const TRAILING_DAY_COUNT = 30;

/** The largest small purchase, in major units. These are orders of magnitude, not exchange rates. */
const DEFAULT_THRESHOLD = 10;
const THRESHOLDS: readonly { amount: number; currencies: readonly string[] }[] = [
  { amount: 50, currencies: ['AED', 'BRL', 'CNY', 'ILS', 'MYR', 'PEN', 'PLN', 'QAR', 'RON', 'SAR'] },
  { amount: 100, currencies: ['DKK', 'HKD', 'MAD', 'NOK', 'SEK'] },
  { amount: 250, currencies: ['CZK', 'EGP', 'MXN', 'THB', 'TRY', 'TWD', 'UAH', 'UYU', 'ZAR'] },
  { amount: 500, currencies: ['DOP', 'INR', 'MKD', 'PHP', 'RUB'] },
  { amount: 1000, currencies: ['ALL', 'BDT', 'DZD', 'ISK', 'JPY', 'KES', 'LKR', 'NPR', 'PKR', 'RSD'] },
  { amount: 5000, currencies: ['AMD', 'CRC', 'HUF', 'KZT', 'NGN', 'XAF', 'XOF'] },
  { amount: 10_000, currencies: ['ARS', 'CLP', 'COP', 'KRW', 'TZS', 'UGX'] },
  { amount: 100_000, currencies: ['IDR', 'LAK', 'PYG', 'UZS', 'VND'] },
];

function getThresholdMinor(currency: string): number {
  const threshold = THRESHOLDS.find(({ currencies }) => currencies.includes(currency));
  return (threshold?.amount ?? DEFAULT_THRESHOLD) * 10 ** decimalsOf(currency);
}

/** Sums the small purchases of `month`, or of the last 30 days if `month` is the current one. */
export function findSmallPurchases(scope: Scope, month: Month, today: Day): SmallPurchasesTip[] {
  const period =
    month === monthOf(today)
      ? { from: addDays(today, 1 - TRAILING_DAY_COUNT), to: today }
      : getMonthPeriod(month);
  const thresholdMinor = getThresholdMinor(scope.currency);
  const items = listSpending(scope, period).filter(
    ({ expense }) => expense.amountMinor <= thresholdMinor && !expense.refund && !expense.subscriptionId,
  );
  if (items.length < MIN_PURCHASE_COUNT) return [];
  const figureMinor = sumSpending(items);
  const yearlyMinor = getYearlyCost(figureMinor, 'monthly');
  return [
    { kind: 'smallPurchases', id: 'smallPurchases', figureMinor, thresholdMinor, yearlyMinor, period, items },
  ];
}

import { getLocales } from 'expo-localization';
import { isCurrency } from '@/core/money/currency';

/** Returns the ISO 4217 code of the device region's currency, or `EUR` if the region has no supported currency. */
export function getRegionCurrency(): string {
  const { currencyCode } = getLocales()[0];
  return currencyCode && isCurrency(currencyCode) ? currencyCode : 'EUR';
}

import { CURRENCIES, decimalsOf, isCurrency, symbolOf } from '@/core/money/currency';
import { ImportException } from '../errors';
import type { SpliitFile } from './schema';

/** Spliit stores these in major units, although ISO 4217 gives them two decimals. */
const MAJOR_UNIT_CURRENCIES = ['COP', 'HUF', 'IDR'];
const CUSTOM_CURRENCY_DECIMALS = 2;
const DEFAULT_CURRENCY = 'EUR';

export interface SpliitCurrency {
  code: string;
  /** The number of decimals in the file's amounts. */
  fileDecimals: number;
  isAssumed: boolean;
}

/** `selectedCode` applies only if `file` has no currency code. Without either, the symbol decides. */
export function resolveCurrency(
  { currencyCode, currency }: SpliitFile,
  selectedCode?: string,
): SpliitCurrency {
  const symbol = currency?.trim().toUpperCase();
  const symbolMatch = CURRENCIES.find(({ code }) => code === symbol || symbolOf(code) === symbol);
  const code = currencyCode || (selectedCode ?? symbolMatch?.code ?? DEFAULT_CURRENCY);
  if (!isCurrency(code)) throw new ImportException('unsupportedCurrency', undefined, code);

  if (!currencyCode) return { code, fileDecimals: CUSTOM_CURRENCY_DECIMALS, isAssumed: true };
  return {
    code,
    fileDecimals: MAJOR_UNIT_CURRENCIES.includes(code) ? 0 : decimalsOf(code),
    isAssumed: false,
  };
}

/** Converts an amount of the file to minor units. The result is fractional if the currency has too few decimals. */
export const convertToMinorUnits = (amount: number, { code, fileDecimals }: SpliitCurrency): number =>
  (amount * 10 ** decimalsOf(code)) / 10 ** fileDecimals;

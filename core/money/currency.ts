import { data } from 'currency-codes';

/** ISO 4217 codes that nobody pays a bill in: metals, funds, bond units and test codes. */
const NOT_MONEY = /^(X(?!AF|OF|PF|CD|CG)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const SYMBOLS: Record<string, string> = {
  EUR: '€',
  GBP: '£',
  USD: '$',
  JPY: '¥',
  INR: '₹',
  KRW: '₩',
  ILS: '₪',
  VND: '₫',
  BRL: 'R$',
  AUD: 'A$',
  CAD: 'CA$',
  MXN: 'MX$',
  NZD: 'NZ$',
};

export interface Currency {
  code: string;
  decimals: 0 | 2;
}

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, digits }) => ({ code, decimals: digits === 0 ? 0 : 2 }));

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const isCurrency = (code: string): boolean => byCode.has(code);
export const decimalsOf = (code: string): 0 | 2 => byCode.get(code)?.decimals ?? 2;
export const symbolOf = (code: string): string => SYMBOLS[code] ?? code;

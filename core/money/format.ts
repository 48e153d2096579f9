import { toLocale, type Locale } from '@/core/locale';
import { decimalsOf, symbolOf } from './currency';

const NO_BREAK = '\u00a0';

// Written out because `Intl` differs between Hermes, browsers and Node.
const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  it: { group: '.', decimal: ',' },
  fr: { group: NO_BREAK, decimal: ',' },
  es: { group: '.', decimal: ',' },
};

export const decimalSeparator = (locale: string): string => SEPARATORS[toLocale(locale)].decimal;

function digitsOf(minor: number, currency: string, group: string, decimal: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const cut = digits.length - decimals;
  const whole = digits.slice(0, cut).replace(/\B(?=(\d{3})+$)/g, group);
  return decimals === 0 ? whole : whole + decimal + digits.slice(cut);
}

/** `€1,234.50` in English, `1.234,50 €` in Italian. */
export function formatAmount(minor: number, currency: string, locale: string): string {
  const language = toLocale(locale);
  const { group, decimal } = SEPARATORS[language];
  const digits = digitsOf(minor, currency, group, decimal);
  const symbol = symbolOf(currency);
  const sign = minor < 0 ? '−' : '';
  if (language !== 'en') return sign + digits + NO_BREAK + symbol;
  return sign + symbol + (symbol === currency ? NO_BREAK : '') + digits;
}

/** A balance: `+€6.66`, `−€3.33`, `€0.00`. */
export const formatSigned = (minor: number, currency: string, locale: string): string =>
  (minor > 0 ? '+' : '') + formatAmount(minor, currency, locale);

/** The bare number for a form field, link or file: `1234,50`, `-0.50`. */
export const formatPlain = (minor: number, currency: string, locale: string): string =>
  (minor < 0 ? '-' : '') + digitsOf(minor, currency, '', decimalSeparator(locale));

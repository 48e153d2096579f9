import { LIMITS } from '@/core/limits';
import { fail, ok, type Result } from '@/core/result';
import { decimalsOf, symbolOf } from './currency';

export type AmountError = 'empty' | 'notANumber' | 'negative' | 'zero' | 'tooManyDecimals' | 'tooLarge';

/** Reads a typed or pasted amount into minor units. The last `,` or `.` is the decimal separator. */
export function parseAmount(text: string, currency: string): Result<number, AmountError> {
  const bare = withoutCurrency(text.replace(/[\s\u200b-\u200f'’]/g, '').toUpperCase(), currency);
  if (bare === '') return fail('empty');
  if (/^[-−–]/.test(bare)) return fail('negative');
  if (!/^[\d.,]+$/.test(bare) || !/\d/.test(bare)) return fail('notANumber');

  const decimals = decimalsOf(currency);
  const parts = bare.split(/[.,]/);
  const endsInGroup = decimals === 0 && parts.at(-1)?.length === 3;
  const fraction = parts.length > 1 && !endsInGroup ? (parts.pop() ?? '') : '';
  if (fraction.length > 2 || /[1-9]/.test(fraction.slice(decimals))) return fail('tooManyDecimals');

  const minor = Number(parts.join('') + fraction.padEnd(decimals, '0').slice(0, decimals));
  if (minor === 0) return fail('zero');
  return minor > LIMITS.amountMinor ? fail('tooLarge') : ok(minor);
}

function withoutCurrency(text: string, currency: string): string {
  for (const mark of [currency, symbolOf(currency)]) {
    if (text.startsWith(mark)) return text.slice(mark.length);
    if (text.endsWith(mark)) return text.slice(0, -mark.length);
  }
  return text;
}

import { LIMITS } from '@/core/limits';
import { parseAmount, type AmountError } from '@/core/money/parse';
import { fail, ok, type Result } from '@/core/result';

/** Also matches a lone separator, the first character of `.50`. */
const EMPTY_TERM = /^\s*[.,]?$/;

/**
 * Parses an amount or a sum of amounts (`12,50+8`) into minor units. Empty and zero terms add nothing, so the
 * text stays valid while the next term is being typed.
 */
export function parseSum(text: string, currency: string): Result<number, AmountError> {
  const terms = text.split('+').filter((term) => !EMPTY_TERM.test(term));
  if (terms.length === 0) return fail('empty');

  let totalMinor = 0;
  for (const term of terms) {
    const amount = parseAmount(term, currency);
    if (amount.ok) totalMinor += amount.value;
    else if (amount.error !== 'zero') return amount;
  }
  return checkAmountRange(totalMinor);
}

export function checkAmountRange(amountMinor: number): Result<number, 'zero' | 'tooLarge'> {
  if (amountMinor === 0) return fail('zero');
  return amountMinor > LIMITS.amountMinor ? fail('tooLarge') : ok(amountMinor);
}

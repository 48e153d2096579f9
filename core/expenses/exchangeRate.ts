import { decimalsOf } from '@/core/money/currency';
import { fail, ok, type Result } from '@/core/result';

/** A positive decimal with `.` as its separator: units of the target currency per unit of the source currency. */
export type Rate = string;
export type RateError = 'rateMissing' | 'rateInvalid';

/** A rate in the direction that a person states it. If `isInverted`, `value` is source units per target unit. */
export interface Quote {
  value: Rate;
  isInverted: boolean;
}

const INTEGER_DIGITS = 9;
const FRACTION_DIGITS = 10;
/** Rates are computed as integer multiples of 1 / `SCALE`. */
const SCALE = BigInt(10 ** FRACTION_DIGITS);

/** Rounds half up. */
const divideRounded = (dividend: bigint, divisor: bigint): bigint =>
  (2n * dividend + divisor) / (2n * divisor);

function scaleRate(rate: Rate): bigint {
  const [integer = '', fraction = ''] = rate.split('.');
  return BigInt(integer + fraction.padEnd(FRACTION_DIGITS, '0'));
}

function formatScaledRate(scaled: bigint): Rate {
  const fraction = String(scaled % SCALE).padStart(FRACTION_DIGITS, '0');
  return `${scaled / SCALE}.${fraction}`.replace(/\.?0+$/, '');
}

/** Returns 1 / `rate`, rounded to `fractionDigits`. */
function invertRate(rate: Rate, fractionDigits = FRACTION_DIGITS): Rate {
  const step = BigInt(10 ** (FRACTION_DIGITS - fractionDigits));
  return formatScaledRate(divideRounded(SCALE * SCALE, scaleRate(rate) * step) * step);
}

/** Parses a typed rate, and returns its reciprocal if `isInverted`. The last `,` or `.` is the decimal separator. */
export function parseRate(text: string, isInverted = false): Result<Rate, RateError> {
  const compact = text.replace(/\s/g, '');
  if (!/^[\d.,]*$/.test(compact)) return fail('rateInvalid');
  if (!/[1-9]/.test(compact)) return fail('rateMissing');

  const parts = compact.split(/[.,]/);
  const fraction = parts.length > 1 ? (parts.pop() ?? '') : '';
  const integer = parts.join('');
  if (integer.length > INTEGER_DIGITS || fraction.length > FRACTION_DIGITS) return fail('rateInvalid');

  const rate = formatScaledRate(scaleRate(`${integer}.${fraction}`));
  return isInverted ? parseRate(invertRate(rate)) : ok(rate);
}

/** Returns `rate` in the direction that needs fewer digits: `0.0062305296` becomes an inverted `160.5`. */
export function getShortestQuote(rate: Rate): Quote {
  const direct = { value: rate, isInverted: false };
  if (scaleRate(rate) === 0n) return direct;

  for (let fractionDigits = 0; fractionDigits <= FRACTION_DIGITS; fractionDigits++) {
    const value = invertRate(rate, fractionDigits);
    const roundTrip = parseRate(value, true);
    if (roundTrip.ok && roundTrip.value === rate && isMuchShorter(value, rate))
      return { value, isInverted: true };
  }
  return direct;
}

/** `1.25` and `0.8` are equally readable, so a difference of up to two characters keeps the stored direction. */
const isMuchShorter = (candidate: Rate, rate: Rate): boolean => candidate.length + 2 < rate.length;

/** Converts `source` to minor units of `targetCurrency` in integer arithmetic, rounding half up. */
export function convertAmount(
  source: { amountMinor: number; currency: string },
  rate: Rate,
  targetCurrency: string,
): number {
  const dividend = BigInt(source.amountMinor) * scaleRate(rate) * BigInt(10 ** decimalsOf(targetCurrency));
  return Number(divideRounded(dividend, SCALE * BigInt(10 ** decimalsOf(source.currency))));
}

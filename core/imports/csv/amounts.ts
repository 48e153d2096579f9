import { decimalsOf } from '@/core/money/currency';
import { fail, ok, type Result } from '@/core/result';

export type DecimalSeparator = '.' | ',';
type AmountCellError = 'invalidAmount' | 'ambiguousAmount' | 'tooManyDecimals';

/** In minor units. Spreadsheets can write 33.33 as 33.329999999999998. */
const FLOAT_TOLERANCE = 0.001;
const MAX_CELL_LENGTH = 40;

const IGNORED_CHARACTERS = /[\s\u200b-\u200f'’€£¥₹₩₪₫]|[A-Z]{0,2}\$/g;
const NEGATIVE_NUMBER = /^[-−–](.+)$|^(.+)[-−–]$|^\((.+)\)$/;
const UNGROUPED_NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)(E[+-]?\d+)?$/i;
const COMMA_GROUPED_NUMBER = /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d+)?$/;
const PERIOD_GROUPED_NUMBER = /^\d{1,3}(\.\d{3})+(,\d+)?$/;
/** `1,234` or `1.234`: the separator can be a decimal or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Returns the separator that precedes one or two final digits in `cells`, or null if none or both do. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  const hasPeriod = cells.some((cell) => /\.\d{1,2}\D*$/.test(cell));
  const hasComma = cells.some((cell) => /,\d{1,2}\D*$/.test(cell));
  if (hasPeriod === hasComma) return null;
  return hasPeriod ? '.' : ',';
}

function parseMagnitude(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator | null,
): Result<number, AmountCellError> {
  const separator = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (separator && separator !== decimalSeparator) {
    const isGrouping = decimalSeparator !== null || decimalsOf(currency) === 0;
    return isGrouping ? ok(Number(text.replace(separator, ''))) : fail('ambiguousAmount');
  }
  if (UNGROUPED_NUMBER.test(text)) return ok(Number(text.replace(',', '.')));
  if (COMMA_GROUPED_NUMBER.test(text)) return ok(Number(text.replace(/,/g, '')));
  if (PERIOD_GROUPED_NUMBER.test(text)) return ok(Number(text.replace(/\./g, '').replace(',', '.')));
  return fail('invalidAmount');
}

/**
 * Parses a spreadsheet cell into signed minor units. Unlike a typed amount, it can be negative, zero or in an
 * accounting format. A blank cell or a dash is 0.
 */
export function parseAmountCell(
  cell: string,
  currency: string,
  decimalSeparator: DecimalSeparator | null,
): Result<number, AmountCellError> {
  if (cell.length > MAX_CELL_LENGTH) return fail('invalidAmount');
  const text = cell.replace(currency, '').replace(IGNORED_CHARACTERS, '');
  if (/^[-−–]?$/.test(text)) return ok(0);

  const negativeMatch = NEGATIVE_NUMBER.exec(text);
  const unsignedText = negativeMatch ? negativeMatch.slice(1).join('') : text.replace(/^\+/, '');
  const magnitude = parseMagnitude(unsignedText, currency, decimalSeparator);
  if (!magnitude.ok) return magnitude;

  const scaledValue = magnitude.value * 10 ** decimalsOf(currency);
  const amountMinor = Math.round(scaledValue);
  if (!Number.isSafeInteger(amountMinor)) return fail('invalidAmount');
  if (Math.abs(scaledValue - amountMinor) > FLOAT_TOLERANCE) return fail('tooManyDecimals');
  return ok(negativeMatch && amountMinor > 0 ? -amountMinor : amountMinor);
}

/** Returns true if `cell` holds a number, even one with more decimals than `currency` has. */
export function isAmountCell(cell: string, currency: string): boolean {
  if (cell === '') return false;
  const result = parseAmountCell(cell, currency, null);
  return result.ok || result.error !== 'invalidAmount';
}

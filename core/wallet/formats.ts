import { sum } from '@/core/collections';
import { LIMITS } from '@/core/limits';

export const CARD_FORMATS = ['ean13', 'ean8', 'upca', 'code128', 'code39', 'qr'] as const;
export type CardFormat = (typeof CARD_FORMATS)[number];

/** Symbology names, identical in every locale. */
export const FORMAT_NAMES: Record<CardFormat, string> = {
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upca: 'UPC-A',
  code128: 'Code 128',
  code39: 'Code 39',
  qr: 'QR',
};

export interface CardCode {
  format: CardFormat;
  code: string;
}

export type CodeError = 'empty' | 'tooLong' | 'invalidCharacter' | 'wrongLength' | 'wrongCheckDigit';

/** Digit counts of the fixed-length GTIN formats, including the check digit. */
export const GTIN_LENGTHS: Partial<Record<CardFormat, number>> = { ean13: 13, ean8: 8, upca: 12 };

const NON_DIGIT = /\D/u;
const INVALID_CHARACTERS: Record<CardFormat, RegExp> = {
  ean13: NON_DIGIT,
  ean8: NON_DIGIT,
  upca: NON_DIGIT,
  // Printable ASCII only: a scanned control character may represent FNC1, which would not round-trip.
  code128: /[^ -~]/u,
  code39: /[^0-9A-Z .$/+%-]/u,
  // An unpaired surrogate has no UTF-8 encoding, and U+FFFD marks bytes that the scanner failed to decode.
  qr: /[\uD800-\uDFFF\uFFFD]/u,
};

/** Byte capacity of the largest QR version at error correction level M. */
const QR_MAX_BYTES = 2331;

/** Returns the first character of `code` that `format` cannot encode, or undefined if there is none. */
export const findInvalidCharacter = ({ format, code }: CardCode): string | undefined =>
  INVALID_CHARACTERS[format].exec(code)?.[0];

/** Linear formats are capped at about 600 modules: one point per module along a phone's long edge. */
function isTooLong({ format, code }: CardCode): boolean {
  if (code.length > LIMITS.cardCode) return true;
  if (format === 'code39') return code.length > 32;
  // Code 128 encodes two digits per symbol.
  if (format === 'code128') return code.length > (NON_DIGIT.test(code) ? 48 : 94);
  return new TextEncoder().encode(code).length > QR_MAX_BYTES;
}

/** Returns the GS1 modulo-10 check digit for `payload`, the digits that precede it. */
export function computeCheckDigit(payload: string): number {
  const weightedDigits = [...payload].reverse().map((digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return (10 - (sum(weightedDigits) % 10)) % 10;
}

/** Returns the reason why `code` cannot be rendered unchanged in `format`, or null if it can. */
export function validateCode(cardCode: CardCode): CodeError | null {
  const { format, code } = cardCode;
  if (code.trim() === '') return 'empty';
  if (isTooLong(cardCode)) return 'tooLong';
  if (findInvalidCharacter(cardCode) !== undefined) return 'invalidCharacter';

  const expectedLength = GTIN_LENGTHS[format];
  if (expectedLength === undefined) return null;
  if (code.length !== expectedLength) return 'wrongLength';
  return Number(code.slice(-1)) === computeCheckDigit(code.slice(0, -1)) ? null : 'wrongCheckDigit';
}

/**
 * Returns the most likely format of a typed `code`. GTIN formats match by length alone, so that a typo is
 * reported as a wrong check digit instead of being saved as Code 128.
 */
export function suggestFormat(code: string): CardFormat {
  if (code.trim() === '') return 'ean13';
  const gtinFormat = CARD_FORMATS.find((format) => GTIN_LENGTHS[format] === code.length);
  if (gtinFormat && !NON_DIGIT.test(code)) return gtinFormat;
  const isUrl = code.includes('://');
  return isUrl || validateCode({ format: 'code128', code }) ? 'qr' : 'code128';
}

/** Returns whether `code` has whitespace that is probably just the grouping of a printed number. */
export const hasSuspectWhitespace = ({ format, code }: CardCode): boolean =>
  /\s/.test(code) && (format !== 'qr' || /^[\d\s]+$/.test(code));

/** A UPC-A symbol is identical to the EAN-13 symbol of the same digits with a leading zero. */
const getCanonicalCode = ({ format, code }: CardCode): string => (format === 'upca' ? `0${code}` : code);

export const isSameCode = (first: CardCode, second: CardCode): boolean =>
  first.code === second.code || getCanonicalCode(first) === getCanonicalCode(second);

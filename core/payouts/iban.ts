import { friendlyFormatIBAN, validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import { fail, ok, type Result } from '@/core/result';

export type IbanError = 'unknownCountry' | 'wrongLength' | 'mistyped';

/** Parses a typed or pasted IBAN into its electronic format. Blank `text` gives null. */
export function parseIban(text: string): Result<string | null, IbanError> {
  if (text.trim() === '') return ok(null);
  // Text copied from a bank's app or a PDF can contain a label, no-break spaces and directional marks.
  const iban = text
    .toUpperCase()
    .replace(/[\s.:\u200b-\u200f\u202a-\u202e-]/g, '')
    .replace(/^IBAN/, '');

  const { valid, errorCodes } = validateIBAN(iban);
  if (valid) return ok(iban);
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) return fail('unknownCountry');
  return fail(errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength) ? 'wrongLength' : 'mistyped');
}

/** Returns `iban` in groups of four characters, or an empty string for null. */
export const formatIban = (iban: string | null): string => friendlyFormatIBAN(iban ?? '') ?? '';

/** Returns only the first and last four characters of `iban`, as in `IT60 •••• 3456`. */
export const maskIban = (iban: string): string => `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;

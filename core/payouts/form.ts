import { recordOf } from '@/core/collections';
import { fail, ok, type Result } from '@/core/result';
import type { PayoutDetails } from './details';
import { parseHandle } from './handles';
import { formatIban, parseIban, type IbanError } from './iban';

/** In the order of the form. */
export const PAYOUT_FIELDS = [
  'payPalHandle',
  'revolutHandle',
  'satispayPhoneTag',
  'iban',
  'ibanHolder',
] as const;
export type PayoutField = (typeof PAYOUT_FIELDS)[number];
export type PayoutForm = Record<PayoutField, string>;
export type PayoutFieldError = IbanError | 'invalidHandle';
export type PayoutFormErrors = Partial<Record<PayoutField, PayoutFieldError>>;

export function parsePayoutField(field: PayoutField, text: string): Result<string | null, PayoutFieldError> {
  switch (field) {
    case 'payPalHandle':
      return parseHandle('paypal', text);
    case 'revolutHandle':
      return parseHandle('revolut', text);
    case 'satispayPhoneTag':
      return parseHandle('satispay', text);
    case 'iban':
      return parseIban(text);
    case 'ibanHolder':
      return ok(text.trim() || null);
  }
}

export const formatPayoutField = (field: PayoutField, value: string | null): string =>
  field === 'iban' ? formatIban(value) : (value ?? '');

export const formatPayoutForm = (details: PayoutDetails): PayoutForm =>
  recordOf(PAYOUT_FIELDS, (field) => formatPayoutField(field, details[field]));

export function parsePayoutForm(form: PayoutForm): Result<PayoutDetails, PayoutFormErrors> {
  const errors: PayoutFormErrors = {};
  const details = recordOf(PAYOUT_FIELDS, (field) => {
    const result = parsePayoutField(field, form[field]);
    if (result.ok) return result.value;
    errors[field] = result.error;
    return null;
  });
  return Object.keys(errors).length > 0 ? fail(errors) : ok(details);
}

import { isSEPACountry } from 'ibantools';
import { formatPlain } from '@/core/money/format';
import { MAX_HOLDER_LENGTH } from './details';

const MAX_PAYLOAD_BYTES = 331;
const MAX_REFERENCE_LENGTH = 140;
/** Reserves bytes for the fixed lines, the longest IBAN and the largest amount. */
const MAX_HOLDER_BYTES = 210;

export interface SepaTransfer {
  holder: string;
  iban: string;
  amountMinor: number;
  reference: string;
}

export const isSepaTransfer = (iban: string, currency: string): boolean =>
  currency === 'EUR' && isSEPACountry(iban.slice(0, 2));

const countBytes = (text: string) => new TextEncoder().encode(text).length;

/** Collapses `text` to one line, since a line break would shift the following fields, and truncates it. */
function sanitizeLine(text: string, maxLength: number, maxBytes: number): string {
  const characters = [...text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim()].slice(0, maxLength);
  while (countBytes(characters.join('')) > maxBytes) characters.pop();
  return characters.join('');
}

/** Builds the EPC069-12 payload (version 002, UTF-8) of a euro credit transfer. */
export function buildSepaPayload({ holder, iban, amountMinor, reference }: SepaTransfer): string {
  const header = [
    'BCD',
    '002',
    '1',
    'SCT',
    '', // BIC
    sanitizeLine(holder, MAX_HOLDER_LENGTH, MAX_HOLDER_BYTES),
    iban,
    `EUR${formatPlain(amountMinor, 'EUR', 'en')}`,
    '', // Purpose code
    '', // Structured reference
  ].join('\n');
  const remainingBytes = MAX_PAYLOAD_BYTES - countBytes(`${header}\n`);
  return `${header}\n${sanitizeLine(reference, MAX_REFERENCE_LENGTH, remainingBytes)}`;
}

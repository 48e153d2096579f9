import fc from 'fast-check';
import { buildSepaPayload, isSepaTransfer } from './sepaQr';

const TRANSFER = {
  holder: 'Léa Moreau',
  iban: 'FR1420041010050500013M02606',
  amountMinor: 1250,
  reference: 'Flat',
};

test('the payload has the EPC069-12 lines', () => {
  expect(buildSepaPayload(TRANSFER)).toBe(
    'BCD\n002\n1\nSCT\n\nLéa Moreau\nFR1420041010050500013M02606\nEUR12.50\n\n\nFlat',
  );
});

test('a line break in the holder does not move the IBAN line', () => {
  const lines = buildSepaPayload({ ...TRANSFER, holder: 'Léa\r\nMoreau' }).split('\n');
  expect(lines.slice(5, 7)).toEqual(['Léa Moreau', TRANSFER.iban]);
});

test('the payload never exceeds 331 bytes', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (holder, reference) => {
      const payload = buildSepaPayload({ iban: 'X'.repeat(34), amountMinor: 100_000_000, holder, reference });
      expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
    }),
  );
});

test.each([
  [TRANSFER.iban, 'EUR', true],
  [TRANSFER.iban, 'CHF', false],
  ['TR330006100519786457841326', 'EUR', false],
])('isSepaTransfer(%s, %s) is %s', (iban, currency, expected) => {
  expect(isSepaTransfer(iban, currency)).toBe(expected);
});

import fc from 'fast-check';
import { LIMITS } from '@/core/limits';
import { LOCALES } from '@/core/locale';
import { formatAmount, formatPlain } from './format';
import { parseAmount } from './parse';

test.each([
  ['74,30', 'EUR', 7430],
  ['3.45', 'EUR', 345],
  ['2,418.06', 'EUR', 241_806],
  ['2.418,06', 'EUR', 241_806],
  ['2 418,06 €', 'EUR', 241_806],
  ['2\u00a0418,06\u00a0€', 'EUR', 241_806],
  ['2\u202f418,06 eur', 'EUR', 241_806],
  ['CHF 2’418.06', 'CHF', 241_806],
  ['19.99', 'EUR', 1999],
  ['1.15', 'EUR', 115],
  ['12', 'EUR', 1200],
  ['12,', 'EUR', 1200],
  [',5', 'EUR', 50],
  ['1000000.00', 'EUR', 100_000_000],
  ['2000', 'JPY', 2000],
  ['2,000', 'JPY', 2000],
  ['1.234.567', 'JPY', 1_234_567],
  ['2000.00', 'JPY', 2000],
])('parses %j in %s as %i minor units', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'EUR', 'empty'],
  ['1,234', 'EUR', 'tooManyDecimals'],
  ['20.5', 'JPY', 'tooManyDecimals'],
  ['0', 'EUR', 'zero'],
  ['0,00', 'EUR', 'zero'],
  ['-5', 'EUR', 'negative'],
  ['−€5', 'EUR', 'negative'],
  ['1e3', 'EUR', 'notANumber'],
  ['12abc', 'EUR', 'notANumber'],
  ['$12', 'EUR', 'notANumber'],
  [',', 'EUR', 'notANumber'],
  ['1000000.01', 'EUR', 'tooLarge'],
  ['9'.repeat(40), 'EUR', 'tooLarge'],
])('rejects %j in %s with the error %s', (text, currency, expectedError) => {
  expect(parseAmount(text, currency)).toEqual({ ok: false, error: expectedError });
});

test.each([
  ['formatAmount', formatAmount],
  ['formatPlain', formatPlain],
])('parses every output of %s back to the same amount', (_name, format) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: LIMITS.amountMinor }),
      fc.constantFrom('EUR', 'USD', 'CHF', 'BRL', 'JPY', 'ISK'),
      fc.constantFrom(...LOCALES),
      (amountMinor, currency, locale) => {
        expect(parseAmount(format(amountMinor, currency, locale), currency).value).toBe(amountMinor);
      },
    ),
  );
});

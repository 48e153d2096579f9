import fc from 'fast-check';
import { sum } from '@/core/collections';
import { formatPlain } from '@/core/money/format';
import { fail, ok } from '@/core/result';
import { parseSum } from './parseSum';

test.each([
  ['12,50+8', 2050],
  ['0.1 + 0,2', 30],
  ['12+', 1200],
  ['12+0,', 1200],
  ['12+,', 1200],
  ['2.418,06 €', 241_806],
])('parses %s as %i minor units', (text, expected) => {
  expect(parseSum(text, 'EUR')).toEqual(ok(expected));
});

test.each([
  ['+', 'empty'],
  ['0+0', 'zero'],
  ['12+-5', 'negative'],
  ['12-5', 'notANumber'],
  ['1e+3', 'notANumber'],
  ['5+1,234', 'tooManyDecimals'],
  ['1000000+0.01', 'tooLarge'],
])('rejects %s as %s', (text, error) => {
  expect(parseSum(text, 'EUR')).toEqual(fail(error));
});

test('a sum of formatted amounts parses to their exact total', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 10_000_000 }), { minLength: 1, maxLength: 10 }),
      fc.constantFrom('EUR', 'JPY'),
      (amounts, currency) => {
        const text = amounts.map((amount) => formatPlain(amount, currency, 'fr')).join('+');
        expect(parseSum(text, currency)).toEqual(ok(sum(amounts)));
      },
    ),
  );
});

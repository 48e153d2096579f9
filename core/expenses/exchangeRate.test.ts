import fc from 'fast-check';
import { expenseFieldsSchema } from '@/core/model/expense';
import { fail, ok } from '@/core/result';
import { convertAmount, getShortestQuote, parseRate } from './exchangeRate';

describe('parseRate', () => {
  test.each([
    ['1,05', '1.05'],
    ['.5', '0.5'],
    ['100', '100'],
    ['007.2500', '7.25'],
    ['17.000,5', '17000.5'],
  ])('normalises %s to %s', (text, expected) => {
    expect(parseRate(text)).toEqual(ok(expected));
  });

  test.each([
    ['', 'rateMissing'],
    ['0,00', 'rateMissing'],
    ['-1', 'rateInvalid'],
    ['1e3', 'rateInvalid'],
    ['1.00000000001', 'rateInvalid'],
    ['1234567890', 'rateInvalid'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseRate(text)).toEqual(fail(error));
  });

  test('returns the reciprocal of an inverted rate', () => {
    expect(parseRate('160', true)).toEqual(ok('0.00625'));
  });

  test('accepts only rates that the expense schema accepts', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,10}[.,]?0{0,9}\d{0,3}$/), fc.boolean(), (text, isInverted) => {
        const rate = parseRate(text, isInverted);
        fc.pre(rate.ok);
        const original = { amountMinor: 1, currency: 'CHF', rate: rate.value };
        expect(expenseFieldsSchema.shape.original.safeParse(original).success).toBe(true);
      }),
    );
  });
});

describe('convertAmount', () => {
  test.each([
    [12_000, 'CHF', '1.05', 'EUR', 12_600],
    // 100 * 1.005 is 100.49999999999999 in floating point.
    [100, 'CHF', '1.005', 'EUR', 101],
    [2000, 'JPY', '0.00625', 'EUR', 1250],
    [1999, 'EUR', '160.5', 'JPY', 3208],
    [99_999_999, 'USD', '0.9999999999', 'EUR', 99_999_999],
  ])('converts %i %s at %s to %s %i', (amountMinor, currency, rate, targetCurrency, expected) => {
    expect(convertAmount({ amountMinor, currency }, rate, targetCurrency)).toBe(expected);
  });
});

describe('getShortestQuote', () => {
  test.each(['1.25', '0.8', '1.0523', '160'])('keeps the direction of %s', (rate) => {
    expect(getShortestQuote(rate)).toEqual({ value: rate, isInverted: false });
  });

  test.each(['160.5', '24.31', '0.95', '17000'])('recovers %s from its reciprocal', (typed) => {
    expect(getShortestQuote(parseRate(typed, true).value)).toEqual({ value: typed, isInverted: true });
  });

  test('does not divide by a stored rate of zero', () => {
    expect(getShortestQuote('0')).toEqual({ value: '0', isInverted: false });
  });
});

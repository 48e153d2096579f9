import { parseAmountCell } from './amounts';
import { parseDateCell } from './dates';

test.each([
  ['1,234.56', 'EUR', '.', 123_456],
  ['1.234,56 €', 'EUR', ',', 123_456],
  ['1\u202f234,56', 'EUR', ',', 123_456],
  ["CHF 1'234.56", 'CHF', '.', 123_456],
  ['1,23,456.00', 'INR', '.', 12_345_600],
  ['1,234', 'EUR', '.', 123_400],
  ['1,230', 'EUR', ',', 123],
  ['1,234', 'JPY', null, 1234],
  ['2000.00', 'JPY', '.', 2000],
  ['−1.15', 'EUR', '.', -115],
  ['($1.15)', 'USD', '.', -115],
  ['1.15-', 'EUR', '.', -115],
  ['-0.00', 'EUR', '.', 0],
  ['1.999E+01', 'EUR', null, 1999],
  ['33.329999999999998', 'EUR', '.', 3333],
])('%s in %s with the decimal separator %s is %d minor units', (cell, currency, separator, value) => {
  expect(parseAmountCell(cell, currency, separator)).toEqual({ ok: true, value });
});

test.each([
  ['1,234', null, 'ambiguousAmount'],
  ['1.234', '.', 'tooManyDecimals'],
  ['1.2.3', '.', 'invalidAmount'],
  ['--5', '.', 'invalidAmount'],
  ['1E999', '.', 'invalidAmount'],
])('%s in EUR with the decimal separator %s fails with %s', (cell, separator, error) => {
  expect(parseAmountCell(cell, 'EUR', separator)).toEqual({ ok: false, error });
});

test.each([
  '2026-07-14T23:30:00-05:00',
  '20260714',
  '14.7.26',
  'July 14, 2026',
  'mardi 14 juillet 2026',
  '14 de julio de 2026',
  '14-lug-26',
  '46217',
])('%s is 14 July 2026', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBe('2026-07-14');
});

test.each(['', '14 July', '14/07', '31/06/2026', '12'])('"%s" is not a date', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBeNull();
});

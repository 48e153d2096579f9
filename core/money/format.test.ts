import { formatAmount, formatSigned } from './format';

const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

test.each([
  [123_450, 'EUR', 'en', '€1,234.50'],
  [123_450, 'EUR', 'it', '1.234,50 €'],
  [123_450, 'EUR', 'fr', '1 234,50 €'],
  [123_450, 'EUR', 'es', '1.234,50 €'],
  [123_450, 'EUR', 'it-CH', '1.234,50 €'],
  [5, 'GBP', 'en', '£0.05'],
  [-333, 'EUR', 'en', '−€3.33'],
  [100_000_000, 'CHF', 'en', 'CHF 1,000,000.00'],
  [667, 'JPY', 'en', '¥667'],
])('formats %i minor units of %s in %s as %s', (amountMinor, currency, locale, expected) => {
  expect(replaceNoBreakSpaces(formatAmount(amountMinor, currency, locale))).toBe(expected);
});

test('a formatted amount contains no space at which a line could break', () => {
  expect(formatAmount(123_450, 'CHF', 'fr')).not.toContain(' ');
});

test.each([
  [666, '+€6.66'],
  [0, '€0.00'],
  [-333, '−€3.33'],
])('formats a balance of %i as %s', (netMinor, expected) => {
  expect(formatSigned(netMinor, 'EUR', 'en')).toBe(expected);
});

import fc from 'fast-check';
import { addDays, addMonths, daysBetween, isDay } from './day';
import { formatDay } from './format';
import { dayAt } from './zone';

test.each([
  ['America/Los_Angeles', '2027-05-14'],
  ['Europe/Rome', '2027-05-15'],
])('18:00 on 14 May in Los Angeles is, in %s, the day %s', (timeZone, expected) => {
  expect(dayAt(Date.parse('2027-05-14T18:00:00-07:00'), timeZone)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-8', false],
  ['0027-01-08', false],
])('isDay(%j) is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

test('daysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -20_000, max: 20_000 }),
      (dayCount) => daysBetween('2027-03-28', addDays('2027-03-28', dayCount)) === dayCount,
    ),
  );
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test.each([
  ['en', '1 June 2027'],
  ['it', '1 giugno 2027'],
  ['fr', '1er juin 2027'],
  ['es', '1 de junio de 2027'],
])('formats a day in %s as %s', (locale, expected) => {
  expect(formatDay('2027-06-01', 'long', locale)).toBe(expected);
});

test.each([
  ['short', '1er févr.', '2 févr.'],
  ['medium', '1er févr. 2027', '2 févr. 2027'],
  ['long', '1er février 2027', '2 février 2027'],
  ['full', 'lundi 1er février 2027', 'mardi 2 février 2027'],
])(
  'the French %s style has an ordinal only on the first day of a month',
  (style, expectedFirst, expectedSecond) => {
    expect(formatDay('2027-02-01', style, 'fr')).toBe(expectedFirst);
    expect(formatDay('2027-02-02', style, 'fr')).toBe(expectedSecond);
  },
);

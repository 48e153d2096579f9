import fc from 'fast-check';
import { addDays } from '@/core/days/day';
import { CYCLES, dueDates } from './dueDates';
import { getDueDayOnOrAfter, listDueDays } from './schedule';

const dayArbitrary = fc.nat(4000).map((offset) => addDays('2024-01-01', offset));
const scheduleArbitrary = fc.record({ startDate: dayArbitrary, cycle: fc.constantFrom(...CYCLES) });

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** Formats a day independently of the code under test. `date` is clamped to the month's length. */
function buildClampedDay(year, monthIndex, date) {
  const monthLength = [31, isLeapYear(year) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][monthIndex];
  return [year, monthIndex + 1, Math.min(date, monthLength)]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

test('monthly from 30 November returns to the 30th after February', () => {
  expect(dueDates('2026-11-30', 'monthly', '2027-03-31')).toEqual([
    '2026-11-30',
    '2026-12-30',
    '2027-01-30',
    '2027-02-28',
    '2027-03-30',
  ]);
});

test('a monthly due day on the 29th to 31st is clamped to each month for ten years', () => {
  const years = fc.integer({ min: 2020, max: 2105 });
  const longMonths = fc.constantFrom(0, 2, 4, 6, 7, 9, 11);
  fc.assert(
    fc.property(years, longMonths, fc.integer({ min: 29, max: 31 }), (year, monthIndex, date) => {
      const expected = Array.from({ length: 120 }, (_, offset) =>
        buildClampedDay(year + Math.floor((monthIndex + offset) / 12), (monthIndex + offset) % 12, date),
      );
      expect(dueDates(expected[0], 'monthly', expected.at(-1))).toEqual(expected);
    }),
  );
});

test('a yearly due day on 29 February returns in every leap year', () => {
  fc.assert(
    fc.property(fc.nat(19), (leapIndex) => {
      const expected = Array.from({ length: 40 }, (_, offset) =>
        buildClampedDay(2020 + 4 * leapIndex + offset, 1, 29),
      );
      expect(dueDates(expected[0], 'yearly', expected.at(-1))).toEqual(expected);
    }),
  );
});

test('listDueDays equals the matching range of dueDates', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dayArbitrary, dayArbitrary, (schedule, from, through) => {
      const expected = dueDates(schedule.startDate, schedule.cycle, through).filter((day) => day >= from);
      expect(listDueDays(schedule, from, through)).toEqual(expected);
    }),
  );
});

test('getDueDayOnOrAfter includes the given day', () => {
  expect(getDueDayOnOrAfter({ startDate: '2027-01-31', cycle: 'monthly' }, '2027-02-28')).toBe('2027-02-28');
});

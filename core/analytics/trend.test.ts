import { buildScope } from '@/test/support/analyticsFixtures';
import { buildTrend, getMonthRange, getTrendEnd } from './trend';

const CURRENT_MONTH = '2027-01';

test.each([
  ['2027-01', '2027-01'],
  ['2026-02', '2027-01'],
  ['2026-01', '2026-01'],
  ['2024-07', '2025-01'],
  ['2027-03', '2027-03'],
])('the window that shows %s ends with %s', (month, expected) => {
  expect(getTrendEnd(month, CURRENT_MONTH)).toBe(expected);
});

test('the average covers only the finished months since the first expense', () => {
  const scope = buildScope([
    { date: '2026-10-20', amountMinor: 1000 },
    { date: '2026-12-31', amountMinor: 5000 },
    { date: '2027-01-01', amountMinor: 90_000 },
  ]);
  expect(buildTrend(scope, CURRENT_MONTH, CURRENT_MONTH).averageMinor).toBe(2000);
});

test('there is no average before the first month has finished', () => {
  expect(buildTrend(buildScope([{}]), CURRENT_MONTH, CURRENT_MONTH).averageMinor).toBeUndefined();
});

test('the month range spans from the oldest expense to a postdated one', () => {
  const scope = buildScope([{ date: '2025-03-09' }, { date: '2027-04-01' }]);
  expect(getMonthRange(scope, CURRENT_MONTH, CURRENT_MONTH)).toEqual({ first: '2025-03', last: '2027-04' });
});

import { getPeriodRanges, selectRangeDay } from './dateRange';

test.each([
  ['2027-01-08', { start: '2026-12-01', end: '2026-12-31' }],
  ['2028-03-31', { start: '2028-02-01', end: '2028-02-29' }],
])('last month, seen from %s, covers the entire previous month', (today, expected) => {
  expect(getPeriodRanges(today).lastMonth).toEqual(expected);
});

test.each([
  ['2027-01-03', '2027-01-09'],
  ['2027-01-09', '2027-01-03'],
])('selecting %s and then %s gives an ascending range', (firstDay, secondDay) => {
  expect(selectRangeDay(selectRangeDay(null, firstDay), secondDay)).toEqual({
    start: '2027-01-03',
    end: '2027-01-09',
  });
});

test('a third selection starts a new range', () => {
  const range = { start: '2027-01-03', end: '2027-01-09' };
  expect(selectRangeDay(range, '2027-01-05')).toEqual({ start: '2027-01-05', end: '2027-01-05' });
});

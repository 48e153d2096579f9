import { buildGridRows } from './grid';

const buildRows = (dates: string[]) => buildGridRows(dates.map((date) => ({ date })));

test('starts each month with a heading and a new row', () => {
  expect(buildRows(['2027-01-02', '2026-12-31', '2026-12-01'])).toMatchObject([
    { month: '2027-01', receiptCount: 1 },
    { expenses: [{ date: '2027-01-02' }] },
    { month: '2026-12', receiptCount: 2 },
    { expenses: [{ date: '2026-12-31' }, { date: '2026-12-01' }] },
  ]);
});

test('puts three photos in a row', () => {
  const [, ...photoRows] = buildRows(Array(7).fill('2027-01-02'));
  expect(photoRows.map(({ expenses }) => expenses.length)).toEqual([3, 3, 1]);
});

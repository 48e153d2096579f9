import { buildExpense, buildSettlement } from '@/test/support/expenseFixtures';
import { buildTimeline } from './timeline';

test('inserts a header before the entries of each month', () => {
  const june = buildExpense({ date: '2026-06-01', amountMinor: 100 });
  const may = buildExpense({ date: '2026-05-31', amountMinor: 200 });
  expect(buildTimeline([june, may])).toEqual([
    { month: '2026-06', spentMinor: 100 },
    june,
    { month: '2026-05', spentMinor: 200 },
    may,
  ]);
});

test('a month total subtracts refunds', () => {
  const [header] = buildTimeline([
    buildExpense({ amountMinor: 900 }),
    buildExpense({ amountMinor: 200, refund: true }),
  ]);
  expect(header).toMatchObject({ spentMinor: 700 });
});

test('a month total excludes settlements', () => {
  const [header] = buildTimeline([buildExpense({ amountMinor: 900 }), buildSettlement()]);
  expect(header).toMatchObject({ spentMinor: 900 });
});

import { buildExpense, buildGroup } from '@/test/support/expenseFixtures';
import { findReopenedBalances } from './reopenedBalances';

const group = buildGroup({ chloe: { active: false, removed: true } });
const before = buildExpense({ amountMinor: 3000 });

test('a higher amount gives a removed person a debt', () => {
  const after = buildExpense({ amountMinor: 4500 });
  expect(findReopenedBalances(group, { before, after })).toEqual([
    { participantId: 'chloe', netMinor: -500 },
  ]);
});

test('a delete gives a removed person a credit', () => {
  expect(findReopenedBalances(group, { before })).toEqual([{ participantId: 'chloe', netMinor: 1000 }]);
});

test('a new title reopens no balance', () => {
  expect(findReopenedBalances(group, { before, after: { ...before, title: 'Market' } })).toEqual([]);
});

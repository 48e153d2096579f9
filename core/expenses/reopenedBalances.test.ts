import { getProposedChange } from '@/core/suggestions/review';
import { buildExpense, buildGroup, buildSettlement } from '@/test/support/expenseFixtures';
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

test.each([
  { kind: 'editExpense', target: { kind: 'expenses', row: before }, netMinor: -500 },
  { kind: 'removeExpense', target: { kind: 'expenses', row: before }, netMinor: 1000 },
  {
    kind: 'removeSettlement',
    target: { kind: 'settlements', row: buildSettlement({ fromParticipantId: 'chloe', amountMinor: 700 }) },
    netMinor: -700,
  },
])('accepting a $kind suggestion reopens the balance of a removed person', ({ kind, target, netMinor }) => {
  const proposal = { kind, fields: buildExpense({ amountMinor: 4500 }) };
  const change = getProposedChange({ suggestion: { proposal }, target, isOutdated: false });
  expect(findReopenedBalances(group, change)).toEqual([{ participantId: 'chloe', netMinor }]);
});

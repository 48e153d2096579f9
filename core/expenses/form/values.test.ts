import { buildExpense, buildFormContext, buildGroup } from '@/test/support/expenseFixtures';
import { createEqualSplit } from './split';
import {
  createBlankValues,
  getChangedValues,
  loadCopiedValues,
  loadQueuedValues,
  loadValues,
} from './values';

const context = buildFormContext();

describe('a duplicate', () => {
  const contextWithoutChloe = buildFormContext(buildGroup({ chloe: { active: false } }));
  const source = buildExpense({ payerParticipantId: 'chloe', receiptKey: 'photo' });
  const values = loadCopiedValues(source, contextWithoutChloe);

  test('is dated today', () => expect(values.date).toBe(context.today));
  test('has no receipt', () => expect(values.receiptKey).toBeNull());
  test('replaces an inactive payer with the reader', () => expect(values.payerId).toBe('anna'));
  test('excludes inactive people from the split', () =>
    expect(Object.keys(values.split.portions)).toEqual(['anna', 'ben']));
});

test('a stored total that its rate does not reproduce loads as the sum charged', () => {
  const expense = buildExpense({
    amountMinor: 1051,
    original: { amountMinor: 1000, currency: 'CHF', rate: '1.05' },
  });
  expect(loadValues(expense, context).conversion).toMatchObject({ method: 'charged', chargedText: '10,51' });
});

test('an expense queued before the group’s currency changed keeps its currency and needs a rate', () => {
  expect(loadQueuedValues(buildExpense({ amountMinor: 2000 }), 'JPY', context)).toMatchObject({
    amountText: '2000',
    conversion: { currency: 'JPY', rateText: '' },
  });
});

describe('getChangedValues', () => {
  const initial = loadValues(buildExpense(), context);

  test('returns only the inputs that differ', () => {
    expect(getChangedValues(initial, loadValues(buildExpense({ title: 'Market' }), context))).toEqual({
      title: 'Market',
    });
  });

  test('returns a changed amount together with its currency', () => {
    expect(getChangedValues(initial, { ...initial, amountText: '5' })).toEqual({
      amountText: '5',
      conversion: null,
    });
  });
});

test('a usual split is ignored once one of its people was taken over', () => {
  const group = buildGroup({ chloe: { active: false, mergedInto: 'ben' } });
  const usualSplit = { mode: 'equal', units: { anna: 1, ben: 0, chloe: 1 } };
  expect(createBlankValues(buildFormContext(group), usualSplit).split).toEqual(
    createEqualSplit(['anna', 'ben']),
  );
});

import { expenseFieldsSchema } from '@/core/model/expense';
import { newParticipant } from '@/core/people/membership';
import { equalShares } from '@/core/split/shares';
import { createTranslator } from '@/locales';
import { diffExpense } from './changes';
import { getDetail } from './detail';
import { getHeadline } from './headline';

const buildPerson = (id, name, overrides = {}) => ({
  ...newParticipant({ id, groupId: 'g', userId: id, name }),
  ...overrides,
});

const reader = {
  participantId: 'anna',
  currency: 'EUR',
  locale: 'en',
  t: createTranslator('en').t,
  people: [
    buildPerson('anna', 'Anna'),
    buildPerson('ben', 'Ben'),
    buildPerson('otherBen', 'Ben'),
    buildPerson('deleted', '', { former: true }),
    buildPerson('merged', '', { mergedInto: 'anna' }),
  ],
};

const dinner = {
  title: 'Dinner',
  amountMinor: 1001,
  date: '2027-01-05',
  category: 'food',
  payerParticipantId: 'ben',
  splitMode: 'equal',
  shares: equalShares(1001, ['anna', 'ben']),
  note: '',
  refund: false,
  original: null,
  receiptKey: null,
};

const buildAddition = (actorId, patch = {}) => ({
  actorId,
  event: { type: 'expense.added', after: { ...dinner, ...patch } },
});

describe('getHeadline', () => {
  test.each([
    ['ben', 'Ben added “Dinner”'],
    ['anna', 'You added “Dinner”'],
    ['deleted', 'Former member added “Dinner”'],
  ])('names the actor %s', (actorId, expected) => {
    expect(getHeadline(buildAddition(actorId), reader)).toBe(expected);
  });

  test.each(['{{actor}}', '$t(common.you)', '$& <b>'])('keeps the title %s as text', (title) => {
    expect(getHeadline(buildAddition('ben', { title }), reader)).toBe(`Ben added “${title}”`);
  });

  test('names no actor for a pause caused by a departure', () => {
    const event = { type: 'subscription.paused', after: { name: 'Netflix' } };
    expect(getHeadline({ actorId: null, event }, reader)).toBe(
      '“Netflix” was paused because someone left the group',
    );
  });
});

describe('getDetail', () => {
  test.each([
    ['the exact share of the reader', {}, '€10.01 · your share €5.01'],
    ['a refund as money back', { refund: true }, '€10.01 · €5.01 back to you'],
    ['that the reader has no share', { shares: equalShares(1001, ['ben']) }, '€10.01 · you have no share'],
    [
      'the sum with a merged person',
      { shares: equalShares(1001, ['anna', 'merged']) },
      '€10.01 · your share €10.01',
    ],
  ])('states %s', (_, patch, expected) => {
    expect(getDetail(buildAddition('ben', patch), reader)).toBe(expected);
  });
});

describe('diffExpense', () => {
  const changedValues = {
    title: 'Lunch',
    amountMinor: 1002,
    date: '2026-01-05',
    category: 'other',
    payerParticipantId: 'otherBen',
    splitMode: 'amounts',
    shares: equalShares(1001, ['ben', 'anna']),
    note: 'With tip',
    refund: true,
    original: { amountMinor: 900, currency: 'CHF', rate: null },
  };

  test.each(expenseFieldsSchema.omit({ receiptKey: true }).keyof().options)(
    'reports a change to %s',
    (field) => {
      expect(
        diffExpense(dinner, { ...dinner, [field]: changedValues[field] ?? dinner[field] }, reader),
      ).not.toEqual([]);
    },
  );

  test('lists only the changed fields, with both values', () => {
    expect(diffExpense(dinner, { ...dinner, shares: equalShares(1001, ['ben']) }, reader)).toEqual([
      { label: 'Your share', before: '€5.01', after: '—' },
      { label: 'Ben’s share', before: '€5.00', after: '€10.01' },
    ]);
  });
});

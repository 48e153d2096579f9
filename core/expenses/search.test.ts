import { equalShares } from '@/core/split/shares';
import { buildExpense, buildGroup, buildSettlement } from '@/test/support/expenseFixtures';
import { buildSearchIndex, NO_FILTERS, searchEntries } from './search';

const INDEX = buildSearchIndex(
  [
    buildExpense({ id: 'cafe', title: 'Café à Nîmes', amountMinor: 1245, date: '2027-01-07' }),
    buildSettlement({ id: 'payment', date: '2027-01-06' }),
    buildExpense({
      id: 'taxi',
      title: 'Taxi (night)',
      note: 'Back from the Sacré-Cœur',
      category: 'transport',
      payerParticipantId: 'chloe',
      shares: equalShares(3000, ['anna']),
      original: { amountMinor: 2850, currency: 'CHF', rate: null },
    }),
    buildExpense({ id: 'rent', title: 'Rent', category: 'rent', amountMinor: 146_000, date: '2026-12-01' }),
  ],
  'EUR',
);

const searchIds = (query: string, filters = {}) =>
  searchEntries(INDEX, buildGroup(), query, { ...NO_FILTERS, ...filters }).map(({ id }) => id);

test.each([
  ['everything when blank', '  ', ['cafe', 'payment', 'taxi', 'rent']],
  ['a title without its case and accents', 'NIMES', ['cafe']],
  ['words in any order', 'nîmes caf', ['cafe']],
  ['only entries that have every word', 'cafe rent', []],
  ['a note', 'sacre-coeur', ['taxi']],
  ['the payer’s name', 'chloe', ['taxi']],
  ['both people of a payment', 'ben anna', ['payment']],
  ['the start of an amount', '12,4', ['cafe']],
  ['an amount with grouping', '1.460,00', ['rent']],
  ['an original amount', '28.50', ['taxi']],
  ['the code of an original currency', 'chf', ['taxi']],
  ['punctuation literally', '(ni', ['taxi']],
])('a query matches %s', (_, query, expected) => {
  expect(searchIds(query)).toEqual(expected);
});

test.each([
  [{ participantId: 'ben' }, ['cafe', 'payment', 'rent']],
  [{ participantId: 'chloe' }, ['cafe', 'taxi', 'rent']],
  [{ payerId: 'anna' }, ['cafe', 'rent']],
  [{ category: 'transport' }, ['taxi']],
  [{ category: 'payments' }, ['payment']],
  [{ dateRange: { start: '2027-01-05', end: '2027-01-06' } }, ['payment', 'taxi']],
])('the filter %j keeps %j', (filters, expected) => {
  expect(searchIds('', filters)).toEqual(expected);
});

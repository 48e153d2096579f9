import { readGroups } from '@/test/support/importFixtures';
import { readImport } from '../readImport';
import { hashFnv1a } from './shares';

const buildPaidFor = (sharesById) =>
  Object.entries(sharesById).map(([participantId, shares]) => ({ participantId, shares }));

/** Returns a file with one expense: by default 1.00, paid by Anna and split evenly among all three. */
const buildFile = (expense = {}, file = {}) =>
  JSON.stringify({
    name: 'Hut trip',
    currency: '€',
    currencyCode: 'EUR',
    participants: ['Anna', 'Ben', 'Carla'].map((name) => ({ id: name.toLowerCase(), name })),
    expenses: [
      {
        expenseDate: '2026-02-01T00:00:00.000Z',
        title: 'Tea',
        category: { grouping: 'Food and Drink', name: 'Dining Out' },
        amount: 100,
        paidById: 'anna',
        paidFor: buildPaidFor({ carla: 900, ben: 100, anna: 100 }),
        isReimbursement: false,
        splitMode: 'EVENLY',
        ...expense,
      },
    ],
    ...file,
  });

const readNets = (text, options?) => readGroups(text, options)[0].people.map(({ net }) => net);
const readEntries = (expense) => readGroups(buildFile(expense))[0].entries;

test('hashFnv1a matches the reference vectors', () => {
  expect(['', 'a', 'foobar'].map(hashFnv1a)).toEqual([0x811c9dc5, 0xe40c292c, 0xbf9cf968]);
});

test('an expense keeps its date, title, category and notes', () => {
  expect(readEntries({ notes: 'With rum' })).toMatchObject([
    { date: '2026-02-01', title: 'Tea', category: 'food', note: 'With rum' },
  ]);
});

test.each(['2026-01-31T19:00:00-05:00', '2026-02-01 00:00:00', '2026-02-01'])(
  '%s is read in UTC',
  (expenseDate) => {
    expect(readEntries({ expenseDate })).toMatchObject([{ date: '2026-02-01' }]);
  },
);

test('without an expense id, the leftover cent goes to the first participant id', () => {
  expect(readNets(buildFile())).toEqual([66, -33, -33]);
});

test('with an expense id, ties start at its hash modulo the number of people', () => {
  // The hash of "a" is 0xe40c292c, which is 1 modulo 3.
  expect(readNets(buildFile({ id: 'a', amount: 101 }))).toEqual([68, -34, -34]);
});

test.each([
  ['BY_SHARES', { ben: 100, carla: 200 }, [100, -33, -67]],
  ['BY_PERCENTAGE', { ben: 2540, carla: 7460 }, [100, -25, -75]],
  ['BY_AMOUNT', { ben: 1, carla: 99 }, [100, -1, -99]],
])('%s rounds toward the largest remainder', (splitMode, sharesById, expected) => {
  expect(readNets(buildFile({ splitMode, paidFor: buildPaidFor(sharesById) }))).toEqual(expected);
});

test('a refund’s shares are floored as negative numbers', () => {
  expect(readNets(buildFile({ amount: -100 }))).toEqual([-67, 33, 34]);
});

test('a reimbursement becomes a payment without a title', () => {
  expect(readEntries({ isReimbursement: true, paidFor: buildPaidFor({ ben: 100 }) })).toEqual([
    { fromParticipantId: '0', toParticipantId: '1', amountMinor: 100, method: 'cash', date: '2026-02-01' },
  ]);
});

test('an expense of 0 is listed as skipped', () => {
  const [{ skippedRows }] = readGroups(buildFile({ amount: 0 }));
  expect(skippedRows).toEqual([{ row: 1, title: 'Tea', reason: 'noBalanceChange' }]);
});

test.each([
  ['JPY', [66, -33, -33]],
  ['HUF', [6600, -3300, -3300]],
])('amounts in %s are major units', (currencyCode, expected) => {
  expect(readNets(buildFile({}, { currencyCode }))).toEqual(expected);
});

test('a file without a currency code is flagged', () => {
  const groups = readGroups(buildFile({}, { currency: '£', currencyCode: null }));
  expect(groups).toMatchObject([{ currency: 'GBP', isCurrencyAssumed: true }]);
});

test('a file without a currency code stores hundredths, even in a zero-decimal currency', () => {
  const text = buildFile({ amount: 30_000 }, { currencyCode: null });
  expect(readNets(text, { currency: 'JPY' })).toEqual([200, -100, -100]);
});

test.each([
  ['truncated JSON', buildFile().slice(0, -9), { code: 'invalidJson' }],
  ['unrelated JSON', '{"items":[]}', { code: 'unknownFormat' }],
  ['an unknown payer', buildFile({ paidById: 'dora' }), { code: 'invalidExpense', row: 1 }],
  ['a fractional amount', buildFile({ amount: 1.5 }), { code: 'invalidExpense', row: 1 }],
  ['an empty split', buildFile({ paidFor: [] }), { code: 'invalidExpense', row: 1 }],
  [
    'an unknown currency',
    buildFile({}, { currencyCode: 'BTC' }),
    { code: 'unsupportedCurrency', value: 'BTC' },
  ],
])('%s is rejected', (_, text, error) => {
  expect(readImport(text)).toEqual({ ok: false, error });
});

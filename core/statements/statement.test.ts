import fc from 'fast-check';
import { recount } from '@/core/balances/nets';
import { sum } from '@/core/collections';
import { newestFirst } from '@/core/ledger/order';
import { isExpense } from '@/core/model/rows';
import { equalShares } from '@/core/split/shares';
import { buildStatement } from './statement';

const IDS = ['a', 'b', 'c'];

const createExpense = (payerParticipantId, amountMinor, participantIds = IDS, refund = false) => ({
  payerParticipantId,
  amountMinor,
  shares: equalShares(amountMinor, participantIds),
  refund,
});

const createSettlement = (fromParticipantId, toParticipantId, amountMinor) => ({
  fromParticipantId,
  toParticipantId,
  amountMinor,
});

/** Builds the statement of `a` from `entries`, which are given oldest first. */
function buildFromEntries(entries) {
  const rows = entries
    .map((entry, index) => ({ ...entry, id: `row${index}`, date: '2027-01-01', createdAt: index }))
    .sort(newestFirst);
  return buildStatement(
    'a',
    rows.filter(isExpense),
    rows.filter((row) => !isExpense(row)),
  );
}

const idArbitrary = fc.constantFrom(...IDS);
const amountArbitrary = fc.integer({ min: 1, max: 100_000_000 });
const entriesArbitrary = fc.array(
  fc.oneof(
    fc
      .tuple(idArbitrary, amountArbitrary, fc.subarray(IDS, { minLength: 1 }), fc.boolean())
      .map((args) => createExpense(...args)),
    fc.tuple(idArbitrary, idArbitrary, amountArbitrary).map((args) => createSettlement(...args)),
  ),
);

test.each([
  ['netMinor', ({ netMinor }) => netMinor],
  ['the sum of the lines', ({ lines }) => sum(lines.map(({ changeMinor }) => changeMinor))],
  ['the sum of the totals', ({ totals }) => sum(Object.values(totals))],
])('%s equals the net in the ledger', (_label, getActual) => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      expect(getActual(buildFromEntries(entries))).toBe(recount({ people: [] }, entries).a ?? 0);
    }),
  );
});

test('each kind of posting has its own signed total', () => {
  const { totals } = buildFromEntries([
    createExpense('a', 3000),
    createExpense('a', 600, IDS, true),
    createSettlement('a', 'b', 50),
    createSettlement('c', 'a', 700),
  ]);
  expect(totals).toEqual({
    paid: 3000,
    shares: -1000,
    refundsReceived: -600,
    refundShares: 200,
    sent: 50,
    received: -700,
  });
});

test('lines are newest first, each with the balance after it', () => {
  const { lines } = buildFromEntries([
    createExpense('b', 3000),
    createSettlement('a', 'b', 400),
    createExpense('a', 300),
  ]);
  expect(lines.map(({ balanceMinor }) => balanceMinor)).toEqual([-400, -600, -1000]);
});

test('entries between other people are omitted', () => {
  const { lines } = buildFromEntries([
    createExpense('b', 3000, ['b', 'c']),
    createSettlement('c', 'b', 1500),
  ]);
  expect(lines).toEqual([]);
});

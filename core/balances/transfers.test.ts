import fc from 'fast-check';
import { sum } from '@/core/collections';
import { suggestTransfers } from './transfers';

const zeroSumBalances = fc
  .array(fc.integer({ min: -1_000_000, max: 1_000_000 }), { maxLength: 40 })
  .map((nets) => [...nets, 0 - sum(nets)].map((net, index) => ({ id: `person${index}`, net })));

const toBalances = (nets) => Object.entries(nets).map(([id, net]) => ({ id, net }));

test('matches the largest debtor with the largest creditor', () => {
  expect(suggestTransfers(toBalances({ A: 40, B: 30, C: 20, D: -40, E: -50 }))).toEqual([
    { from: 'E', to: 'A', amountMinor: 40 },
    { from: 'D', to: 'B', amountMinor: 30 },
    { from: 'D', to: 'C', amountMinor: 10 },
    { from: 'E', to: 'C', amountMinor: 10 },
  ]);
});

test('breaks ties by list order', () => {
  expect(suggestTransfers(toBalances({ Z: 5, A: 5, Y: -5, B: -5 }))).toEqual([
    { from: 'Y', to: 'Z', amountMinor: 5 },
    { from: 'B', to: 'A', amountMinor: 5 },
  ]);
});

test('the suggested transfers clear every balance', () => {
  fc.assert(
    fc.property(zeroSumBalances, (balances) => {
      const nets = Object.fromEntries(balances.map(({ id, net }) => [id, net]));
      for (const { from, to, amountMinor } of suggestTransfers(balances)) {
        nets[from] += amountMinor;
        nets[to] -= amountMinor;
      }
      return Object.values(nets).every((net) => net === 0);
    }),
  );
});

test('suggests fewer transfers than there are people', () => {
  fc.assert(fc.property(zeroSumBalances, (balances) => suggestTransfers(balances).length < balances.length));
});

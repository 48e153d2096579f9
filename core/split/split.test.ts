import fc from 'fast-check';
import { sum } from '@/core/collections';
import { LIMITS } from '@/core/limits';
import { splitShares } from './shares';
import { splitByUnits } from './units';

const totals = fc.integer({ min: 1, max: LIMITS.amountMinor });
const unitLists = fc.array(fc.integer({ min: 1, max: LIMITS.shareUnits }), {
  minLength: 1,
  maxLength: LIMITS.people,
  size: 'max',
});

test.each([
  [1000, [1, 1, 1], [334, 333, 333]],
  [2000, [1, 1, 1, 1, 1, 1, 1], [286, 286, 286, 286, 286, 285, 285]],
  [2000, [1, 1, 1], [667, 667, 666]],
  [9000, [2, 1, 0], [6000, 3000, 0]],
  [101, [0, 1, 1], [0, 51, 50]],
  [1, [1, 99], [1, 0]],
])('splits %i by the units %j into %j', (total, units, expected) => {
  expect(splitByUnits(total, units)).toEqual(expected);
});

test('shares sum to the total', () => {
  fc.assert(fc.property(totals, unitLists, (total, units) => sum(splitByUnits(total, units)) === total));
});

test('no share differs from its exact fraction by more than one minor unit', () => {
  fc.assert(
    fc.property(totals, unitLists, (total, units) =>
      splitByUnits(total, units).every(
        (share, index) => Math.abs(share - (total * units[index]) / sum(units)) <= 1,
      ),
    ),
  );
});

test.each([
  [[4001, 6000], -1],
  [[3999, 6000], 1],
])('the amounts %j of a total of 10000 leave %i unassigned', (values, expectedUnassigned) => {
  const portions = values.map((value, index) => ({ participantId: `person${index}`, value }));
  expect(splitShares(10_000, 'amounts', portions).error).toEqual({ unassigned: expectedUnassigned });
});

import { createEqualSplit } from './split';
import { createInitialSplit, createUsualSplit } from './usualSplit';

const ACTIVE_IDS = ['anna', 'ben', 'chloe'];
const USUAL_SPLIT = { mode: 'shares', units: { anna: 3, ben: 2, chloe: 0 } } as const;

test('a usual split round-trips through the form', () => {
  expect(createUsualSplit(createInitialSplit(ACTIVE_IDS, USUAL_SPLIT), ACTIVE_IDS)).toEqual(USUAL_SPLIT);
});

test.each(['equal', 'amounts'])('everyone in the %s mode is not offered as a usual split', (mode) => {
  expect(createUsualSplit({ ...createEqualSplit(ACTIVE_IDS), mode }, ACTIVE_IDS)).toBeNull();
});

test('a person who left is dropped from the usual split', () => {
  expect(Object.keys(createInitialSplit(['anna', 'chloe'], USUAL_SPLIT).portions)).toEqual(['anna', 'chloe']);
});

test.each([
  ['someone has joined', [...ACTIVE_IDS, 'dan']],
  ['all its people have left', ['chloe']],
])('the usual split is ignored once %s', (_, activeIds) => {
  expect(createInitialSplit(activeIds, USUAL_SPLIT)).toEqual(createEqualSplit(activeIds));
});

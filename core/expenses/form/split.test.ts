import { distributeRemainder } from './split';

const buildPortions = (values: Record<string, number>) =>
  Object.entries(values).map(([participantId, value]) => ({ participantId, value }));

test('the remainder goes to the people without an amount', () => {
  const portions = buildPortions({ anna: 4000, ben: 0, chloe: 0 });
  expect(distributeRemainder(portions, 1001)).toEqual(buildPortions({ ben: 501, chloe: 500 }));
});

test('the remainder goes to everyone when all have an amount', () => {
  const portions = buildPortions({ anna: 4000, ben: 2000 });
  expect(distributeRemainder(portions, 600)).toEqual(buildPortions({ anna: 4300, ben: 2300 }));
});

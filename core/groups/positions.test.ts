import { getPositions } from './positions';

const buildMembership = (currency: string, netMinor: number) => ({
  group: { currency, nets: { me: netMinor, other: -netMinor } },
  me: { id: 'me' },
});

test('sums credits and debts separately', () => {
  const memberships = [
    buildMembership('EUR', 8420),
    buildMembership('EUR', -3650),
    buildMembership('EUR', 100),
  ];
  expect(getPositions(memberships)).toEqual([
    { currency: 'EUR', owedMinor: 8520, owingMinor: 3650, netMinor: 4870 },
  ]);
});

test('never adds two currencies together', () => {
  expect(getPositions([buildMembership('JPY', -667), buildMembership('EUR', 500)])).toEqual([
    { currency: 'EUR', owedMinor: 500, owingMinor: 0, netMinor: 500 },
    { currency: 'JPY', owedMinor: 0, owingMinor: 667, netMinor: -667 },
  ]);
});

test('orders a currency with an open balance before a settled one', () => {
  const positions = getPositions([
    buildMembership('EUR', 0),
    buildMembership('EUR', 0),
    buildMembership('GBP', -1),
  ]);
  expect(positions.map(({ currency }) => currency)).toEqual(['GBP', 'EUR']);
});

test('orders currencies with an open balance by their group count', () => {
  const positions = getPositions([
    buildMembership('CHF', 900),
    buildMembership('EUR', 1),
    buildMembership('EUR', 0),
  ]);
  expect(positions.map(({ currency }) => currency)).toEqual(['EUR', 'CHF']);
});

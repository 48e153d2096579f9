import { buildLedger } from '@/test/support/analyticsFixtures';
import { resolveScope } from '../scope';
import { buildInsights } from './insights';

function findTips(kind: string, ledgers, { month = '2027-01', ...selection } = {}) {
  const scope = resolveScope(ledgers.map(buildLedger), { basis: 'group', ...selection });
  return buildInsights(scope, month, '2027-01-08').tips.filter((tip) => tip.kind === kind);
}

describe('duplicate service', () => {
  const flat = { subscriptions: [{}] };

  test('fires for two spellings of a service, with the larger yearly share', () => {
    const family = { id: 'family', subscriptions: [{ name: 'netflix Premium', amountMinor: 2100 }] };
    expect(findTips('duplicateService', [flat, family])).toMatchObject([
      { figureMinor: 8400, groupCount: 2, subject: { ledger: { group: { id: 'family' } } } },
    ]);
  });

  test('takes its figure from the selected currency only', () => {
    const tokyo = { id: 'tokyo', currency: 'JPY', subscriptions: [{ amountMinor: 2290 }] };
    expect(findTips('duplicateService', [flat, tokyo], { currency: 'EUR' })).toMatchObject([
      { figureMinor: 6000 },
    ]);
  });

  test.each([
    ['is another service', { name: 'Spotify' }],
    ['is paused', { active: false }],
    ['excludes the user', { participantIds: ['ben', 'chloe'] }],
  ])('does not fire if the second subscription %s', (_, subscription) => {
    expect(findTips('duplicateService', [flat, { id: 'family', subscriptions: [subscription] }])).toEqual([]);
  });

  test('does not fire within one group', () => {
    expect(findTips('duplicateService', [{ subscriptions: [{}, {}] }])).toEqual([]);
  });
});

describe('price rise', () => {
  const buildPrices = (previous, from = '2026-09-01') => [
    { from: '2024-01-01', cycle: 'monthly', ...previous },
    { from, cycle: 'monthly', amountMinor: 1500 },
  ];
  const prices = buildPrices({ amountMinor: 1200 });

  test('fires with the yearly cost of the increase', () => {
    expect(findTips('priceRise', [{ subscriptions: [{ prices }] }])).toMatchObject([{ figureMinor: 3600 }]);
  });

  test('reports the increase of the share on the share basis', () => {
    const tips = findTips('priceRise', [{ subscriptions: [{ prices }] }], { basis: 'share' });
    expect(tips).toMatchObject([{ figureMinor: 1200 }]);
  });

  test.each([
    ['a price cut', { prices: buildPrices({ amountMinor: 1800 }) }],
    [
      'a larger amount at a lower yearly cost',
      { prices: buildPrices({ amountMinor: 500, cycle: 'weekly' }) },
    ],
    ['a rise over a year ago', { prices: buildPrices({ amountMinor: 1200 }, '2026-01-07') }],
    ['a paused subscription', { prices, active: false }],
  ])('does not fire for %s', (_, subscription) => {
    expect(findTips('priceRise', [{ subscriptions: [subscription] }])).toEqual([]);
  });

  test('does not fire for a past month', () => {
    expect(findTips('priceRise', [{ subscriptions: [{ prices }] }], { month: '2026-12' })).toEqual([]);
  });
});

describe('extra member', () => {
  test('fires for the subscription with the largest yearly saving', () => {
    const gym = { name: 'Gym', amountMinor: 6000, participantIds: ['anna', 'ben'] };
    expect(findTips('extraMember', [{ subscriptions: [{}, gym] }])).toMatchObject([
      { figureMinor: 12_000, reducedShareMinor: 2000, subject: { subscription: { name: 'Gym' } } },
    ]);
  });

  test('fires for a catalogue service that the entire group shares', () => {
    expect(findTips('extraMember', [{ subscriptions: [{}] }])).toMatchObject([{ figureMinor: 1500 }]);
  });

  test.each([
    ['another bill that the entire group shares', { name: 'Rent' }],
    ['a subscription without the user', { participantIds: ['ben'] }],
    ['a share that would not decrease', { amountMinor: 1 }],
  ])('does not fire for %s', (_, subscription) => {
    expect(findTips('extraMember', [{ subscriptions: [subscription] }])).toEqual([]);
  });
});

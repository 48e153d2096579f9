import { buildLedger, buildScope } from '@/test/support/analyticsFixtures';
import { resolveScope } from '../scope';
import { buildInsights } from './insights';

const TODAY = '2027-01-08';

/** Repeats an expense on `dayOfMonth` of October, November and December 2026. */
const repeatMonthly = (dayOfMonth: string, fields) =>
  ['2026-10', '2026-11', '2026-12'].map((month) => ({ date: `${month}-${dayOfMonth}`, ...fields }));

const findTips = (kind: string, expenses, { month = '2027-01', today = TODAY, basis = 'group' } = {}) =>
  buildInsights(buildScope(expenses, basis), month, today).tips.filter((tip) => tip.kind === kind);

/** Food costs 100.00 up to the 8th and 400.00 in the full month. */
const FOOD_HISTORY = [
  ...repeatMonthly('01', { amountMinor: 10_000 }),
  ...repeatMonthly('20', { amountMinor: 30_000 }),
];
const RENT = { category: 'rent', amountMinor: 90_000 };

describe('baseline', () => {
  test('a single expense yields no baseline and no tip', () => {
    expect(buildInsights(buildScope([{}]), '2027-01', TODAY)).toEqual({ tips: [], hasBaseline: false });
  });

  test('a month that began before the first expense does not count', () => {
    const scope = buildScope([{ date: '2026-11-25' }, { date: '2026-12-05' }]);
    expect(buildInsights(scope, '2027-01', TODAY).hasBaseline).toBe(false);
  });

  test('a future month has no tip', () => {
    const scope = buildScope([...FOOD_HISTORY, { date: '2027-02-03', amountMinor: 90_000 }]);
    expect(buildInsights(scope, '2027-02', TODAY).tips).toEqual([]);
  });
});

describe('category spike', () => {
  test('fires for a partial month against the same days of earlier months', () => {
    expect(findTips('categorySpike', [...FOOD_HISTORY, { amountMinor: 16_000 }])).toMatchObject([
      { category: 'food', averageMinor: 10_000, figureMinor: 6000, items: [{ amountMinor: 16_000 }] },
    ]);
  });

  test('fires for a finished month against full earlier months', () => {
    const tips = findTips('categorySpike', [...FOOD_HISTORY, { amountMinor: 60_000 }], {
      today: '2027-02-02',
    });
    expect(tips).toMatchObject([{ averageMinor: 40_000, figureMinor: 20_000 }]);
  });

  test.each([
    ['20% above the average', [{ amountMinor: 12_000 }]],
    ['a refunded purchase', [{ amountMinor: 16_000 }, { amountMinor: 6000, refund: true }]],
    ['a postdated expense', [{ amountMinor: 16_000, date: '2027-01-09' }]],
    ['a category without history', [{ category: 'transport', amountMinor: 16_000 }]],
    [
      'a negligible excess',
      [
        ...repeatMonthly('02', { category: 'other', amountMinor: 100 }),
        { category: 'other', amountMinor: 200 },
      ],
    ],
    [
      'a regular bill that was paid early',
      ['2026-10-07', '2026-11-10', '2026-12-10', '2027-01-07'].map((date) => ({ date, ...RENT })),
    ],
  ])('does not fire for %s', (_, expenses) => {
    expect(findTips('categorySpike', [...FOOD_HISTORY, ...expenses])).toEqual([]);
  });
});

describe('pace', () => {
  test.each([
    [16_000, 46_000, 'above'],
    [11_000, 41_000, 'level'],
    [2000, 32_000, 'below'],
  ])('projects %i to date as %i, which is %s', (amountMinor, figureMinor, direction) => {
    expect(findTips('pace', [...FOOD_HISTORY, { amountMinor }])).toMatchObject([
      { figureMinor, direction, averageMinor: 40_000 },
    ]);
  });

  test('counts rent once if it was paid earlier than usual', () => {
    const expenses = [...FOOD_HISTORY, ...repeatMonthly('10', RENT), RENT, { amountMinor: 10_000 }];
    expect(findTips('pace', expenses)).toMatchObject([{ figureMinor: 130_000, direction: 'level' }]);
  });

  test('includes rent that is later than usual', () => {
    const expenses = [...FOOD_HISTORY, ...repeatMonthly('01', RENT), { amountMinor: 10_000 }];
    expect(findTips('pace', expenses)).toMatchObject([{ figureMinor: 130_000, direction: 'level' }]);
  });

  test('reports the actual total of a finished month', () => {
    const tips = findTips('pace', [...FOOD_HISTORY, { amountMinor: 16_000 }], { today: '2027-02-02' });
    expect(tips).toMatchObject([{ figureMinor: 16_000, direction: 'below', isPartialMonth: false }]);
  });

  test('does not fire with one earlier month', () => {
    expect(findTips('pace', [{ date: '2026-12-01' }, {}])).toEqual([]);
  });

  test('does not fire before the first expense of the month', () => {
    expect(findTips('pace', FOOD_HISTORY)).toEqual([]);
  });
});

describe('small purchases', () => {
  const fourCoffees = ['2026-12-10', '2026-12-24', '2027-01-02', '2027-01-08'].map((date) => ({
    date,
    amountMinor: 300,
  }));

  test('fires for five in the last 30 days', () => {
    expect(findTips('smallPurchases', [...fourCoffees, { amountMinor: 1000 }])).toMatchObject([
      { figureMinor: 2200, yearlyMinor: 26_400 },
    ]);
  });

  test('sums the shares on the share basis', () => {
    const tips = findTips('smallPurchases', [...fourCoffees, { amountMinor: 300 }], { basis: 'share' });
    expect(tips).toMatchObject([{ figureMinor: 500 }]);
  });

  test('scales its threshold to the currency', () => {
    const ledger = buildLedger({ currency: 'SEK', expenses: Array(5).fill({ amountMinor: 4500 }) });
    const { tips } = buildInsights(resolveScope([ledger], { basis: 'group' }), '2027-01', TODAY);
    expect(tips).toMatchObject([{ kind: 'smallPurchases', thresholdMinor: 10_000 }]);
  });

  test.each([
    ['above the threshold', { amountMinor: 1001 }],
    ['older than 30 days', { amountMinor: 300, date: '2026-12-09' }],
    ['a refund', { amountMinor: 300, refund: true }],
    ['a subscription bill', { amountMinor: 300, subscriptionId: 'cloud' }],
  ])('does not fire if the fifth is %s', (_, expense) => {
    expect(findTips('smallPurchases', [...fourCoffees, expense])).toEqual([]);
  });
});

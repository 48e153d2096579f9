import fc from 'fast-check';
import { sum } from '@/core/collections';
import { addDays } from '@/core/days/day';
import { CATEGORIES } from '@/core/model/expense';
import { equalShares } from '@/core/split/shares';
import { buildLedger, buildScope } from '@/test/support/analyticsFixtures';
import { buildMonthReport } from './report';
import { resolveScope } from './scope';
import { buildTrend } from './trend';

const MONTH = '2027-01';
const PARTICIPANT_IDS = ['anna', 'ben', 'chloe'];

const buildReport = (ledgers, selection = {}) =>
  buildMonthReport(resolveScope(ledgers.map(buildLedger), { basis: 'group', ...selection }), MONTH);

const expenseArbitrary = fc
  .record({
    amountMinor: fc.integer({ min: 1, max: 100_000_000 }),
    date: fc.integer({ min: -10, max: 40 }).map((offset) => addDays('2027-01-01', offset)),
    category: fc.constantFrom(...CATEGORIES),
    payerParticipantId: fc.constantFrom(...PARTICIPANT_IDS),
    refund: fc.boolean(),
    participantIds: fc.subarray(PARTICIPANT_IDS, { minLength: 1 }),
  })
  .map(({ participantIds, ...fields }) => ({
    ...fields,
    shares: equalShares(fields.amountMinor, participantIds),
  }));

const ledgersArbitrary = fc
  .array(
    fc.record({
      currency: fc.constantFrom('EUR', 'JPY'),
      people: fc.constantFrom(
        {},
        { ben: { active: false } },
        { chloe: { active: false, removed: true, userId: null } },
      ),
      expenses: fc.array(expenseArbitrary, { maxLength: 40, size: 'max' }),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((ledgers) => ledgers.map((fields, index) => buildLedger({ id: `group-${index}`, ...fields })));

function getExpectedTotal(ledgers, { currency, basis }) {
  const amounts = ledgers
    .filter(({ group }) => group.currency === currency)
    .flatMap(({ expenses }) => expenses)
    .filter(({ date }) => date.startsWith(MONTH))
    .flatMap(({ shares, refund }) =>
      shares
        .filter(({ participantId }) => basis === 'group' || participantId === 'anna')
        .map(({ amountMinor }) => (refund ? -amountMinor : amountMinor)),
    );
  return sum(amounts);
}

test.each(['group', 'share'])(
  'donut, heatmap, member shares and bar agree to the cent on the %s basis',
  (basis) => {
    fc.assert(
      fc.property(ledgersArbitrary, (ledgers) => {
        const scope = resolveScope(ledgers, { basis });
        const report = buildMonthReport(scope, MONTH);
        const expected = getExpectedTotal(ledgers, scope);
        expect({
          total: report.totalMinor,
          donut: sum(report.categories.map(({ totalMinor }) => totalMinor)),
          heatmap: sum([...report.days.values()].map(({ totalMinor }) => totalMinor)),
          members: sum(report.members.map(({ shareMinor }) => shareMinor)),
          bar: buildTrend(scope, '2027-03', '2027-03').bars.find(({ month }) => month === MONTH).totalMinor,
        }).toEqual({ total: expected, donut: expected, heatmap: expected, members: expected, bar: expected });
      }),
    );
  },
);

test('the amounts that members paid sum to the total', () => {
  fc.assert(
    fc.property(ledgersArbitrary, (ledgers) => {
      const { members, totalMinor } = buildMonthReport(resolveScope(ledgers, { basis: 'group' }), MONTH);
      expect(sum(members.map(({ paidMinor }) => paidMinor))).toBe(totalMinor);
    }),
  );
});

test('a report reads a logarithmic number of expenses outside its month', () => {
  const ledger = buildLedger({ expenses: [{}, ...Array(4096).fill({ date: '2025-06-01' })] });
  let readCount = 0;
  const expenses = new Proxy(ledger.expenses, {
    get(target, property) {
      if (/^\d+$/.test(String(property))) readCount++;
      return target[property];
    },
  });
  buildMonthReport(resolveScope([{ ...ledger, expenses }], { basis: 'group' }), MONTH);
  expect(readCount).toBeLessThan(100);
});

describe('currencies', () => {
  const ledgers = [
    { id: 'tokyo', currency: 'JPY', expenses: [{ amountMinor: 2000 }] },
    { id: 'flat', expenses: [{ amountMinor: 100 }, { amountMinor: 200 }] },
  ];

  test('the default is the currency with the most expenses', () => {
    expect(buildReport(ledgers)).toMatchObject({ currency: 'EUR', totalMinor: 300 });
  });

  test('a selected currency excludes groups in other currencies', () => {
    expect(buildReport(ledgers, { currency: 'JPY' })).toMatchObject({ currency: 'JPY', totalMinor: 2000 });
  });

  test('a selected group overrides the selected currency', () => {
    expect(buildReport(ledgers, { groupId: 'tokyo', currency: 'EUR' }).currency).toBe('JPY');
  });

  test('an unknown group falls back to all groups', () => {
    expect(buildReport(ledgers, { groupId: 'deleted' }).totalMinor).toBe(300);
  });
});

describe('members', () => {
  const listNames = ({ members }) => members.map(({ person }) => person.name);

  test('an inactive person at −5.00 is included', () => {
    const { members } = buildReport([
      { people: { ben: { active: false } }, expenses: [{ amountMinor: 1500 }] },
    ]);
    expect(members).toContainEqual(
      expect.objectContaining({ key: 'ben', isActive: false, paidMinor: 0, shareMinor: 500 }),
    );
  });

  test('a removed person without an expense in the month is omitted', () => {
    const people = { chloe: { active: false, removed: true } };
    const report = buildReport([{ people, expenses: [{ shares: equalShares(3000, ['anna', 'ben']) }] }]);
    expect(listNames(report)).toEqual(['Anna', 'Ben']);
  });

  test('accounts are merged across groups, but external people of the same name are not', () => {
    const ledger = { people: { chloe: { userId: null } }, expenses: [{}] };
    expect(listNames(buildReport([ledger, { ...ledger, id: 'trip' }]))).toEqual([
      'Anna',
      'Ben',
      'Chloé',
      'Chloé',
    ]);
  });
});

describe('heat levels', () => {
  const listHeatLevels = (expenses) =>
    [...buildMonthReport(buildScope(expenses), MONTH).days.values()].map(({ heatLevel }) => heatLevel);

  test('one very large day does not flatten the others', () => {
    const expenses = [100, 900, 4000, 146_000].map((amountMinor, index) => ({
      amountMinor,
      date: `2027-01-0${index + 1}`,
    }));
    expect(listHeatLevels(expenses)).toEqual([4, 3, 2, 1]);
  });

  test('a day with only a refund has level 0', () => {
    expect(listHeatLevels([{ refund: true }])).toEqual([0]);
  });
});

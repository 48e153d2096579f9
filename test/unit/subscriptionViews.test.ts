import { getBillTotals, listBills } from '@/core/subscriptions/bills';
import { getMonthlyCost, getMonthlyTotals, getParticipantCosts } from '@/core/subscriptions/costs';
import { createFormValues, previewSchedule, loadFormValues, validateForm } from '@/core/subscriptions/form';
import { getAnnouncedPriceChange } from '@/core/subscriptions/prices';
import { sortSubscriptions } from '@/core/subscriptions/sorting';
import { listUpcomingDays } from '@/core/subscriptions/state';
import { createSubscriptionWorld } from '../support/subscriptionWorld';

const TODAY = '2030-01-10';
let ledger;

beforeAll(async () => {
  const { anna, ben, subscriptions, readLedger } = await createSubscriptionWorld(TODAY);
  const paused = await subscriptions.add(anna, { name: 'DAZN', amountMinor: 3000, startDate: '2030-01-15' });
  await subscriptions.pause(anna, paused.id);
  const netflix = await subscriptions.add(anna, {
    name: 'Netflix',
    amountMinor: 1200,
    startDate: '2029-12-05',
  });
  await subscriptions.edit(anna, netflix.id, { amountMinor: 1500 });
  await subscriptions.add(anna, {
    name: 'Cloud',
    amountMinor: 9600,
    cycle: 'yearly',
    startDate: '2030-01-20',
    among: [anna, ben],
  });
  await subscriptions.add(ben, {
    name: 'Gym',
    amountMinor: 2000,
    startDate: '2030-01-31',
    among: [ben, 'Cleo'],
  });
  ledger = await readLedger(anna);
});

const findSubscription = (name) => ledger.subscriptions.find((subscription) => subscription.name === name);

describe('monthly costs', () => {
  test('a weekly amount counts 52 times a year', () => {
    expect(getMonthlyCost(1000, 'weekly')).toBe(4333);
  });

  test('share and saving cover only the active subscriptions that the reader takes part in', () => {
    expect(getMonthlyTotals([ledger])).toEqual([
      { currency: 'EUR', totalMinor: 1500 + 800 + 2000, shareMinor: 500 + 400, savingMinor: 1000 + 400 },
    ]);
  });

  test('currencies are totalled separately', () => {
    const sterlingLedger = { ...ledger, group: { ...ledger.group, currency: 'GBP' } };
    expect(getMonthlyTotals([ledger, sterlingLedger, ledger])).toMatchObject([
      { currency: 'EUR', totalMinor: 8600 },
      { currency: 'GBP', totalMinor: 4300 },
    ]);
  });

  test('each person’s cost is the sum of their monthly shares', () => {
    const costs = getParticipantCosts(ledger.group, ledger.subscriptions);
    expect(costs.map(({ monthlyMinor }) => monthlyMinor)).toEqual([900, 1900, 1500]);
  });

  test('sorting by cost compares yearly amounts', () => {
    const names = sortSubscriptions(ledger.subscriptions, 'cost').map(({ name }) => name);
    expect(names).toEqual(['DAZN', 'Gym', 'Netflix', 'Cloud']);
  });
});

describe('calendar', () => {
  test('a month lists billed and scheduled cycles, and no paused one', () => {
    expect(listBills([ledger], '2030-01-01', '2030-01-31')).toMatchObject([
      { name: 'Netflix', day: '2030-01-05', amountMinor: 1200, isBilled: true },
      { name: 'Cloud', day: '2030-01-20', isBilled: false },
      { name: 'Gym', day: '2030-01-31', isBilled: false },
    ]);
  });

  test('month totals separate the reader’s share and the scheduled amount', () => {
    expect(getBillTotals(listBills([ledger], '2030-01-01', '2030-01-31'), 'EUR')).toEqual({
      totalMinor: 12_800,
      shareMinor: 400 + 4800,
      scheduledMinor: 11_600,
    });
  });
});

test('an upcoming price change is announced with the old and new amounts', () => {
  expect(getAnnouncedPriceChange(findSubscription('Netflix'), TODAY)).toMatchObject({
    previous: { amountMinor: 1200 },
    latest: { amountMinor: 1500, from: '2030-02-05' },
  });
});

test('a price change is no longer announced 15 days after it applies', () => {
  expect(getAnnouncedPriceChange(findSubscription('Netflix'), '2030-02-20')).toBeUndefined();
});

describe('form', () => {
  const buildValues = (patch) => ({ ...createFormValues(ledger.group, ledger.me.id, TODAY), ...patch });
  const buildContext = (current) => ({ group: ledger.group, today: TODAY, current });

  test('each invalid field gets its own error', () => {
    const values = buildValues({ startDate: '2025-01-09', endDate: '2024-01-01', participantIds: [] });
    expect(validateForm(values, buildContext()).error).toEqual({
      amount: 'empty',
      name: 'nameEmpty',
      startDate: 'startTooEarly',
      endDate: 'endBeforeStart',
      participants: 'noParticipants',
    });
  });

  test('the preview counts the expenses of a past start', () => {
    const preview = previewSchedule(buildValues({ startDate: '2029-10-10' }), buildContext());
    expect(preview).toMatchObject({ backfillCount: 4, expenseCount: 4 });
  });

  test('upcoming days stop at the end date', () => {
    const { state } = previewSchedule(
      buildValues({ startDate: '2030-01-31', endDate: '2030-03-30' }),
      buildContext(),
    );
    expect(listUpcomingDays(state, 3)).toEqual(['2030-01-31', '2030-02-28']);
  });

  test('a subscription with billed cycles offers no backfill', () => {
    const current = findSubscription('Netflix');
    const values = { ...loadFormValues(ledger.group, current, 'en'), startDate: '2029-06-01' };
    expect(previewSchedule(values, buildContext(current)).backfillCount).toBe(0);
  });
});

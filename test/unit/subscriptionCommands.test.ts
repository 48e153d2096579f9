import { getLatestPriceChange, getYearlyDifference } from '@/core/subscriptions/prices';
import { createSubscriptionWorld } from '../support/subscriptionWorld';

let world, anna, ben, group, subscriptions, listExpenses, listBilledDays, runBillingOn, sendAction;

beforeEach(async () => {
  ({ world, anna, ben, group, subscriptions, listExpenses, listBilledDays, runBillingOn, sendAction } =
    await createSubscriptionWorld('2030-01-10'));
});

describe('add', () => {
  test('a past start bills one expense per cycle, dated its due day', async () => {
    await subscriptions.add(anna, { startDate: '2029-10-31' });
    expect(await listBilledDays()).toEqual(['2029-10-31', '2029-11-30', '2029-12-31']);
  });

  test('without backfill, billing begins with the next cycle', async () => {
    await subscriptions.add(anna, { startDate: '2029-10-31', backfill: false });
    await runBillingOn('2030-02-01');
    expect(await listBilledDays()).toEqual(['2030-01-31']);
  });

  test('remainder cents follow list order, not selection order', async () => {
    await subscriptions.add(anna, { amountMinor: 1001, among: ['Cleo', ben] });
    expect(await group.nets()).toEqual({ Anna: 1001, Ben: -501, Cleo: -500 });
  });

  test.each([
    ['a start over five years back', { startDate: '2025-01-09' }, 'startTooEarly'],
    ['an end before the start', { endDate: '2030-01-09' }, 'invalid'],
    ['no participants', { among: [] }, 'invalid'],
    ['a payer outside the group', { payerParticipantId: 'unknown' }, 'personUnavailable'],
  ])('refuses %s', async (_description, options, expectedCode) => {
    await expect(subscriptions.add(anna, options)).rejects.toThrow(expectedCode);
  });
});

describe('edit', () => {
  test('bills overdue cycles at the old price first', async () => {
    const { id } = await subscriptions.add(anna);
    world.travelTo('2030-02-10');
    await subscriptions.edit(anna, id, { amountMinor: 1800 });
    await runBillingOn('2030-03-10');
    expect((await listExpenses()).map(({ amountMinor }) => amountMinor)).toEqual([1500, 1500, 1800]);
  });

  test('a price that was never billed is replaced in the history', async () => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.edit(anna, id, { amountMinor: 18_000 });
    await subscriptions.edit(anna, id, { amountMinor: 1800 });
    expect((await subscriptions.read(id)).prices).toEqual([
      { from: '2030-01-10', amountMinor: 1500, cycle: 'monthly' },
      { from: '2030-02-10', amountMinor: 1800, cycle: 'monthly' },
    ]);
  });

  test.each([
    ['cycle', { cycle: 'weekly' }, '2030-02-14'],
    ['later start', { startDate: '2030-01-20' }, '2030-02-20'],
    ['earlier start', { startDate: '2029-06-05' }, '2030-03-05'],
  ])('a new %s applies after the billed period', async (_description, patch, expectedNextDue) => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.edit(anna, id, patch);
    await runBillingOn(expectedNextDue);
    expect(await listBilledDays()).toEqual(['2030-01-10', expectedNextDue]);
  });

  test('a price change across cycles is compared by yearly cost', async () => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.edit(anna, id, { cycle: 'yearly', amountMinor: 15_000 });
    const { previous, latest } = getLatestPriceChange(await subscriptions.read(id));
    expect(getYearlyDifference(previous, latest)).toBe(-3000);
  });

  test('changing the cycle and changing it back restores nextDue', async () => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.edit(anna, id, { cycle: 'yearly' });
    await subscriptions.edit(anna, id, { cycle: 'monthly' });
    expect((await subscriptions.read(id)).nextDue).toBe('2030-02-10');
  });

  test('a subscription older than five years stays editable', async () => {
    const { id } = await subscriptions.add(anna, { cycle: 'yearly' });
    world.travelTo('2036-02-01');
    await subscriptions.edit(anna, id, { name: 'Sky' });
    expect((await subscriptions.read(id)).name).toBe('Sky');
  });

  test('a billing run keeps updatedAt, so that an open edit does not conflict', async () => {
    const { id, updatedAt } = await subscriptions.add(anna);
    await runBillingOn('2030-02-10');
    expect(await subscriptions.read(id)).toMatchObject({ updatedAt, nextDue: '2030-03-10' });
  });

  test('a stale baseUpdatedAt is refused', async () => {
    const { id, updatedAt } = await subscriptions.add(anna);
    await subscriptions.edit(anna, id, { name: 'Sky' });
    expect((await sendAction(anna, 'pause', id, { baseUpdatedAt: updatedAt })).error.code).toBe('conflict');
  });
});

describe('pause and skip', () => {
  test('paused cycles are not billed on resuming', async () => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.pause(anna, id);
    await runBillingOn('2030-04-02');
    await sendAction(anna, 'resume', id);
    await runBillingOn('2030-04-30');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-04-10']);
  });

  test('paused cycles are not billed by a later schedule change', async () => {
    const { id } = await subscriptions.add(anna, { startDate: '2030-02-01' });
    await subscriptions.pause(anna, id);
    world.travelTo('2030-04-20');
    await sendAction(anna, 'resume', id);
    await subscriptions.edit(anna, id, { startDate: '2030-02-02' });
    await runBillingOn('2030-05-02');
    expect(await listBilledDays()).toEqual(['2030-05-02']);
  });

  test('editing a paused subscription leaves it paused', async () => {
    const { id } = await subscriptions.add(anna);
    await subscriptions.pause(anna, id);
    await subscriptions.edit(anna, id, { cycle: 'weekly' });
    expect((await subscriptions.read(id)).active).toBe(false);
  });

  test('skip omits exactly one cycle', async () => {
    const { id } = await subscriptions.add(anna);
    await sendAction(anna, 'skip', id, { day: '2030-02-10' });
    await runBillingOn('2030-03-10');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-03-10']);
  });

  test('unskip restores the skipped cycle', async () => {
    const { id } = await subscriptions.add(anna);
    await sendAction(anna, 'skip', id, { day: '2030-02-10' });
    await sendAction(anna, 'unskip', id, { day: '2030-02-10' });
    await runBillingOn('2030-02-10');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-02-10']);
  });
});

describe('end and delete', () => {
  test('the cycle on the end date is the last one', async () => {
    await subscriptions.add(anna, { endDate: '2030-02-10' });
    await runBillingOn('2030-06-01');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-02-10']);
  });

  test('removing a past end date continues from the next cycle', async () => {
    const { id } = await subscriptions.add(anna, { endDate: '2030-01-31' });
    world.travelTo('2030-04-01');
    await subscriptions.edit(anna, id, { endDate: null });
    await runBillingOn('2030-04-10');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-04-10']);
  });

  test('delete keeps past and overdue cycles, and bills no later one', async () => {
    const { id } = await subscriptions.add(anna);
    world.travelTo('2030-02-11');
    await sendAction(anna, 'delete', id);
    await runBillingOn('2030-06-01');
    expect(await listBilledDays()).toEqual(['2030-01-10', '2030-02-10']);
  });

  test('a deleted expense is not billed again, even if nextDue is reset', async () => {
    const { id } = await subscriptions.add(anna);
    const [expense] = await listExpenses();
    await anna.run({
      type: 'expense.delete',
      groupId: group.id,
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
    });
    await world.patch(`subscriptions/${id}`, { nextDue: '2030-01-10' });
    await runBillingOn('2030-02-10');
    expect(await listBilledDays()).toEqual(['2030-02-10']);
  });
});

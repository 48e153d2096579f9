import fc from 'fast-check';
import { sendCommand } from '@/core/api/command';
import { addDays } from '@/core/days/day';
import { fieldsOf } from '@/core/model/expense';
import { getSubscriptionFields } from '@/core/model/subscription';
import { advanceBilling, getRestorableDay } from '@/core/subscriptions/state';
import { newId, unwrap } from '@/dev/scenario/person';
import { createSubscriptionWorld } from '../support/subscriptionWorld';

const START_DAY = '2030-01-10';

/** Sends `command` with the timestamp of `issueDay`, as an outbox does after a period offline. */
async function sendIssuedOn(person, issueDay, command) {
  const at = Date.parse(`${issueDay}T11:00:00Z`);
  const mark = { deviceId: 'phone', number: 1 };
  unwrap(await person.call(sendCommand, { id: newId(), mark, at, currency: null, command }));
}

async function createWeeklySubscription() {
  const scenario = await createSubscriptionWorld(START_DAY);
  const { anna, group, subscriptions } = scenario;
  const { id } = await subscriptions.add(anna, { cycle: 'weekly' });

  async function sendChange({ issueDay, action, patch, day }) {
    const current = await subscriptions.read(id);
    const { among, ...fields } = patch ?? {};
    if (among) fields.participantIds = among.map((name) => group.idOf(name));
    await sendIssuedOn(anna, issueDay, {
      type: `subscription.${action}`,
      groupId: group.id,
      subscriptionId: id,
      baseUpdatedAt: current.updatedAt,
      ...(patch && { fields: { ...getSubscriptionFields(current), ...fields }, backfill: true }),
      ...(day && { day }),
    });
  }

  async function readOutcome() {
    const { nextDue, active, prices } = await subscriptions.read(id);
    const expenses = (await scenario.listExpenses()).map(({ date, amountMinor }) => [date, amountMinor]);
    return { nextDue, active, prices, expenses, nets: await group.nets() };
  }

  return { ...scenario, sendChange, readOutcome, readSubscription: () => subscriptions.read(id) };
}

/** Returns the change that the owner's screen would send for `step` on `issueDay`. */
function buildChange(subscription, issueDay, { kind, amountMinor, among }) {
  const state = advanceBilling(subscription, issueDay);
  const restorableDay = getRestorableDay(state, issueDay);
  if (kind === 'toggle') return { issueDay, action: state.active ? 'pause' : 'resume' };
  if (kind === 'skip' && restorableDay) return { issueDay, action: 'unskip', day: restorableDay };
  if (kind === 'skip' && state.active) return { issueDay, action: 'skip', day: state.nextDue };
  if (kind === 'reschedule') return { issueDay, action: 'edit', patch: { startDate: issueDay } };
  return { issueDay, action: 'edit', patch: { amountMinor, among } };
}

const stepArbitrary = fc.record({
  dayGap: fc.nat(9),
  kind: fc.constantFrom('edit', 'reschedule', 'toggle', 'skip'),
  amountMinor: fc.integer({ min: 1, max: 5000 }),
  among: fc.subarray(['Anna', 'Ben', 'Cleo'], { minLength: 1 }),
});

test('changes delivered late give the same ledger as changes delivered at once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
      fc.nat(25),
      async (steps, delayDays) => {
        const [online, offline] = [await createWeeklySubscription(), await createWeeklySubscription()];
        const changes = [];
        let day = START_DAY;
        for (const step of steps) {
          day = addDays(day, step.dayGap);
          online.world.travelTo(day);
          changes.push(buildChange(await online.readSubscription(), day, step));
          await online.sendChange(changes.at(-1));
        }

        const deliveryDay = addDays(day, delayDays);
        await online.runBillingOn(deliveryDay);
        await offline.runBillingOn(deliveryDay);
        for (const change of changes) await offline.sendChange(change);

        expect(await offline.readOutcome()).toEqual(await online.readOutcome());
      },
    ),
    { numRuns: 150 },
  );
}, 60_000);

test('a late delete removes the expense that the job billed in the interim', async () => {
  const { runBillingOn, sendChange, listBilledDays } = await createWeeklySubscription();
  await runBillingOn('2030-01-25');
  await sendChange({ issueDay: '2030-01-20', action: 'delete' });
  expect(await listBilledDays()).toEqual(['2030-01-10', '2030-01-17']);
});

test('a late change keeps an interim expense that its owner edited', async () => {
  const { anna, group, runBillingOn, sendChange, listExpenses } = await createWeeklySubscription();
  await runBillingOn('2030-01-18');
  const expense = (await listExpenses()).at(-1);
  await anna.run({
    type: 'expense.edit',
    groupId: group.id,
    expenseId: expense.id,
    baseUpdatedAt: expense.updatedAt,
    fields: { ...fieldsOf(expense), note: 'Checked against the statement' },
  });
  await sendChange({ issueDay: '2030-01-15', action: 'pause' });
  expect((await listExpenses()).at(-1).note).toBe('Checked against the statement');
});

test('a change takes effect at most 90 days back', async () => {
  const { runBillingOn, sendChange, listBilledDays } = await createWeeklySubscription();
  await runBillingOn(addDays('2030-01-24', 90));
  await sendChange({ issueDay: '2030-01-11', action: 'pause' });
  expect(await listBilledDays()).toEqual(['2030-01-10', '2030-01-17', '2030-01-24']);
});

test('a late add without backfill bills the cycles since it was issued', async () => {
  const { anna, subscriptions, listBilledDays } = await createSubscriptionWorld('2030-01-20');
  const command = subscriptions.buildAddCommand(anna, { startDate: '2029-11-15', backfill: false });
  await sendIssuedOn(anna, '2030-01-12', command);
  expect(await listBilledDays()).toEqual(['2030-01-15']);
});

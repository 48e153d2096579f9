import fc from 'fast-check';
import { addDays } from '@/core/days/day';
import { CYCLES } from '@/core/schedule/dueDates';
import { runBillingJob } from '@/functions/src/subscriptions/billingJob';
import { createSubscriptionWorld } from '../support/subscriptionWorld';

// The period includes 31 January and 29 February.
const FIRST_DAY = '2032-01-25';
const DAY_COUNT = 70;

const subscriptionArbitrary = fc.record({
  amountMinor: fc.integer({ min: 1, max: 9999 }),
  cycle: fc.constantFrom(...CYCLES),
  startDate: fc.integer({ min: 1, max: 8 }).map((offset) => addDays(FIRST_DAY, offset)),
  endDate: fc.option(fc.integer({ min: 8, max: DAY_COUNT }).map((offset) => addDays(FIRST_DAY, offset))),
  among: fc.subarray(['Anna', 'Ben', 'Cleo'], { minLength: 1 }),
});

const runArbitrary = fc.record({
  dayOffset: fc.nat(DAY_COUNT),
  concurrency: fc.integer({ min: 1, max: 2 }),
  pageSize: fc.integer({ min: 1, max: 4 }),
  crashAtCall: fc.option(fc.nat(10), { nil: Infinity, freq: 3 }),
});

/** Returns a `server` whose database call number `crashAtCall` is executed but throws. Later calls only throw. */
function createCrashingServer(server, crashAtCall) {
  let callCount = 0;
  const wrapMethod = (method) => async (argument) => {
    const callIndex = callCount++;
    const result = callIndex <= crashAtCall ? await server.db[method](argument) : undefined;
    if (callIndex >= crashAtCall) throw new Error('Simulated crash');
    return result;
  };
  const db = { getAll: wrapMethod('getAll'), query: wrapMethod('query'), commit: wrapMethod('commit') };
  return { ...server, db, logError() {} };
}

/** Executes `runs` in day order, then one run without faults on the last day. Returns the resulting ledger. */
async function simulateRuns(subscriptionOptions, runs) {
  const { world, anna, ben, group, subscriptions, listExpenses } = await createSubscriptionWorld(FIRST_DAY);
  for (const [index, options] of subscriptionOptions.entries())
    await subscriptions.add(index % 2 === 0 ? anna : ben, { ...options, name: `Service ${index}` });

  const orderedRuns = [...runs, { dayOffset: DAY_COUNT }].sort((a, b) => a.dayOffset - b.dayOffset);
  for (const { dayOffset, concurrency = 1, pageSize, crashAtCall = Infinity } of orderedRuns) {
    world.travelTo(addDays(FIRST_DAY, dayOffset));
    const startRun = () => runBillingJob(createCrashingServer(world.server, crashAtCall), { pageSize });
    await Promise.allSettled(Array.from({ length: concurrency }, startRun));
  }

  const expenses = (await listExpenses()).map(
    ({ title, date, amountMinor }) => `${title} ${date} ${amountMinor}`,
  );
  return { expenses: expenses.sort(), nets: await group.nets() };
}

test('any pattern of runs, missed days and crashes bills the same expenses as one run a day', async () => {
  const dailyRuns = Array.from({ length: DAY_COUNT }, (_, dayOffset) => ({ dayOffset }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(subscriptionArbitrary, { minLength: 1, maxLength: 4 }),
      fc.array(runArbitrary, { maxLength: 8 }),
      async (subscriptionOptions, runs) => {
        const expected = await simulateRuns(subscriptionOptions, dailyRuns);
        expect(expected.expenses.length).toBeGreaterThanOrEqual(subscriptionOptions.length);
        expect(await simulateRuns(subscriptionOptions, runs)).toEqual(expected);
      },
    ),
    { numRuns: 40 },
  );
}, 60_000);

test('a run at the scheduled hour reads no subscription that is not due', async () => {
  const { world, anna, ben, subscriptions } = await createSubscriptionWorld('2032-01-25');
  const due = await subscriptions.add(anna, { startDate: '2032-01-26' });
  await subscriptions.add(anna, { startDate: '2032-01-27' });
  await subscriptions.pause(ben, (await subscriptions.add(ben, { startDate: '2032-01-26' })).id);
  const readSpies = [jest.spyOn(world.database, 'query'), jest.spyOn(world.database, 'getAll')];

  await runBillingJob(world.server, { time: Date.parse('2032-01-26T09:00:00Z') });

  const reads = await Promise.all(readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)));
  const subscriptionPaths = reads
    .flat()
    .map(({ path }) => path)
    .filter((path) => path.startsWith('subscriptions/'));
  expect(new Set(subscriptionPaths)).toEqual(new Set([`subscriptions/${due.id}`]));
});

import { runBillingForDay } from '@/dev/billingRun';
import { runBillingJob } from '@/functions/src/subscriptions/billingJob';
import { subscriptionFunctions } from '@/functions/src/subscriptions/triggers';
import { deleteAll } from '@/functions/src/db/bulk';
import { createSubscriptionWorld } from '../support/subscriptionWorld';
import { testWorld } from '../support/world';

const logError = jest.fn();
const world = testWorld({ logError });
const runScheduledFunction = () => subscriptionFunctions(world.server).billSubscriptions.run({});

let anna, ben, group, subscriptions, listBilledDays;

beforeEach(async () => {
  await deleteAll(world.server.db, { collection: 'subscriptions', where: [] });
  ({ anna, ben, group, subscriptions, listBilledDays } = await createSubscriptionWorld('2030-03-12', world));
});

test('created on 12 March with a start on 1 April, it is first billed on 1 April', async () => {
  await subscriptions.add(anna, { startDate: '2030-04-01' });
  world.travelTo('2030-03-31');
  await runScheduledFunction();
  expect(await listBilledDays()).toEqual([]);
  world.travelTo('2030-04-01');
  await runScheduledFunction();
  expect(await listBilledDays()).toEqual(['2030-04-01']);
});

test('missed cycles from 30 November are caught up, one expense each', async () => {
  await subscriptions.add(anna, { startDate: '2030-11-30' });
  world.travelTo('2031-03-30');
  await runScheduledFunction();
  expect(await listBilledDays()).toEqual([
    '2030-11-30',
    '2030-12-30',
    '2031-01-30',
    '2031-02-28',
    '2031-03-30',
  ]);
});

test('concurrent runs bill a cycle once', async () => {
  await subscriptions.add(anna, { startDate: '2030-04-01' });
  world.travelTo('2030-04-01');
  await Promise.all([runScheduledFunction(), runScheduledFunction(), runScheduledFunction()]);
  expect(await group.nets()).toEqual({ Anna: 1000, Ben: -500, Cleo: -500 });
});

test('the job continues past the first page', async () => {
  for (const owner of [anna, anna, ben]) await subscriptions.add(owner, { startDate: '2030-04-01' });
  world.travelTo('2030-04-01');
  expect(await runBillingJob(world.server, { pageSize: 2 })).toEqual({ expenseCount: 3, failureCount: 0 });
});

test('a corrupt subscription fails the run only after the others are billed', async () => {
  const corrupt = await subscriptions.add(anna, { startDate: '2030-03-20' });
  await world.patch(`subscriptions/${corrupt.id}`, { participantIds: ['unknown'] });
  await subscriptions.add(anna, { startDate: '2030-04-01' });
  world.travelTo('2030-04-01');
  await expect(runScheduledFunction()).rejects.toThrow('failureCount=1');
  expect(await listBilledDays()).toEqual(['2030-04-01']);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining(corrupt.id), expect.anything());
});

test.each([
  ['Pacific/Auckland', '2030-03-31T12:00:00Z', 1],
  ['America/Los_Angeles', '2030-04-01T05:00:00Z', 0],
])(
  'for a group in %s, a run at %s bills %i expenses due on 1 April',
  async (timeZone, time, expectedCount) => {
    await subscriptions.add(anna, { startDate: '2030-04-01' });
    await world.patch(`groups/${group.id}`, { timeZone });
    expect((await runBillingJob(world.server, { time: Date.parse(time) })).expenseCount).toBe(expectedCount);
  },
);

test('a subscription of a closed group is skipped without a failure', async () => {
  await subscriptions.add(anna, { startDate: '2030-04-01' });
  await anna.run({ type: 'group.delete', groupId: group.id });
  world.travelTo('2030-04-01');
  expect(await runBillingJob(world.server)).toEqual({ expenseCount: 0, failureCount: 0 });
});

test('the longest backfill, five years of weekly cycles, commits in one command', async () => {
  await subscriptions.add(anna, { cycle: 'weekly', startDate: '2025-03-12' });
  expect(await listBilledDays()).toHaveLength(261);
});

test('the dev endpoint runs the job for the given day', async () => {
  await subscriptions.add(anna, { startDate: '2030-04-01' });
  await anna.call(runBillingForDay, { day: '2030-05-01' });
  expect(await listBilledDays()).toEqual(['2030-04-01', '2030-05-01']);
});

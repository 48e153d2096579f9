import { countUnread, listFeedEntries } from '@/lib/activity/feed';
import { openActivity } from '@/lib/activity/open';
import { buildNewestQuery, buildOlderQuery, PAGE_SIZE } from '@/lib/activity/queries';
import { isIndexed } from '@/test/support/indexes';
import { editAsOwner } from '@/test/support/suggestions';
import { createSimulation } from './simulation/setup';

let scheduler, ada, group, benPhone, activity;

beforeEach(async () => {
  const simulation = await createSimulation();
  ({ scheduler, ada, group } = simulation);
  benPhone = simulation.devices[2];
});

async function launchApp() {
  await benPhone.restart(async (engine) => {
    activity = await openActivity({ engine, onClose: () => {} });
  });
  await scheduler.drainTasks();
}

/** Syncs `history` or the feed until it is up to date, and resolves to the number of activity documents read. */
async function syncAndCountReads(history?) {
  benPhone.network.readPaths.length = 0;
  const stopSync = activity.startSync(history);
  await scheduler.drainTasks();
  stopSync();
  return countReads();
}

async function addExpenses(count) {
  for (let index = 0; index < count; index++) await group.addExpense(ada);
  await scheduler.drainTasks();
}

const countReads = () => benPhone.network.readPaths.filter((path) => path.startsWith('activity/')).length;
const getTimeline = () => activity.store.getState().timelines[group.id];
const getFeed = () => listFeedEntries(benPhone.getLedgers(), [getTimeline()]);
const getUnreadCount = () => countUnread(benPhone.getLedgers(), activity.store.getState().timelines);
const dispatchExpense = () =>
  benPhone.dispatch({
    type: 'expense.add',
    groupId: group.id,
    expenseId: 'taxi',
    fields: group.expenseFields('Ben'),
  });

test.each([{ groupId: 'g' }, { groupId: 'g', subjectId: 'e' }])(
  'the queries for %j have an index',
  (scope) => {
    const queries = [buildNewestQuery(scope, 1, PAGE_SIZE), buildOlderQuery(scope, { seq: 1, id: 'a' })];
    expect(queries.map(isIndexed)).toEqual([true, true]);
  },
);

test('start-up reads no activity', async () => {
  await launchApp();
  expect(countReads()).toBe(0);
});

test('the first sync reads one page of a long history', async () => {
  await addExpenses(2 * PAGE_SIZE);
  await launchApp();
  expect(await syncAndCountReads()).toBe(PAGE_SIZE);
});

test('loadOlderEntries reaches the first entry without repeating any', async () => {
  await addExpenses(PAGE_SIZE + 5);
  await launchApp();
  await syncAndCountReads();
  await Promise.all([activity.loadOlderEntries([{ groupId: group.id }]), scheduler.drainTasks()]);
  const { seq: lastSeq } = await group.read();
  expect(getFeed().map((entry) => entry.activity.seq)).toEqual(
    Array.from({ length: lastSeq }, (_, index) => lastSeq - index),
  );
});

describe('after a first sync', () => {
  beforeEach(async () => {
    await launchApp();
    await syncAndCountReads();
    activity.markAllRead();
    await scheduler.drainTasks();
  });

  test('a restart with no change reads nothing', async () => {
    await launchApp();
    expect(await syncAndCountReads()).toBe(0);
  });

  test('only new entries are read', async () => {
    await addExpenses(2);
    expect(await syncAndCountReads()).toBe(2);
  });

  test('the entries are available after an offline restart', async () => {
    const expected = getTimeline();
    benPhone.network.connected = false;
    await launchApp();
    await syncAndCountReads();
    expect(getTimeline()).toEqual(expected);
  });

  test('the unread count excludes own entries', async () => {
    await addExpenses(2);
    await Promise.all([dispatchExpense(), scheduler.drainTasks()]);
    await syncAndCountReads();
    expect(getUnreadCount()).toBe(2);
  });

  test('a pending entry is never listed together with its confirmed version', async () => {
    const counts = new Set();
    const recordCount = () =>
      counts.add(getFeed().filter((entry) => entry.activity.subjectId === 'taxi').length);
    activity.store.subscribe(recordCount);
    benPhone.engine.ledgers.store.subscribe(recordCount);
    activity.startSync();
    await Promise.all([dispatchExpense(), scheduler.drainTasks()]);
    expect(Math.max(...counts)).toBe(1);
  });

  test('the stored entries are deleted when access to the group ends', async () => {
    await ada.run({ type: 'person.remove', groupId: group.id, participantId: group.idOf('Ben') });
    await scheduler.drainTasks();
    expect([...benPhone.disk.keys()].filter((key) => key.includes('activity'))).toEqual([]);
  });

  test('the history of an expense reads only its own new entries', async () => {
    const expense = await group.addExpense(ada);
    const history = { groupId: group.id, subjectId: expense.id };
    await syncAndCountReads(history);
    await editAsOwner(ada, expense, { title: 'Lunch' });
    await addExpenses(3);
    expect(await syncAndCountReads(history)).toBe(1);
  });
});

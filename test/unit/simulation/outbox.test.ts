import { fieldsOf } from '@/core/model/expense';
import { createSingleDeviceSimulation } from './setup';

test('retries after 1 s, doubling the delay up to 60 s', async () => {
  const { scheduler, device, addExpense } = await createSingleDeviceSimulation();
  device.network.connected = false;
  await addExpense();

  for (let second = 0; second < 185; second++) await scheduler.advanceTime(1000);

  const { requestTimes } = device.network;
  const delaySeconds = requestTimes
    .slice(1)
    .map((time, index) => Math.round((time - requestTimes[index]) / 1000));
  expect(delaySeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('retries immediately when the app returns to the foreground', async () => {
  const { scheduler, device, group, addExpense } = await createSingleDeviceSimulation();
  device.network.connected = false;
  await addExpense();

  device.network.connected = true;
  device.notifyForeground();
  await scheduler.drainTasks();

  expect(await group.rows('expenses')).toHaveLength(1);
});

test('a full disk fails the save and displays no pending row', async () => {
  const { device, addExpense, getLedger } = await createSingleDeviceSimulation();
  device.diskFull = true;

  expect(await addExpense()).toEqual({ ok: false, error: { code: 'storageFailed' } });
  expect(getLedger().expenses).toEqual([]);
});

test('edits chained offline do not conflict with each other', async () => {
  const { device, group, addExpense, renameExpense, reconnect } = await createSingleDeviceSimulation();
  device.network.connected = false;
  await addExpense({ title: 'First' });
  await renameExpense('First', 'Second');
  await renameExpense('Second', 'Third');

  await reconnect();

  expect(await group.rows('expenses')).toMatchObject([{ title: 'Third' }]);
});

describe('when the server rejects a queued edit as a conflict', () => {
  let simulation;

  beforeAll(async () => {
    simulation = await createSingleDeviceSimulation();
    const { ada, device, group, addExpense, renameExpense, reconnect } = simulation;
    await addExpense({ title: 'Original' });
    const [expense] = await group.rows('expenses');
    device.network.connected = false;
    await renameExpense('Original', 'Stale edit');
    await renameExpense('Stale edit', 'Dependent edit');
    await addExpense({ title: 'Unrelated' });
    await ada.run({
      type: 'expense.edit',
      groupId: group.id,
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
      fields: { ...fieldsOf(expense), title: 'Newer edit' },
    });
    await reconnect();
  });

  test('the edit is parked with the reason and its input', () => {
    expect(simulation.device.getParkedItems()).toMatchObject([
      { refusal: { code: 'conflict' }, command: { fields: { title: 'Stale edit' } } },
    ]);
  });

  test('a later command on the same expense is not sent', () => {
    expect(simulation.device.getOutboxItems()[1]).toMatchObject({
      mark: null,
      command: { fields: { title: 'Dependent edit' } },
    });
  });

  test('an unrelated command is sent', async () => {
    const titles = (await simulation.group.rows('expenses')).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Newer edit', 'Unrelated']);
  });
});

test('an unsent command stays readable after its sender has left the group', async () => {
  const { ada, device, group, addExpense, reconnect } = await createSingleDeviceSimulation();
  device.network.connected = false;
  await addExpense({ title: 'Taxi' });
  await ada.run({ type: 'person.leave', groupId: group.id });

  await reconnect();

  expect(device.getParkedItems()).toMatchObject([
    { refusal: { code: 'notMember' }, about: { groupName: 'Flat', event: { after: { title: 'Taxi' } } } },
  ]);
});

test('a command that repeatedly crashes its handler is parked as a server fault', async () => {
  const { scheduler, world, device, addExpense } = await createSingleDeviceSimulation();
  world.server.logError = () => {};
  world.database.commit = () => Promise.reject(new Error('Commit failed.'));
  await addExpense();

  for (let retry = 0; retry < 3; retry++) {
    await scheduler.advanceTime(5000);
    await scheduler.drainTasks();
  }

  expect(device.getParkedItems()).toMatchObject([{ refusal: { code: 'serverFault' } }]);
});

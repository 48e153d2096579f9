import { createSingleDeviceSimulation } from './setup';

const listPieceKeys = (device) => [...device.disk.keys()].filter((key) => key.includes('/rows/'));

test('a restart without a connection displays every expense and balance', async () => {
  const { device, getLedger, restart } = await createSingleDeviceSimulation({ expenseCount: 150 });
  const { group, expenses } = getLedger();
  device.network.connected = false;

  await restart();

  expect(expenses).toHaveLength(150);
  expect(getLedger()).toMatchObject({ group, expenses, complete: true });
});

test('a restart with no changes on the server reads no expense document', async () => {
  const { device, restart } = await createSingleDeviceSimulation({ expenseCount: 10 });
  device.network.readPaths.length = 0;

  await restart();

  expect(device.network.readPaths.filter((path) => path.startsWith('expenses/'))).toEqual([]);
});

test('one save rewrites one piece of the copy', async () => {
  const { device, addExpense } = await createSingleDeviceSimulation({ expenseCount: 150 });
  const keysBefore = listPieceKeys(device);

  await addExpense();

  expect(keysBefore.length).toBeGreaterThan(2);
  expect(keysBefore.filter((key) => !device.disk.has(key))).toHaveLength(1);
});

test.each(['/rows/', '/groups/'])('a corrupt value under %s is fetched again', async (keyFragment) => {
  const { device, getLedger, restart } = await createSingleDeviceSimulation({ expenseCount: 150 });
  const expectedExpenses = getLedger().expenses;
  const corruptKey = [...device.disk.keys()].find((key) => key.includes(keyFragment));
  device.disk.set(corruptKey, 'corrupt');

  await restart();

  expect(getLedger().expenses).toEqual(expectedExpenses);
});

test('rows that do not add up to the balances are fetched again', async () => {
  const { device, getLedger, restart } = await createSingleDeviceSimulation({ expenseCount: 10 });
  device.disk.set(listPieceKeys(device)[0], btoa('[]'));

  await restart();

  expect(getLedger().expenses).toHaveLength(10);
});

test('the copy of a group is deleted when the account leaves the group', async () => {
  const { scheduler, ada, device, group } = await createSingleDeviceSimulation({ expenseCount: 10 });

  await ada.run({ type: 'person.leave', groupId: group.id });
  await scheduler.drainTasks();

  expect([...device.disk.keys()].filter((key) => key.includes(group.id))).toEqual([]);
});

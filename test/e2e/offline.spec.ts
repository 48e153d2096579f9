import { isLive } from '@/core/model/rows';
import {
  addExpense,
  editExpense,
  fillExpenseForm,
  getEntryRow,
  getSaveButton,
  saveExpenseForm,
} from './support/expenses';
import { expect, test } from './support/fixtures';
import { createGroup, getGroupBalance } from './support/groups';
import { setAirplaneMode, silenceServer } from './support/network';
import { button, field, rawStorage, restartApp, setSwitches, sheet, tab, text, toast } from './support/phone';

const SYNC_TIMEOUT_MS = 60_000;

const getOfflineBanner = (page) => text(page, 'Offline – changes will sync').last();

/** Opens a group of three with one confirmed expense of 30.00 that Ada paid. */
async function openSyncedGroup(world, open) {
  const ada = await world.person('Adalberta');
  const group = await world.group(ada, { name: 'Via Verdi', externals: ['Benedetto', 'Cornelia'] });
  await group.addExpense(ada, { title: 'Groceries', amountMinor: 3000 });
  const page = await open(ada, { path: `/groups/${group.id}` });
  await expect(getEntryRow(page, 'Groceries')).toBeVisible();
  return { group, page };
}

async function expectTaxiToSync(page, group) {
  await expect(getEntryRow(page, 'Taxi')).not.toContainText('Pending', { timeout: SYNC_TIMEOUT_MS });
  await expect(getOfflineBanner(page)).toBeHidden();
  expect(await group.nets()).toEqual({ Adalberta: 2800, Benedetto: -1400, Cornelia: -1400 });
}

test('check 9: an expense added in airplane mode is pending and syncs after reconnecting', async ({
  world,
  open,
}) => {
  const { group, page } = await openSyncedGroup(world, open);
  await setAirplaneMode(page, true);

  await addExpense(page, { amount: '12', title: 'Taxi' });

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getEntryRow(page, 'Taxi')).toContainText('Pending');
  await expect(getGroupBalance(page)).toContainText('€28.00');
  await setAirplaneMode(page, false);
  await expectTaxiToSync(page, group);
});

test('check 9: a pending expense survives a restart in airplane mode', async ({ world, open }) => {
  const { group, page } = await openSyncedGroup(world, open);
  await setAirplaneMode(page, true);
  await addExpense(page, { amount: '12', title: 'Taxi' });

  await restartApp(page);

  await expect(getEntryRow(page, 'Groceries')).toBeVisible();
  await expect(getEntryRow(page, 'Taxi')).toContainText('Pending');
  await setAirplaneMode(page, false);
  await expectTaxiToSync(page, group);
});

test('a cold start against a server that never answers works offline', async ({ world, open }) => {
  const { group, page } = await openSyncedGroup(world, open);
  const restoreServer = await silenceServer(page);

  await restartApp(page);

  await expect(getEntryRow(page, 'Groceries')).toBeVisible();
  await addExpense(page, { amount: '12', title: 'Taxi' });
  await expect(getOfflineBanner(page)).toBeVisible();
  await restoreServer();
  await expectTaxiToSync(page, group);
});

test('a group that is created, used and settled offline reaches the server in order', async ({
  world,
  open,
}) => {
  const page = await open(await world.person('Ada'));
  await setAirplaneMode(page, true);
  const groupId = await createGroup(page, { name: 'Ferry', externals: ['Ben'] });
  await addExpense(page, { amount: '40', title: 'Tickets', payer: 'Ben' });
  await editExpense(page, 'Tickets', { amount: '50' });
  await addExpense(page, { amount: '8', title: 'Coffee' });
  await getEntryRow(page, 'Coffee').click();
  await button(page, /^Delete/).click();
  await sheet(page)
    .getByRole('button', { name: /^Delete/ })
    .click();
  await tab(page, 'Balances').click();
  await button(page, 'Settle all mine').click();
  await expect(text(page, 'All settled').last()).toBeVisible();

  await setAirplaneMode(page, false);

  const readRows = async (collection) =>
    (await world.query({ collection, where: [['groupId', '==', groupId]] })).filter(isLive);
  await expect
    .poll(() => readRows('settlements'), { timeout: SYNC_TIMEOUT_MS })
    .toMatchObject([{ amountMinor: 2500 }]);
  expect(await readRows('expenses')).toMatchObject([{ title: 'Tickets', amountMinor: 5000 }]);
});

test('a full disk fails the save visibly and keeps the form', async ({ world, open }) => {
  const { page } = await openSyncedGroup(world, open);
  await button(page, 'Add expense').click();
  await fillExpenseForm(page, { amount: '12', title: 'Taxi' });
  await setSwitches(page, { diskFull: true });

  await getSaveButton(page).click();

  await expect(toast(page)).toContainText('storage is full');
  await expect(field(page, 'Title')).toHaveValue('Taxi');
  await setSwitches(page, { diskFull: false });
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Taxi')).toHaveCount(1);
});

test('raw device storage contains no title, name or amount', async ({ world, open }) => {
  const { page } = await openSyncedGroup(world, open);
  await setAirplaneMode(page, true);
  await addExpense(page, { amount: '987654.32', title: 'Harpsichord' });

  const storedText = await rawStorage(page);

  const decodedValues = storedText.split('\n').map((value) => Buffer.from(value, 'base64').toString());
  expect(storedText).toMatch(/\/outbox\/[^]*\/rows\//);
  expect(storedText + decodedValues.join()).not.toMatch(
    /Groceries|Harpsichord|Via Verdi|Adalberta|Benedetto|98765432|amountMinor/i,
  );
});

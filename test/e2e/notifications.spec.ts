import { addExpense, createTrio, getShare } from './support/expenses';
import { expect, test } from './support/fixtures';
import {
  enableNotifications,
  getPrimer,
  listDeviceTokens,
  listReceivedPushes,
} from './support/notifications';
import { button, go, restartApp, sheet, text } from './support/phone';

test('a tap that launches the app opens an expense that is not on the device yet', async ({
  world,
  open,
}) => {
  const { anna, ben, group, path } = await createTrio(world);
  const page = await open(ben);
  await expect(getPrimer(page)).toBeVisible();
  const message = { userId: ben.userId, path: `${path}/expenses/${group.id}dinner` };
  await page.evaluate((data) => window.quotino.notifier.setLaunchMessage(data), message);

  await restartApp(page, 'about:blank');
  const fields = group.expenseFields(anna, { amountMinor: 1000 });
  await anna.run({ type: 'expense.add', groupId: group.id, expenseId: `${group.id}dinner`, fields });
  await page.goto('/');

  await expect(getShare(page, 'Ben')).toContainText('€3.33');
});

test('a toggle in Settings stops only its kind of notification', async ({ world, open }) => {
  const { anna, ben, group } = await createTrio(world);
  const page = await open(ben, { path: '/settings' });
  await enableNotifications(page, world, ben);
  await page.getByRole('switch', { name: 'Expenses' }).click();
  await expect
    .poll(() => world.get(`users/${ben.userId}`))
    .toMatchObject({ notifications: { expenses: false } });

  await group.addExpense(anna);
  await group.pay(anna, anna, ben, 500);

  await expect
    .poll(() => listReceivedPushes(page))
    .toMatchObject([{ body: 'Anna paid you €5.00\nBank transfer' }]);
});

test('the primer waits for the first group, and the app works after permission is denied', async ({
  world,
  open,
}) => {
  const anna = await world.person('Anna');
  const page = await open(anna);
  await expect(text(page, 'Create your first group')).toBeVisible();
  await expect(getPrimer(page)).toBeHidden();

  const group = await world.group(anna, { externals: ['Pablo'] });
  await page.evaluate(() => window.quotino.notifier.setPromptAnswer('denied'));
  await button(page, 'Turn on').click();
  await expect(getPrimer(page)).toBeHidden();

  await go(page, `/groups/${group.id}`);
  await addExpense(page, { amount: '12', title: 'Taxi' });
  await expect.poll(() => group.rows('expenses')).toHaveLength(1);
  expect(await listDeviceTokens(world, anna)).toEqual([]);
});

test('signing out deletes the device token', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna, { path: '/settings' });
  await enableNotifications(page, world, anna);

  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();

  await expect.poll(() => listDeviceTokens(world, anna)).toEqual([]);
});

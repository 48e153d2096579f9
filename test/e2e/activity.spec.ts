import { PAGE_SIZE } from '@/lib/activity/queries';
import { editAsOwner } from '../support/suggestions';
import { getActivityEntry } from './support/activity';
import { addExpense, createTrio } from './support/expenses';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { button, go, heading, restartApp } from './support/phone';

test('unread changes lead from the bell through the feed to the history of an expense', async ({
  world,
  open,
}) => {
  const { anna, chloe, group } = await createTrio(world);
  const expense = await group.addExpense(anna, { title: 'Dinner', amountMinor: 3000 });
  await editAsOwner(anna, expense, { amountMinor: 4500 });
  const page = await open(chloe);

  await test.step('the bell counts changes as they arrive', async () => {
    await expect(button(page, 'Activity, 2 unread')).toBeVisible();
    await group.pay(anna, chloe, anna, 500);
    await button(page, 'Activity, 3 unread').click();
    await expect(getActivityEntry(page, /New/)).toHaveCount(3);
  });

  await test.step('a filter narrows the feed', async () => {
    await page.getByRole('checkbox', { name: 'Payments' }).click();
    await expect(getActivityEntry(page)).toHaveText([/You paid Anna €5\.00/]);
    await page.getByRole('checkbox', { name: 'Expenses' }).click();
  });

  await test.step('an entry opens the expense with its history', async () => {
    await getActivityEntry(page, 'Anna edited “Dinner”').click();
    await expect(heading(page, 'History')).toBeVisible();
    await expect(getActivityEntry(page)).toHaveText([/Anna edited/, /Anna added/]);
    await expect(page.getByRole('group', { name: 'Your share: was €10.00, now €15.00' })).toBeVisible();
  });

  await test.step('the bell is cleared', async () => {
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await expect(button(page, 'Activity')).toBeVisible();
  });
});

test('after an offline restart the feed lists cached and pending entries', async ({ world, open }) => {
  const { anna, ben, group, path } = await createTrio(world);
  await group.addExpense(ben, { title: 'Dinner' });
  const page = await open(anna, { path: '/activity' });
  await expect(getActivityEntry(page, 'Ben added “Dinner”')).toBeVisible();

  await setAirplaneMode(page, true);
  await go(page, path);
  await addExpense(page, { amount: '12', title: 'Taxi' });
  await go(page, '/activity');
  await expect(page).toHaveURL(/activity$/);
  await restartApp(page);

  await expect(getActivityEntry(page, 'You added “Taxi”')).toContainText('Pending');
  await expect(getActivityEntry(page, 'Ben added “Dinner”')).toBeVisible();
});

test('Show older loads the entries before the first page', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { externals: ['Pablo'] });
  await group.addExpense(anna, { title: 'Dinner' });
  for (let index = 0; index < PAGE_SIZE; index++)
    await anna.run({ type: 'group.renewCode', groupId: group.id });
  const page = await open(anna, { path: '/activity' });

  await page.getByRole('checkbox', { name: 'Expenses' }).click();
  await expect(heading(page, 'Nothing of this kind lately')).toBeVisible();
  await button(page, 'Show older').click();
  await expect(getActivityEntry(page)).toHaveText([/You added “Dinner”/]);
});

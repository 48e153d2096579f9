import { DAY_MS } from '@/core/days/day';
import { createCard } from '@/dev/demo/cards';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { readExpenseCount, readPlanStatus, setExpenseCount } from '@/test/support/plans';
import { createTrio, fillExpenseForm, getEntryRow, getSaveButton, saveExpenseForm } from './support/expenses';
import { expect, test } from './support/fixtures';
import { getGroupRow } from './support/groups';
import {
  expectPaywall,
  getBuyButton,
  getPaywall,
  restartWithoutBilling,
  setBillingFaults,
} from './support/paywall';
import { button, field, go, heading, restartApp, setSwitches, tab, text, toast } from './support/phone';

const EXPENSE_LIMIT_REASON = 'You’ve used this month’s 30 expenses';

test('check 4: the 31st expense of the month opens the Paywall and nothing is saved', async ({
  world,
  open,
}) => {
  const { anna, group, path } = await createTrio(world);
  await setExpenseCount(world, anna, 29);
  const page = await open(anna, { path });

  await test.step('the form announces the last free expense', async () => {
    await button(page, 'Add expense').click();
    await expect(text(page, 'This is your last free expense this month.')).toBeVisible();
    await fillExpenseForm(page, { amount: '5', title: 'Thirtieth' });
    await saveExpenseForm(page);
    await expect.poll(() => readExpenseCount(world, anna)).toBe(30);
  });

  await test.step('Add expense opens the Paywall', async () => {
    await button(page, 'Add expense').click();
    await expectPaywall(page, EXPENSE_LIMIT_REASON);
    await button(page, 'Close').click();
  });

  await test.step('saving a form that a link opened shows the Paywall', async () => {
    await go(page, `${path}/expenses/new`);
    await fillExpenseForm(page, { amount: '5', title: 'Thirty-first' });
    await getSaveButton(page).click();
    await expectPaywall(page, EXPENSE_LIMIT_REASON);
  });

  expect(await group.rows('expenses')).toMatchObject([{ title: 'Thirtieth' }]);
  expect(await readExpenseCount(world, anna)).toBe(30);
});

test('buying from a half-filled form returns to the form, which then saves', async ({ world, open }) => {
  const { anna, group, path } = await createTrio(world);
  await setExpenseCount(world, anna, 30);
  const page = await open(anna, { path: `${path}/expenses/new` });
  await fillExpenseForm(page, { amount: '12,50' });
  await button(page, 'Attach receipt').click();

  await expect(page.getByRole('radio', { name: /^Yearly Save 33%/ })).toBeChecked();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await button(page, 'Get Pro for €2.99 a month').click();

  await expect(toast(page)).toContainText('Welcome to Pro');
  await expect(field(page, 'Amount')).toHaveValue(/^12[.,]50$/);
  await fillExpenseForm(page, { title: 'Coffee' });
  await saveExpenseForm(page);
  await expect.poll(() => group.rows('expenses')).toMatchObject([{ title: 'Coffee', amountMinor: 1250 }]);
  expect((await readPlanStatus(world, anna)).proUntil).toBeLessThan(Date.now() + 32 * DAY_MS);
});

test('an unsuccessful purchase says why and leaves the plan unchanged', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna);

  await test.step('the prices fail to load', async () => {
    await setBillingFaults(page, { failPrices: true });
    await go(page, '/paywall');
    await expect(getPaywall(page)).toContainText('The store’s prices couldn’t be loaded.');
    await setBillingFaults(page, { failPrices: false });
    await button(page, 'Retry').click();
  });

  await test.step('the purchase is cancelled', async () => {
    await setBillingFaults(page, { nextPurchase: 'cancel' });
    await getBuyButton(page).click();
    await expect(getPaywall(page)).toContainText('Purchase cancelled. Your plan is unchanged.');
  });

  await test.step('the store fails', async () => {
    await setBillingFaults(page, { nextPurchase: 'fail' });
    await getBuyButton(page).click();
    await expect(page.getByRole('alert')).toContainText('The store couldn’t complete this.');
  });

  await test.step('there is nothing to restore', async () => {
    await button(page, 'Restore purchase').click();
    await expect(getPaywall(page)).toContainText('no active Pro subscription');
  });

  await test.step('the device is offline', async () => {
    await setSwitches(page, { offline: true });
    await expect(getPaywall(page)).toContainText('Connect to buy or restore Pro.');
    await expect(getBuyButton(page)).toBeDisabled();
  });

  expect(await readPlanStatus(world, anna)).toEqual({ plan: 'free', proUntil: null });
});

test('an expiry is picked up at the next start, and saved data stays readable', async ({ world, open }) => {
  const { anna } = await createTrio(world);
  const page = await open(anna, { path: '/paywall' });
  await getBuyButton(page).click();
  await expect(getPaywall(page)).toBeHidden();
  await (await world.group(anna, { name: 'Lisbon' })).addExpense(anna, { title: 'Taxi' });

  await page.evaluate(() => window.quotino.emitStoreEvent('expire'));
  await restartApp(page, '/settings');

  await expect(page.getByTestId('usage-groups')).toContainText('2 of 1');
  await tab(page, 'Groups').click();
  await getGroupRow(page, 'Lisbon').click();
  await expect(getEntryRow(page, 'Taxi')).toBeVisible();
});

test('Settings shows the usage of each limit and links to the store', async ({ world, open }) => {
  const { anna, group } = await createTrio(world);
  await Promise.all([
    setExpenseCount(world, anna, 12),
    new SubscriptionScenario(world, group).add(anna),
    createCard(anna),
  ]);
  const page = await open(anna, { path: '/settings' });

  await expect(page.getByTestId(/^usage-/)).toContainText(['1 of 1', '12 of 30', '1 of 2', '1 of 1']);

  await page.evaluate(() => void (window.open = (url) => (window.openedUrl = url)));
  await button(page, /^Manage subscription/).click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'https://play.google.com/store/account/subscriptions',
  );
});

test('without a Billing the Paywall says that Pro cannot be bought', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/paywall' });
  await expect(getBuyButton(page)).toBeVisible();

  await restartWithoutBilling(page);

  await expect(text(page, 'Pro can’t be bought in this version')).toBeVisible();
  await expect(button(page, /^(Get Pro|Restore)/)).toHaveCount(0);
});

test('the dev panel switches a seeded Pro account to free and back', async ({ world, open }) => {
  const anna = await world.person('Anna', { pro: true });
  const page = await open(anna, { path: '/paywall', panel: true, viewport: { width: 1100, height: 900 } });
  const proSwitch = page.getByRole('switch', { name: 'Pro plan' });
  await expect(proSwitch).toBeChecked();

  await proSwitch.click();
  await expect(getBuyButton(page)).toBeVisible();

  await proSwitch.click();
  await expect(heading(page, 'You have Pro')).toBeVisible();
});

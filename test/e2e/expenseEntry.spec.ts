import { monthOf } from '@/core/days/day';
import { usageCounterId } from '@/core/model/user';
import {
  addExpense,
  createTrio,
  fillExpenseForm,
  getEntryRow,
  getSaveButton,
  getShare,
  saveExpenseForm,
} from './support/expenses';
import { expect, test } from './support/fixtures';
import { button, field, restartApp, setSwitches, tab, text, toast } from './support/phone';

async function openBlankForm({ world, open }) {
  const { anna, group, path } = await createTrio(world);
  const page = await open(anna, { path });
  await button(page, 'Add expense').click();
  return { page, group };
}

test('check 1: a dinner of 10,00 splits into 3.34, 3.33 and 3.33, and the payer is owed 6.66', async ({
  world,
  open,
}) => {
  const { page, group } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '10,00', title: 'Dinner' });
  await saveExpenseForm(page);

  await getEntryRow(page, 'Dinner').click();
  await expect(getShare(page, 'Anna')).toContainText('€3.34');
  await expect(getShare(page, 'Ben')).toContainText('€3.33');
  await expect(getShare(page, 'Chloé')).toContainText('€3.33');
  await button(page, 'Back').click();
  await tab(page, 'Balances').click();
  await expect(page.getByTestId('net-Anna')).toHaveText('+€6.66');
  await expect.poll(() => group.nets()).toEqual({ Anna: 666, Ben: -333, Chloé: -333 });
});

test('check 2: 90.00 with shares 2/1/0 splits into 60.00 and 30.00', async ({ world, open }) => {
  const { page, group } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '90.00', title: 'Tickets', excluded: ['Chloé'] });
  await tab(page, 'Shares').click();
  await button(page, 'One more share for Anna').click();

  await expect(getShare(page, 'Anna')).toHaveText('€60.00');
  await expect(getShare(page, 'Ben')).toHaveText('€30.00');
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Tickets')).toContainText('your share €60.00');
  await expect.poll(() => group.nets()).toEqual({ Anna: 3000, Ben: -3000, Chloé: 0 });
});

test('check 3: amounts that are 0.01 off the total disable Save and show the difference', async ({
  world,
  open,
}) => {
  const { page } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '100', title: 'Groceries', amounts: { Anna: '39.99', Ben: '60' } });
  await expect(text(page, '€0.01 left')).toBeVisible();
  await expect(getSaveButton(page)).toBeDisabled();

  await field(page, 'Amount for Anna').fill('40.01');
  await expect(text(page, '€0.01 over')).toBeVisible();
  await expect(getSaveButton(page)).toBeDisabled();

  await field(page, 'Amount for Anna').fill('40');
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Groceries')).toContainText('your share €40.00');
});

test('a sum and a title are all that a usual expense needs', async ({ world, open }) => {
  const { page, group } = await openBlankForm({ world, open });
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12,50');
  await button(page, 'Plus').click();
  await page.keyboard.type('8\nBoulangerie');
  await saveExpenseForm(page);

  await expect
    .poll(() => group.rows('expenses'))
    .toMatchObject([{ title: 'Boulangerie', amountMinor: 2050, category: 'food', date: world.today() }]);
});

test('a remembered split applies to the next expense after a restart', async ({ world, open }) => {
  const { page } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '10', title: 'Water', excluded: ['Ben'], shares: { Anna: 3 } });
  await page.getByRole('switch', { name: 'Remember this split' }).check();
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Water')).not.toContainText('Pending');

  await restartApp(page);
  await addExpense(page, { amount: '80', title: 'Heating' });
  await expect(getEntryRow(page, 'Heating')).toContainText('your share €60.00');
});

test('a typed rate converts the expense and is offered for the next one', async ({ world, open }) => {
  const { page } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '120', title: 'Fondue', currency: 'CHF', rate: '1,05' });
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Fondue')).toContainText('€126.00');
  await expect(getEntryRow(page, 'Fondue')).toContainText('CHF 120.00');

  await button(page, 'Add expense').click();
  await button(page, 'Paid in CHF').click();
  await fillExpenseForm(page, { amount: '20', title: 'Cable car' });
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Cable car')).toContainText('€21.00');
  await getEntryRow(page, 'Cable car').click();
  await expect(text(page, 'CHF 20.00')).toBeVisible();
  await expect(text(page, '1 CHF = 1.05 EUR')).toBeVisible();
});

test('a Save that fails on a full disk keeps the form for another try', async ({ world, open }) => {
  const { page, group } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '30', title: 'Deposit', note: 'For the keys', refund: true });
  await setSwitches(page, { diskFull: true });
  await getSaveButton(page).click();
  await expect(toast(page)).toContainText('storage is full');

  await setSwitches(page, { diskFull: false });
  await saveExpenseForm(page);
  await expect
    .poll(() => group.rows('expenses'))
    .toMatchObject([{ title: 'Deposit', amountMinor: 3000, note: 'For the keys', refund: true }]);
});

test('closing a half-filled form asks first', async ({ world, open }) => {
  const { page } = await openBlankForm({ world, open });
  await fillExpenseForm(page, { amount: '7' });
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Amount')).toHaveValue('7');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No expenses yet')).toBeVisible();
});

test('a Save that opens the Paywall keeps the form', async ({ world, open }) => {
  const { anna, path } = await createTrio(world);
  const month = monthOf(world.today());
  const id = usageCounterId(anna.userId, month);
  await world.patch(`usageCounters/${id}`, { id, userId: anna.userId, month, expensesCreated: 30 });
  const page = await open(anna, { path: `${path}/expenses/new` });

  await fillExpenseForm(page, { amount: '5', title: 'Coffee' });
  await getSaveButton(page).click();
  await page.waitForURL(/paywall/);
  await button(page, /^(Close|Back)$/).click();
  await expect(field(page, 'Title')).toHaveValue('Coffee');
});

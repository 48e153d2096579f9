import { fieldsOf } from '@/core/model/expense';
import {
  createTrio,
  editExpense,
  fillExpenseForm,
  getEntryRow,
  getSaveButton,
  saveExpenseForm,
} from './support/expenses';
import { expect, test } from './support/fixtures';
import { button, field, go, setSwitches, sheet, tab, text, toast } from './support/phone';

/** Opens Anna's phone on a group with her 30.00 "Groceries", split among all three. */
async function openGroupWithExpense({ world, open }) {
  const trio = await createTrio(world);
  const { anna, group, path } = trio;
  const expense = await group.addExpense(anna, { title: 'Groceries', amountMinor: 3000 });
  const page = await open(anna, { path });
  await getEntryRow(page, 'Groceries').waitFor();

  const renameOnOtherDevice = (title: string) =>
    anna.run({
      type: 'expense.edit',
      groupId: group.id,
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
      fields: { ...fieldsOf(expense), title },
    });
  return { ...trio, page, expense, renameOnOtherDevice };
}

test('Undo restores a deleted expense', async ({ world, open }) => {
  const { page, group, expense } = await openGroupWithExpense({ world, open });
  await getEntryRow(page, 'Groceries').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete expense').click();
  await expect(text(page, 'No expenses yet')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(getEntryRow(page, 'Groceries')).not.toContainText('Pending');
  expect(await group.rows('expenses')).toMatchObject([{ id: expense.id, ...fieldsOf(expense) }]);
});

test('Duplicate adds a copy and leaves the original', async ({ world, open }) => {
  const { page } = await openGroupWithExpense({ world, open });
  await getEntryRow(page, 'Groceries').click();
  await button(page, 'Duplicate').click();
  await fillExpenseForm(page, { amount: '45' });
  await saveExpenseForm(page);

  await expect(getEntryRow(page, '€45.00')).toContainText('Groceries');
  await expect(getEntryRow(page, '€30.00')).toContainText('Groceries');
});

test('saving over a newer version reloads it, with what was typed one tap away', async ({ world, open }) => {
  const { page, renameOnOtherDevice } = await openGroupWithExpense({ world, open });
  await getEntryRow(page, 'Groceries').click();
  await button(page, 'Edit').click();
  await fillExpenseForm(page, { amount: '36' });
  await renameOnOtherDevice('Market');
  await expect(page.getByText('Market', { exact: true }).first()).toBeAttached();

  await getSaveButton(page).click();
  await expect(text(page, 'Updated by someone else')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('30.00');
  await button(page, 'Bring back what I typed').click();
  await saveExpenseForm(page);
  await expect(getEntryRow(page, 'Market')).toContainText('€36.00');
});

test('Fix reapplies an offline edit that the server refused as a conflict', async ({ world, open }) => {
  const { page, group, renameOnOtherDevice } = await openGroupWithExpense({ world, open });
  await setSwitches(page, { offline: true });
  await editExpense(page, 'Groceries', { amount: '36' });
  await renameOnOtherDevice('Market');
  await setSwitches(page, { offline: false });

  await go(page, '/attention');
  await button(page, /^Fix/).click();
  await button(page, 'Bring back what I typed').click();
  await saveExpenseForm(page);
  await expect.poll(() => group.rows('expenses')).toMatchObject([{ title: 'Market', amountMinor: 3600 }]);
  await expect(text(page, '1 change needs attention')).toBeHidden();
});

test('editing someone else’s expense sends a suggestion and changes nothing', async ({ world, open }) => {
  const { page, group, ben } = await openGroupWithExpense({ world, open });
  await group.addExpense(ben, { title: 'Taxi', amountMinor: 2400 });
  await getEntryRow(page, 'Taxi').click();
  await button(page, 'Suggest a change').click();
  await fillExpenseForm(page, { amount: '21' });
  await button(page, 'Send suggestion').click();
  await expect(toast(page)).toContainText('Suggestion sent to Ben');

  await button(page, 'Back').click();
  await expect(getEntryRow(page, 'Taxi')).toContainText(/Questioned.*€24\.00/);
  await expect
    .poll(() => group.rows('suggestions'))
    .toMatchObject([{ proposal: { kind: 'editExpense', fields: { amountMinor: 2100 } } }]);
});

test('an edit that gives a removed person a balance warns, then lists them again', async ({
  world,
  open,
}) => {
  const { anna, chloe, group, path } = await createTrio(world);
  await group.addExpense(anna, { title: 'Groceries', amountMinor: 3000 });
  await group.settleAll(anna);
  await anna.run({ type: 'person.remove', groupId: group.id, participantId: group.idOf(chloe) });
  const page = await open(anna, { path });

  await getEntryRow(page, 'Groceries').click();
  await button(page, 'Edit').click();
  await fillExpenseForm(page, { amount: '45' });
  await getSaveButton(page).click();
  await expect(sheet(page)).toContainText('Chloé is listed again as inactive, with a balance of −€5.00.');

  await button(page, 'Save anyway').click();
  await tab(page, 'Balances').click();
  await expect(page.getByTestId('net-Chloé')).toHaveText('−€5.00');
});

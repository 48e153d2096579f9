import { addDays } from '@/core/days/day';
import { fieldsOf } from '@/core/model/expense';
import { newId } from '@/dev/scenario/person';
import { getEntryRow, getPersonCheckbox } from '../e2e/support/expenses';
import { button, field, go, sheet, tab } from '../e2e/support/phone';
import { tour } from './capture';

async function createFlat(world) {
  const [giulia, marco] = await Promise.all([world.person('Giulia'), world.person('Marco')]);
  const group = await world.group(giulia, {
    name: 'Casa Navigli',
    members: [marco],
    externals: ['Léa', 'Pablo Fernández de la Torre y Mendoza'],
  });
  return { giulia, marco, group, path: `/groups/${group.id}` };
}

const FONDUE = {
  title: 'Fondue in Zermatt',
  category: 'food',
  amountMinor: 12_600,
  original: { amountMinor: 12_000, currency: 'CHF', rate: '1.05' },
  note: 'Includes the tip. Pablo had the second bottle.',
};

tour('expense-form', async ({ world, open, shot, t }) => {
  const { giulia, group, path } = await createFlat(world);
  const page = await open(giulia, { path });
  await page.getByText(t('expenses.empty.title')).waitFor();
  await shot(page, 'empty-list');

  await button(page, t('expenses.add')).click();
  await button(page, t('expenseForm.expense.save')).click();
  await shot(page, 'errors');

  await field(page, t('common.amount')).fill('10,00');
  await field(page, t('expenseForm.title')).fill('Dinner');
  await getPersonCheckbox(page, 'Pablo').click();
  await shot(page, 'equal');

  await field(page, t('common.amount')).fill('999000+1000');
  await getPersonCheckbox(page, 'Pablo').click();
  await tab(page, t('expenseForm.split.mode.shares')).click();
  await button(page, t('expenseForm.split.moreShares', { name: 'Marco' })).click();
  await shot(page, 'shares');

  await field(page, t('common.amount')).fill('100');
  await tab(page, t('expenseForm.split.mode.amounts')).click();
  await field(page, t('expenseForm.split.amountFor', { name: 'Marco' })).fill('40,50');
  await shot(page, 'amounts');

  await page.getByRole('switch', { name: t('expenseForm.refund.toggle') }).check();
  await shot(page, 'extras');

  await button(page, t('expenseForm.conversion.add')).click();
  await sheet(page).getByRole('radio', { name: /^CHF/ }).click();
  await field(page, t('expenseForm.conversion.rate')).fill('1,05');
  await shot(page, 'currency');
  await button(page, t('common.close')).click();
  await button(page, t('common.discard.confirm')).click();

  const expense = await group.addExpense(giulia, FONDUE);
  await getEntryRow(page).waitFor();
  await go(page, `${path}/expenses/${expense.id}/edit`);
  await field(page, t('expenseForm.title')).fill('Raclette');
  await giulia.run({
    type: 'expense.edit',
    groupId: group.id,
    expenseId: expense.id,
    baseUpdatedAt: expense.updatedAt,
    fields: { ...fieldsOf(expense), original: null },
  });
  await giulia.run({ type: 'person.add', groupId: group.id, participantId: newId(), name: 'Zoe' });
  await getPersonCheckbox(page, 'Zoe').waitFor();
  await button(page, t('expenseForm.expense.save')).click();
  await button(page, t('expenseForm.conflict.restore')).waitFor();
  await shot(page, 'conflict');
});

tour('expenses', async ({ world, open, shot, t }) => {
  const { giulia, marco, group, path } = await createFlat(world);
  const getPastDay = (dayCount: number) => addDays(world.today(), -dayCount);
  await group.addExpense(giulia, {
    title: 'Rent',
    category: 'rent',
    amountMinor: 100_000_000,
    date: getPastDay(35),
  });
  await group.addExpense(giulia, { title: 'Deposit', category: 'rent', refund: true, date: getPastDay(4) });
  await group.addExpense(marco, {
    title: 'Airport taxi',
    category: 'transport',
    among: [marco, 'Léa'],
    date: getPastDay(2),
  });
  const fondue = await group.addExpense(giulia, { ...FONDUE, date: getPastDay(1) });
  const groceries = await group.addExpense(giulia, { amountMinor: 8640 });
  await group.pay(marco, marco, giulia, 2000);
  await marco.run({
    type: 'suggestion.send',
    groupId: group.id,
    suggestionId: newId(),
    proposal: { kind: 'removeExpense', targetId: groceries.id, baseUpdatedAt: groceries.updatedAt },
  });

  const page = await open(giulia, { path });
  await getEntryRow(page, 'Rent').waitFor();
  await shot(page, 'list');

  await getEntryRow(page, fondue.title).click();
  await shot(page, 'detail');
  await button(page, t('common.delete')).click();
  await shot(page, 'delete');
  await button(page, t('common.cancel')).click();
  await button(page, t('common.back')).click();

  await getEntryRow(page, 'Airport taxi').click();
  await button(page, t('expenses.detail.askToRemove')).click();
  await shot(page, 'removal-request');
  await button(page, t('common.cancel')).click();
  await button(page, t('expenses.detail.suggestChange')).click();
  await shot(page, 'suggest');

  await go(page, `${path}/search`);
  await button(page, t('expenses.search.filter.dateRange')).click();
  await sheet(page).getByRole('checkbox').first().click();
  await sheet(page).getByRole('checkbox').nth(27).click();
  await shot(page, 'search-dates');
  await button(page, t('expenses.search.apply')).click();
  await field(page, t('expenses.search.placeholder')).fill('marco');
  await shot(page, 'search');
  await field(page, t('expenses.search.placeholder')).fill('sushi');
  await shot(page, 'search-empty');
});

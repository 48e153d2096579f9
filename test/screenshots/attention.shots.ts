import { getParkedItem } from '../e2e/support/activity';
import { button, field, go, setSwitches, toast } from '../e2e/support/phone';
import { createDebt, getSettlePath } from '../e2e/support/settle';
import { editAsOwner } from '../support/suggestions';
import { tour } from './capture';

tour('attention', async ({ world, open, shot, t }) => {
  const { anna, bruno, group } = await createDebt(world);
  const rent = await group.addExpense(anna, { title: 'Rent', category: 'rent', among: [anna] });
  const page = await open(anna, { path: '/attention' });
  await shot(page, 'empty');

  async function submitForm(label) {
    const formUrl = page.url();
    await button(page, label).click();
    await page.waitForURL((url) => url.href !== formUrl);
  }

  async function saveExpense(route, amount, title) {
    await go(page, `/groups/${group.id}/expenses/${route}`);
    await field(page, t('common.amount')).fill(amount);
    await field(page, t('expenseForm.title')).fill(title);
    await submitForm(t('expenseForm.expense.save'));
  }

  await go(page, getSettlePath(group, anna, bruno));
  await button(page, t('settle.markAsPaid')).waitFor();
  await setSwitches(page, { offline: true });
  await saveExpense(`${rent.id}/edit`, '999999,99', 'Rent and service charge for the first quarter');
  await saveExpense(`${rent.id}/edit`, '1460', 'January rent');
  await go(page, getSettlePath(group, anna, bruno));
  await submitForm(t('settle.markAsPaid'));
  await saveExpense('new', '28', 'Taxi');

  await editAsOwner(anna, rent, { title: 'Flat rent' });
  await group.pay(bruno, anna, bruno, 2000);
  await world.patch(`usageCounters/${anna.userId}_${world.today().slice(0, 7)}`, { expensesCreated: 30 });
  await setSwitches(page, { offline: false });
  await go(page, '/attention');
  await getParkedItem(page, 'Taxi').waitFor();
  await toast(page).waitFor({ state: 'hidden' });
  await shot(page, 'list');

  await button(getParkedItem(page, 'Taxi'), t('attention.discard')).scrollIntoViewIfNeeded();
  await shot(page, 'plan-limit');

  await button(getParkedItem(page, 'January rent'), t('attention.discard')).click();
  await shot(page, 'discard');
});

import { addDays } from '@/core/days/day';
import { createTrio, getEntryRow } from './support/expenses';
import { expect, test } from './support/fixtures';
import { button, field, sheet } from './support/phone';

test('a query and each filter narrow the results and their total', async ({ world, open }) => {
  const { anna, ben, group, path } = await createTrio(world);
  await group.addExpense(anna, { title: 'Café Lumière', category: 'food', amountMinor: 900 });
  await group.addExpense(anna, { title: 'Café alone', category: 'food', among: [anna] });
  await group.addExpense(anna, { title: 'Cafetière', category: 'shopping' });
  await group.addExpense(anna, { title: 'Old café', category: 'food', date: addDays(world.today(), -40) });
  await group.pay(ben, ben, anna, 500);
  const page = await open(anna, { path: `${path}/search` });
  await expect(getEntryRow(page)).toHaveCount(5);

  await field(page, 'Title, note, name or amount').fill('CAFE');
  await expect(getEntryRow(page)).toHaveCount(4);

  for (const [filter, option, expectedCount] of [
    ['Person', 'Ben', 3],
    ['Category', 'Food', 2],
    ['Dates', 'This month', 1],
  ] as const) {
    await button(page, filter).click();
    await sheet(page).getByRole('button', { name: option }).click();
    await expect(getEntryRow(page)).toHaveCount(expectedCount);
  }
  await expect(getEntryRow(page)).toContainText('Café Lumière');
  await expect(page.getByTestId('search-summary')).toContainText('€9.00 spent');
});

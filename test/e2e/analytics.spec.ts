import type { Page } from '@playwright/test';
import { addMonths, monthOf } from '@/core/days/day';
import { formatDay } from '@/core/days/format';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { getTotal, stallHistory, tapDonut } from './support/analytics';
import { addExpense, getEntryRow } from './support/expenses';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { expectPaywall } from './support/paywall';
import { button, getRadio, go, sheet, tab, text } from './support/phone';

const path = '/analytics';

/** The current month totals 100.00 (food 75.00, transport 25.00), and the previous month 50.00. */
async function createFlat(world) {
  const anna = await world.person('Anna', { pro: true });
  const group = await world.group(anna, { externals: ['Ben'] });
  const lastMonth = addMonths(monthOf(world.today()), -1);
  for (const plan of [
    { title: 'Dinner', category: 'food', amountMinor: 7500 },
    { title: 'Train', category: 'transport', amountMinor: 3000, payer: 'Ben' },
    { title: 'Delay refund', category: 'transport', amountMinor: 500, payer: 'Ben', refund: true },
    { title: 'Lamp', amountMinor: 4000, date: `${lastMonth}-10` },
    { title: 'Bulbs', amountMinor: 1000, date: `${lastMonth}-11` },
  ])
    await group.addExpense(anna, plan);
  await group.pay(anna, 'Ben', anna, 4500);
  return { anna, group, lastMonth };
}

const getRows = (page: Page, listId: string) => page.getByTestId(listId).getByTestId('entry-row');

test('analytics: a slice or its legend row filters the list', async ({ world, open }) => {
  const { anna } = await createFlat(world);
  const page = await open(anna, { path });
  await expect(getTotal(page)).toHaveText('€100.00spent');

  await tapDonut(page, 0.85);
  await expect(getRows(page, 'category-expenses')).toHaveText([/Delay refund/, /Train/]);
  await expect(getTotal(page)).toHaveText('€25.00Transport');

  await page.getByRole('checkbox', { name: 'Food: €75.00' }).click();
  await expect(getRows(page, 'category-expenses')).toHaveText([/Dinner/]);

  await button(page, 'Clear filter').click();
  await expect(getRows(page, 'month-expenses')).toHaveCount(3);
});

test('analytics: a bar, an arrow or the month sheet picks the month', async ({ world, open }) => {
  const { anna, lastMonth } = await createFlat(world);
  const monthName = formatDay(lastMonth, 'month', 'en');
  const page = await open(anna, { path });

  await getRadio(page, `${monthName}: €50.00`).click();
  await expect(getTotal(page)).toHaveText('€50.00spent');

  await button(page, 'Next month').click();
  await expect(getTotal(page)).toHaveText('€100.00spent');

  await button(page, /choose a month$/).click();
  if (lastMonth.endsWith('-12')) await button(page, 'Previous year').click();
  await sheet(page).getByRole('radio', { name: monthName }).click();
  await expect(getTotal(page)).toHaveText('€50.00spent');
});

test('analytics: a day of the heatmap lists its expenses', async ({ world, open }) => {
  const { anna, lastMonth } = await createFlat(world);
  const page = await open(anna, { path });
  await button(page, 'Previous month').click();

  await page.getByRole('checkbox', { name: `${formatDay(`${lastMonth}-10`, 'long', 'en')}: €40.00` }).click();

  await expect(getRows(page, 'day-expenses')).toHaveText([/Lamp/]);
  await expect(getRows(page, 'day-expenses')).toBeInViewport({ ratio: 1 });
});

test('analytics: the basis, currency and group selectors determine the total', async ({ world, open }) => {
  const { anna } = await createFlat(world);
  const club = await world.group(anna, { name: 'Club' });
  const tokyo = await world.group(anna, { name: 'Tokyo', currency: 'JPY', externals: ['Ken'] });
  await club.addExpense(anna, { amountMinor: 1100 });
  await tokyo.addExpense(anna, { amountMinor: 2000 });
  const page = await open(anna, { path });
  await expect(getTotal(page)).toHaveText('€111.00spent');

  await tab(page, 'Your share').click();
  await expect(getTotal(page)).toHaveText('€61.00your share');

  await button(page, 'EUR').click();
  await getRadio(page, 'JPY').click();
  await expect(getTotal(page)).toHaveText('¥1,000your share');

  await button(page, 'All groups').click();
  await getRadio(page, 'Club').click();
  await expect(getTotal(page)).toHaveText('€11.00your share');
});

test('analytics: a tip opens its source entries', async ({ world, open }) => {
  const { anna, group } = await createFlat(world);
  for (let index = 0; index < 5; index++) await group.addExpense(anna, { title: 'Coffee', amountMinor: 300 });
  const netflix = await new SubscriptionScenario(world, group).add(anna);
  const page = await open(anna, { path });

  await test.step('expenses', async () => {
    await page.getByTestId('tip-smallPurchases').click();
    await expect(getEntryRow(page, 'Coffee')).toHaveCount(5);
    await expect(getEntryRow(page, 'Netflix')).toHaveCount(0);
    await button(page, 'Back').click();
  });

  await test.step('subscriptions', async () => {
    await page.getByTestId('tip-extraMember').filter({ hasText: 'Save €30.00 a year' }).click();
    await button(page, /^Netflix Flat/).click();
    await expect(page).toHaveURL(new RegExp(`/subscriptions/${netflix.id}`));
  });
});

test('analytics: an inactive person at −5.00 keeps their bars', async ({ world, open }) => {
  const { anna, group } = await createFlat(world);
  await anna.run({ type: 'person.deactivate', groupId: group.id, participantId: group.idOf('Ben') });
  expect((await group.nets()).Ben).toBe(-500);

  const page = await open(anna, { path });

  await expect(page.getByRole('img', { name: 'Ben, Inactive: paid €25.00, share €50.00' })).toBeVisible();
});

test('analytics: an expense saved offline is counted once the tab has focus again', async ({
  world,
  open,
}) => {
  const { anna, group } = await createFlat(world);
  const page = await open(anna, { path });
  await expect(getTotal(page)).toHaveText('€100.00spent');
  await setAirplaneMode(page, true);

  await go(page, `/groups/${group.id}`);
  await addExpense(page, { title: 'Pizza', amount: '12.50' });
  await expect(getTotal(page)).toHaveText('€100.00spent');
  await button(page, 'Back').click();

  await expect(getTotal(page)).toHaveText('€112.50spent');
  await expect(getEntryRow(page, 'Pizza')).toContainText('Pending');
});

test('analytics: no total is final while history is arriving', async ({ world, open }) => {
  const { anna, group } = await createFlat(world);
  await stallHistory(world, group);

  const page = await open(anna, { path });

  await expect(getTotal(page)).toHaveText('€100.00so far');
  await expect(text(page, 'These figures aren’t final')).toBeVisible();
  await expect(text(page, 'Waiting for your history')).toBeVisible();
  await expect(text(page, /^Average/)).toBeHidden();
});

test('analytics: a free member sees an example that leads to the Paywall', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path });
  await expect(text(page, 'This is an example')).toBeVisible();

  await button(page, 'See your own with Pro').click();

  await expectPaywall(page, 'Analytics are part of Pro');
});

import { addDays, addMonths, monthOf } from '@/core/days/day';
import { formatDay } from '@/core/days/format';
import { nthDueDate } from '@/core/schedule/dueDates';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { subscriptionFunctions } from '@/functions/src/subscriptions/triggers';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { button, field, getVisibleByTestId, go, heading, restartApp, tab, text } from './support/phone';
import {
  confirmSubscriptionAction,
  getParticipantCheckbox,
  getSubscriptionCard,
  saveSubscriptionForm,
  selectDay,
} from './support/subscriptions';

async function createGroup(world) {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  const group = await world.group(anna, { members: [ben], externals: ['Cleo'] });
  return { anna, ben, group, subscriptions: new SubscriptionScenario(world, group) };
}

const getDetailPath = ({ groupId, id }) => `/groups/${groupId}/subscriptions/${id}`;

test('check 7: the scheduled function bills a subscription that is due today', async ({ world, open }) => {
  const { anna, group, subscriptions } = await createGroup(world);
  const today = world.today();
  const expectedNextDue = nthDueDate(today, 'monthly', 1);
  world.travelTo(addDays(today, -1));
  const subscription = await subscriptions.add(anna, { amountMinor: 1500, startDate: today });
  world.travelTo(null);

  const page = await open(anna, { path: getDetailPath(subscription) });
  await expect(text(page, 'Due today')).toBeVisible();
  await expect(text(page, 'Nothing billed yet')).toBeVisible();
  expect(await group.rows('expenses')).toEqual([]);

  await subscriptionFunctions(world.server).billSubscriptions.run({});

  const expectedShares = [{ amountMinor: 500 }, { amountMinor: 500 }, { amountMinor: 500 }];
  expect(await group.rows('expenses')).toMatchObject([
    { amountMinor: 1500, category: 'subscription', date: today, shares: expectedShares },
  ]);
  expect((await subscriptions.read(subscription.id)).nextDue).toBe(expectedNextDue);
  await expect(getVisibleByTestId(page, 'billed-cycle')).toHaveText([/€15\.00your share €5\.00/]);
  await expect(getVisibleByTestId(page, 'due-day').first()).toContainText(
    formatDay(expectedNextDue, 'short', 'en'),
  );
});

test('a subscription added and edited offline syncs with its past cycles', async ({ world, open }) => {
  const { anna, group } = await createGroup(world);
  const page = await open(anna, { path: `/groups/${group.id}?tab=subscriptions` });
  await button(page, 'Add subscription').click();
  await setAirplaneMode(page, true);

  await test.step('add Spotify for two people, starting on the first of last month', async () => {
    await button(page, 'Spotify').click();
    await field(page, 'Amount').fill('10,01');
    await getParticipantCheckbox(page, 'Ben').click();
    await expect(getParticipantCheckbox(page, 'You')).toContainText('€5.01');
    await expect(getParticipantCheckbox(page, 'Cleo')).toContainText('€5.00');
    await text(page, 'Start date').click();
    await button(page, 'Previous month').click();
    await selectDay(page, `${addMonths(monthOf(world.today()), -1)}-01`);
    await expect(page.getByRole('radio', { name: 'Add 2 past expenses' })).toContainText('€20.02');
    await saveSubscriptionForm(page);
    await expect(getSubscriptionCard(page, 'Spotify')).toContainText('Pending');
  });

  await test.step('raise the price', async () => {
    await getSubscriptionCard(page, 'Spotify').click();
    await button(page, 'Edit').click();
    await field(page, 'Amount').fill('12');
    await saveSubscriptionForm(page);
    await expect(text(page, 'New price: €12.00 (was €10.01)')).toBeVisible();
  });

  await test.step('reconnect', async () => {
    await setAirplaneMode(page, false);
    await expect
      .poll(() => group.rows('subscriptions'))
      .toMatchObject([{ name: 'Spotify', amountMinor: 1200 }]);
    await expect(text(page, 'Pending')).toHaveCount(0, { timeout: 60_000 });
    expect(await group.nets()).toEqual({ Anna: 1000, Ben: 0, Cleo: -1000 });
  });
});

test('an early start and an empty split are reported at their fields, and can be corrected', async ({
  world,
  open,
}) => {
  const { anna, group } = await createGroup(world);
  const getDayYearsBack = (yearCount) => `${addMonths(monthOf(world.today()), -12 * yearCount)}-01`;
  const page = await open(anna, { path: `/groups/${group.id}/subscriptions/new` });
  await field(page, 'Search, or type a name').fill('Veg box');
  await button(page, 'Use “Veg box”').click();
  await field(page, 'Amount').fill('20');
  await text(page, 'Start date').click();
  for (let step = 0; step < 6; step++) await button(page, 'Previous year').click();
  await selectDay(page, getDayYearsBack(6));
  await button(page, 'Clear all').click();
  await button(page, 'Save subscription').click();

  await expect(page.getByTestId('field-startDate').getByRole('alert')).toContainText('at most 5 years back');
  await expect(page.getByTestId('field-participants').getByRole('alert')).toContainText(
    'at least one person',
  );

  await button(page, 'Everyone').click();
  await text(page, 'Start date').click();
  for (let step = 0; step < 2; step++) await button(page, 'Next year').click();
  await selectDay(page, getDayYearsBack(4));
  await text(page, 'Begin with the next cycle').click();
  await saveSubscriptionForm(page);
  await expect.poll(() => group.rows('subscriptions')).toMatchObject([{ name: 'Veg box' }]);
  expect(await group.rows('expenses')).toEqual([]);
});

test('an offline edit that conflicts is recovered from Needs attention', async ({ world, open }) => {
  const { anna, subscriptions } = await createGroup(world);
  const subscription = await subscriptions.add(anna);
  const page = await open(anna, { path: `${getDetailPath(subscription)}/edit` });
  await field(page, 'Amount').fill('18');
  await setAirplaneMode(page, true);
  await saveSubscriptionForm(page);
  await subscriptions.edit(anna, subscription.id, { amountMinor: 1600 });
  await setAirplaneMode(page, false);

  await button(page, /needs attention/).click({ timeout: 60_000 });
  await button(page, /^Fix/).click();
  await expect(text(page, 'Updated by someone else')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('16.00');
  await button(page, 'Bring back what I typed').click();
  await saveSubscriptionForm(page);
  await expect.poll(() => subscriptions.read(subscription.id)).toMatchObject({ amountMinor: 1800 });
});

test('a member is left out once the owner accepts their request', async ({ world, open }) => {
  const { anna, ben, subscriptions } = await createGroup(world);
  const path = getDetailPath(await subscriptions.add(anna));
  const [ownerPage, memberPage] = await Promise.all([open(anna, { path }), open(ben, { path })]);
  await expect(text(memberPage, 'Managed by Anna')).toBeVisible();
  await expect(button(memberPage, 'Edit')).toBeHidden();

  await confirmSubscriptionAction(memberPage, 'Ask to be left out', 'Send request');
  await button(ownerPage, /^Accept/).click();

  await expect(getVisibleByTestId(memberPage, 'subscription-share')).toHaveText([
    /Anna.*€7\.50/,
    /Cleo.*€7\.50/,
  ]);
});

test('the week strip and the calendar follow a skip, its undo and a delete', async ({ world, open }) => {
  const { anna, subscriptions } = await createGroup(world);
  const dueDay = addDays(world.today(), 2);
  const subscription = await subscriptions.add(anna, { startDate: dueDay });
  const page = await open(anna);
  const billRows = getVisibleByTestId(page, 'bill-row');

  await test.step('skip the bill that the week strip shows', async () => {
    await billRows.click();
    await confirmSubscriptionAction(page, 'Skip the next bill', 'Skip this bill');
    await button(page, 'Back').click();
    await expect(text(page, 'No bills in the next 7 days.')).toBeVisible();
  });

  await test.step('undo the skip and open its day in the calendar', async () => {
    await go(page, getDetailPath(subscription));
    await button(page, 'Bill it after all').click();
    await button(page, 'Back').click();
    await button(page, `${formatDay(dueDay, 'long', 'en')}, 1 bill`).click();
    await expect(heading(page, 'Billing calendar')).toBeVisible();
    await expect(billRows).toHaveText([/Netflix.*€15\.00your share €5\.00/]);
  });

  await test.step('delete the subscription', async () => {
    await billRows.click();
    await confirmSubscriptionAction(page, 'Delete subscription', 'Delete');
    await expect(text(page, 'No bills on this day')).toBeVisible();
  });
});

test('the chosen sort order survives a restart', async ({ world, open }) => {
  const { anna, subscriptions } = await createGroup(world);
  await subscriptions.add(anna, { name: 'Audible', cycle: 'yearly' });
  await subscriptions.add(anna, { name: 'Spotify' });
  const page = await open(anna, { path: '/subscriptions' });
  const cards = getVisibleByTestId(page, 'subscription-card');
  await expect(cards).toHaveText([/Spotify/, /Audible/]);
  await button(page, 'Next due').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect(button(page, 'Name')).toBeVisible();
  await restartApp(page);
  await expect(cards).toHaveText([/Audible/, /Spotify/]);
});

test('adding a third subscription on the free plan opens the Paywall', async ({ world, open }) => {
  const { anna, subscriptions } = await createGroup(world);
  await subscriptions.add(anna, { name: 'Netflix' });
  await subscriptions.add(anna, { name: 'Spotify' });
  const page = await open(anna, { path: '/subscriptions' });
  await expect(tab(page, 'Active 2')).toBeVisible();
  await button(page, 'Add subscription').click();
  await expect(page).toHaveURL(/\/paywall\?gate=subscriptions/);
});

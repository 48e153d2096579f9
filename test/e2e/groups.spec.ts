import { expect, test } from './support/fixtures';
import { confirmPersonAction, createGroup, getGroupRow, getPersonRow } from './support/groups';
import { setAirplaneMode } from './support/network';
import { expectPaywall } from './support/paywall';
import { button, field, heading, sheet, text } from './support/phone';

test('check 5: New group opens the Paywall for a free user with one group', async ({ world, open }) => {
  const anna = await world.person('Anna');
  await world.group(anna);
  const page = await open(anna);
  await expect(getGroupRow(page, 'Flat')).toBeVisible();

  await button(page, 'New group').click();

  await expectPaywall(page, 'Make room for another group');
});

test('a group created offline is pending until it syncs', async ({ world, open }) => {
  const page = await open(await world.person('Anna'));
  await expect(heading(page, 'Create your first group')).toBeVisible();
  await setAirplaneMode(page, true);

  const groupId = await createGroup(page, {
    name: 'Zermatt',
    icon: '🎿',
    currency: 'CHF',
    externals: ['Pablo'],
  });
  await button(page, 'Back').click();
  await expect(getGroupRow(page, 'Zermatt')).toContainText('Pending');
  await setAirplaneMode(page, false);

  await expect(getGroupRow(page, 'Zermatt')).not.toContainText('Pending', { timeout: 60_000 });
  expect(await world.get(`groups/${groupId}`)).toMatchObject({
    name: 'Zermatt',
    icon: '🎿',
    currency: 'CHF',
    people: [{ name: 'Anna' }, { name: 'Pablo', userId: null }],
  });
});

test('Home leads from the totals per currency to settling a debt', async ({ world, open }) => {
  const anna = await world.person('Anna', { pro: true });
  const flat = await world.group(anna, { externals: ['Pablo'] });
  const lisbon = await world.group(anna, { name: 'Lisbon', externals: ['Marco'] });
  const london = await world.group(anna, { name: 'London', currency: 'GBP', externals: ['Tom'] });
  await flat.addExpense(anna, { amountMinor: 16_840 });
  await lisbon.addExpense(anna, { amountMinor: 7300, payer: 'Marco' });
  await london.addExpense(anna, { amountMinor: 2000 });
  const page = await open(anna);

  await expect(page.getByTestId('position')).toContainText('Overall+€47.70Owed to you€84.20You owe€36.50');
  await page.getByRole('checkbox', { name: '+£10.00' }).click();
  await expect(page.getByTestId('position')).toContainText('Overall+£10.00Owed to you£10.00You owe£0.00');
  await expect(getGroupRow(page, 'Lisbon')).toContainText('−€36.50you owe');
  await button(page, 'Settle with Marco in Lisbon').click();

  await expect(page).toHaveURL(
    `/groups/${lisbon.id}/settle?from=${lisbon.idOf(anna)}&to=${lisbon.idOf('Marco')}`,
  );
});

test('a creator manages a group from its first person to its deletion', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna);
  const page = await open(anna, { path: `/groups/${group.id}` });

  await test.step('a duplicate name is refused at its field', async () => {
    await button(page, 'Add a person').click();
    await field(page, 'Name').fill('anna');
    await button(page, 'Add').click();
    await expect(sheet(page).getByRole('alert')).toContainText('already has this name');
    await expect(field(page, 'Name')).toHaveValue('anna');
  });
  await test.step('add and rename a person', async () => {
    await field(page, 'Name').fill('Pabol');
    await button(page, 'Add').click();
    await button(page, 'Group settings').click();
    await getPersonRow(page, 'Pabol').click();
    await button(page, 'Rename').click();
    await field(page, 'Name').fill('Pablo');
    await button(page, 'Save').click();
    await expect(getPersonRow(page, 'Pablo')).toContainText('No account');
  });
  await test.step('remove the person', async () => {
    await confirmPersonAction(page, 'Pablo', 'Remove from group');
    await expect(getPersonRow(page, 'Pablo')).toBeHidden();
  });
  await test.step('rename the group', async () => {
    await button(page, 'Edit group').click();
    await field(page, 'Group name').fill('Old flat');
    await button(page, 'Save').click();
    await expect(text(page, 'Old flat')).toBeVisible();
  });
  await test.step('delete the group', async () => {
    await button(page, 'Delete group').click();
    await sheet(page).getByRole('button', { name: 'Delete group' }).click();
    await expect(heading(page, 'Create your first group')).toBeVisible();
    await expect.poll(() => world.get(`groups/${group.id}`), { timeout: 60_000 }).toBeUndefined();
  });
});

test('a deactivated member sees their balance instead of the group until reactivated', async ({
  world,
  open,
}) => {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  const group = await world.group(anna, { members: [ben] });
  await group.addExpense(anna, { amountMinor: 1000 });
  const [annaPage, benPage] = await Promise.all([
    open(anna, { path: `/groups/${group.id}/settings` }),
    open(ben),
  ]);
  await expect(button(benPage, 'Activity, 1 unread')).toBeVisible();

  await confirmPersonAction(annaPage, 'Ben', 'Deactivate');
  await expect(text(benPage, 'You no longer have access to Flat')).toBeVisible();
  await expect(text(benPage, /^You owed €5\.00/)).toBeVisible();
  await expect(getGroupRow(benPage, 'Flat')).toBeHidden();

  await confirmPersonAction(annaPage, 'Ben', 'Reactivate');
  await expect(getGroupRow(benPage, 'Flat')).toContainText('−€5.00');
  await expect(text(benPage, 'You no longer have access to Flat')).toBeHidden();
});

test('an inactive person at −5.00 blocks deletion and is shown in Balances', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { externals: ['Pablo'] });
  await group.addExpense(anna, { amountMinor: 1000 });
  await anna.run({ type: 'person.deactivate', groupId: group.id, participantId: group.idOf('Pablo') });
  const page = await open(anna, { path: `/groups/${group.id}` });

  await button(page, 'Group settings').click();
  await button(page, 'Delete group').click();
  await button(page, 'See balances').click();

  await expect(page.getByTestId('net-Pablo')).toHaveText('−€5.00');
});

test('a member is told their balance before and after leaving', async ({ world, open }) => {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  const group = await world.group(anna, { members: [ben] });
  await group.addExpense(ben, { amountMinor: 2400 });
  const page = await open(ben, { path: `/groups/${group.id}/settings` });

  await button(page, 'Leave group').click();
  await expect(sheet(page)).toContainText('You are still owed €12.00.');
  await sheet(page).getByRole('button', { name: 'Leave group' }).click();

  await expect(text(page, /^You were owed €12\.00/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(text(page, /^You were owed/)).toBeHidden();
});

import { signUp } from './support/auth';
import { addExpense, editExpense, getEntryRow } from './support/expenses';
import { expect, test } from './support/fixtures';
import {
  acceptClaim,
  createGroup,
  getGroupBalance,
  getGroupRow,
  joinGroup,
  leaveGroup,
  readInviteCode,
} from './support/groups';
import { button, field, getRadio, heading, tab, text } from './support/phone';
import { getNet } from './support/settle';

async function expectNets(page, expectedNets: Record<string, string>) {
  for (const [name, net] of Object.entries(expectedNets)) await expect(getNet(page, name)).toHaveText(net);
}

async function payInCash(page, debtLabel: string, partialAmount?: string) {
  await button(page, new RegExp(`^Settle: ${debtLabel}`)).click();
  if (partialAmount) await field(page, 'Amount').fill(partialAmount);
  await getRadio(page, 'Cash').click();
  await button(page, 'Mark as paid').click();
}

test('a new user goes from sign-up to settled while a second browser follows', async ({ world, open }) => {
  const [adaPage, benPage] = await Promise.all([open(null), open(await world.person('Ben'))]);

  await test.step('Ada signs up and invites Ben to a new group', async () => {
    await signUp(adaPage, 'Ada');
    const groupId = await createGroup(adaPage, { name: 'Flat', currency: 'EUR' });
    await joinGroup(benPage, await readInviteCode(adaPage, groupId));
    await tab(adaPage, 'Balances').click();
    await expect(getNet(adaPage, 'Ben')).toBeVisible();
  });

  await test.step("Ben's expense moves the balances on Ada's screen", async () => {
    await addExpense(benPage, { amount: '74,30', title: 'Groceries' });
    await expectNets(adaPage, { Ada: '−€37.15', Ben: '+€37.15' });
  });

  await test.step("Ada's payment settles the group on both screens", async () => {
    await payInCash(adaPage, 'You owe Ben');
    await tab(benPage, 'Balances').click();
    for (const page of [adaPage, benPage]) await expectNets(page, { Ada: '€0.00', Ben: '€0.00' });
  });
});

test('a trip of five people goes from invitation to zero balances', async ({ world, open }) => {
  test.slow();
  const [adaPage, benPage, cleoPage, danPage] = await Promise.all(
    ['Ada', 'Ben', 'Cleo', 'Dan'].map(async (name) => open(await world.person(name))),
  );
  const groupId = await createGroup(adaPage, { name: 'Alps', currency: 'EUR', externals: ['Danny', 'Eve'] });
  const inviteCode = await readInviteCode(adaPage, groupId);

  await test.step('Ben and Cleo join', async () => {
    await joinGroup(benPage, inviteCode);
    await joinGroup(cleoPage, inviteCode);
    for (const page of [adaPage, benPage]) {
      await tab(page, 'Balances').click();
      await expect(getNet(page, 'Cleo')).toBeVisible();
      await tab(page, 'Expenses').click();
    }
  });

  await test.step('they add an expense in euros, one in francs, a refund and a correction', async () => {
    await addExpense(adaPage, { amount: '600', title: 'Chalet' });
    await addExpense(benPage, { amount: '200', title: 'Fondue', currency: 'CHF', rate: '1.05' });
    await addExpense(adaPage, { amount: '100', title: 'Deposit', refund: true });
    await addExpense(cleoPage, { amount: '400', title: 'Fuel' });
    await editExpense(cleoPage, 'Fuel', { amount: '40' });
    await tab(adaPage, 'Balances').click();
    // Each share is (600 + 210 − 100 + 40) / 5 = 150.
    await expectNets(adaPage, {
      Ada: '+€350.00',
      Ben: '+€60.00',
      Cleo: '−€110.00',
      Danny: '−€150.00',
      Eve: '−€150.00',
    });
  });

  await test.step('Dan joins late and takes over the external person Danny', async () => {
    await joinGroup(danPage, inviteCode, { claim: 'Danny' });
    await acceptClaim(adaPage);
    await expect(getGroupBalance(danPage)).toHaveText('You owe€150.00');
    await expect(getNet(adaPage, 'Danny')).toBeHidden();
  });

  await test.step('Dan pays in two parts', async () => {
    await tab(danPage, 'Balances').click();
    await payInCash(danPage, 'You owe Ada', '50');
    await expectNets(adaPage, { Ada: '+€300.00', Dan: '−€100.00' });
    await payInCash(danPage, 'You owe Ada');
  });

  await test.step('Cleo settles both of her debts in one tap and leaves', async () => {
    await tab(cleoPage, 'Balances').click();
    await button(cleoPage, 'Settle all mine').click();
    await expectNets(adaPage, { Ada: '+€150.00', Ben: '€0.00', Cleo: '€0.00' });
    await leaveGroup(cleoPage);
    await expect(getGroupRow(cleoPage, 'Alps')).toBeHidden();
  });

  await test.step("Ada records Eve's cash, which settles the group", async () => {
    await payInCash(adaPage, 'Eve owes you');
    await expect(text(danPage, 'Nobody in this group owes anything.')).toBeVisible();
    expect((await world.require(`groups/${groupId}`)).nets).toEqual({});
  });
});

test('an expense dated the first of a month is listed under that month west of Greenwich', async ({
  world,
  open,
}) => {
  const ada = await world.person('Ada');
  const group = await world.group(ada);
  await group.addExpense(ada, { title: 'Rent', date: '2026-06-01' });

  const page = await open(ada, { path: `/groups/${group.id}`, timezoneId: 'America/Los_Angeles' });

  await expect(heading(page, 'June 2026')).toBeVisible();
  await expect(getEntryRow(page, 'Rent')).toContainText('1 Jun');
});

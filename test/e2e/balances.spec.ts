import { addDays } from '@/core/days/day';
import { expect, test } from './support/fixtures';
import { button, field, getVisibleByTestId, go, sheet, text, toast } from './support/phone';
import { createDebt, getNet, readClipboard } from './support/settle';

test('Settle all mine records every debt in one tap, and Undo restores them', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { externals: ['Pablo', 'Noor'] });
  await group.addExpense(anna, { amountMinor: 1200, payer: 'Pablo', among: [anna] });
  await group.addExpense(anna, { amountMinor: 500, payer: 'Noor', among: [anna] });
  const page = await open(anna, { path: `/groups/${group.id}?tab=balances`, reducedMotion: 'no-preference' });

  await button(page, 'Settle all mine').click();
  await expect(getNet(page, 'Anna')).toHaveText('€0.00');
  await expect(toast(page)).toContainText('2 payments recorded. Everyone is settled up.');

  await button(page, 'Undo').click();
  await expect(getNet(page, 'Anna')).toHaveText('−€17.00');
});

test('the shared list names every debtor and creditor', async ({ world, open }) => {
  const { anna, balancesPath } = await createDebt(world);
  const page = await open(anna, { path: balancesPath });
  await button(page, 'Share').click();
  await expect
    .poll(() => readClipboard(page))
    .toMatch(/^Flat: who owes whom on .+\n• Anna owes Bruno €20\.00$/);
});

test('a creditor can remind a debtor once a day', async ({ world, open }) => {
  const { bruno, balancesPath } = await createDebt(world);
  const page = await open(bruno, { path: balancesPath });
  await button(page, 'Remind Anna').click();
  await expect(toast(page)).toContainText('Reminder sent to Anna');
  await button(page, 'Remind Anna').click();
  await expect(toast(page)).toContainText('A reminder has already gone out today.');
});

test('a statement adds up to the person’s net, line by line', async ({ world, open }) => {
  const { anna, bruno, group, balancesPath } = await createDebt(world);
  await group.addExpense(anna, { title: 'Taxi', amountMinor: 1000 });
  await group.pay(anna, anna, bruno, 300);
  const page = await open(bruno, { path: balancesPath });

  await getNet(page, 'Anna').click();
  await expect(page.getByTestId(/^total-/)).toHaveText(['+€10.00', '−€25.00', '+€3.00', '€0.00', '−€12.00']);
  await expect(getVisibleByTestId(page, 'entry-row')).toHaveText([
    /Anna paid you\+€3\.00.*sent\s€3\.00balance −€12\.00/,
    /Taxi\+€5\.00.*paid\s€10\.00\sshare\s€5\.00balance −€15\.00/,
    /Groceries−€20\.00.*share\s€20\.00balance −€20\.00/,
  ]);
});

test('an overpayment is recorded after a warning, questioned by the payee and undone by its owner', async ({
  world,
  open,
}) => {
  const { anna, bruno, group, balancesPath } = await createDebt(world);
  const annaPage = await open(anna, { path: balancesPath });

  const paymentPath = await test.step('Anna records 25.00, paid yesterday', async () => {
    await button(annaPage, 'Record a payment').click();
    await field(annaPage, 'Amount').fill('25');
    await expect(text(annaPage, 'This is €5.00 more than you owe in this group.')).toBeVisible();
    await button(annaPage, 'Date Today').click();
    await button(annaPage, 'Yesterday').click();
    await button(annaPage, 'Record payment').click();
    await expect.poll(() => group.nets()).toEqual({ Anna: 500, Bruno: -500 });
    const [settlement] = await group.rows('settlements');
    expect(settlement.date).toBe(addDays(world.today(), -1));
    return `/groups/${group.id}/payments/${settlement.id}`;
  });

  await test.step('Bruno can only ask to remove it', async () => {
    const brunoPage = await open(bruno, { path: paymentPath });
    await expect(button(brunoPage, 'Ask to remove')).toBeVisible();
    await expect(button(brunoPage, 'Undo payment')).toBeHidden();
    await button(brunoPage, 'Ask to remove').click();
    await button(brunoPage, 'Send request').click();
    await expect(button(brunoPage, 'Withdraw')).toBeVisible();
  });

  await test.step('Anna undoes it', async () => {
    await go(annaPage, paymentPath);
    await button(annaPage, 'Undo payment').click();
    await sheet(annaPage).getByRole('button', { name: 'Undo payment' }).click();
    await expect(getNet(annaPage, 'Anna')).toHaveText('−€20.00');
  });
});

import { buildEditProposal, buildProposal, sendSuggestion } from '../support/suggestions';
import { getSuggestionCard } from './support/activity';
import { createTrio } from './support/expenses';
import { expect, test } from './support/fixtures';
import { button } from './support/phone';

test('the owner accepts a suggested edit from Activity in one tap', async ({ world, open }) => {
  const { anna, ben, group } = await createTrio(world);
  const expense = await group.addExpense(anna, { title: 'Dinner', amountMinor: 3000 });
  await sendSuggestion(ben, group, buildEditProposal(expense, { amountMinor: 2400 }));
  const page = await open(anna, { path: '/activity' });

  await expect(
    getSuggestionCard(page).getByRole('group', { name: 'Amount: was €30.00, now €24.00' }),
  ).toBeVisible();
  await button(page, 'Accept').click();

  await expect(getSuggestionCard(page)).toBeHidden();
  await expect.poll(() => group.nets()).toEqual({ Anna: 1600, Ben: -800, Chloé: -800 });
});

test('a second tap on Accept does not accept the suggestion that moves under it', async ({ world, open }) => {
  const { anna, ben, group } = await createTrio(world);
  for (const title of ['Dinner', 'Taxi'])
    await sendSuggestion(ben, group, buildProposal('removeExpense', await group.addExpense(anna, { title })));
  const page = await open(anna, { path: '/activity' });
  await expect(getSuggestionCard(page)).toHaveCount(2);
  await expect(button(page, 'Accept').first()).toBeEnabled();

  const isNextDisabled = await button(page, 'Accept').evaluateAll(async ([first, next]) => {
    first.click();
    while (first.isConnected) await new Promise(requestAnimationFrame);
    return next.disabled;
  });

  expect(isNextDisabled).toBe(true);
});

test('a declined request stays on the expense until its sender withdraws it', async ({ world, open }) => {
  const { anna, ben, group, path } = await createTrio(world);
  const expense = await group.addExpense(anna, { title: 'Dinner' });
  await sendSuggestion(ben, group, buildProposal('removeExpense', expense));
  const options = { path: `${path}/expenses/${expense.id}` };
  const [ownerPage, senderPage] = await Promise.all([open(anna, options), open(ben, options)]);

  await button(ownerPage, 'Decline').click();
  await expect(getSuggestionCard(senderPage)).toContainText('Anna declined it');
  await button(senderPage, 'Withdraw').click();

  await expect(getSuggestionCard(ownerPage)).toBeHidden();
});

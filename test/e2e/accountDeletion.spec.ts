import { deleteAccount } from '@/core/account/deletion';
import { CALLABLE_NAME } from '@/core/api/endpoint';
import { fail } from '@/core/result';
import { createCard } from '@/dev/demo/cards';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { unwrap } from '@/dev/scenario/person';
import { expect, test } from './support/fixtures';
import { setAirplaneMode, tolerate } from './support/network';
import { button, field, rawStorage, restartApp, text, toast } from './support/phone';
import { addExpenseWithReceipt } from './support/receipts';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function continueWithPassword(page) {
  await button(page, 'Continue').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'Current password').press('Enter');
}

const waitForErasure = (world, person) =>
  expect.poll(() => world.get(`users/${person.userId}`), { timeout: 60_000 }).toBeUndefined();

async function expectDeviceWiped(page, person) {
  await expect(toast(page)).toContainText('Your account has been deleted.');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'Your sign-in has expired')).toBeHidden();
  expect(await rawStorage(page)).not.toContain(person.userId);
}

test('check 12: deleting the account signs out, shows "Former member", keeps balances and removes cards and receipts', async ({
  world,
  open,
}) => {
  const [anna, ben] = await Promise.all([world.person('Anna', { pro: true }), world.person('Ben')]);
  const group = await world.group(anna, { members: [ben], externals: ['Pia'] });
  await addExpenseWithReceipt(group, anna, { amountMinor: 3000 });
  const cardId = await createCard(anna, { sharedGroupIds: [group.id] });
  const [annaPage, benPage] = await Promise.all([
    open(anna, { path: '/settings' }),
    open(ben, { path: `/groups/${group.id}?tab=balances` }),
  ]);

  await test.step('the review shows the open balance and the store subscription', async () => {
    await button(annaPage, 'Delete account').click();
    await expect(annaPage.getByTestId('affected-group-Flat')).toContainText(/Passes to Ben.*20\.00/);
    await expect(text(annaPage, 'Cancel Pro in the store')).toBeVisible();
  });

  await test.step('the deletion needs the password and the typed word', async () => {
    await continueWithPassword(annaPage);
    await field(annaPage, CONFIRMATION_LABEL).fill('DELET');
    await expect(button(annaPage, 'Delete my account')).toBeDisabled();
    await field(annaPage, CONFIRMATION_LABEL).fill('DELETE');
    expect(await rawStorage(annaPage)).toContain(anna.userId);
    await button(annaPage, 'Delete my account').click();
  });

  await test.step('the device is signed out and wiped', () => expectDeviceWiped(annaPage, anna));

  await test.step('the other member sees "Former member" and the same balance', async () => {
    await waitForErasure(world, anna);
    await expect(text(benPage, 'Former member').first()).toBeVisible();
    await expect(text(benPage, /Anna/)).toHaveCount(0);
    await expect(benPage.getByTestId('group-balance')).toContainText('10.00');
    expect(await group.nets()).toEqual({ Anna: 2000, Ben: -1000, Pia: -1000 });
  });

  await test.step('"Former member" follows the reader’s language', async () => {
    await world.patch(`users/${ben.userId}`, { locale: 'it' });
    await expect(text(benPage, 'Ex membro').first()).toBeVisible();
  });

  await test.step('the card and the receipt are deleted from storage', async () => {
    expect(await world.get(`loyaltyCards/${cardId}`)).toBeUndefined();
    expect(await world.server.media.listFiles(anna.userId)).toEqual([]);
  });
});

test('an open device wipes itself when the account is deleted on another one', async ({ world, open }) => {
  const anna = await world.person('Anna');
  await world.group(anna);
  const page = await open(anna);

  unwrap(await anna.call(deleteAccount, { confirmation: 'DELETE' }));
  await expectDeviceWiped(page, anna);
});

test('a device that was closed during the deletion wipes itself at its next start', async ({
  world,
  open,
}) => {
  const anna = await world.person('Anna');
  await world.group(anna);
  const page = await open(anna);
  tolerate(page, /status of 400/);
  await restartApp(page, 'about:blank');

  unwrap(await anna.call(deleteAccount, { confirmation: 'DELETE' }));
  await waitForErasure(world, anna);
  await page.goto('/');
  await expectDeviceWiped(page, anna);
});

test('offline, the deletion is disabled and says that it needs a connection', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/account/delete' });
  await continueWithPassword(page);
  await field(page, CONFIRMATION_LABEL).fill('DELETE');

  await setAirplaneMode(page, true);
  await expect(text(page, /This needs a connection/)).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
});

test('a sign-in that the server finds too old asks for the password again', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/account/delete' });
  await continueWithPassword(page);
  await field(page, CONFIRMATION_LABEL).fill('DELETE');
  await page.route(`**/${CALLABLE_NAME}`, (route) =>
    route.fulfill({ json: { result: fail({ code: 'recentSignInNeeded' }) } }),
  );

  await button(page, 'Delete my account').click();
  await expect(field(page, 'Current password')).toBeVisible();
});

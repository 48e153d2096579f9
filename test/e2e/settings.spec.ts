import { TEST_PASSWORD } from '@/dev/demo/people';
import { expectSignedIn, openEmailLink, submitSignIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { setAirplaneMode, tolerate } from './support/network';
import {
  button,
  field,
  getRadio,
  heading,
  rawStorage,
  restartApp,
  setSwitches,
  setVisibility,
  sheet,
  tab,
  text,
  toast,
} from './support/phone';

/** Runs `trigger` and answers the biometric prompt that it opens. */
async function answerPrompt(page, answer: 'accept' | 'dismiss', trigger) {
  await Promise.all([page.waitForEvent('dialog').then((dialog) => dialog[answer]()), trigger()]);
}

test('theme and language follow the account to another device', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const devices = await Promise.all([open(anna, { path: '/settings' }), open(anna)]);
  await getRadio(devices[0], 'Dark').click();
  await button(devices[0], /^Language/).click();
  await getRadio(devices[0], 'Français').click();
  for (const device of devices) {
    await expect(tab(device, 'Réglages')).toBeVisible();
    await expect(device.locator('html')).toHaveClass(/dark/);
  }
});

test('a changed name reaches the group', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna);
  const page = await open(anna, { path: '/settings' });
  await button(page, /^Your name/).click();
  await field(page, 'Your name').fill(' Annalisa ');
  await button(page, 'Save').click();
  await expect(button(page, /^Your name/)).toContainText('Annalisa');
  await expect.poll(async () => (await group.read()).people[0].name, { timeout: 60_000 }).toBe('Annalisa');
});

test('changing the password requires the current one or an e-mailed link', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna, { path: '/settings' });
  tolerate(page, /status of 400/);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await button(page, 'Confirm').click();
  await expect(text(page, 'Wrong password.')).toBeVisible();

  await button(page, 'E-mail me a link').click();
  await openEmailLink(page, anna.email, 'EMAIL_SIGNIN');
  await field(page, 'New password').fill(`${TEST_PASSWORD}-2`);
  await button(page, 'Save password').click();
  await expect(toast(page)).toContainText('Password changed');

  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await submitSignIn(page, anna.email, `${TEST_PASSWORD}-2`);
  await expectSignedIn(page);
});

test('the app lock covers every screen until authentication succeeds', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/settings' });
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  const unlockApp = () => answerPrompt(page, 'accept', () => button(page, 'Unlock').click());
  await answerPrompt(page, 'accept', () => lockSwitch.click());
  await expect(lockSwitch).toBeChecked();

  await test.step('after a minute in the background, above an open sheet', async () => {
    await button(page, /^Language/).click();
    await setVisibility(page, 'hidden');
    await expect(heading(page, 'Quotino')).toBeVisible();
    await page.clock.setSystemTime(Date.now() + 60_000);
    await answerPrompt(page, 'dismiss', () => setVisibility(page, 'visible'));
    await unlockApp();
    await getRadio(page, 'English').click();
  });

  await test.step('after a restart', async () => {
    await answerPrompt(page, 'dismiss', () => restartApp(page));
    await expect(heading(page, 'Quotino is locked')).toBeVisible();
    await expect(tab(page, 'Settings')).toBeHidden();
    await unlockApp();
    await expectSignedIn(page);
  });
});

test('a support message survives a failed send and is then listed with its priority', async ({
  world,
  open,
}) => {
  const page = await open(await world.person('Anna', { pro: true }), { path: '/settings' });
  await button(page, /^Contact support/).click();
  await field(page, 'Message').fill('Is <b>this</b> total right?');
  await setSwitches(page, { offline: true });
  await button(page, 'Send message').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');

  await setSwitches(page, { offline: false });
  await button(page, 'Send message').click();
  await expect(page.getByTestId('support-request')).toContainText(/Priority.*Is <b>this<\/b> total right\?/);
});

test('signing out warns about unsent changes, then wipes the device', async ({ world, open }) => {
  const anna = await world.person('Anna');
  await world.group(anna);
  const page = await open(anna, { path: '/settings' });
  await setAirplaneMode(page, true);
  await getRadio(page, 'Dark').click();
  expect(await rawStorage(page)).toContain(anna.userId);

  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 change hasn’t been sent yet');
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => rawStorage(page)).not.toContain(anna.userId);
});

test('the data of an expired sign-in can be wiped without signing in', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna);
  tolerate(page, /Failed to load resource/);
  await world.auth.deleteUser(anna.userId);
  await restartApp(page);
  await button(page, 'Remove from this phone').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => rawStorage(page)).not.toContain(anna.userId);
});

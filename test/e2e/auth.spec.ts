import { CALLABLE_NAME } from '@/core/api/endpoint';
import { TEST_PASSWORD } from '@/dev/demo/people';
import {
  createEmailAddress,
  expectSignedIn,
  openEmailLink,
  signUp,
  skipOnboarding,
  submitSignIn,
  submitSignUp,
  waitForEmailLink,
} from './support/auth';
import { expect, test } from './support/fixtures';
import { tolerate } from './support/network';
import { button, field, heading, restartApp, setSwitches, text } from './support/phone';

async function openSignIn(open, options = {}) {
  const page = await open(null, options);
  tolerate(page, /Failed to load resource/);
  await skipOnboarding(page);
  return page;
}

async function requestLink(page, buttonLabel, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, buttonLabel).click();
  await button(page, 'Send link').click();
  await expect(heading(page, 'Check your inbox')).toBeVisible();
}

test('sign-up and verification create an account with the typed name', async ({ world, open }) => {
  const email = await signUp(await open(null), 'Giulia');
  const { uid } = await world.auth.getUserByEmail(email);
  expect(await world.get(`users/${uid}`)).toMatchObject({ displayName: 'Giulia', email, plan: 'free' });
});

test('each sign-in and sign-up error has its own message', async ({ world, open }) => {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  await world.auth.updateUser(ben.userId, { disabled: true });
  const page = await openSignIn(open);

  for (const [email, password, message] of [
    ['', TEST_PASSWORD, 'Enter your e-mail address.'],
    ['anna@example', TEST_PASSWORD, 'This doesn’t look like an e-mail address.'],
    [anna.email, 'not the password', 'Wrong e-mail or password.'],
    [anna.email, '', 'Enter your password.'],
    [createEmailAddress(), TEST_PASSWORD, 'Wrong e-mail or password.'],
    [ben.email, TEST_PASSWORD, 'This account has been disabled.'],
  ]) {
    await submitSignIn(page, email, password);
    await expect(text(page, message)).toBeVisible();
  }

  await test.step('a network failure keeps the form', async () => {
    await page.context().setOffline(true);
    await submitSignIn(page, anna.email);
    await expect(text(page, 'No connection. Check your network and try again.')).toBeVisible();
    await expect(field(page, 'Password')).toHaveValue(TEST_PASSWORD);
    await page.context().setOffline(false);
  });

  await test.step('sign-up', async () => {
    await submitSignUp(page, ' ', anna.email, 'short');
    await expect(text(page, 'Enter your name.')).toBeVisible();
    await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
    await field(page, 'Your name').fill('Anna');
    await field(page, 'Password').fill(TEST_PASSWORD);
    await field(page, 'Password').press('Enter');
    await expect(text(page, 'This address already has an account. Sign in instead.')).toBeVisible();
  });
});

test('an unverified sign-in continues once a resent link is opened elsewhere', async ({ world, open }) => {
  const email = createEmailAddress();
  await world.auth.createUser({ email, password: TEST_PASSWORD, displayName: 'Giulia' });
  const page = await openSignIn(open);
  await submitSignIn(page, email);
  await expect(heading(page, 'Your e-mail isn’t verified yet')).toBeVisible();

  await button(page, 'Send again').click();
  await expect(button(page, /Send again in \d+ s/)).toBeDisabled();
  await restartApp(page);
  await expect(heading(page, 'Check your inbox')).toBeVisible();
  await fetch(await waitForEmailLink(email, 'VERIFY_EMAIL'), { redirect: 'manual' });
  await expectSignedIn(page);
});

test('"wrong address" deletes the unverified user and reopens sign-up', async ({ world, open }) => {
  const email = createEmailAddress();
  const page = await openSignIn(open);
  await submitSignUp(page, 'Giulia', email);

  // The emulator never requires a recent sign-in, so the first deletion gets the production response.
  const response = {
    status: 400,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } },
  };
  await page.route(/accounts:delete/, (route) => route.fulfill(response), { times: 1 });
  await button(page, 'Start again').click();
  await button(page, 'Delete and start again').click();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Delete and start again').click();

  await expect(field(page, 'Your name')).toHaveValue('Giulia');
  await expect(world.auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a magic link from the dev panel creates an account after asking for a name', async ({ open }) => {
  const email = createEmailAddress();
  const page = await openSignIn(open, { panel: true, viewport: { width: 1100, height: 844 } });
  await requestLink(page, 'Use a magic link', email);
  await button(page, `Sign-in link: ${email}`).click();
  await field(page, 'Your name').fill('Giulia');
  await button(page, 'Continue').click();
  await expectSignedIn(page);
});

test('account creation waits for a connection and can be retried', async ({ world, open }) => {
  const email = createEmailAddress();
  await world.auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
  const page = await openSignIn(open);
  await submitSignIn(page, email);
  await field(page, 'Your name').fill('Giulia');

  await setSwitches(page, { offline: true });
  await button(page, 'Continue').click();
  await expect(heading(page, 'Waiting for a connection')).toBeVisible();

  await page.route(`**/${CALLABLE_NAME}`, (route) => route.abort());
  await setSwitches(page, { offline: false });
  await expect(heading(page, 'We couldn’t set up your account')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectSignedIn(page);
});

test('a magic link opened on another device asks for the address, and works once', async ({
  world,
  open,
}) => {
  const anna = await world.person('Anna');
  const firstDevice = await openSignIn(open);
  await requestLink(firstDevice, 'Use a magic link', anna.email);
  const link = await waitForEmailLink(anna.email, 'EMAIL_SIGNIN');

  const secondDevice = await open(null, { path: link });
  tolerate(secondDevice, /status of 400/);
  await field(secondDevice, 'E-mail').fill(createEmailAddress());
  await button(secondDevice, 'Sign in').click();
  await expect(text(secondDevice, 'The link was sent to a different address.')).toBeVisible();
  await field(secondDevice, 'E-mail').fill(anna.email);
  await button(secondDevice, 'Sign in').click();
  await expectSignedIn(secondDevice);

  await restartApp(firstDevice, link);
  await expect(text(firstDevice, 'The link was already used or replaced. Ask for a new one.')).toBeVisible();
});

test('a reset link sets a new password and signs in', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await openSignIn(open);
  await requestLink(page, 'Forgot password?', anna.email);
  await openEmailLink(page, anna.email, 'PASSWORD_RESET');
  await field(page, 'New password').fill('a different password');
  await button(page, 'Save password').click();
  await expectSignedIn(page);
});

test('a password sign-in survives a restart', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await openSignIn(open);
  await submitSignIn(page, anna.email);
  await expectSignedIn(page);
  await restartApp(page);
  await expectSignedIn(page);
});

test('an expired sign-in keeps the outbox and sends it after the next sign-in', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna, { path: '/settings' });
  tolerate(page, /Failed to load resource/);
  await page.route(/documents:commit/, (route) => route.abort());
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await world.auth.updateUser(anna.userId, { disabled: true });
  await restartApp(page);
  await expect(text(page, '1 unsent change is safe on this phone. Sign in again to send it.')).toBeVisible();

  await world.auth.updateUser(anna.userId, { disabled: false });
  await page.unrouteAll();
  await submitSignIn(page, anna.email);
  await expect.poll(() => world.get(`users/${anna.userId}`)).toMatchObject({ theme: 'dark' });
});

test('an invite opened before sign-up is shown as waiting until verification', async ({ open }) => {
  const page = await open(null, { path: '/invite/ABCD2345' });
  const notice = text(page, 'An invite is waiting for you');
  await skipOnboarding(page);
  await expect(notice).toBeVisible();

  await submitSignUp(page, 'Giulia', createEmailAddress());
  await expect(heading(page, 'Check your inbox')).toBeVisible();
  await restartApp(page, '/invite/ABCD2345');
  await expect(heading(page, 'Check your inbox')).toBeVisible();
  await expect(notice).toBeVisible();
});

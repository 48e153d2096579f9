import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { fetchAuthEmails, type AuthEmail } from '@/dev/panel/authEmails';
import { LOOPBACK } from '@/dev/ports';
import { newId } from '@/dev/scenario/person';
import { buildEmailLinkRoute } from '@/lib/auth/emailLink';
import { TEST_PORTS } from '@/test/emulators';
import { button, field, go, tab } from './phone';

type RequestType = AuthEmail['requestType'];

export const createEmailAddress = (name = 'user') =>
  `${name.toLowerCase()}.${newId().slice(0, 8)}@example.com`;

/** Waits for an unused link of `requestType` sent to `email` and returns the newest. */
export async function waitForEmailLink(email: string, requestType: RequestType): Promise<string> {
  async function findLink() {
    const emails = await fetchAuthEmails(`http://${LOOPBACK}:${TEST_PORTS.auth}`);
    return emails.find((message) => message.email === email && message.requestType === requestType)?.oobLink;
  }
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

/** Opens the newest link in the running app, as a universal link does on a device. */
export async function openEmailLink(page: Page, email: string, requestType: RequestType) {
  await go(page, buildEmailLinkRoute(await waitForEmailLink(email, requestType)));
}

/** Goes from the first launch to the sign-in screen. */
export async function skipOnboarding(page: Page) {
  await button(page, 'Skip').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Starts on the sign-in screen. */
export async function submitSignUp(page: Page, name: string, email: string, password = TEST_PASSWORD) {
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

export const expectSignedIn = (page: Page) => expect(tab(page, 'Settings')).toBeVisible({ timeout: 60_000 });

/** Goes from the first launch through sign-up and verification, and returns the account's address. */
export async function signUp(page: Page, name: string, email = createEmailAddress(name)): Promise<string> {
  await skipOnboarding(page);
  await submitSignUp(page, name, email);
  await expect(button(page, 'Start again')).toBeVisible();
  await openEmailLink(page, email, 'VERIFY_EMAIL');
  // A pending invite opens above the tab bar, so the bar may be hidden.
  await page
    .getByRole('tablist', { includeHidden: true })
    .first()
    .waitFor({ state: 'attached', timeout: 60_000 });
  return email;
}

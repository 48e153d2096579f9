import { expect, type Page } from '@playwright/test';
import { button, field, getVisibleByTestId, go, sheet, tab } from './phone';

/** The group's row on Home. */
export const getGroupRow = (page: Page, name: string) => getVisibleByTestId(page, `group-${name}`);
/** The person's row in Group settings. */
export const getPersonRow = (page: Page, name: string) => getVisibleByTestId(page, `person-${name}`);
/** The user's balance in the header of Group detail, such as `You are owed€6.66`. */
export const getGroupBalance = (page: Page) => getVisibleByTestId(page, 'group-balance');

/** Waits for Group detail and returns the group's id. */
export async function waitForGroupScreen(page: Page): Promise<string> {
  await expect(tab(page, 'Balances')).toBeVisible();
  await expect(page).toHaveURL(/\/groups\/(?!new)/);
  return new URL(page.url()).pathname.split('/')[2];
}

interface NewGroup {
  name: string;
  icon?: string;
  currency?: string;
  externals?: string[];
}

/** Starts on Home and ends on Group detail. Returns the group's id. */
export async function createGroup(page: Page, { name, icon, currency, externals = [] }: NewGroup) {
  await button(page, 'New group').click();
  await field(page, 'Group name').fill(name);
  if (icon) {
    await button(page, 'Choose an icon').click();
    await page.getByRole('radio', { name: icon }).click();
  }
  if (currency) {
    await button(page, /^Currency/).click();
    await sheet(page).getByRole('textbox').fill(currency);
    await page.getByRole('radio', { name: new RegExp(`^${currency}`) }).click();
  }
  for (const external of externals) {
    await field(page, 'People without an account').fill(external);
    await button(page, 'Add this name').click();
  }
  await button(page, 'Create group').click();
  return waitForGroupScreen(page);
}

/** Opens the invite screen, reads the code and goes back. */
export async function readInviteCode(page: Page, groupId: string): Promise<string> {
  await go(page, `/groups/${groupId}/invite`);
  const code = await getVisibleByTestId(page, 'invite-code').textContent();
  await button(page, 'Back').click();
  return code.replace(' ', '');
}

/** Starts on the invite preview and ends on Group detail. `claim` names the external person to take over. */
export async function acceptInvite(page: Page, { claim }: { claim?: string } = {}) {
  if (claim) await page.getByRole('radio', { name: `I’m ${claim}` }).click();
  await button(page, 'Join group').click();
  return waitForGroupScreen(page);
}

/** Starts on Home and submits `code`, which can also be a link. */
export async function submitInviteCode(page: Page, code: string) {
  await button(page, 'Join with code').click();
  await field(page, 'Invite code or link').fill(code);
  await button(page, 'Continue').click();
}

/** Starts on Home and ends on Group detail. Returns the group's id. */
export async function joinGroup(page: Page, code: string, options?: { claim?: string }) {
  await submitInviteCode(page, code);
  return acceptInvite(page, options);
}

/** Starts on the creator's Home or Group detail, accepts the open claim and goes back. */
export async function acceptClaim(page: Page) {
  await button(page, 'Review').click();
  await button(page, 'Accept').click();
  await expect(button(page, 'Accept')).toBeHidden();
  await button(page, 'Back').click();
}

/** Starts in Group settings, selects `action` in the person's menu and confirms it. */
export async function confirmPersonAction(
  page: Page,
  name: string,
  action: 'Deactivate' | 'Reactivate' | 'Remove from group',
) {
  await getPersonRow(page, name).click();
  await sheet(page).getByRole('button', { name: action }).click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await sheet(page).getByRole('button', { name: action }).click();
  await expect(sheet(page)).toBeHidden();
}

/** Starts on Group detail and ends on Home. */
export async function leaveGroup(page: Page) {
  await button(page, 'Group settings').click();
  await button(page, 'Leave group').click();
  await sheet(page).getByRole('button', { name: 'Leave group' }).click();
  await expect(tab(page, 'Groups')).toBeVisible();
}

import { signUp } from './support/auth';
import { test } from './support/cardCamera';
import { expect } from './support/fixtures';
import {
  acceptClaim,
  acceptInvite,
  getGroupBalance,
  readInviteCode,
  submitInviteCode,
} from './support/groups';
import { button, field, heading, restartApp, sheet, text } from './support/phone';

test('an invite link is remembered through sign-up', async ({ world, open }) => {
  const group = await world.group(await world.person('Anna'));
  const { inviteCode } = await group.read();
  const page = await open(null, { path: `/invite/${inviteCode}` });

  await signUp(page, 'Ben');
  await expect(text(page, 'Anna invites you to')).toBeVisible();

  expect(await acceptInvite(page)).toBe(group.id);
});

test('a late joiner takes over an external person once the creator accepts', async ({ world, open }) => {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  const group = await world.group(anna, { externals: ['Benji'] });
  await group.addExpense(anna, { amountMinor: 3000 });
  const annaPage = await open(anna);
  const code = await readInviteCode(annaPage, group.id);
  const benPage = await open(ben, { path: `/invite/${code}` });

  await acceptInvite(benPage, { claim: 'Benji' });
  await expect(getGroupBalance(benPage)).toHaveText('You’re settled up€0.00');
  await acceptClaim(annaPage);

  await expect(getGroupBalance(benPage)).toHaveText('You owe€15.00');
});

test('after a renewal, only the new invitation opens the preview', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna);
  const { inviteCode: oldCode } = await group.read();
  const page = await open(anna, { path: `/groups/${group.id}/invite` });

  await button(page, 'Renew code').click();
  await sheet(page).getByRole('button', { name: 'Renew code' }).click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Share invitation').click();
  await button(page, 'Back').click();

  await submitInviteCode(page, oldCode);
  await expect(page.getByRole('alert')).toContainText('No group has this code.');
  await expect(field(page, 'Invite code or link')).toHaveValue(`${oldCode.slice(0, 4)} ${oldCode.slice(4)}`);
  await button(page, 'Paste').click();
  await expect(heading(page, 'Flat')).toBeVisible();
});

test('scanning an invitation’s QR code opens the preview', async ({ world, open, camera }) => {
  const group = await world.group(await world.person('Anna'));
  await camera.showBarcode('QRCode', `quotino://invite/${(await group.read()).inviteCode}`);
  const page = await open(await world.person('Ben'), { ...camera.phoneOptions, path: '/join' });

  await button(page, /^Scan a QR code/).click();

  await expect(heading(page, 'Flat')).toBeVisible();
});

test('an invite link that starts the app opens the preview above Home', async ({ world, open }) => {
  const group = await world.group(await world.person('Anna'));
  const page = await open(await world.person('Ben'));

  await restartApp(page, `/invite/${(await group.read()).inviteCode}`);
  await expect(heading(page, 'Flat')).toBeVisible();
  await button(page, 'Close').click();

  await expect(heading(page, 'Create your first group')).toBeVisible();
});

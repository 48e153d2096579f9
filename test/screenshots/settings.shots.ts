import { sendSupportRequest } from '@/core/support/requests';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { createEmailAddress } from '../e2e/support/auth';
import { setAirplaneMode } from '../e2e/support/network';
import { button, field, go, heading, restartApp } from '../e2e/support/phone';
import { expect } from '../e2e/support/fixtures';
import { tour } from './capture';

tour('settings', async ({ world, open, shot, t }) => {
  const person = await world.person('Maria Antonietta Della Rovere', {
    pro: true,
    email: createEmailAddress('maria'),
  });
  await person.call(sendSupportRequest, {
    requestId: 'first',
    topic: 'idea',
    message: 'Could a group keep a default split? We always share the rent 2 to 1.',
    appVersion: '1.0.0',
    platform: 'ios',
  });
  const page = await open(person, { path: '/settings' });
  const pressButton = (key) =>
    button(page, new RegExp(`^${t(key)}`))
      .last()
      .click();

  await heading(page, t('common.tabs.settings')).waitFor();
  await shot(page, 'top');
  await pressButton('settings.language');
  await shot(page, 'language');
  await pressButton('common.close');
  await page.getByText(t('settings.version', { version: '' })).scrollIntoViewIfNeeded();
  await shot(page, 'bottom');

  await go(page, '/account/support');
  await page.getByTestId('support-request').waitFor();
  await shot(page, 'support');
  await pressButton('common.back');
  await go(page, '/account/name');
  await shot(page, 'name');
  await pressButton('common.close');

  await go(page, '/account/password');
  await pressButton('auth.reauthenticate.sendLink');
  await button(page, t('auth.inbox.resend')).waitFor();
  await shot(page, 'reauthentication');
  await field(page, t('auth.fields.currentPassword')).fill(TEST_PASSWORD);
  await pressButton('auth.reauthenticate.confirm');
  await field(page, t('auth.fields.newPassword')).waitFor();
  await shot(page, 'password');
  await pressButton('common.close');

  const lockSwitch = page.getByRole('switch', { name: t('settings.lock.title') });
  page.once('dialog', (dialog) => dialog.accept());
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: t('settings.themes.system') }).click();
  await pressButton('auth.signOut.action');
  await shot(page, 'sign-out');
  await restartApp(page);
  await heading(page, t('settings.lock.locked')).waitFor();
  await shot(page, 'locked');
});

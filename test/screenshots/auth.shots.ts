import { TEST_PASSWORD } from '@/dev/demo/people';
import { createEmailAddress, openEmailLink } from '../e2e/support/auth';
import { tolerate } from '../e2e/support/network';
import { button, field, go, heading, restartApp, setSwitches } from '../e2e/support/phone';
import { tour } from './capture';

tour('auth', async ({ world, open, shot, t }) => {
  const page = await open(null);
  tolerate(page, /status of 400/);
  const pressButton = (key) => button(page, t(key)).click();
  const fillField = (key, value) => field(page, t(key)).fill(value);

  await button(page, t('onboarding.next')).waitFor();
  await shot(page, 'tutorial-groups');
  await pressButton('onboarding.next');
  await page.getByRole('checkbox', { name: /Leo/ }).click();
  await shot(page, 'tutorial-expenses');
  await pressButton('onboarding.next');
  await pressButton('common.nextMonth');
  await shot(page, 'tutorial-subscriptions');
  await pressButton('onboarding.next');
  await shot(page, 'tutorial-cards');
  await pressButton('onboarding.cards.showCode');
  await shot(page, 'tutorial-barcode');
  await pressButton('onboarding.start');

  await button(page, t('auth.signIn.action')).waitFor();
  await shot(page, 'sign-in');
  await pressButton('auth.signIn.signUp');
  await pressButton('auth.signUp.action');
  await shot(page, 'sign-up-errors');

  const email = createEmailAddress('giulia');
  await fillField('auth.fields.name', 'Giulia');
  await fillField('auth.fields.email', email);
  await fillField('auth.fields.password', TEST_PASSWORD);
  await pressButton('auth.signUp.action');
  await heading(page, t('auth.inbox.title')).waitFor();
  await shot(page, 'verify');
  await pressButton('auth.restart.action');
  await shot(page, 'wrong-address');
  await pressButton('auth.restart.confirm');
  await heading(page, t('auth.signUp.title')).waitFor();
  await pressButton('common.back');

  await pressButton('auth.signIn.magicLink');
  await fillField('auth.fields.email', email);
  await shot(page, 'magic-link');
  await pressButton('auth.inbox.send');
  await heading(page, t('auth.inbox.title')).waitFor();
  await shot(page, 'magic-link-sent');
  await go(page, '/email-link?mode=signIn&oobCode=used');
  await heading(page, t('auth.link.failed')).waitFor();
  await shot(page, 'link-failed');
  await pressButton('common.close');
  await openEmailLink(page, email, 'EMAIL_SIGNIN');
  await fillField('auth.fields.name', 'Giulia');
  await shot(page, 'first-visit');
  await setSwitches(page, { offline: true });
  await pressButton('common.continue');
  await heading(page, t('auth.firstVisit.offlineTitle')).waitFor();
  await shot(page, 'first-visit-offline');
  await setSwitches(page, { offline: false });
  await page.getByRole('tablist').waitFor({ timeout: 60_000 });

  const { uid } = await world.auth.getUserByEmail(email);
  await world.auth.updateUser(uid, { disabled: true });
  await restartApp(page);
  await button(page, t('auth.expired.remove')).waitFor();
  await shot(page, 'expired');
  await pressButton('auth.signIn.forgot');
  await pressButton('auth.inbox.send');
  await openEmailLink(page, email, 'PASSWORD_RESET');
  await heading(page, t('auth.newPassword.title')).waitFor();
  await shot(page, 'new-password');
});

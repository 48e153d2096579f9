import { TEST_PASSWORD } from '@/dev/demo/people';
import { createEmailAddress } from '../e2e/support/auth';
import { button, field, go, heading, scrollToElement, setSwitches, text, toast } from '../e2e/support/phone';
import { tour } from './capture';

tour('privacy', async ({ world, open, shot, t }) => {
  const giulia = await world.person('Giulia', { pro: true, email: createEmailAddress('giulia') });
  const marco = await world.person('Marco Antonio', { pro: true });
  const flat = await world.group(giulia, { name: 'Casa Navigli', members: [marco], externals: ['Pia'] });
  const trip = await world.group(marco, {
    name: 'Summer in Lisbon and the Algarve',
    icon: '🌊',
    members: [giulia],
  });
  await world.group(giulia, { name: 'Book club', icon: '📚' });
  await flat.addExpense(giulia, { amountMinor: 12_840 });
  await trip.addExpense(marco, { amountMinor: 2_469_134 });

  const page = await open(giulia, { path: '/settings' });
  const scrollToSection = (key) => scrollToElement(heading(page, t(key)));
  await scrollToSection('privacy.title');
  await shot(page, 'settings');

  await button(page, t('auth.privacy.link')).click();
  await shot(page, 'notice');
  await scrollToSection('privacy.notice.sections.protection');
  await shot(page, 'notice-middle');
  await scrollToSection('privacy.notice.sections.operator');
  await shot(page, 'notice-bottom');
  await button(page, t('common.back')).click();

  await go(page, '/account/delete');
  await shot(page, 'review');
  await scrollToSection('privacy.deletion.sections.copy');
  await shot(page, 'review-bottom');
  await button(page, t('common.continue')).click();
  await shot(page, 'reauthentication');
  await field(page, t('auth.fields.currentPassword')).fill(TEST_PASSWORD);
  await button(page, t('auth.reauthenticate.confirm')).click();
  await field(page, t('privacy.deletion.confirmLabel', { word: 'DELETE' })).fill('DELETE');
  await shot(page, 'confirmation');
  await setSwitches(page, { offline: true });
  await shot(page, 'offline');
  await setSwitches(page, { offline: false });
  await button(page, t('privacy.deletion.confirm')).click();
  await toast(page).waitFor();
  await shot(page, 'deleted');

  const marcoPage = await open(marco, { path: `/groups/${flat.id}?tab=balances` });
  await text(marcoPage, t('common.formerMember')).first().waitFor();
  await shot(marcoPage, 'former-member');
});

import { createCard } from '@/dev/demo/cards';
import { setExpenseCount } from '@/test/support/plans';
import { getPaywall, restartWithoutBilling, setBillingFaults } from '../e2e/support/paywall';
import { button, go, heading, setSwitches, text } from '../e2e/support/phone';
import { tour } from './capture';

tour('paywall', async ({ world, open, shot, t }) => {
  const anna = await world.person('Anna');
  await Promise.all([world.group(anna), createCard(anna), setExpenseCount(world, anna, 18)]);
  const page = await open(anna, { path: '/settings' });
  const closePaywall = () => button(page, t('common.close')).click();

  await text(page, t('paywall.settings.usage', { used: 18, limit: 30 })).waitFor();
  await shot(page, 'settings-free');

  await go(page, '/paywall?gate=expenses');
  await page.getByRole('radio', { name: t('paywall.periods.yearly') }).waitFor();
  await shot(page, 'offer');
  await setBillingFaults(page, { nextPurchase: 'fail' });
  await getPaywall(page).getByRole('button').last().click();
  await text(page, t('paywall.errors.storeFailed')).waitFor();
  await button(page, t('paywall.restore')).scrollIntoViewIfNeeded();
  await shot(page, 'purchase-failed');
  await closePaywall();

  await setBillingFaults(page, { failPrices: true });
  await go(page, '/paywall?gate=subscriptions');
  await text(page, t('paywall.pricesFailed')).waitFor();
  await shot(page, 'prices-failed');
  await closePaywall();

  await setBillingFaults(page, { failPrices: false });
  await setSwitches(page, { offline: true });
  await go(page, '/paywall?gate=receipts');
  await text(page, t('paywall.offline')).waitFor();
  await shot(page, 'offline');

  await restartWithoutBilling(page);
  await text(page, t('paywall.unavailable.title')).waitFor();
  await shot(page, 'unavailable');

  await world.patch(`users/${anna.userId}`, { plan: 'pro', proUntil: Date.parse('2040-09-18') });
  await heading(page, t('paywall.active.title')).waitFor();
  await shot(page, 'active');
  await go(page, '/settings');
  await shot(page, 'settings-pro');
});

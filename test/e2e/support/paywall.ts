import { expect, type Page } from '@playwright/test';
import type { BillingFaults } from '@/dev/standins/billingClient';
import { button, heading, restartApp } from './phone';

export const getPaywall = (page: Page) => page.getByTestId('paywall');

export const getBuyButton = (page: Page) => button(page, /^Get Pro for /);

/** Asserts that the Paywall is open and that its headline is `reason`. */
export const expectPaywall = (page: Page, reason: string) =>
  expect(heading(getPaywall(page), reason)).toBeVisible();

export const setBillingFaults = (page: Page, faults: Partial<BillingFaults>) =>
  page.evaluate((state) => window.quotino.billingFaults.setState(state), faults);

export async function restartWithoutBilling(page: Page) {
  await page.addInitScript(() => (window.quotino = { hidePanel: true, omitBilling: true }));
  await restartApp(page);
}

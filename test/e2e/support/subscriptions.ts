import { expect, type Page } from '@playwright/test';
import { formatDay } from '@/core/days/format';
import { button, getVisibleByTestId, sheet } from './phone';

export const getSubscriptionCard = (page: Page, name: string) =>
  getVisibleByTestId(page, 'subscription-card').filter({ hasText: name }).first();

export const getParticipantCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });

/** Selects `day` in the open date sheet, which must already show its month. */
export const selectDay = (page: Page, day: string, locale = 'en') =>
  sheet(page)
    .getByRole('radio', { name: formatDay(day, 'long', locale), exact: true })
    .click();

export async function saveSubscriptionForm(page: Page) {
  await button(page, 'Save subscription').click();
  await expect(button(page, 'Save subscription')).toBeHidden();
}

/** Presses the action `label` on the subscription screen, then `confirmLabel` in its sheet. */
export async function confirmSubscriptionAction(page: Page, label: string, confirmLabel: string) {
  await button(page, label).click();
  await sheet(page).getByRole('button', { name: confirmLabel, exact: true }).click();
  await expect(sheet(page)).toBeHidden();
}

import { expect, type Page } from '@playwright/test';
import type { Person } from '@/dev/scenario/person';
import type { World } from '@/dev/scenario/world';
import { buildTokensQuery } from '@/functions/src/notifications/tokens';
import { button } from './phone';

/** The banner that the browser's `Notifier` shows. */
export const getNotification = (page: Page) => page.getByTestId('notification');

export const getPrimer = (page: Page) => page.getByTestId('notification-primer');

export const listDeviceTokens = (world: World, person: Person) =>
  world.query(buildTokensQuery(person.userId));

export const listReceivedPushes = (page: Page) =>
  page.evaluate(() => window.quotino.receivedPushes.getState().messages);

/** Starts on Home, accepts the primer and waits until the server has the device token of `person`. */
export async function enableNotifications(page: Page, world: World, person: Person) {
  await button(page, 'Turn on').click();
  await expect.poll(() => listDeviceTokens(world, person)).toHaveLength(1);
}

import type { Page } from '@playwright/test';
import type { ScenarioGroup, Who } from '@/dev/scenario/group';
import { getVisibleByTestId } from './phone';

export const getSettlePath = (group: ScenarioGroup, payer: Who, payee: Who) =>
  `/groups/${group.id}/settle?from=${group.idOf(payer)}&to=${group.idOf(payee)}`;

export const getNet = (page: Page, name: string) => getVisibleByTestId(page, `net-${name}`);

/** Records the URLs that the app opens instead of loading them. Returns a function that lists them. */
export async function stubExternalLinks(page: Page) {
  await page.evaluate(() => {
    window.openedUrls = [];
    window.open = (url) => void window.openedUrls.push(url);
  });
  return () => page.evaluate(() => window.openedUrls);
}

/** Creates a group in which Anna owes Bruno €20.00. */
export async function createDebt(world) {
  const [anna, bruno] = await Promise.all([world.person('Anna'), world.person('Bruno')]);
  const group = await world.group(anna, { members: [bruno] });
  await group.addExpense(bruno, { amountMinor: 4000 });
  return { anna, bruno, group, balancesPath: `/groups/${group.id}?tab=balances` };
}

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

import type { Locator, Page } from '@playwright/test';

const STORAGE_IDLE_MS = 400;

// Screens lower in the stack stay in the page, hidden, so every locator here asks for what is visible.
const visible = { visible: true };

export const text = (page: Page, value: string | RegExp) =>
  page.getByText(value, { exact: true }).filter(visible);
export const field = (page: Page, name: string | RegExp) =>
  page.getByLabel(name, { exact: true }).filter(visible);
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');
export const toast = (page: Page) => page.getByTestId('toast');
export const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
export const getVisibleByTestId = (page: Page, testId: string) => page.getByTestId(testId).filter(visible);

export const scrollToElement = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

/** Moves the app to the background (`hidden`) or back to the foreground (`visible`). */
export /** Sets the document's visibility, from which `AppState` is derived in a browser. */
const setVisibility = (page: Page, visibilityState: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

/** Opens a route without restarting the app. */
export const go = (page: Page, path: string) =>
  page.evaluate((href) => window.quotino.router.navigate(href), path);

export const setSwitches = (page: Page, switches: { offline?: boolean; diskFull?: boolean }) =>
  page.evaluate((state) => window.quotino.switches.setState(state), switches);

export async function signIn(page: Page, userId: string) {
  await page.waitForFunction(() => window.quotino?.emulated?.getState().firebase);
  await page.evaluate(async (uid) => void (await window.quotino.signInAs(uid)), userId);
  await page.getByRole('tablist').waitFor({ timeout: 60_000 });
}

/** Every key and value that the page has stored, as text. */
export const rawStorage = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const parts = [JSON.stringify({ ...localStorage })];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        for (const value of (await Promise.all([done(store.getAllKeys()), done(store.getAll())])).flat()) {
          parts.push(value instanceof Uint8Array ? new TextDecoder().decode(value) : JSON.stringify(value));
        }
      }
      database.close();
    }
    return parts.join('\n');
  });

/** Restarts the app at `url`, by default the current one, once its background disk writes have finished. */
export async function restartApp(page: Page, url?: string) {
  let previousState;
  let state = await rawStorage(page);
  while (state !== previousState) {
    await page.waitForTimeout(STORAGE_IDLE_MS);
    previousState = state;
    state = await rawStorage(page);
  }
  await (url ? page.goto(url) : page.reload());
}

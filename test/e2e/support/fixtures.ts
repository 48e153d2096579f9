import { test as base, expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { LOOPBACK, PROJECT_ID } from '@/dev/ports';
import { openWorld } from '@/dev/scenario/emulated';
import type { Person } from '@/dev/scenario/person';
import { SCENARIO_TIME_ZONE } from '@/dev/scenario/world';
import { TEST_PORTS } from '@/test/emulators';
import { APP_URL } from './config';
import { watchForProblems } from './network';
import { go, signIn } from './phone';

const DOCUMENTS_URL = `http://${LOOPBACK}:${TEST_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

interface PhoneOptions extends BrowserContextOptions {
  path?: string;
  /** A browser of the test's own, such as one with a fake camera. */
  browser?: Browser;
  panel?: boolean;
}

interface Fixtures {
  /** If true, all documents are deleted after each test. It requires a single worker. */
  clearsFirestore: boolean;
  /** Makes this test's starting data. Every account is new, so tests run side by side. */
  world: ReturnType<typeof openWorld>;
  /** Opens the app on a new phone, signed in as the person, or with null signed out. */
  open(person: Person | null, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  clearsFirestore: [false, { option: true }],

  world: async ({ clearsFirestore }, provide) => {
    const world = openWorld(PROJECT_ID);
    await provide(world);
    await world.close();
    if (clearsFirestore) await fetch(DOCUMENTS_URL, { method: 'DELETE' });
  },

  open: async ({ browser: defaultBrowser }, provide) => {
    const problems: string[] = [];
    const contexts = [];
    await provide(async (person, { path, browser = defaultBrowser, panel = false, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: SCENARIO_TIME_ZONE,
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      watchForProblems(context, problems);
      await context.addInitScript((hidePanel) => (window.quotino = { hidePanel }), !panel);
      const page = await context.newPage();
      await page.goto(person ? '/' : (path ?? '/'));
      if (person) await signIn(page, person.userId);
      if (person && path) await go(page, path);
      return page;
    });
    const problemsBeforeTeardown = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    expect(problemsBeforeTeardown).toEqual([]);
  },
});

export { expect };

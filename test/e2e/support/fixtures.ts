import { test as base, expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { PROJECT_ID } from '@/dev/ports';
import { openWorld } from '@/dev/scenario/emulated';
import type { Person } from '@/dev/scenario/person';
import { SCENARIO_TIME_ZONE } from '@/dev/scenario/world';
import { APP_URL } from './config';
import { clearFirestore, startListenerRefresh } from './firestore';
import { watchForProblems } from './network';
import { go, signIn } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  path?: string;
  /** A browser of the test's own, such as one with a fake camera. */
  browser?: Browser;
  panel?: boolean;
}

interface Fixtures {
  /** True if no other test runs concurrently. All documents are then deleted after each test. */
  isOnlyWorker: boolean;
  /** Makes this test's starting data. Every account is new, so tests run side by side. */
  world: ReturnType<typeof openWorld>;
  /** Opens the app on a new phone, signed in as the person, or with null signed out. */
  open(person: Person | null, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  isOnlyWorker: [false, { option: true }],

  world: async ({ isOnlyWorker }, provide) => {
    const world = openWorld(PROJECT_ID);
    const finishTest = isOnlyWorker ? clearFirestore : startListenerRefresh(world.firestore);
    await provide(world);
    await finishTest();
    await world.close();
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

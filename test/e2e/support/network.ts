import type { BrowserContext, Page } from '@playwright/test';
import { LOOPBACK } from '@/dev/ports';
import { TEST_PORTS } from '@/test/emulators';
import { APP_URL } from './config';

const tolerated = new WeakMap<BrowserContext, RegExp[]>();

/** Lets one kind of console error pass, such as the 400 that the browser logs for a wrong password. */
export function tolerate(page: Page, pattern: RegExp) {
  tolerated.set(page.context(), [...(tolerated.get(page.context()) ?? []), pattern]);
}

/** Collects every console error, uncaught exception and request beyond loopback. */
export function watchForProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (error) => problems.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error' || tolerated.get(context)?.some((pattern) => pattern.test(message.text())))
      return;
    problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK)
      problems.push(`Request beyond loopback: ${request.url()}`);
  });
}

/** A phone keeps the app's own files with no signal, so they still load, and `page.reload()` is a restart. */
export async function setAirplaneMode(page: Page, on: boolean) {
  const context = page.context();
  tolerate(page, /Failed to load resource/);
  if (on) {
    // Chromium takes a page that the test driver served for a public one, which must ask before it uses loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(`${APP_URL}/**`, async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
  }
  await context.setOffline(on);
}

/** The network is there, but no request to the server is ever answered. Resolves to the way back. */
export async function silenceServer(page: Page) {
  const ports = [TEST_PORTS.auth, TEST_PORTS.firestoreProxy, TEST_PORTS.functions].map(String);
  const hanging = [];
  let silent = true;
  tolerate(page, /Failed to load resource/);
  await page.context().route(
    (url) => ports.includes(url.port),
    (route) => (silent ? void hanging.push(route) : route.continue()),
  );
  return async () => {
    silent = false;
    await Promise.allSettled(hanging.map((route) => route.abort()));
  };
}

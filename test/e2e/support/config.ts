import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { LOOPBACK } from '@/dev/ports';
import { ROOT } from '@/dev/run/environment';
import { TEST_PORTS } from '@/test/emulators';

export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is missing. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** With `args`, for a browser of a test's own, such as one with a fake camera. */
export const launchOptions = (args: string[] = []) => ({
  executablePath: findChromium(),
  // No name resolves, so that a stray request fails the test without leaving this computer.
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
    ...args,
  ],
});

export const browserConfig = defineConfig({
  globalSetup: require.resolve('./setup'),
  outputDir: path.join(ROOT, 'test-results'),
  reporter: 'list',
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});

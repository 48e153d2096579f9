import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { LOOPBACK } from '@/dev/ports';
import { isListening } from '@/dev/run/checks';
import { QUIET, ROOT } from '@/dev/run/environment';
import { ensureEmulators, TEST_PORTS } from '@/test/emulators';

/** Serves an optimised web build of the dev entry, unless something already serves the app on the test port. */
async function ensureApp() {
  if (await isListening(TEST_PORTS.app)) return () => {};
  const folder = path.join(ROOT, 'dev/dist/web');
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder, 'dev'], {
    cwd: ROOT,
    env: { ...process.env, ...QUIET },
  });
  const server = createServer(sirv(folder, { single: true, dotfiles: true, maxAge: 3600 })).listen(
    TEST_PORTS.app,
    LOOPBACK,
  );
  return () => server.close().closeAllConnections();
}

export default async function setup() {
  const stops = await Promise.all([ensureEmulators(), ensureApp()]);
  return () => Promise.all(stops.map((stop) => stop()));
}

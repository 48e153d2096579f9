import { rmSync } from 'node:fs';
import path from 'node:path';
import { portsAt } from '@/dev/ports';
import { isListening, requirePrograms } from '@/dev/run/checks';
import { bundleFunctions, startEmulators, workFolder } from '@/dev/run/emulators';
import { aimAtEmulators } from '@/dev/run/environment';

/** Apart from those of `npm run dev`, so that tests never touch its data. */
export const TEST_PORTS = portsAt(10_000);
const MEDIA_FOLDER = path.join(workFolder(TEST_PORTS), 'media');

/** Starts the test emulators unless they are running, and resolves to the way to stop what it started. */
export async function ensureEmulators() {
  aimAtEmulators(TEST_PORTS, MEDIA_FOLDER);
  if (await isListening(TEST_PORTS.hub)) {
    await bundleFunctions(TEST_PORTS);
    return async () => {};
  }
  requirePrograms();
  rmSync(MEDIA_FOLDER, { recursive: true, force: true });
  const emulators = await startEmulators({ ports: TEST_PORTS });
  process.once('exit', emulators.stop);
  process.once('SIGINT', () => emulators.stop().then(() => process.exit(130)));
  await emulators.ready;
  return emulators.stop;
}

import { existsSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { recordOf } from '@/core/collections';
import { bundleOptions } from '@/functions/bundle';
import { dependencies } from '@/functions/package.json';
import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';
import { QUIET, ROOT } from './environment';
import { startFirestoreProxy } from './firestoreProxy';
import { startService, type Service } from './service';

/** Holds one set of emulators' generated config, functions bundle and log. */
export const workFolder = (ports: Ports) => path.join(ROOT, 'dist/emulators', String(ports.app));

export const devBundleOptions = (ports: Ports) =>
  bundleOptions(
    path.join(ROOT, 'dev/functions/index.ts'),
    path.join(workFolder(ports), 'functions/index.js'),
  );

/** Leaves an unchanged bundle alone, since every write makes a running emulator reload. */
export async function bundleFunctions(ports: Ports): Promise<void> {
  const { outputFiles } = await build({ ...devBundleOptions(ports), write: false });
  for (const { path: file, text } of outputFiles) {
    mkdirSync(path.dirname(file), { recursive: true });
    if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
  }
}

function writeConfig(folder: string, ports: Ports, host: string): void {
  const config = JSON.parse(readFileSync(path.join(ROOT, 'test/emulators/firebase.json'), 'utf8')) as {
    emulators: object;
  };
  const emulators = {
    ...config.emulators,
    ...recordOf(['hub', 'logging', 'eventarc', 'tasks'], (name) => ({ host: LOOPBACK, port: ports[name] })),
    ...recordOf(['auth', 'functions'], (name) => ({ host, port: ports[name] })),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
  };
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify({ ...config, emulators }));
  writeFileSync(
    path.join(folder, 'functions/package.json'),
    JSON.stringify({ main: 'index.js', dependencies }),
  );
  // The CLI refuses a rules file outside the config's folder, but follows a link.
  rmSync(path.join(folder, 'firestore.rules'), { force: true });
  symlinkSync(path.join(ROOT, 'firestore.rules'), path.join(folder, 'firestore.rules'));
}

interface Options {
  ports: Ports;
  host?: string;
  /** A folder that the data is read from at the start and saved to at the end. */
  keepIn?: string;
}

export async function startEmulators({ ports, host = LOOPBACK, keepIn }: Options): Promise<Service> {
  const workDirectory = workFolder(ports);
  const logFile = path.join(workDirectory, 'emulators.log');
  await bundleFunctions(ports);
  writeConfig(workDirectory, ports, host);
  const persistenceArgs = keepIn
    ? ['--export-on-exit', keepIn, ...(existsSync(keepIn) ? ['--import', keepIn] : [])]
    : [];
  // The CLI locates a project's emulators through a file in TMPDIR, so each port set needs its own directory.
  const tempDirectory = path.join(tmpdir(), `quotino-${ports.app}`);
  mkdirSync(tempDirectory, { recursive: true });
  const service = startService({
    name: 'The Firebase emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...persistenceArgs,
    ],
    cwd: workDirectory,
    env: {
      ...QUIET,
      TMPDIR: tempDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts one process per concurrent invocation, up to 50 by default.
      FUNCTIONS_EMULATOR_PARALLEL: '5',
    },
    logFile,
    isReady: () => readFileSync(logFile, 'utf8').includes('All emulators ready'),
  });
  const proxy = startFirestoreProxy(ports, host);
  void service.exited.then(() => proxy.close().closeAllConnections());
  return service;
}

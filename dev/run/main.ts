import { mkdirSync, rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { DEMO_PEOPLE, TEST_PASSWORD } from '../demo/people';
import { seedIfEmpty } from '../demo/seed';
import { LOOPBACK, portsAt, type Ports } from '../ports';
import { isListening, requireFreePorts, requirePrograms, SetupError } from './checks';
import { devBundleOptions, startEmulators } from './emulators';
import { aimAtEmulators, QUIET, ROOT } from './environment';
import { startService, type Service } from './service';

const running: Service[] = [];
let stopping = false;

async function stop(exitCode: number) {
  if (stopping) return;
  stopping = true;
  if (running.length > 0) console.log('\nSaving the data and stopping…');
  await Promise.allSettled(running.map((service) => service.stop()));
  process.exit(exitCode);
}

const startExpo = (ports: Ports, lan: boolean) =>
  startService({
    name: 'Expo',
    command: [
      process.execPath,
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--port',
      String(ports.app),
      lan ? '--lan' : '--localhost',
    ],
    cwd: ROOT,
    // Expo Go on an iPhone opens a project only if the CLI is signed in, and offline mode ignores the sign-in.
    env: lan ? { ...QUIET, EXPO_OFFLINE: '0' } : QUIET,
    isReady: () => isListening(ports.app),
  });

/** Builds the page's script ahead, so that the address works as soon as it is printed. */
async function warmUp(address: string) {
  const page = await (await fetch(address)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(new URL(script, address))).arrayBuffer();
}

function announce(address: string, ports: Ports, lan: boolean) {
  const own = Object.values(networkInterfaces())
    .flat()
    .find((net) => net?.family === 'IPv4' && !net.internal);
  console.log(`\nQuotino is running at ${address}`);
  if (lan && own) console.log(`On a phone on this network: exp://${own.address}:${ports.app}`);
  console.log(`\nTest logins, password ${TEST_PASSWORD}`);
  for (const { email, pro } of DEMO_PEOPLE) console.log(`  ${email.padEnd(24)}${pro ? 'Pro' : 'free'}`);
  console.log('\nCtrl-C stops everything.');
}

async function main() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      'port-offset': { type: 'string', default: '0' },
    },
  });
  if (!/^\d+$/.test(values['port-offset'])) throw new SetupError('--port-offset takes a whole number.');
  const ports = portsAt(Number(values['port-offset']));
  const data = path.join(ROOT, 'dev/.data', String(ports.app));
  const address = `http://${LOOPBACK}:${ports.app}`;

  aimAtEmulators(ports, path.join(data, 'media'));
  await requireFreePorts(ports);
  requirePrograms();
  if (values.reset) rmSync(data, { recursive: true, force: true });
  mkdirSync(data, { recursive: true });

  console.log('Starting the emulators and building the app. The first time takes a minute or two.');
  const emulators = await startEmulators({
    ports,
    host: values.lan ? '0.0.0.0' : LOOPBACK,
    keepIn: path.join(data, 'emulators'),
  });
  const expo = startExpo(ports, values.lan);
  running.push(emulators, expo);

  await Promise.all([emulators.ready.then(() => seedIfEmpty(ports)), expo.ready.then(() => warmUp(address))]);
  await (await context(devBundleOptions(ports))).watch();
  announce(address, ports, values.lan);

  await Promise.race(running.map(({ exited }) => exited));
  throw new SetupError('Expo or the emulators stopped unexpectedly.');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(0));

main().catch((error: unknown) => {
  if (!stopping) console.error(error instanceof SetupError ? error.message : error);
  return stop(1);
});

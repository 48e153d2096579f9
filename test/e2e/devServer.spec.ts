import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { DEMO_PEOPLE, TEST_PASSWORD } from '@/dev/demo/people';
import { LOOPBACK, portsAt } from '@/dev/ports';
import { isListening } from '@/dev/run/checks';
import { ROOT } from '@/dev/run/environment';
import { addExpense, getEntryRow } from './support/expenses';
import { expect, test } from './support/fixtures';
import { button } from './support/phone';

const PORT_OFFSET = 20_000;
const PORTS = portsAt(PORT_OFFSET);
const APP_URL = `http://${LOOPBACK}:${PORTS.app}`;
const START_TIMEOUT_MS = 400_000;

test.describe.configure({ mode: 'default', timeout: 900_000 });
test.afterAll(() =>
  rmSync(path.join(ROOT, 'dev/.data', String(PORTS.app)), { recursive: true, force: true }),
);

function spawnDevServer(...flags: string[]) {
  const args = ['run', 'dev', '--', '--port-offset', String(PORT_OFFSET), ...flags];
  const child = spawn('npm', args, { cwd: ROOT, detached: true });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, closed, getOutput: () => output };
}

/** Runs `action` while `npm run dev` is up, then interrupts its process group as Ctrl-C does. */
async function runWithDevServer(flags: string[], action: (output: string) => Promise<void>) {
  const { child, closed, getOutput } = spawnDevServer(...flags);
  try {
    await expect.poll(getOutput, { timeout: START_TIMEOUT_MS }).toContain('Ctrl-C');
    await action(getOutput());
  } finally {
    if (child.exitCode === null) process.kill(-child.pid, 'SIGINT');
    await closed;
  }
}

async function openDemoFlat(open, personName: string) {
  const page = await open(null, { baseURL: APP_URL, panel: true, viewport: { width: 1100, height: 900 } });
  await button(page, 'Skip').waitFor();
  await page.getByTestId('dev-panel').getByRole('button', { name: personName }).click();
  await button(page, /^Casa/).first().click();
  return page;
}

test('npm run dev serves the demo and keeps its data across a restart', async ({ open }) => {
  await runWithDevServer(['--reset'], async (output) => {
    for (const expected of [APP_URL, TEST_PASSWORD, DEMO_PEOPLE[0].email]) expect(output).toContain(expected);
    const page = await openDemoFlat(open, DEMO_PEOPLE[0].name);
    await addExpense(page, { amount: '12', title: 'Light bulbs' });
    await expect(getEntryRow(page, 'Light bulbs')).not.toContainText('Pending', { timeout: 60_000 });
    await page.close();
  });
  for (const port of Object.values(PORTS)) await expect.poll(() => isListening(port)).toBe(false);

  await runWithDevServer([], async () => {
    const page = await openDemoFlat(open, DEMO_PEOPLE[1].name);
    await expect(getEntryRow(page, 'Light bulbs')).toBeVisible();
    await page.close();
  });
});

test('npm run dev names a busy port and exits', async () => {
  const blockingServer = createServer().listen(PORTS.firestore, LOOPBACK);
  const { closed, getOutput } = spawnDevServer();

  const [exitCode] = await closed;

  blockingServer.close();
  expect(exitCode).toBe(1);
  expect(getOutput()).toContain(`Port ${PORTS.firestore} (firestore) is in use`);
});

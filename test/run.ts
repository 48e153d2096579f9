import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { sum } from '@/core/collections';
import { SetupError } from '@/dev/run/checks';
import { ensureEmulators } from './emulators';

const STANDALONE_SCRIPTS = ['lint', 'typecheck', 'test:unit', 'test:bundles'];
const EMULATOR_SCRIPTS = ['test:rules', 'test:functions', 'test:e2e'];

/** Returns the number of tests with `outcome` in the summary of Jest's or Playwright's `output`. */
function parseTestCount(output: string, outcome: 'passed' | 'failed') {
  const pattern = new RegExp(`^(?:Tests:.*?| +)(\\d+) ${outcome}`, 'm');
  return Number(pattern.exec(stripVTControlCharacters(output))?.[1] ?? 0);
}

async function runScript(name: string) {
  const startTime = performance.now();
  const child = spawn('npm', ['run', name], { stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
    stream.pipe(process.stdout);
  }
  const [exitCode] = await once(child, 'close');
  return {
    name,
    durationSeconds: Math.round((performance.now() - startTime) / 1000),
    passedCount: parseTestCount(output, 'passed'),
    // A script that fails without a test summary, such as lint, counts as one failure.
    failedCount: exitCode === 0 ? 0 : Math.max(1, parseTestCount(output, 'failed')),
  };
}

async function runAllScripts() {
  const results = [];
  for (const name of STANDALONE_SCRIPTS) results.push(await runScript(name));
  const stopEmulators = await ensureEmulators();
  for (const name of EMULATOR_SCRIPTS) results.push(await runScript(name));
  await stopEmulators();

  for (const { name, failedCount, durationSeconds } of results) {
    console.log(`${failedCount === 0 ? 'ok    ' : 'FAILED'} ${name} (${durationSeconds} s)`);
  }
  const totalFailed = sum(results.map(({ failedCount }) => failedCount));
  console.log(`${sum(results.map(({ passedCount }) => passedCount))} passed, ${totalFailed} failed`);
  process.exitCode = totalFailed === 0 ? 0 : 1;
}

runAllScripts().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});

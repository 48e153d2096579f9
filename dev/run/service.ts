import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './checks';

const START_TIMEOUT_MS = 300_000;

export interface Service {
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface Launch {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  env: Record<string, string>;
  /** Where its output goes; the terminal if not given. */
  logFile?: string;
  isReady(): Promise<boolean> | boolean;
}

export function startService({
  name,
  command: [program, ...args],
  cwd,
  env,
  logFile,
  isReady,
}: Launch): Service {
  const output = logFile ? openSync(logFile, 'w') : 'inherit';
  // In its own process group, it gets one interrupt from `stop`. A second would make Firebase skip saving its data.
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', output, output],
  });
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function waitUntilReady() {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady())) {
      if (!isRunning() || Date.now() > deadline)
        throw new SetupError(`${name} did not start. See ${logFile ?? 'above'}`);
      await sleep(250);
    }
  }

  return {
    ready: waitUntilReady(),
    exited,
    async stop() {
      if (isRunning() && !child.killed) child.kill('SIGINT');
      await exited;
    },
  };
}

import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { LOOPBACK } from '../ports';

/** A problem that one line explains. */
export class SetupError extends Error {}

export const isListening = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, LOOPBACK, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop what uses it, or run: npm run dev -- --port-offset 100`,
      );
    }
  }
}

export function requirePrograms(): void {
  const works = (command: string) => spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
  if (!works('java -version'))
    throw new SetupError('Java is missing. The Firestore emulator needs Java 17 or later.');
  if (!works('firebase --version'))
    throw new SetupError('The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14');
}

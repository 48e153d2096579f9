import { registerDeviceToken, unregisterDeviceToken } from '@/core/notifications/api';
import { retryDelay, type Stop } from '@/lib/clock';
import { inTurn } from '@/lib/inTurn';
import type { Engine } from '@/lib/session/engine';
import type { Push } from './push';

/** Keeps the token of this device registered to the signed-in account. */
export function createTokenRegistration(
  push: Push,
  { remote, clock }: Pick<Engine, 'remote' | 'clock'>,
  platform: string,
) {
  const runSerially = inTurn();
  let registeredToken: string | null = null;
  let failureCount = 0;
  let cancelRetry: Stop | undefined;
  let isClosed = false;

  /** Resolves to false if the registration must be retried. */
  async function sendToken(): Promise<boolean> {
    const token = await push.getToken();
    if (isClosed || token === null || token === registeredToken) return true;
    const result = await remote.call(registerDeviceToken, { token, platform });
    if (result.ok) registeredToken = token;
    return result.ok;
  }

  /** Registers the current token unless it is already registered, retrying with exponential backoff. */
  async function register(): Promise<void> {
    const isRegistered = await runSerially(sendToken).catch(() => false);
    cancelRetry?.();
    failureCount = isRegistered ? 0 : failureCount + 1;
    if (!isRegistered && !isClosed)
      cancelRetry = clock.after(retryDelay(failureCount), () => void register());
  }

  function close(): void {
    isClosed = true;
    cancelRetry?.();
  }

  function unregister(): Promise<void> {
    close();
    return runSerially(async () => {
      const token = registeredToken ?? (await push.getToken());
      if (token !== null) await remote.call(unregisterDeviceToken, { token });
    });
  }

  return { register, unregister, close };
}

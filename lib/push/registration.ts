import { registerDeviceToken, unregisterDeviceToken } from '@/core/notifications/api';
import { inTurn } from '@/lib/inTurn';
import { createRetryingTask } from '@/lib/retryingTask';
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
  const registrationTask = createRetryingTask(clock, () => runSerially(sendToken));

  /** Resolves to false if the registration must be retried. */
  async function sendToken(): Promise<boolean> {
    const token = await push.getToken();
    if (registrationTask.isStopped() || token === null || token === registeredToken) return true;
    const result = await remote.call(registerDeviceToken, { token, platform });
    if (result.ok) registeredToken = token;
    return result.ok;
  }

  function unregisterToken(): Promise<void> {
    registrationTask.stopRetries();
    return runSerially(async () => {
      const token = registeredToken ?? (await push.getToken());
      if (token !== null) await remote.call(unregisterDeviceToken, { token });
    });
  }

  return {
    /** Registers the current token unless it is already registered, retrying with exponential backoff. */
    registerToken: registrationTask.runTask,
    unregisterToken,
    stopRetries: registrationTask.stopRetries,
  };
}

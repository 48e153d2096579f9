import type { PushMessage } from '@/core/notifications/api';
import type { Push } from '@/lib/push/push';
import type { KeyValueStorage } from '@/lib/storage/types';
import { LOCAL_TOKEN_PREFIX } from '../functions/pushApi';

const TOKEN_KEY = 'dev/pushToken';

interface Dependencies {
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  pollIntervalMs: number;
  createId(): string;
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  dequeueMessages(token: string): Promise<PushMessage[]>;
}

/** Creates a `Push` with a token that is fixed per device. It polls for messages while it has a handler. */
export function createPollingPush(dependencies: Dependencies): Push & { emit(message: PushMessage): void } {
  const { storage, pollIntervalMs, createId, requestPermission, hasPermission, dequeueMessages } =
    dependencies;
  const handlers = new Set<(message: PushMessage) => void>();
  let storedToken: Promise<string> | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadOrCreateToken(): Promise<string> {
    const token = (await storage.getItem(TOKEN_KEY)) ?? LOCAL_TOKEN_PREFIX + createId();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  async function getToken(): Promise<string | null> {
    return (await hasPermission()) ? (storedToken ??= loadOrCreateToken()) : null;
  }

  function emit(message: PushMessage): void {
    handlers.forEach((handler) => handler(message));
  }

  async function pollMessages(): Promise<void> {
    const token = await getToken();
    if (token !== null) (await dequeueMessages(token)).forEach(emit);
  }

  /** Restarts the poll timer, or stops it if no handler remains. A failed poll is retried by the next one. */
  function schedulePoll(): void {
    clearTimeout(pollTimer);
    if (handlers.size > 0)
      pollTimer = setTimeout(() => void pollMessages().then(schedulePoll, schedulePoll), pollIntervalMs);
  }

  return {
    requestPermission,
    getToken,
    emit,
    onMessage(handler) {
      handlers.add(handler);
      schedulePoll();
      return () => {
        handlers.delete(handler);
        schedulePoll();
      };
    },
  };
}

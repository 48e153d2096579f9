import type { PushMessage } from '@/core/notifications/api';

export interface PushSender {
  /**
   * Delivers `message` to the device that holds `token`. Resolves to `deadToken` if the token will never work
   * again, and rejects on a failure that a retry may fix.
   */
  send(token: string, message: PushMessage): Promise<'sent' | 'deadToken'>;
}

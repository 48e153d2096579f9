import type { PushMessage } from '@/core/notifications/api';
import type { Stop } from '@/lib/clock';

/** The device side of a push service. An entry point provides the implementation. */
export interface Push {
  /** Shows the system prompt if it has not been answered, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the token of this device, or to null without permission. It never prompts. */
  getToken(): Promise<string | null>;
  /** Calls `handler` for each message that the system has not displayed itself. */
  onMessage(handler: (message: PushMessage) => void): Stop;
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { updateProfile } from '@/core/account/open';
import type { NotificationKind } from '@/core/model/user';
import { fail } from '@/core/result';
import type { Stop } from '@/lib/clock';
import type { NotificationPermission } from '@/lib/device/notifier';
import { inTurn } from '@/lib/inTurn';
import type { Queued } from '@/lib/session/dispatch';
import type { FeatureNeeds } from '@/lib/session/feature';
import { openSavedStore } from '@/lib/storage/savedStore';
import { createTokenRegistration } from './registration';

/** `unavailable`: the entry point provided no `Push`. `loading`: the permission has not been read yet. */
export type NotificationStatus = NotificationPermission | 'unavailable' | 'loading';

/** Accepts only routes inside a group, so that notification data cannot open an external URL. */
const tapDataSchema = z.object({
  userId: z.string(),
  path: z.string().regex(/^\/groups(\/[\w-]+)+(\?tab=\w+)?$/),
});

export async function openNotifications({ engine, services, onClose, onSignOut }: FeatureNeeds) {
  const { push, notifier } = services;
  const store = createStore<{ status: NotificationStatus }>(() => ({
    status: push ? 'loading' : 'unavailable',
  }));
  const primerStore = await openSavedStore(engine.vault, 'notificationPrimer', { isAnswered: false });
  const registration = push && createTokenRegistration(push, engine, notifier.platform);

  /** Reads the permission, which can change in the system settings, and registers the token if it is granted. */
  async function refreshStatus(): Promise<void> {
    const status = await notifier.getPermission();
    store.setState({ status });
    if (status === 'granted') void registration?.registerToken();
  }

  if (push && registration) {
    refreshStatus().catch(console.error);
    onClose(engine.connection.onChance(() => void refreshStatus().catch(console.error)));
    onClose(registration.stopRetries);
    onClose(
      push.onMessage((message) => {
        if (message.userId === engine.userId) notifier.showMessage(message).catch(console.error);
      }),
    );
    onSignOut(registration.unregisterToken);
    onSignOut(notifier.dismissMessages);
  }

  const runSerially = inTurn();
  const dismissPrimer = () => primerStore.setState({ isAnswered: true });

  return {
    store,
    primerStore,
    dismissPrimer,

    /** Shows the system prompt and resolves to whether permission is granted. */
    async requestPermission(): Promise<boolean> {
      if (!push) return false;
      const isGranted = await push.requestPermission();
      dismissPrimer();
      await refreshStatus();
      return isGranted;
    },

    /** Updates run serially, because each one writes the entire toggle map and must include the previous one. */
    setKindEnabled: (kind: NotificationKind, isEnabled: boolean): Queued =>
      runSerially(async () => {
        const { user } = engine.account.store.getState();
        if (!user) return fail({ code: 'accountGone' });
        const notifications = { ...user.notifications, [kind]: isEnabled };
        return engine.enqueue(updateProfile, { patch: { notifications } });
      }),

    /** Calls `handler` with the route of each tapped notification that was sent to this account. */
    onTap: (handler: (path: string) => void): Stop =>
      notifier.onTap((data) => {
        const tap = tapDataSchema.safeParse(data).data;
        if (tap?.userId === engine.userId) handler(tap.path);
      }),
  };
}

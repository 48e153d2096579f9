import { scheduleNotificationAsync } from 'expo-notifications';
import type { PushMessage } from '@/lib/push/push';

/** Shows notifications on this phone. */
export interface Notifier {
  show(message: PushMessage): Promise<void>;
}

export const phoneNotifier: Notifier = {
  async show({ id, title, body, path }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: null,
    });
  },
};

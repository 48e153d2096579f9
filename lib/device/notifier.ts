import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage } from '@/core/notifications/api';
import type { Stop } from '@/lib/clock';

/** `denied` means that the system no longer shows its prompt, so only its settings can grant permission. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Displays notifications on this device. */
export interface Notifier {
  /** Stored with the device token, so that the server can choose a delivery service. */
  platform: string;
  /** Enables display in the foreground and creates the Android channel, which the permission prompt requires. */
  configureDisplay(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  showMessage(message: PushMessage): Promise<void>;
  /** Calls `handler` once with the data of each tapped notification, including one that launched the app. */
  onTap(handler: (data: unknown) => void): Stop;
  dismissMessages(): Promise<void>;
}

const CHANNEL_ID = 'activity';

export const phoneNotifier: Notifier = {
  platform: Platform.OS,

  async configureDisplay(channelName) {
    Notifications.setNotificationHandler({
      // Android shows no banner when `shouldPlaySound` is false.
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android reports `granted` with the status `denied` when the app's notifications are switched off.
    if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async showMessage({ id, userId, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { userId, path } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(handler) {
    let lastIdentifier: string | undefined;
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The launch response can arrive through both the getter and the listener.
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      handler(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissMessages: () => Notifications.dismissAllNotificationsAsync(),
};

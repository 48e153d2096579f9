import { randomUUID } from 'expo-crypto';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { PushMessage } from '@/core/notifications/api';
import type { Push } from '@/lib/push/push';
import type { DeviceServices } from '@/lib/services';
import { requestBrowserPermission } from '../browser/notifier';
import { expose } from '../controls';
import { callDev } from '../emulated';
import { dequeuePushes } from '../functions/pushApi';
import { createPollingPush } from './pushPolling';

/** The messages that this device has received from the server since it started, oldest first. */
export const receivedPushes = createStore<{ messages: PushMessage[] }>(() => ({ messages: [] }));

async function dequeueMessages(token: string): Promise<PushMessage[]> {
  const received = await callDev(dequeuePushes, { token });
  if (received.length > 0)
    receivedPushes.setState(({ messages }) => ({ messages: [...messages, ...received] }));
  return received;
}

const requestPhonePermission = async () => (await requestPermissionsAsync()).granted;

export function localPush({ storage, notifier }: DeviceServices): Push {
  const push = createPollingPush({
    storage,
    dequeueMessages,
    pollIntervalMs: 1500,
    createId: randomUUID,
    requestPermission: Platform.OS === 'web' ? requestBrowserPermission : requestPhonePermission,
    hasPermission: async () => (await notifier.getPermission()) === 'granted',
  });
  expose({ receivedPushes, emitPush: push.emit });
  return push;
}

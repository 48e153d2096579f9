import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { CALLABLE_NAME } from '@/core/api/endpoint';
import type { DeviceServices } from '@/lib/services';
import { emulated } from './emulated';

/** Faults that the panel and the browser tests can turn on. */
export const switches = createStore(() => ({ offline: false, diskFull: false }));

/** The same device, but one that obeys the switches. */
export function withSwitches(device: DeviceServices): DeviceServices {
  const realFetch = globalThis.fetch.bind(globalThis);
  globalThis.fetch = (input, init) =>
    switches.getState().offline && String(input).includes(CALLABLE_NAME)
      ? Promise.reject(new TypeError('Switched offline'))
      : realFetch(input as RequestInfo, init);

  switches.subscribe(({ offline }, before) => {
    const firestore = emulated.getState().firebase?.firestore;
    if (firestore && offline !== before.offline) void (offline ? disableNetwork : enableNetwork)(firestore);
  });

  return {
    ...device,
    storage: {
      ...device.storage,
      setItem: (key, value) =>
        switches.getState().diskFull
          ? Promise.reject(new Error('The disk is full'))
          : device.storage.setItem(key, value),
    },
    presence: {
      ...device.presence,
      onNetwork(listener) {
        const stops = [
          device.presence.onNetwork((connected) => listener(connected && !switches.getState().offline)),
          switches.subscribe(({ offline }, before) => offline !== before.offline && listener(!offline)),
        ];
        return () => stops.forEach((stop) => stop());
      },
    },
  };
}

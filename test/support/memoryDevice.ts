import type { Cipher, KeyValueStorage } from '@/lib/storage/types';
import type { Presence } from '@/lib/sync/connection';

export const IDENTITY_CIPHER: Cipher = { seal: async (bytes) => bytes, open: async (bytes) => bytes };

/** Reports no network or foreground events. */
export const IDLE_PRESENCE: Presence = { onNetwork: () => () => {}, onForeground: () => () => {} };

export const createMemoryStorage = (values = new Map<string, string>()): KeyValueStorage => ({
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});

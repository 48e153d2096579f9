import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage, SecretStore } from '@/lib/storage/types';

/** A browser's AsyncStorage is `localStorage`, which is full at 5 MB. */
export function browserStorage(): KeyValueStorage {
  const store = createStore('quotino-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    multiRemove: (list) => delMany([...list], store),
    getAllKeys: () => keys<string>(store),
  };
}

/** A browser has no keychain. */
export const browserSecrets = (): SecretStore => ({
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
});

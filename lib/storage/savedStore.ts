import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Vault } from './vault';

/**
 * A small store that opens as it was last left. It suits preferences and copies of what the server holds:
 * if a write fails, the next change writes the whole again.
 */
export async function openSavedStore<T extends object>(
  vault: Vault,
  key: string,
  initial: T,
): Promise<StoreApi<T>> {
  const saved = await vault.get<T>(key);
  const store = createStore<T>(() => ({ ...initial, ...saved }));
  store.subscribe((state) => void vault.set(key, state).catch(() => undefined));
  return store;
}

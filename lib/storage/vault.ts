import { fromByteArray, toByteArray } from 'base64-js';
import { inTurn } from '@/lib/inTurn';
import type { Cipher, KeyValueStorage } from './types';

/** Leads every stored key. A release that changes what is stored raises it and migrates the older keys. */
const STORAGE_FORMAT = 1;

/** Encrypted JSON under one owner's name. Writes land in the order in which they were asked for. */
export interface Vault {
  /** Undefined for a value that is missing or damaged. */
  get<T>(key: string): Promise<T | undefined>;
  set(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Deletes everything. Later writes are dropped, so that work still under way leaves nothing behind. */
  wipe(): Promise<void>;
}

export function createVault(storage: KeyValueStorage, cipher: Cipher, owner: string): Vault {
  const root = `quotino/${STORAGE_FORMAT}/${owner}/`;
  const write = inTurn();
  let wiped = false;

  const vault: Vault = {
    async get<T>(key: string) {
      const stored = await storage.getItem(root + key);
      if (stored === null) return undefined;
      try {
        return JSON.parse(new TextDecoder().decode(await cipher.open(toByteArray(stored), root + key))) as T;
      } catch {
        return undefined;
      }
    },
    set(key, value) {
      const plain = new TextEncoder().encode(JSON.stringify(value));
      return write(async () => {
        if (!wiped) await storage.setItem(root + key, fromByteArray(await cipher.seal(plain, root + key)));
      });
    },
    async remove(keys) {
      if (keys.length > 0) await write(() => storage.multiRemove(keys.map((key) => root + key)));
    },
    keys: async (prefix) =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(root + prefix))
        .map((key) => key.slice(root.length)),
    async wipe() {
      wiped = true;
      await vault.remove(await write(() => vault.keys('')));
    },
  };
  return vault;
}

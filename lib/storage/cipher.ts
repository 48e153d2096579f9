import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher, SecretStore } from './types';

const KEY_NAME = 'quotino.storageKey';

/** Rejects if the key can't be read. Making a new one then would lose everything that the old one sealed. */
async function loadKey(secrets: SecretStore): Promise<AESEncryptionKey> {
  const saved = await secrets.get(KEY_NAME);
  if (saved !== null) return AESEncryptionKey.import(saved, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.set(KEY_NAME, await key.encoded('hex'));
  return key;
}

/** AES-256-GCM under this device's key. */
export async function openCipher(secrets: SecretStore): Promise<Cipher> {
  const key = await loadKey(secrets);
  const boundTo = (context: string) => ({ additionalData: new TextEncoder().encode(context) });
  return {
    seal: async (plain, context) => (await aesEncryptAsync(plain, key, boundTo(context))).combined(),
    open: async (sealed, context) =>
      aesDecryptAsync(AESSealedData.fromCombined(sealed), key, boundTo(context)),
  };
}

import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { refuse } from '@/core/refusal';

/** Key version to 32 bytes. The highest version seals; the others still open what they sealed. */
export type Keyring = ReadonlyMap<number, Buffer>;

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Reads `1:<base64>,2:<base64>`. */
export function parseKeyring(text: string): Keyring | undefined {
  if (text.trim() === '') return undefined;
  return new Map(
    text.split(',').map((entry) => {
      const [, version, key = ''] = /^(\d+):(.+)$/.exec(entry.trim()) ?? [];
      const bytes = Buffer.from(key, 'base64');
      if (bytes.length !== 32) throw new Error('Each data key must be "<version>:<32 bytes in base64>".');
      return [Number(version), bytes];
    }),
  );
}

/** Encrypts a value for one document: moved to another path, it no longer opens. */
export function seal(keyring: Keyring | undefined, path: string, plain: string): string {
  const version = Math.max(...(keyring?.keys() ?? []));
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyring?.get(version) ?? refuse('unavailable'), iv).setAAD(
    Buffer.from(path),
  );
  const body = Buffer.concat([iv, cipher.update(plain, 'utf8'), cipher.final(), cipher.getAuthTag()]);
  return `${version}:${body.toString('base64')}`;
}

export function unseal(keyring: Keyring | undefined, path: string, sealed: string): string {
  const [version, encoded = ''] = sealed.split(':');
  const body = Buffer.from(encoded, 'base64');
  const key = keyring?.get(Number(version)) ?? refuse('unavailable');
  const decipher = createDecipheriv(CIPHER, key, body.subarray(0, IV_BYTES), { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(path)).setAuthTag(body.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(body.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString(
    'utf8',
  );
}

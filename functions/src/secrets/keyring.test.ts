import { parseKeyring, seal, unseal } from './keyring';

const IBAN = 'IT60X0542811101000000123456';
const FIRST_KEY = `1:${Buffer.alloc(32, 1).toString('base64')}`;
const SECOND_KEY = `2:${Buffer.alloc(32, 2).toString('base64')}`;
const keyring = parseKeyring(FIRST_KEY);
const rotatedKeyring = parseKeyring(`${FIRST_KEY}, ${SECOND_KEY}`);

test('decrypts a value that an older key version encrypted', () => {
  expect(unseal(rotatedKeyring, 'users/ada', seal(keyring, 'users/ada', IBAN))).toBe(IBAN);
});

test('encrypts with the highest key version', () => {
  expect(seal(rotatedKeyring, 'users/ada', IBAN)).toMatch(/^2:/);
});

test('encrypts the same value differently each time', () => {
  expect(seal(keyring, 'users/ada', IBAN)).not.toBe(seal(keyring, 'users/ada', IBAN));
});

test('does not decrypt a value that was copied to another document', () => {
  expect(() => unseal(keyring, 'users/ben', seal(keyring, 'users/ada', IBAN))).toThrow('authenticate');
});

test('refuses to encrypt without a key', () => {
  expect(() => seal(parseKeyring(''), 'users/ada', IBAN)).toThrow('unavailable');
});

test('rejects a key that is not 32 bytes long', () => {
  expect(() => parseKeyring('1:c2hvcnQ=')).toThrow('32 bytes');
});

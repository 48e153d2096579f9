const IV_BYTE_COUNT = 12;

const buildAlgorithm = (iv, additionalData) => ({ name: 'AES-GCM', iv, additionalData });

/** The AES functions of expo-crypto on Node's WebCrypto. Sealed data is the IV, the ciphertext and the tag. */
export const nodeExpoCrypto = {
  AESEncryptionKey: {
    import: (text, encoding) =>
      crypto.subtle.importKey('raw', Buffer.from(text, encoding), 'AES-GCM', false, ['encrypt', 'decrypt']),
  },
  AESSealedData: { fromCombined: (bytes) => bytes },

  async aesEncryptAsync(plaintext, key, { additionalData }) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(buildAlgorithm(iv, additionalData), key, plaintext);
    return { combined: () => Buffer.concat([iv, Buffer.from(ciphertext)]) };
  },

  async aesDecryptAsync(sealed, key, { additionalData }) {
    const algorithm = buildAlgorithm(sealed.subarray(0, IV_BYTE_COUNT), additionalData);
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, sealed.subarray(IV_BYTE_COUNT)));
  },
};

import { fromByteArray } from 'base64-js';

/** Photos are displayed from memory, so that no decrypted copy is written to disk. */
export const toDataUri = (jpeg: Uint8Array): string => `data:image/jpeg;base64,${fromByteArray(jpeg)}`;

import { z } from 'zod';

const LOCAL_PREFIX = 'local:';

/** Returns the key of a photo that exists only on this device. It is never sent to the server. */
export const createLocalKey = (id: string): string => LOCAL_PREFIX + id;

export const isLocalKey = (key: string): boolean => key.startsWith(LOCAL_PREFIX);

/** A key from the media store: up to 160 printable ASCII characters, so that it fits a file name once encoded. */
export const mediaKeySchema = z
  .string()
  .regex(/^[!-~]{1,160}$/)
  .refine((key) => !isLocalKey(key));

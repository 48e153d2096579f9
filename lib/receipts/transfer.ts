import { refuse } from '@/core/refusal';
import type { Clock } from '@/lib/clock';
import type { Services } from '@/lib/services';

/** Allows a 2 MB photo at about 20 kB/s. */
export const TRANSFER_TIMEOUT_MS = 100_000;

export type Transfer = ReturnType<typeof createTransfer>;

/** Moves photo bytes to and from the media store. Each call rejects after `TRANSFER_TIMEOUT_MS`. */
export function createTransfer({ media, files }: Pick<Services, 'media' | 'files'>, clock: Clock) {
  const requireMedia = () => media ?? refuse('unavailable');

  function runWithTimeout<T>(task: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.after(TRANSFER_TIMEOUT_MS, () =>
        reject(new Error(`The media store did not respond within ${TRANSFER_TIMEOUT_MS} ms.`)),
      );
      void task().then(resolve, reject).finally(cancelTimer);
    });
  }

  return {
    /** Resolves to the media key. The decrypted file `fileName` exists only during the upload. */
    async uploadFile(fileName: string, jpeg: Uint8Array): Promise<string> {
      const uri = await files.writeTemporary(fileName, jpeg);
      return runWithTimeout(async () => requireMedia().upload(uri)).finally(() => files.removeTemporary(uri));
    },

    downloadFile: (key: string): Promise<Uint8Array> =>
      runWithTimeout(async () => {
        const response = await fetch(await requireMedia().getUrl(key));
        if (!response.ok) throw new Error(`The photo download failed with HTTP status ${response.status}.`);
        return new Uint8Array(await response.arrayBuffer());
      }),

    deleteFile: (key: string): Promise<void> => runWithTimeout(async () => requireMedia().delete(key)),
  };
}

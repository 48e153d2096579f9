import { useEffect, useState } from 'react';
import { useServices } from '@/lib/app/hooks';
import type { PhotoVariant } from '@/lib/receipts/photoFiles';
import { createThumbnail } from '@/lib/receipts/processing';
import { useOffline, useSession } from '@/lib/session/hooks';

export interface Photo {
  uri: string | undefined;
  /** Why there is no `uri`; undefined while it is loading. */
  error: 'offline' | 'failed' | undefined;
  retryLoad(): void;
}

/** Loads the photo of `receiptKey` as a data URI. A failed load is repeated when the connection returns. */
export function usePhoto(receiptKey: string, variant: PhotoVariant = 'full'): Photo {
  const { photos, resolveKey } = useSession().receipts;
  const { files } = useServices();
  const isOffline = useOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ receiptKey: string; uri?: string }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const key = resolveKey(receiptKey);
    const request =
      variant === 'full'
        ? photos.loadFullUri(key)
        : photos.loadThumbnailUri(key, { signal, createThumbnail: (jpeg) => createThumbnail(files, jpeg) });
    void request
      .catch(() => undefined)
      .then((uri) => {
        if (!signal.aborted) setResult({ receiptKey, uri });
      });
    return () => controller.abort();
  }, [photos, resolveKey, files, receiptKey, variant, isOffline, attemptCount]);

  // A recycled list cell still holds the result for its previous key.
  const isSettled = result?.receiptKey === receiptKey;
  const uri = (isSettled ? result.uri : undefined) ?? photos.getCachedUri(resolveKey(receiptKey), variant);

  function getError(): Photo['error'] {
    if (uri || !isSettled) return undefined;
    return isOffline ? 'offline' : 'failed';
  }

  function retryLoad() {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  return { uri, error: getError(), retryLoad };
}

import type { BrowserContext } from '@playwright/test';
import { TEST_PORTS } from '@/test/emulators';

/**
 * Records the Firestore WebChannel sessions of `context`, and returns a function that terminates them.
 *
 * A reload or a closed page abandons its session. The emulator keeps queueing messages for it, and once that queue
 * is full, every write takes seconds (https://github.com/firebase/firebase-tools/issues/3477).
 */
export function trackFirestoreChannels(context: BrowserContext) {
  const terminateUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, port, searchParams } = new URL(request.url());
    if (port !== String(TEST_PORTS.firestore) || !searchParams.has('SID')) return;
    const query = new URLSearchParams({
      VER: '8',
      SID: searchParams.get('SID'),
      RID: '0',
      TYPE: 'terminate',
    });
    terminateUrls.add(`${origin}${pathname}?${query}`);
  });
  return () => Promise.all([...terminateUrls].map((url) => fetch(url, { method: 'POST' })));
}

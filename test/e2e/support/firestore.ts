import type { Firestore } from 'firebase-admin/firestore';
import { ROW_KINDS } from '@/core/model/rows';
import { LOOPBACK, PROJECT_ID } from '@/dev/ports';
import { TEST_PORTS } from '@/test/emulators';

const DOCUMENTS_URL = `http://${LOOPBACK}:${TEST_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const LISTENED_COLLECTIONS = [...ROW_KINDS, 'groups', 'activity', 'loyaltyCards', 'notices'];
const REFRESH_INTERVAL_MS = 8000;

export const clearFirestore = () => fetch(DOCUMENTS_URL, { method: 'DELETE' });

/**
 * Periodically makes the emulator resend every query's result, through a write that changes no document. While
 * tests write concurrently, a listener can otherwise stay behind until the next write to its collection.
 * Returns a function that stops the refresh.
 */
export function startListenerRefresh(firestore: Firestore) {
  let lastCommit;
  const timer = setInterval(() => {
    const batch = firestore.batch();
    for (const collection of LISTENED_COLLECTIONS) batch.delete(firestore.doc(`${collection}/nonexistent`));
    lastCommit = batch.commit();
  }, REFRESH_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await lastCommit;
  };
}

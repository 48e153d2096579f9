import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { transact } from '@/functions/src/db/transact';
import { defineFunctions } from '@/functions/src/functions';
import { devServer } from './server';

const server = devServer(initializeApp());

export const quotino = defineFunctions(server);

/**
 * The emulator can report a document as missing at a read time later than its creation, and the client SDK then
 * ignores that version. A second write gives the listener a newer one.
 */
export const touchNewUser = onDocumentCreated('users/{userId}', ({ document }) =>
  transact(server.db, (work) => work.guard(document)),
);

/** Baseline B of the benchmark. */
export const writeOneDocument = onCall(async () => {
  await getFirestore().collection('baseline').add({ createdAt: Date.now() });
});

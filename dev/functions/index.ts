import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { defineFunctions } from '@/functions/src/functions';
import { devServer } from './server';

export const quotino = defineFunctions(devServer(initializeApp()));

/** Baseline B of the benchmark. */
export const writeOneDocument = onCall(async () => {
  await getFirestore().collection('baseline').add({ createdAt: Date.now() });
});

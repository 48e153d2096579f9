import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '@/functions/src/feature';
import { TEST_PASSWORD } from '../demo/people';
import { devServer } from '../functions/server';
import { newId } from './person';
import { World } from './world';

/** A world on the emulators. `adjust` can swap the server's services, such as to leave one out. */
export function openWorld(projectId: string, adjust = (server: Server) => server) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('Call aimAtEmulators first.');
  }
  const app = initializeApp({ projectId }, newId());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const world = new World({
    server: adjust(devServer(app)),
    createLogin: (uid, email) =>
      auth.createUser({ uid, email, emailVerified: true, password: TEST_PASSWORD }),
    close: () => firestore.terminate().then(() => deleteApp(app)),
  });
  return Object.assign(world, { auth, firestore });
}

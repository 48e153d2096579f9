import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/core/api/endpoint';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { LOOPBACK, PROJECT_ID } from '@/dev/ports';
import { newId, type Person } from '@/dev/scenario/person';
import { TEST_PORTS } from '@/test/emulators';

/** Connects the client SDK to the test emulators and signs in as `person`. */
export async function connectFirebaseClient(person: Person) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' }, newId());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${TEST_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK, TEST_PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, TEST_PORTS.functions);
  await signInWithEmailAndPassword(auth, person.email, TEST_PASSWORD);
  return { auth, firestore, functions, close: () => deleteApp(app) };
}

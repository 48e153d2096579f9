import {
  connectAuthEmulator,
  getAuth,
  getReactNativePersistence,
  indexedDBLocalPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Endpoint } from '@/core/api/endpoint';
import { refuse, Refused } from '@/core/refusal';
import { systemClock } from '@/lib/clock';
import type { Firebase, FirebaseSetup } from '@/lib/remote/firebase';
import { firebaseRemote } from '@/lib/remote/firebaseRemote';
import { portsBeside, PROJECT_ID } from './ports';

// The emulators run on Metro's host. On a phone, `@expo/metro-runtime` sets `location` to Metro's URL.
const metroUrl = new URL(location.href);
const host = metroUrl.hostname;
const ports = portsBeside(Number(metroUrl.port));

export const AUTH_EMULATOR_URL = `http://${host}:${ports.auth}`;

/** The app's own Firebase and who is signed in to it, for the panel and the stand-ins. */
export const emulated = createStore<{ firebase?: Firebase; userId?: string }>(() => ({}));

export const emulatedFirebase: FirebaseSetup = {
  options: { projectId: PROJECT_ID, apiKey: 'demo', authDomain: metroUrl.host },
  linkOrigin: metroUrl.origin,
  persistence: (storage) =>
    Platform.OS === 'web' ? indexedDBLocalPersistence : getReactNativePersistence(storage),
  configure(firebase) {
    connectAuthEmulator(firebase.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
    connectFirestoreEmulator(firebase.firestore, host, ports.firestoreProxy);
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    firebase.auth.onAuthStateChanged((user) => emulated.setState({ userId: user?.uid }));
    emulated.setState({ firebase });
  },
};

/** The Auth emulator takes plain JSON as a custom token. */
export const signInAs = (uid: string) => signInWithCustomToken(getAuth(), JSON.stringify({ uid }));

/** Calls an endpoint of the dev functions as the signed-in account. A refusal throws `Refused`. */
export async function callDev<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  input: Input,
): Promise<Output> {
  const firebase = emulated.getState().firebase ?? refuse('offline');
  await firebase.auth.authStateReady();
  const result = await firebaseRemote(firebase, firebase.auth.currentUser?.uid ?? '', systemClock).call(
    endpoint,
    input,
  );
  if (!result.ok) throw new Refused(result.error);
  return result.value;
}

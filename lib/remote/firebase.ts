import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/core/api/endpoint';
import type { Vault } from '@/lib/storage/vault';

export interface Firebase {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseSetup {
  options: FirebaseOptions;
  /** The origin of the continue URL in Auth e-mails. */
  linkOrigin: string;
  /** Where Auth keeps the sign-in, given the app's encrypted storage. */
  persistence(storage: ReactNativeAsyncStorage): Persistence;
  /** Runs before the first request, for settings such as other hosts or App Check. */
  configure?(firebase: Firebase): void;
}

export function openFirebase(setup: FirebaseSetup, vault: Vault): Firebase {
  const app = initializeApp(setup.options, { automaticDataCollectionEnabled: false });
  const persistence = setup.persistence({
    getItem: async (key) => (await vault.get<string>(`auth/${key}`)) ?? null,
    setItem: (key, value) => vault.set(`auth/${key}`, value),
    removeItem: (key) => vault.remove([`auth/${key}`]),
  });
  // The SDK logs a lost connection as an error. Here it is an ordinary state, which the banner shows.
  setLogLevel('silent');
  const firebase = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  setup.configure?.(firebase);
  return firebase;
}

import { disableNetwork, getFirestore } from 'firebase/firestore';

/** The Firestore emulator keeps serving the listeners of an unloaded page, which slows down every later write. */
export function disconnectFirestoreOnUnload(): void {
  addEventListener('pagehide', ({ persisted }) => {
    if (!persisted) void disableNetwork(getFirestore());
  });
}

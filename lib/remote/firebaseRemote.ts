import { FirebaseError } from 'firebase/app';
import * as sdk from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { CALLABLE_NAME, type Endpoint } from '@/core/api/endpoint';
import type { Refusal } from '@/core/refusal';
import { fail, ok, type Result } from '@/core/result';
import type { Query } from '@/core/store/query';
import { retryDelay, type Clock, type Stop } from '@/lib/clock';
import type { Firebase } from './firebase';
import type { Observer, Remote } from './remote';

const FIRESTORE_TIMEOUT_MS = 10_000;
const WITH_CONNECTION_STATE = { includeMetadataChanges: true };

/** One account's way to the server. */
export function firebaseRemote(
  { auth, firestore, functions }: Firebase,
  userId: string,
  clock: Clock,
): Remote {
  const build = ({ collection, where, orderBy = [], after, limit }: Query) =>
    sdk.query(
      sdk.collection(firestore, collection),
      ...where.map((filter) => sdk.where(...filter)),
      ...orderBy.map((order) => sdk.orderBy(...order)),
      ...(after ? [sdk.startAfter(...after)] : []),
      ...(limit ? [sdk.limit(limit)] : []),
    );

  // The SDK's own timeouts start only once Auth has a token, which on a silent network takes a minute.
  function request<T>(timeoutMs: number, send: () => Promise<Result<T, Refusal>>) {
    return new Promise<Result<T, Refusal>>((resolve) => {
      const stopTimer = clock.after(timeoutMs, () => resolve(fail({ code: 'offline' })));
      void auth
        .authStateReady()
        .then(() => (auth.currentUser?.uid === userId ? send() : fail({ code: 'offline' })))
        .catch((error: unknown) => {
          const denied = error instanceof FirebaseError && error.code === 'permission-denied';
          return fail({ code: denied ? 'invalid' : 'offline' });
        })
        .then(resolve)
        .finally(stopTimer);
    });
  }

  /** Calls `subscribe`, and again with exponential backoff after each error, which terminates an SDK listener. */
  function listenWithRetry<T>(
    observer: Observer<T>,
    subscribe: (onSnapshot: (value: T, metadata: sdk.SnapshotMetadata) => void, onError: () => void) => Stop,
  ): Stop {
    let failureCount = 0;
    let stop: Stop;

    function handleSnapshot(value: T, { fromCache }: sdk.SnapshotMetadata) {
      if (fromCache) return observer.stale?.();
      failureCount = 0;
      observer.next(value);
    }

    function handleError() {
      stop = clock.after(retryDelay(++failureCount), startListener);
      observer.stale?.();
    }

    function startListener() {
      stop = subscribe(handleSnapshot, handleError);
    }

    startListener();
    return () => stop();
  }

  return {
    call: <Input, Output>({ name, timeoutMs }: Endpoint<Input, Output>, input: Input) =>
      request(timeoutMs, async () => {
        const api = httpsCallable<unknown, Result<Output, Refusal>>(functions, CALLABLE_NAME, {
          timeout: timeoutMs,
        });
        return (await api({ name, input })).data;
      }),

    fetch: <T>(query: Query<T>) =>
      request(FIRESTORE_TIMEOUT_MS, async () =>
        ok((await sdk.getDocsFromServer(build(query))).docs.map((doc) => doc.data() as T)),
      ),

    listen: <T>(query: Query<T>, observer: Observer<T[]>) =>
      listenWithRetry(observer, (onSnapshot, onError) => {
        // Only changed documents are decoded, so the others keep their object identity.
        const documents: T[] = [];
        const applyChanges = (snapshot: sdk.QuerySnapshot) => {
          for (const { doc, oldIndex, newIndex } of snapshot.docChanges()) {
            if (oldIndex >= 0) documents.splice(oldIndex, 1);
            if (newIndex >= 0) documents.splice(newIndex, 0, doc.data() as T);
          }
          onSnapshot([...documents], snapshot.metadata);
        };
        return sdk.onSnapshot(build(query), WITH_CONNECTION_STATE, applyChanges, onError);
      }),

    listenTo: <T>(path: string, observer: Observer<T | undefined>) =>
      listenWithRetry(observer, (onSnapshot, onError) =>
        sdk.onSnapshot(
          sdk.doc(firestore, path),
          WITH_CONNECTION_STATE,
          (snapshot) => onSnapshot(snapshot.data() as T | undefined, snapshot.metadata),
          onError,
        ),
      ),

    // The SDK detects a restored network only through a browser's `online` event. On React Native it would wait
    // for its backoff, which reaches 90 s. It runs these two operations in call order.
    reconnect() {
      void sdk.disableNetwork(firestore);
      void sdk.enableNetwork(firestore);
    },

    updateProfile: (patch) =>
      request(FIRESTORE_TIMEOUT_MS, async () => {
        const user = sdk.doc(firestore, 'users', userId);
        await sdk.runTransaction(firestore, async (transaction) => transaction.update(user, patch), {
          maxAttempts: 1,
        });
        return ok(null);
      }),
  };
}

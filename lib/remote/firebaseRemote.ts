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

  function keepListening(start: (onError: () => void) => Stop, observer: Observer<never>): Stop {
    let failures = 0;
    let stop: Stop;
    const open = () => {
      stop = start(() => {
        observer.stale?.();
        stop = clock.after(retryDelay(++failures), open);
      });
    };
    open();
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
      keepListening((onError) => {
        // Only what changed is decoded, and the other documents keep their identity.
        const docs: T[] = [];
        const onChange = (snapshot: sdk.QuerySnapshot) => {
          for (const { doc, oldIndex, newIndex } of snapshot.docChanges()) {
            if (oldIndex >= 0) docs.splice(oldIndex, 1);
            if (newIndex >= 0) docs.splice(newIndex, 0, doc.data() as T);
          }
          if (snapshot.metadata.fromCache) observer.stale?.();
          else observer.next([...docs]);
        };
        return sdk.onSnapshot(build(query), WITH_CONNECTION_STATE, onChange, onError);
      }, observer),

    listenTo: <T>(path: string, observer: Observer<T | undefined>) =>
      keepListening((onError) => {
        const onChange = (snapshot: sdk.DocumentSnapshot) =>
          snapshot.metadata.fromCache ? observer.stale?.() : observer.next(snapshot.data() as T | undefined);
        return sdk.onSnapshot(sdk.doc(firestore, path), WITH_CONNECTION_STATE, onChange, onError);
      }, observer),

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

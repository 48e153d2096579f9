import {
  FieldValue,
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { recordOf } from '@/core/collections';
import { Contention, type Database, type Snapshot, type Write } from './database';

const LOST_RACE: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

const toSnapshot = (doc: DocumentSnapshot): Snapshot => ({
  path: doc.ref.path,
  data: doc.data(),
  version: doc.updateTime,
});

export function firestoreDatabase(firestore: Firestore): Database {
  function stage(transaction: Transaction, { path, data, expect }: Write) {
    const ref = firestore.doc(path);
    if (!expect?.data) {
      if (!data) return transaction.delete(ref);
      return expect ? transaction.create(ref, data) : transaction.set(ref, data);
    }
    const unchanged = { lastUpdateTime: expect.version as Timestamp };
    if (!data) return transaction.delete(ref, unchanged);
    // Only `update` takes a precondition, and it keeps the fields that it isn't told to drop.
    const dropped = recordOf(Object.keys(expect.data), () => FieldValue.delete());
    return transaction.update(ref, { ...dropped, ...data }, unchanged);
  }

  return {
    getAll: async (paths) =>
      (await firestore.getAll(...paths.map((path) => firestore.doc(path)))).map(toSnapshot),

    async query({ collection, where, orderBy = [], after, limit }) {
      let query: FirestoreQuery = firestore.collection(collection);
      for (const filter of where) query = query.where(...filter);
      for (const order of orderBy) query = query.orderBy(...order);
      if (after) query = query.startAfter(...after);
      if (limit) query = query.limit(limit);
      return (await query.get()).docs.map(toSnapshot);
    },

    // Reads stay outside the transaction: inside, they lock the group, and writers starve each other.
    async commit(writes) {
      try {
        await firestore.runTransaction(
          async (transaction) => writes.forEach((write) => stage(transaction, write)),
          {
            maxAttempts: 1,
          },
        );
      } catch (error) {
        const lostRace = error instanceof Error && 'code' in error && LOST_RACE.includes(error.code);
        throw lostRace ? new Contention() : error;
      }
    },
  };
}

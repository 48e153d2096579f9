import type { Query } from '@/core/store/query';

export type Data = Record<string, unknown>;

export interface Snapshot {
  path: string;
  /** Undefined where there is no document. */
  data: Data | undefined;
  version: unknown;
}

export interface Write {
  path: string;
  /** The whole new document, or null to delete it. */
  data: object | null;
  /** If given, the commit fails unless the document is still as it was read. */
  expect?: Snapshot;
}

/** What the server needs of Firestore. */
export interface Database {
  /** Reads at one moment. */
  getAll(paths: readonly string[]): Promise<Snapshot[]>;
  query(query: Query): Promise<Snapshot[]>;
  /** All or nothing. Throws `Contention` if another writer came first. */
  commit(writes: readonly Write[]): Promise<void>;
}

export class Contention extends Error {}

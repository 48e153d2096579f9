import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Refused } from '@/core/refusal';
import type { Query } from '@/core/store/query';
import { Contention, type Database, type Snapshot } from './database';

const RETRY_TIMEOUT_MS = 25_000;

/**
 * Reads and writes that commit together. A document that was read and then written must still be as it was
 * read. One that is only read is not checked: `guard` it where the outcome depends on it.
 */
export class Work {
  private readonly read = new Map<string, Snapshot>();
  private readonly written = new Map<string, object | null>();

  constructor(private readonly db: Database) {}

  /** Reads several documents in one round trip, ahead of `get` and `peek`. */
  async load(paths: readonly string[]): Promise<void> {
    const missing = paths.filter((path) => !this.has(path));
    if (missing.length > 0) this.remember(await this.db.getAll(missing));
  }

  has(path: string): boolean {
    return this.read.has(path) || this.written.has(path);
  }

  /** A document already read, with this work's own write to it. */
  peek<T>(path: string): T | undefined {
    const data = this.written.has(path) ? this.written.get(path) : this.read.get(path)?.data;
    return (data ?? undefined) as T | undefined;
  }

  async get<T>(path: string): Promise<T | undefined> {
    await this.load([path]);
    return this.peek<T>(path);
  }

  /** Sees what is stored, not this work's writes. */
  async query<T>(query: Query<T>): Promise<T[]> {
    const snapshots = await this.db.query(query);
    this.remember(snapshots);
    return snapshots.map(({ data }) => data as T);
  }

  set<T extends object>(path: string, data: T): void {
    this.written.set(path, data);
  }

  delete(path: string): void {
    this.written.set(path, null);
  }

  /** Puts this work in sequence with all other work that guards or writes the same document. */
  async guard(path: string): Promise<void> {
    // A write that changes nothing leaves Firestore's update time as it was.
    const data = await this.get<{ revision?: number }>(path);
    if (data) this.set(path, { ...data, revision: (data.revision ?? 0) + 1 });
  }

  /** Forgets the writes so far. */
  rollBack(): void {
    this.written.clear();
  }

  async commit(): Promise<void> {
    if (this.written.size === 0) return;
    await this.db.commit(
      [...this.written].map(([path, data]) => ({ path, data, expect: this.read.get(path) })),
    );
  }

  /** Returns true if a document has changed since this transaction read it. */
  async hasStaleReads(): Promise<boolean> {
    if (this.read.size === 0) return false;
    const snapshots = await this.db.getAll([...this.read.keys()]);
    return snapshots.some(({ path, version }) => !isDeepStrictEqual(version, this.read.get(path)?.version));
  }

  private remember(snapshots: readonly Snapshot[]): void {
    for (const snapshot of snapshots)
      if (!this.read.has(snapshot.path)) this.read.set(snapshot.path, snapshot);
  }
}

/** Runs `task` and commits its writes, retrying with jitter after a conflict with a concurrent writer. */
export async function transact<T>(db: Database, task: (work: Work) => Promise<T>): Promise<T> {
  const deadline = performance.now() + RETRY_TIMEOUT_MS;
  for (let attempt = 0; ; attempt++) {
    const work = new Work(db);
    try {
      const result = await task(work);
      await work.commit();
      return result;
    } catch (error) {
      // Reads happen at different times, so a refusal can result from a state that never existed.
      const isConflict =
        error instanceof Contention || (error instanceof Refused && (await work.hasStaleReads()));
      if (!isConflict || performance.now() > deadline) throw error;
      await sleep(Math.random() * Math.min(2000, 40 * 2 ** attempt));
    }
  }
}

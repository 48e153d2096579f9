import type { Group } from '@/core/model/group';
import type { RowKind, Rows, StoredRow } from '@/core/model/rows';
import { countMerged } from '@/core/people/resolve';
import { patchList } from './rowLists';

/** The confirmed rows of one collection of one group. */
export class Table<K extends RowKind = RowKind> {
  readonly rows = new Map<string, StoredRow<K>>();
  /** Rows that arrived ahead of the group's document, and wait for it. */
  readonly early = new Map<string, StoredRow<K>>();
  /** Ids whose row has changed since it was written to disk. */
  readonly unsaved = new Set<string>();
  /** Every change up to this `seq` has arrived. */
  through = 0;
  /** The collection head at which `rows` and `early` are an exact snapshot. Null while pages remain to be read. */
  snapshotSeq: number | null = 0;

  private sorted: readonly Rows[K][] = [];
  private unsorted = new Map<string, StoredRow<K>>();
  private sortedAtMerges = 0;

  constructor(readonly kind: K) {}

  /** Takes rows from the server, given the `seq` of the group's document. */
  receive(rows: Iterable<StoredRow<K>>, groupSeq: number): void {
    for (const row of rows) {
      if (row.seq <= ((this.early.get(row.id) ?? this.rows.get(row.id))?.seq ?? 0)) continue;
      if (row.seq > groupSeq) {
        this.early.set(row.id, row);
      } else {
        this.put(row);
        this.unsaved.add(row.id);
      }
    }
  }

  admitEarly(groupSeq: number): void {
    const early = [...this.early.values()];
    this.early.clear();
    this.receive(early, groupSeq);
  }

  put(row: StoredRow<K>): void {
    this.rows.set(row.id, row);
    this.unsorted.set(row.id, row);
  }

  /** Newest first. It stays the same array until a row changes. */
  list(group: Group): readonly Rows[K][] {
    const merges = countMerged(group);
    this.sorted =
      merges === this.sortedAtMerges
        ? patchList(group, this.kind, this.sorted, this.unsorted)
        : patchList(group, this.kind, [], this.rows);
    this.sortedAtMerges = merges;
    this.unsorted.clear();
    return this.sorted;
  }
}

export type Tables = { [K in RowKind]: Table<K> };

export const emptyTables = (): Tables => ({
  expenses: new Table('expenses'),
  settlements: new Table('settlements'),
  subscriptions: new Table('subscriptions'),
  suggestions: new Table('suggestions'),
});

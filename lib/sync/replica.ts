import { recount, sameNets } from '@/core/balances/nets';
import { matches, type Match, type RowSource } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import { isLive, ROW_KINDS, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
import type { RowPage } from './follow';
import { emptyTables, type Tables } from './table';

/**
 * One group as the server had it at one moment.
 *
 * The group's document and its rows arrive on separate listeners, in any order. The replica moves on only when
 * they describe the same `seq`, so balances always match the rows, and a pending command is either wholly in
 * the replica or not at all. While history is still arriving, rows can be missing but none is from the future.
 */
export class Replica implements RowSource {
  tables: Tables = emptyTables();
  /** The newest document that the server has sent. */
  latest: Group;
  /** True once the tables hold every row of `group`. */
  complete = false;

  constructor(public group: Group) {
    this.latest = group;
  }

  /** Returns true if every table is an exact snapshot at the collection heads of `group`. */
  isSnapshotOf(group: Group): boolean {
    return ROW_KINDS.every((kind) => this.tables[kind].snapshotSeq === group.heads[kind]);
  }

  hasConsistentNets(): boolean {
    const { group, tables } = this;
    return sameNets(
      group.nets,
      recount(group, [...tables.expenses.list(group), ...tables.settlements.list(group)]),
    );
  }

  receiveGroup(group: Group): void {
    if (group.seq > this.latest.seq) {
      // Every list row is memoized on `people`, so an unchanged array keeps its identity.
      const hasSamePeople = JSON.stringify(group.people) === JSON.stringify(this.latest.people);
      this.latest = hasSamePeople ? { ...group, people: this.latest.people } : group;
    }
    this.advanceGroup();
  }

  receivePage<K extends RowKind>(kind: K, { rows, throughSeq, isLastPage }: RowPage<K>): void {
    const table = this.tables[kind];
    table.receive(rows, this.group.seq);
    table.through = Math.max(table.through, throughSeq);
    table.snapshotSeq = isLastPage ? throughSeq : null;
    this.advanceGroup();
  }

  clearTables(): void {
    this.tables = emptyTables();
    this.complete = false;
  }

  row<K extends RowKind>(kind: K, id: string): StoredRow<K> | undefined {
    return this.tables[kind].rows.get(id);
  }

  list<K extends RowKind>(kind: K, match: Match<K>): Rows[K][] {
    return [...this.tables[kind].rows.values()].filter(isLive<Rows[K]>).filter((row) => matches(row, match));
  }

  private advanceGroup(): void {
    if (this.group !== this.latest && this.isSnapshotOf(this.latest)) {
      this.group = this.latest;
      for (const kind of ROW_KINDS) this.tables[kind].admitEarly(this.group.seq);
    }
    if (this.isSnapshotOf(this.group)) this.complete = true;
  }
}

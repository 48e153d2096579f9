import { recount, sameNets } from '@/core/balances/nets';
import { matches, type Match, type RowSource } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import { isLive, ROW_KINDS, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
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

  constructor(public group: Group) {
    this.latest = group;
  }

  get complete(): boolean {
    return ROW_KINDS.every((kind) => this.tables[kind].through >= this.group.heads[kind]);
  }

  /** Whether the rows are exactly those of the newest document. */
  get level(): boolean {
    return ROW_KINDS.every((kind) => this.tables[kind].through === this.latest.heads[kind]);
  }

  get addsUp(): boolean {
    const { group, tables } = this;
    return sameNets(
      group.nets,
      recount(group, [...tables.expenses.list(group), ...tables.settlements.list(group)]),
    );
  }

  receiveGroup(group: Group): void {
    if (group.seq > this.latest.seq) this.latest = group;
    this.advance();
  }

  receiveRows<K extends RowKind>(kind: K, rows: readonly StoredRow<K>[], through = 0): void {
    const table = this.tables[kind];
    table.receive(rows, this.group.seq);
    table.through = Math.max(table.through, through);
    this.advance();
  }

  row<K extends RowKind>(kind: K, id: string): StoredRow<K> | undefined {
    return this.tables[kind].rows.get(id);
  }

  list<K extends RowKind>(kind: K, match: Match<K>): Rows[K][] {
    return [...this.tables[kind].rows.values()].filter(isLive<Rows[K]>).filter((row) => matches(row, match));
  }

  private advance(): void {
    if (this.group === this.latest || !this.level) return;
    this.group = this.latest;
    for (const kind of ROW_KINDS) this.tables[kind].admitEarly(this.group.seq);
  }
}

import { isLive, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
import { matches, type Match, type RowSource } from './types';

/** Rows with changes laid over them. The rows underneath are never touched. */
export class Overlay implements RowSource {
  readonly changed: { [K in RowKind]: Map<string, StoredRow<K>> } = {
    expenses: new Map(),
    settlements: new Map(),
    subscriptions: new Map(),
    suggestions: new Map(),
  };

  constructor(readonly base: RowSource) {}

  set<K extends RowKind>(kind: K, row: StoredRow<K>): void {
    this.changed[kind].set(row.id, row);
  }

  row<K extends RowKind>(kind: K, id: string): StoredRow<K> | undefined {
    return this.changed[kind].get(id) ?? this.base.row(kind, id);
  }

  list<K extends RowKind>(kind: K, match: Match<K>): Rows[K][] {
    const changed = this.changed[kind];
    return [
      ...this.base.list(kind, match).filter((row) => !changed.has(row.id)),
      ...[...changed.values()].filter(isLive<Rows[K]>).filter((row) => matches(row, match)),
    ];
  }
}

export const NO_ROWS: RowSource = { row: () => undefined, list: () => [] };

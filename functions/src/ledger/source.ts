import type { RowSource } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import { isLive, type RowKind, type RowMeta, type Rows, type StoredRow } from '@/core/model/rows';
import { refuse } from '@/core/refusal';
import type { Filter } from '@/core/store/query';
import type { Work } from '../db/transact';

class NotLoaded {
  constructor(readonly load: () => Promise<unknown>) {}
}

/**
 * Runs the pure function `decide` on the Firestore rows of `group`. When `decide` requests a row that is not loaded,
 * the row is read and `decide` runs again, so commands need not declare their reads.
 */
export async function runWithRows<T>(
  work: Work,
  group: Group | undefined,
  decide: (rows: RowSource) => T,
): Promise<T> {
  const lists = new Map<string, RowMeta[]>();
  const rows: RowSource = {
    row<K extends RowKind>(kind: K, id: string) {
      const path = `${kind}/${id}`;
      if (!work.has(path)) throw new NotLoaded(() => work.load([path]));
      const row = work.peek<StoredRow<K>>(path);
      return row && row.groupId !== group?.id ? refuse('notFound') : row;
    },

    preloadRows(kind, ids) {
      const paths = ids.map((id) => `${kind}/${id}`);
      if (!paths.every((path) => work.has(path))) throw new NotLoaded(() => work.load(paths));
    },

    list<K extends RowKind>(kind: K, match: object) {
      if (!group || group.heads[kind] === 0) return [];
      const where = Object.entries({ groupId: group.id, ...match }).map(([field, value]): Filter => [
        field,
        '==',
        value,
      ]);
      const key = JSON.stringify([kind, where]);
      const list = lists.get(key);
      if (list) return list.filter(isLive) as Rows[K][];
      throw new NotLoaded(async () => lists.set(key, await work.query<RowMeta>({ collection: kind, where })));
    },
  };

  for (;;) {
    try {
      return decide(rows);
    } catch (error) {
      if (!(error instanceof NotLoaded)) throw error;
      await error.load();
    }
  }
}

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
 * Runs a pure decision over rows in Firestore. Whenever it asks for one that hasn't been read, that one is read
 * and the decision starts again, so no command has to list its reads.
 */
export async function withRows<T>(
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

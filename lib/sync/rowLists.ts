import { mergeNewestFirst, newestFirst } from '@/core/ledger/order';
import type { Group } from '@/core/model/group';
import { isLive, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
import { resolveRow } from '@/core/people/resolve';

/** A list for screens with some rows added, changed or deleted: one pass, and no new sort of the whole. */
export function patchList<K extends RowKind>(
  group: Group,
  kind: K,
  list: readonly Rows[K][],
  changed: ReadonlyMap<string, StoredRow<K>>,
): readonly Rows[K][] {
  if (changed.size === 0) return list;
  const fresh = [...changed.values()].filter(isLive<Rows[K]>).map((row) => resolveRow(group, kind, row));
  return mergeNewestFirst(
    list.filter((row) => !changed.has(row.id)),
    fresh.sort(newestFirst),
  );
}

import { compare } from '@/core/collections';
import type { RowMeta } from '@/core/model/rows';

type Dated = RowMeta & { date?: string };

export const newestFirst = (a: Dated, b: Dated): number =>
  compare(b.date ?? '', a.date ?? '') || b.createdAt - a.createdAt || compare(a.id, b.id);

/** Merges two lists that are each in `newestFirst` order. */
export function mergeNewestFirst<T extends Dated>(a: readonly T[], b: readonly T[]): T[] {
  const merged: T[] = [];
  let taken = 0;
  for (const row of a) {
    for (let next = b[taken]; next && newestFirst(next, row) < 0; next = b[++taken]) merged.push(next);
    merged.push(row);
  }
  return merged.concat(b.slice(taken));
}

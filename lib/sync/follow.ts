import type { RowKind, StoredRow } from '@/core/model/rows';
import type { Stop } from '@/lib/clock';
import type { Remote } from '@/lib/remote/remote';
import { changesAfter, type Cursor } from './queries';

interface Followed<K extends RowKind> {
  kind: K;
  groupId: string;
  afterSeq: number;
  pageSize: number;
  onRows(rows: StoredRow<K>[], through: number): void;
}

/** Follows one collection of a group. When a page fills it listens on from there, so history and news are one path. */
export function followRows<K extends RowKind>(
  remote: Remote,
  { kind, groupId, afterSeq, pageSize, onRows }: Followed<K>,
): Stop {
  let stop: Stop;
  function listenFrom(cursor: Cursor) {
    stop = remote.listen(changesAfter(kind, groupId, cursor, pageSize), {
      next(rows) {
        const last = rows.at(-1);
        if (!last || rows.length < pageSize) return onRows(rows, last?.seq ?? cursor[0]);
        stop();
        listenFrom([last.seq, last.id]);
        // One command can change many rows, so more with the last `seq` may be on the next page.
        onRows(rows, last.seq - 1);
      },
    });
  }
  listenFrom([afterSeq]);
  return () => stop();
}

import type { RowKind, StoredRow } from '@/core/model/rows';
import type { Stop } from '@/lib/clock';
import type { Remote } from '@/lib/remote/remote';
import { changesAfter, type Cursor } from './queries';

/** Firestore reads a listener's entire result again after a long disconnection, so the live result is kept small. */
const MAX_LIVE_ROW_COUNT = 10;

export interface RowPage<K extends RowKind> {
  rows: StoredRow<K>[];
  /** A later listener can resume after this `seq` without missing a change. */
  throughSeq: number;
  isLastPage: boolean;
}

interface FollowOptions<K extends RowKind> {
  kind: K;
  groupId: string;
  afterSeq: number;
  pageSize: number;
  onPage(page: RowPage<K>): void;
}

/**
 * Listens to the rows of `kind` that changed after `afterSeq`. A full page moves the listener to the next page,
 * so the initial download and live updates share one code path.
 */
export function followRows<K extends RowKind>(
  remote: Remote,
  { kind, groupId, afterSeq, pageSize, onPage }: FollowOptions<K>,
): Stop {
  let unsubscribe: Stop;
  function listenFromCursor(cursor: Cursor) {
    unsubscribe = remote.listen(changesAfter(kind, groupId, cursor, pageSize), {
      next(rows) {
        const lastRow = rows.at(-1);
        if (!lastRow) return onPage({ rows, throughSeq: cursor[0], isLastPage: true });
        const isLastPage = rows.length < pageSize;
        if (!isLastPage || rows.length > MAX_LIVE_ROW_COUNT) {
          unsubscribe();
          listenFromCursor([lastRow.seq, lastRow.id]);
        }
        // One command can change many rows, so a next page may hold more rows with `lastRow.seq`.
        onPage({ rows, throughSeq: isLastPage ? lastRow.seq : lastRow.seq - 1, isLastPage });
      },
    });
  }
  listenFromCursor([afterSeq]);
  return () => unsubscribe();
}

import type { Query } from '@/core/store/query';
import type { Database } from './database';

const PAGE = 400;

/** Deletes every match, a page at a time. Safe to run again after an interruption. */
export async function deleteAll(db: Database, query: Query): Promise<void> {
  for (;;) {
    const page = await db.query({ ...query, limit: PAGE });
    if (page.length > 0) await db.commit(page.map(({ path }) => ({ path, data: null })));
    if (page.length < PAGE) return;
  }
}

import type { Activity } from '@/core/model/activity';
import { DOCUMENT_ID, type Filter, type Query } from '@/core/store/query';

/** All activity of a group, or with `subjectId` the history of one of its rows. */
export interface ActivityScope {
  groupId: string;
  subjectId?: string;
}

export const PAGE_SIZE = 30;
/** The limit for entries newer than the cached ones. The unread badge shows "99+" from this count. */
export const CATCH_UP_LIMIT = 100;

function buildQuery({ groupId, subjectId }: ActivityScope, filters: Filter[]): Query<Activity> {
  const subjectFilters: Filter[] = subjectId === undefined ? [] : [['subjectId', '==', subjectId]];
  return {
    collection: 'activity',
    where: [['groupId', '==', groupId], ...subjectFilters, ...filters],
    orderBy: [
      ['seq', 'desc'],
      [DOCUMENT_ID, 'desc'],
    ],
  };
}

export const buildNewestQuery = (scope: ActivityScope, afterSeq: number, limit: number): Query<Activity> => ({
  ...buildQuery(scope, [['seq', '>', afterSeq]]),
  limit,
});

export const buildOlderQuery = (
  scope: ActivityScope,
  oldest: Pick<Activity, 'seq' | 'id'>,
): Query<Activity> => ({
  ...buildQuery(scope, []),
  after: [oldest.seq, oldest.id],
  limit: PAGE_SIZE,
});

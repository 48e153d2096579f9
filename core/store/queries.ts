import type { Group } from '@/core/model/group';
import type { UsageCounter } from '@/core/model/user';
import type { Query } from './query';

export const groupsOf = (userId: string): Query<Group> => ({
  collection: 'groups',
  where: [['memberIds', 'array-contains', userId]],
});

export const usageOf = (userId: string): Query<UsageCounter> => ({
  collection: 'usageCounters',
  where: [['userId', '==', userId]],
});

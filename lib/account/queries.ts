import type { UsageCounter } from '@/core/model/user';
import { usageOf } from '@/core/store/queries';
import type { Query } from '@/core/store/query';

/** Two, since travelling west can take someone back into the month before. */
export const recentUsage = (userId: string): Query<UsageCounter> => ({
  ...usageOf(userId),
  orderBy: [['month', 'desc']],
  limit: 2,
});

import { accountCommand } from '@/core/api/command';
import { idSchema } from '@/core/model/fields';
import type { Query } from '@/core/store/query';

export type NoticeReason = 'left' | 'deactivated' | 'removed' | 'groupDeleted';

/** `notices/{id}`: notifies an account that its access to a group ended, and its net balance at that moment. */
export interface AccessNotice {
  id: string;
  userId: string;
  /** Null for `groupDeleted`, so that the notice is not erased with the group. */
  groupId: string | null;
  groupName: string;
  reason: NoticeReason;
  netMinor: number;
  currency: string;
  createdAt: number;
}

export const dismissNotice = accountCommand('notice.dismiss', { noticeId: idSchema });

export const buildNoticesQuery = (userId: string): Query<AccessNotice> => ({
  collection: 'notices',
  where: [['userId', '==', userId]],
});

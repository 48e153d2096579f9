import { getDetail } from '@/core/activity/detail';
import { getHeadline } from '@/core/activity/headline';
import { getActivityPath } from '@/core/activity/path';
import type { Reader } from '@/core/activity/reader';
import type { Activity, ActivityEvent } from '@/core/model/activity';
import type { GroupFields } from '@/core/model/group';
import type { PushMessage } from './api';

function isDeletion(event: ActivityEvent): boolean {
  if (event.type !== 'suggestion.accepted') return event.type.endsWith('.deleted');
  return event.proposal.kind === 'removeExpense' || event.proposal.kind === 'removeSettlement';
}

/** Returns the notification of `activity` for account `userId`, worded for `reader`. */
export function buildPushMessage(
  activity: Activity,
  group: GroupFields,
  userId: string,
  reader: Reader,
): PushMessage {
  return {
    id: activity.id,
    userId,
    title: `${group.icon} ${group.name}`,
    body: [getHeadline(activity, reader), getDetail(activity, reader)].filter(Boolean).join('\n'),
    path: getActivityPath(activity, () => isDeletion(activity.event)),
  };
}

import { DAY_MS } from '@/core/days/day';
import type { Activity } from '@/core/model/activity';
import type { Database } from '../db/database';
import { transact } from '../db/transact';
import type { DeviceToken } from './tokens';

/** No notification is sent for an older activity entry, which also ends the retries of its trigger. */
export const MAX_ACTIVITY_AGE_MS = DAY_MS;

/** `pushLog/{activityId}`: the tokens to which an activity entry has been or is being sent. */
interface PushLog {
  groupId: string;
  tokenIds: string[];
  /** For Firestore's TTL policy. */
  expiresAt: Date;
}

const getLogPath = ({ id }: Activity) => `pushLog/${id}`;

const buildLog = ({ groupId, at }: Activity, tokenIds: string[]): PushLog => ({
  groupId,
  tokenIds,
  expiresAt: new Date(at + 2 * MAX_ACTIVITY_AGE_MS),
});

/** Atomically records `tokens` for `activity` and returns those that no other invocation had recorded. */
export function claimTokens(db: Database, activity: Activity, tokens: DeviceToken[]): Promise<DeviceToken[]> {
  return transact(db, async (work) => {
    const loggedIds = (await work.get<PushLog>(getLogPath(activity)))?.tokenIds ?? [];
    const claimed = tokens.filter(({ id }) => !loggedIds.includes(id));
    if (claimed.length > 0)
      work.set(getLogPath(activity), buildLog(activity, [...loggedIds, ...claimed.map(({ id }) => id)]));
    return claimed;
  });
}

/** Removes `tokens` from the log of `activity`, so that a retry sends to them again. */
export function releaseTokens(db: Database, activity: Activity, tokens: DeviceToken[]): Promise<void> {
  return transact(db, async (work) => {
    const log = await work.get<PushLog>(getLogPath(activity));
    if (!log) return;
    const remainingIds = log.tokenIds.filter((id) => !tokens.some((token) => token.id === id));
    work.set(getLogPath(activity), buildLog(activity, remainingIds));
  });
}

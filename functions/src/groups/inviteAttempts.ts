import { HOUR_MS } from '@/core/days/day';
import { parseInviteCode } from '@/core/groups/inviteCode';
import { LIMITS } from '@/core/limits';
import type { Group } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact, type Work } from '../db/transact';
import type { Server } from '../feature';

const RATE_LIMIT_WINDOW_MS = HOUR_MS;

/** `inviteAttempts/{userId}`: the rate limit state of one account. No client can read it. */
export interface InviteAttempts {
  userId: string;
  /** Timestamps of the wrong codes inside the window. */
  failedAt: number[];
  /** Incremented by every attempt, so that concurrent attempts conflict and commit one at a time. */
  revision: number;
}

export const getAttemptsPath = (userId: string): string => `inviteAttempts/${userId}`;

/** Returns the one group with the code in `text`. Codes are random, and one that two groups share matches neither. */
async function findGroupByCode(work: Work, text: string): Promise<Group | undefined> {
  const code = parseInviteCode(text);
  if (code === null) return undefined;
  const groups = await work.query<Group>({
    collection: 'groups',
    where: [['inviteCode', '==', code]],
    limit: 2,
  });
  return groups.length === 1 ? groups[0] : undefined;
}

/**
 * Returns the group whose invite code is `code`, or refuses with `wrongCode` or `tooManyTries`.
 * A correct attempt commits a write too. Otherwise every guess of a parallel burst would be checked against the
 * same count, and the correct one would be answered.
 */
export async function resolveInviteCode(server: Server, userId: string, code: string): Promise<Group> {
  const path = getAttemptsPath(userId);
  const group = await transact(server.db, async (work) => {
    await work.load([`users/${userId}`, path]);
    await loadUser(work, userId);
    // Serialises the document's creation with account deletion, which would otherwise miss it.
    if (!work.peek(path)) await work.guard(`users/${userId}`);

    const now = server.now();
    const attempts = work.peek<InviteAttempts>(path) ?? { userId, failedAt: [], revision: 0 };
    const recentFailures = attempts.failedAt.filter((time) => time > now - RATE_LIMIT_WINDOW_MS);
    if (recentFailures.length >= LIMITS.wrongInviteCodesPerHour) refuse('tooManyTries');

    const match = await findGroupByCode(work, code);
    const failedAt = match ? recentFailures : [...recentFailures, now];
    work.set<InviteAttempts>(path, { userId, failedAt, revision: attempts.revision + 1 });
    return match;
  });
  return group ?? refuse('wrongCode');
}

import { registerDeviceToken, unregisterDeviceToken } from '@/core/notifications/api';
import type { Query } from '@/core/store/query';
import { loadUser } from '../account/user';
import { createHashId } from '../db/ids';
import { transact, type Work } from '../db/transact';
import { serve } from '../feature';

/** Registering one more token deletes the oldest. */
export const MAX_TOKENS_PER_ACCOUNT = 10;

/** `deviceTokens/{id}`. The id is the SHA-256 of the token, so a token has at most one owner. */
export interface DeviceToken {
  id: string;
  userId: string;
  token: string;
  platform: string;
  registeredAt: number;
}

const getTokenId = (token: string) => createHashId(token);
const getTokenPath = (token: string) => `deviceTokens/${getTokenId(token)}`;

export const buildTokensQuery = (userId: string): Query<DeviceToken> => ({
  collection: 'deviceTokens',
  where: [['userId', '==', userId]],
});

/** Deletes `token` unless another account than `userId` has registered it since. */
export async function deleteToken(
  work: Work,
  { userId, token }: Pick<DeviceToken, 'userId' | 'token'>,
): Promise<void> {
  const path = getTokenPath(token);
  if ((await work.get<DeviceToken>(path))?.userId === userId) work.delete(path);
}

export const serveRegisterToken = serve(registerDeviceToken, (server, { userId }, { token, platform }) =>
  transact(server.db, async (work) => {
    const path = getTokenPath(token);
    await work.load([`users/${userId}`, path]);
    await loadUser(work, userId);
    if (work.peek<DeviceToken>(path)?.userId === userId) return null;

    const newestFirst = (await work.query(buildTokensQuery(userId))).sort(
      (a, b) => b.registeredAt - a.registeredAt,
    );
    for (const evicted of newestFirst.slice(MAX_TOKENS_PER_ACCOUNT - 1))
      work.delete(getTokenPath(evicted.token));
    work.set<DeviceToken>(path, {
      id: getTokenId(token),
      userId,
      token,
      platform,
      registeredAt: server.now(),
    });
    // Serializes with account deletion, which would otherwise miss this token.
    await work.guard(`users/${userId}`);
    return null;
  }),
);

export const serveUnregisterToken = serve(unregisterDeviceToken, (server, { userId }, { token }) =>
  transact(server.db, async (work) => {
    await loadUser(work, userId);
    await deleteToken(work, { userId, token });
    return null;
  }),
);

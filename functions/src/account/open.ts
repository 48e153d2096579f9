import { openAccount } from '@/core/account/open';
import { recordOf } from '@/core/collections';
import { NOTIFICATION_KINDS, type User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import { transact } from '../db/transact';
import { serve } from '../feature';

export const serveOpenAccount = serve(openAccount, (server, { userId, email }, profile) =>
  transact(server.db, async (work) => {
    const path = `users/${userId}`;
    if (await work.get(path)) return null;
    const { users } = await server.auth.getUsers([{ uid: userId }]);
    if (users.length === 0) refuse('accountGone');
    work.set<User>(path, {
      ...profile,
      id: userId,
      email,
      notifications: recordOf(NOTIFICATION_KINDS, () => true),
      plan: 'free',
      proUntil: null,
      createdAt: server.now(),
      deletedAt: null,
    });
    return null;
  }),
);

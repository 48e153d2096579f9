import { DAY_MS } from '@/core/days/day';
import { isPro } from '@/core/plans/plan';
import { refuse } from '@/core/refusal';
import {
  buildSupportQuery,
  MAX_SUPPORT_REQUESTS_PER_DAY,
  sendSupportRequest,
  type SupportRequest,
} from '@/core/support/requests';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve } from '../feature';

export const serveSupportRequest = serve(
  sendSupportRequest,
  (server, { userId, email }, { requestId, ...fields }) =>
    transact(server.db, async (work) => {
      const user = await loadUser(work, userId);
      const id = `${userId}_${requestId}`;
      const path = `supportRequests/${id}`;
      if (await work.get(path)) return null;

      // A query cannot be a commit precondition, so concurrent requests are serialized on the user document.
      await work.guard(`users/${userId}`);
      const now = server.now();
      const latestRequests = await work.query(buildSupportQuery(userId, MAX_SUPPORT_REQUESTS_PER_DAY));
      const recentCount = latestRequests.filter(({ createdAt }) => now - createdAt < DAY_MS).length;
      if (recentCount >= MAX_SUPPORT_REQUESTS_PER_DAY) refuse('tooManyTries');

      work.set<SupportRequest>(path, {
        ...fields,
        id,
        userId,
        email,
        locale: user.locale,
        priority: isPro(user, now),
        createdAt: now,
      });
      return null;
    }),
);

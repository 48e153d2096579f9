import { useEffect, useState } from 'react';
import { buildNoticesQuery, dismissNotice, type AccessNotice } from '@/core/groups/notices';
import type { OutboxItem } from '@/lib/outbox/item';
import { useSession } from '@/lib/session/hooks';

const getQueuedDismissals = (items: readonly OutboxItem[]): string[] =>
  items.flatMap(({ command }) => dismissNotice.schema.safeParse(command).data?.noticeId ?? []);

/** Returns the account's notices, newest first, and `queueDismissal`, which hides one at once. */
export function useAccessNotices() {
  const { userId, remote, outbox, enqueue } = useSession();
  const [notices, setNotices] = useState<readonly AccessNotice[]>([]);
  const [dismissedIds, setDismissedIds] = useState(() => getQueuedDismissals(outbox.store.getState().items));

  useEffect(() => remote.listen(buildNoticesQuery(userId), { next: setNotices }), [remote, userId]);

  async function queueDismissal(noticeId: string) {
    const result = await enqueue(dismissNotice, { noticeId });
    if (result.ok) setDismissedIds((ids) => [...ids, noticeId]);
    return result;
  }

  return {
    notices: notices.filter(({ id }) => !dismissedIds.includes(id)).sort((a, b) => b.createdAt - a.createdAt),
    queueDismissal,
  };
}

import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { PushMessage } from '@/core/notifications/api';
import { deleteAll } from '@/functions/src/db/bulk';
import { transact } from '@/functions/src/db/transact';
import { serve } from '@/functions/src/feature';
import type { PushSender } from '@/functions/src/notifications/sender';
import { dequeuePushes, LOCAL_TOKEN_PREFIX } from './pushApi';
import type { StandIn } from './standIn';

const COLLECTION = 'devPushQueue';

interface QueuedPush {
  id: string;
  token: string;
  sentAt: number;
  message: PushMessage;
}

const serveDequeue = serve(dequeuePushes, ({ db }, _caller, { token }) =>
  transact(db, async (work) => {
    const queued = await work.query<QueuedPush>({ collection: COLLECTION, where: [['token', '==', token]] });
    for (const { id } of queued) work.delete(`${COLLECTION}/${id}`);
    return queued.sort((a, b) => a.sentAt - b.sentAt).map(({ message }) => message);
  }),
);

/** Queues each message in the Firestore emulator until the device that holds the token polls for it. */
export const pushStandIn: StandIn<PushSender> = (app) => ({
  service: {
    async send(token, message) {
      if (!token.startsWith(LOCAL_TOKEN_PREFIX)) return 'deadToken';
      const queued: QueuedPush = { id: randomUUID(), token, sentAt: Date.now(), message };
      await getFirestore(app).doc(`${COLLECTION}/${queued.id}`).set(queued);
      return 'sent';
    },
  },
  feature: {
    endpoints: [serveDequeue],
    eraseAccount: ({ db }, userId) =>
      deleteAll(db, { collection: COLLECTION, where: [['message.userId', '==', userId]] }),
  },
});

import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Activity } from '@/core/model/activity';
import type { Server } from '../feature';
import { sendNotifications } from './fanOut';

export const notificationFunctions = (server: Server) => ({
  sendNotifications: onDocumentCreated(
    { document: 'activity/{id}', retry: true },
    async ({ data: snapshot }) => {
      if (snapshot) await sendNotifications(server, snapshot.data() as Activity);
    },
  ),
});

import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Server } from '../feature';
import { syncParticipantNames } from './rename';

export const accountFunctions = (server: Server) => ({
  syncParticipantNames: onDocumentUpdated(
    { document: 'users/{userId}', retry: true },
    async ({ data, params }) => {
      const isRenamed = data?.before.get('displayName') !== data?.after.get('displayName');
      if (isRenamed) await syncParticipantNames(server, params.userId);
    },
  ),
});

import { ROW_KINDS } from '@/core/model/rows';
import { deleteAll } from '../db/bulk';
import type { Feature } from '../feature';
import { jobKind } from '../jobs/jobs';
import { serveCommands } from './commands';

const eraseGroup = jobKind<{ groupId: string }>('eraseGroup', async (server, { groupId }) => {
  for (const feature of server.features) await feature.eraseGroup?.(server, groupId);
  for (const collection of [...ROW_KINDS, 'activity', 'participants']) {
    await deleteAll(server.db, { collection, where: [['groupId', '==', groupId]] });
  }
  await server.db.commit([{ path: `groups/${groupId}`, data: null }]);
});

export const ledger: Feature = {
  endpoints: [serveCommands],
  jobs: [eraseGroup],
  consequences: [
    (scope, { group }) => {
      if (group.deletedAt !== null) eraseGroup.schedule(scope, group.id, { groupId: group.id });
    },
  ],
  eraseAccount: ({ db }, userId) =>
    deleteAll(db, { collection: 'commandLog', where: [['userId', '==', userId]] }),
};

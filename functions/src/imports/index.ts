import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { serveBeginImport } from './begin';
import { deleteAccountImports, deleteStaging, deleteStagingJob } from './cleanup';
import { servePublishImport } from './publish';
import { buildRecordQuery } from './records';
import { serveStageImportChunk } from './stage';

export const imports: Feature = {
  endpoints: [serveBeginImport, serveStageImportChunk, servePublishImport],
  jobs: [deleteStagingJob],
  async eraseGroup(server, groupId) {
    await deleteStaging(server, groupId);
    await deleteAll(server.db, buildRecordQuery({ groupId }));
  },
  eraseAccount: deleteAccountImports,
  exportAccount: async ({ db }, userId) => ({
    imports: await new Work(db).query(buildRecordQuery({ userId })),
  }),
};

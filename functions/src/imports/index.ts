import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { serveBeginImport } from './begin';
import { deleteAccountImports, deleteStaging, deleteStagingJob } from './cleanup';
import { servePublishImport } from './publish';
import { buildRecordQuery, type ImportRecord } from './records';
import { serveStageImportChunk } from './stage';

/** Omits the `groupId` of an unpublished import, which is secret. */
const getExportableFields = (record: ImportRecord) =>
  record.status === 'staging'
    ? { status: record.status, manifest: record.manifest }
    : { status: record.status, groupId: record.groupId };

export const imports: Feature = {
  endpoints: [serveBeginImport, serveStageImportChunk, servePublishImport],
  jobs: [deleteStagingJob],
  async eraseGroup(server, groupId) {
    await deleteStaging(server, groupId);
    await deleteAll(server.db, buildRecordQuery({ groupId }));
  },
  eraseAccount: deleteAccountImports,
  async exportAccount({ db }, userId) {
    const records = await new Work(db).query(buildRecordQuery({ userId }));
    return { imports: records.map(getExportableFields) };
  },
};

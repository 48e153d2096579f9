import { deleteAll } from '../db/bulk';
import { transact, Work } from '../db/transact';
import type { Server } from '../feature';
import { jobKind } from '../jobs/jobs';
import { buildRecordQuery } from './records';

/** Deletes what was staged for `groupId`. The rows of a published group are kept. Idempotent. */
export async function deleteStaging({ db }: Server, groupId: string): Promise<void> {
  // Deleting the record first makes a concurrent publication fail its precondition.
  await transact(db, async (work) => {
    const records = await work.query(buildRecordQuery({ groupId, status: 'staging' }));
    for (const { id } of records) work.delete(`imports/${id}`);
  });
  const isPublished = (await new Work(db).get(`groups/${groupId}`)) !== undefined;
  for (const collection of isPublished ? ['importChunks'] : ['expenses', 'settlements', 'importChunks']) {
    await deleteAll(db, { collection, where: [['groupId', '==', groupId]] });
  }
}

export const deleteStagingJob = jobKind<{ groupId: string }>('deleteImportStaging', (server, { groupId }) =>
  deleteStaging(server, groupId),
);

export async function deleteAccountImports(server: Server, userId: string): Promise<void> {
  const query = buildRecordQuery({ userId });
  for (const { groupId } of await new Work(server.db).query(query)) await deleteStaging(server, groupId);
  await deleteAll(server.db, query);
}

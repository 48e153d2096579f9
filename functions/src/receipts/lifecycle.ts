import { DAY_MS } from '@/core/days/day';
import { transact } from '../db/transact';
import type { Scope, Server } from '../feature';
import { jobKind } from '../jobs/jobs';
import { getReceiptPath, requireMedia, type ReceiptRecord } from './record';

/** How long a file is kept in each status. A command can stay in an offline phone's outbox for weeks. */
const RETENTION_MS = { unattached: 30 * DAY_MS, restorable: DAY_MS, discarded: 0 };

/** Deletes the file of `key` with its record and its job, unless an expense refers to it. Idempotent. */
export async function deleteUnusedReceipt(server: Server, key: string): Promise<void> {
  const path = getReceiptPath(key);
  // The status is committed first, so that a concurrent command cannot attach a file that is being deleted.
  const record = await transact(server.db, async (work) => {
    const stored = await work.get<ReceiptRecord>(path);
    if (!stored || stored.status === 'attached') return undefined;
    work.set<ReceiptRecord>(path, { ...stored, status: 'discarded' });
    return stored;
  });
  if (!record) return;

  await requireMedia(server).delete(key);
  await server.db.commit([
    { path, data: null },
    { path: `jobs/${record.deletionJobId}`, data: null },
  ]);
}

export const deleteReceiptJob = jobKind<{ key: string }>('deleteReceipt', (server, { key }) =>
  deleteUnusedReceipt(server, key),
);

/** Writes `record` and replaces its deletion job with the one that its status requires. */
export function saveReceipt(scope: Pick<Scope, 'server' | 'work'>, record: ReceiptRecord): void {
  const { server, work } = scope;
  const { id, key, status } = record;
  if (record.deletionJobId !== null) work.delete(`jobs/${record.deletionJobId}`);
  const deletionJobId =
    status === 'attached'
      ? null
      : deleteReceiptJob.schedule(scope, `${id}_${status}`, { key }, server.now() + RETENTION_MS[status]);
  work.set<ReceiptRecord>(getReceiptPath(key), { ...record, deletionJobId });
}

import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@/core/days/day';
import { beginImport, type ImportManifest } from '@/core/imports/api';
import type { User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact, Work } from '../db/transact';
import { serve, type Scope } from '../feature';
import { chargePlan } from '../plans/usage';
import { deleteStaging, deleteStagingJob } from './cleanup';
import {
  buildRecordQuery,
  getRecordId,
  getRecordPath,
  loadChunks,
  type ImportRecord,
  type StagingImport,
} from './records';

const STAGING_LIFETIME_MS = HOUR_MS;
/** Longer than the function's timeout, so that no chunk is committed after the cleanup. */
const CLEANUP_DELAY_MS = 10 * 60_000;
export const MAX_OPEN_IMPORT_COUNT = 5;

/** Refuses early if a plan limit would be exceeded. The charges are discarded: publication checks again and commits them. */
async function checkPlan({ server, user }: Scope<User>, { expenseCount }: ImportManifest): Promise<void> {
  const dryRunScope = { server, user, work: new Work(server.db) };
  await chargePlan(dryRunScope, 'groups');
  if (expenseCount > 0) await chargePlan(dryRunScope, 'expenses', expenseCount);
}

async function checkOpenImportCount({ server, work, user }: Scope<User>, recordId: string): Promise<void> {
  // A query cannot be a precondition, so concurrent requests are serialised on the user's document.
  await work.guard(`users/${user.id}`);
  const records = await work.query(buildRecordQuery({ userId: user.id, status: 'staging' }));
  const openRecords = records.filter(
    (record) => record.id !== recordId && record.status === 'staging' && record.expiresAt > server.now(),
  );
  if (openRecords.length >= MAX_OPEN_IMPORT_COUNT) refuse('tooManyTries');
}

async function createStaging(scope: Scope<User>, importId: string, manifest: ImportManifest) {
  const { server, work, user } = scope;
  const id = getRecordId(user.id, importId);
  await checkPlan(scope, manifest);
  await checkOpenImportCount(scope, id);

  const groupId = randomBytes(16).toString('hex');
  const createdAt = server.now();
  const expiresAt = createdAt + STAGING_LIFETIME_MS;
  const record: StagingImport = {
    id,
    userId: user.id,
    groupId,
    status: 'staging',
    manifest,
    createdAt,
    expiresAt,
  };
  work.set(getRecordPath(user.id, importId), record);
  deleteStagingJob.schedule(scope, groupId, { groupId }, expiresAt + CLEANUP_DELAY_MS);
  return record;
}

/** Serialises `manifest` with sorted keys, because Firestore does not preserve their order. */
const serialiseManifest = (manifest: ImportManifest): string =>
  JSON.stringify(manifest, Object.keys({ ...manifest, ...manifest.fields }).sort());

const isResumable = (record: StagingImport, manifest: ImportManifest, now: number): boolean =>
  now < record.expiresAt && serialiseManifest(record.manifest) === serialiseManifest(manifest);

export const serveBeginImport = serve(beginImport, async (server, { userId }, { importId, manifest }) => {
  const { record, replacedGroupId } = await transact(server.db, async (work) => {
    const scope = { server, work, user: await loadUser(work, userId) };
    const existing = await work.get<ImportRecord>(getRecordPath(userId, importId));
    if (existing && (existing.status === 'published' || isResumable(existing, manifest, server.now()))) {
      return { record: existing };
    }
    return { record: await createStaging(scope, importId, manifest), replacedGroupId: existing?.groupId };
  });
  if (replacedGroupId) await deleteStaging(server, replacedGroupId);

  const chunks = record.status === 'staging' ? await loadChunks(new Work(server.db), record) : [];
  return { missingChunkIndexes: chunks.flatMap((chunk, index) => (chunk ? [] : index)) };
});

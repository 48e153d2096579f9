import { recount } from '@/core/balances/nets';
import { checkedFields } from '@/core/expenses/commands';
import { getChunkSize, getEntryCount, stageImportChunk, type ImportManifest } from '@/core/imports/api';
import { mapParticipantIds } from '@/core/imports/entries';
import { isExpenseEntry, type ImportEntry } from '@/core/imports/types';
import type { Draft } from '@/core/ledger/draft';
import type { Expense } from '@/core/model/expense';
import type { RowMeta } from '@/core/model/rows';
import type { Settlement } from '@/core/model/settlement';
import type { User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve, type Scope } from '../feature';
import { createGroupDraft } from './draft';
import {
  deriveId,
  getChunkPath,
  getRecordPath,
  requireUnexpired,
  type ChunkRecord,
  type ImportRecord,
  type StagingImport,
} from './records';

/** Checks the number and kinds of `entries`. The plan is charged from `manifest`, so they must agree exactly. */
function matchesManifest(manifest: ImportManifest, startIndex: number, entries: readonly ImportEntry[]) {
  const expectedCount = Math.min(getChunkSize(manifest), getEntryCount(manifest) - startIndex);
  const remainingExpenseCount = manifest.expenseCount - startIndex;
  return (
    entries.length === expectedCount &&
    entries.every((entry, offset) =>
      offset < remainingExpenseCount ? isExpenseEntry(entry) : !isExpenseEntry(entry),
    )
  );
}

/** Returns `entry` with participant ids in place of person indexes. Refuses an entry that breaks a ledger rule. */
function validateEntry(draft: Draft, entry: ImportEntry): ImportEntry {
  const fields = mapParticipantIds(entry, (personIndex) => {
    const isCanonical = String(Number(personIndex)) === personIndex;
    const person = isCanonical ? draft.group.people[Number(personIndex)] : undefined;
    return person?.id ?? refuse('personUnavailable');
  });
  if (isExpenseEntry(fields)) {
    return fields.receiptKey === null ? checkedFields(draft, fields) : refuse('invalid');
  }
  return fields.fromParticipantId === fields.toParticipantId ? refuse('invalid') : fields;
}

function writeChunk(scope: Scope<User>, record: StagingImport, chunkIndex: number, entries: ImportEntry[]) {
  const { work } = scope;
  const { groupId, manifest } = record;
  const startIndex = chunkIndex * getChunkSize(manifest);
  if (!matchesManifest(manifest, startIndex, entries)) refuse('invalid');

  const draft = createGroupDraft(scope, record);
  const validEntries = entries.map((entry) => validateEntry(draft, entry));
  validEntries.forEach((entry, offset) => {
    const entryIndex = startIndex + offset;
    const id = deriveId(groupId, 'entry', entryIndex);
    // Entries of one day are listed by `createdAt`, so consecutive values preserve the file's order.
    const createdAt = record.createdAt - getEntryCount(manifest) + entryIndex;
    const meta: RowMeta = {
      id,
      groupId,
      seq: chunkIndex + 1,
      createdBy: draft.me.id,
      createdAt,
      updatedAt: createdAt,
    };
    if (isExpenseEntry(entry))
      work.set<Expense>(`expenses/${id}`, { ...entry, ...meta, subscriptionId: null });
    else work.set<Settlement>(`settlements/${id}`, { ...entry, ...meta });
  });
  work.set<ChunkRecord>(getChunkPath(groupId, chunkIndex), {
    groupId,
    nets: recount(draft.group, validEntries),
  });
}

/** Rows go straight to their collections. The security rules deny reading them while their group does not exist. */
export const serveStageImportChunk = serve(stageImportChunk, (server, { userId }, input) =>
  transact(server.db, async (work) => {
    const { importId, chunkIndex, entriesVersion, entries } = input;
    const [user, storedRecord] = await Promise.all([
      loadUser(work, userId),
      work.get<ImportRecord>(getRecordPath(userId, importId)),
    ]);
    if (storedRecord?.status === 'published') return null;

    const record = requireUnexpired(storedRecord, server.now());
    if (entriesVersion !== record.manifest.entriesVersion) refuse('conflict');
    const stagedChunk = await work.get<ChunkRecord>(getChunkPath(record.groupId, chunkIndex));
    if (!stagedChunk) writeChunk({ server, work, user }, record, chunkIndex, entries);
    return null;
  }),
);

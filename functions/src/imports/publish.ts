import type { Nets } from '@/core/balances/nets';
import { sum } from '@/core/collections';
import { getEntryCount, publishImport } from '@/core/imports/api';
import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { netOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve, type Scope } from '../feature';
import { writeChange } from '../ledger/change';
import { chargePlan } from '../plans/usage';
import { createGroupDraft } from './draft';
import {
  getRecordPath,
  loadChunks,
  requireUnexpired,
  type ChunkRecord,
  type ImportRecord,
  type PublishedImport,
  type StagingImport,
} from './records';

function sumNets({ people }: Group, chunks: readonly ChunkRecord[]): Nets {
  const totals = people.map(({ id }) => [id, sum(chunks.map((chunk) => netOf(chunk, id)))] as const);
  return Object.fromEntries(totals.filter(([, net]) => net !== 0));
}

async function createGroup(scope: Scope<User>, record: StagingImport): Promise<void> {
  const { groupId, manifest } = record;
  const chunks = (await loadChunks(scope.work, record)).map((chunk) => chunk ?? refuse('invalid'));
  const draft = createGroupDraft(scope, record);
  draft.update({ inviteCode: draft.occasion.newInviteCode(), nets: sumNets(draft.group, chunks) });
  draft.log(groupId, { type: 'group.imported', entries: getEntryCount(manifest) });

  // `writeChange` enforces the group limit.
  await writeChange(scope, { ...draft.finish(), before: undefined });
  if (manifest.expenseCount > 0) await chargePlan(scope, 'expenses', manifest.expenseCount);
}

export const servePublishImport = serve(publishImport, (server, { userId }, { importId }) =>
  transact(server.db, async (work) => {
    const path = getRecordPath(userId, importId);
    const [user, storedRecord] = await Promise.all([loadUser(work, userId), work.get<ImportRecord>(path)]);
    if (storedRecord?.status === 'published') return { groupId: storedRecord.groupId };

    const record = requireUnexpired(storedRecord, server.now());
    const { id, groupId } = record;
    await createGroup({ server, work, user }, record);
    work.set<PublishedImport>(path, { id, userId, groupId, status: 'published' });
    return { groupId };
  }),
);

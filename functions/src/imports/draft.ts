import { blankGroup } from '@/core/groups/blank';
import { getChunkCount, getChunkSize } from '@/core/imports/api';
import { deduplicateNames } from '@/core/imports/text';
import { Draft } from '@/core/ledger/draft';
import { NO_ROWS } from '@/core/ledger/overlay';
import type { User } from '@/core/model/user';
import { addExternal, admitActor } from '@/core/people/membership';
import { refuse } from '@/core/refusal';
import type { Scope } from '../feature';
import { occasionOf } from '../ledger/change';
import { deriveId, type StagingImport } from './records';

/**
 * Returns a draft of the imported group with its people. Each chunk counts as one earlier change: its rows have the
 * `seq` `chunkIndex + 1`, so a device can resume an interrupted download at a chunk boundary.
 */
export function createGroupDraft(scope: Scope<User>, { groupId, manifest }: StagingImport): Draft {
  const { server, user } = scope;
  const { fields, timeZone, expenseCount, settlementCount } = manifest;
  const group = blankGroup({ ...fields, id: groupId, creatorId: user.id, timeZone }, server.now());
  const seq = getChunkCount(manifest);
  const heads = {
    ...group.heads,
    expenses: Math.ceil(expenseCount / getChunkSize(manifest)),
    settlements: settlementCount > 0 ? seq : 0,
  };

  const draft = new Draft({ ...group, seq, heads }, NO_ROWS, occasionOf(scope));
  admitActor(draft, deriveId(groupId, 'participant', 0));
  const [, ...externalNames] = deduplicateNames([user.displayName, ...manifest.externalNames]);
  if (externalNames.includes('')) refuse('invalid');
  externalNames.forEach((name, index) =>
    addExternal(draft, deriveId(groupId, 'participant', index + 1), name),
  );
  return draft;
}

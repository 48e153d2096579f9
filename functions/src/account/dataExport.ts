import type { Activity } from '@/core/model/activity';
import type { Group } from '@/core/model/group';
import { isLive, type RowKind, type Rows, type StoredRow } from '@/core/model/rows';
import { resolveRow } from '@/core/people/resolve';
import { participantOf } from '@/core/people/roster';
import {
  buildGroupExport,
  buildProfileExport,
  exportAccountData,
  exportGroupEntries,
  isInvolvedIn,
  type EntryPage,
  type PageRequest,
} from '@/core/privacy/dataExport';
import { refuse } from '@/core/refusal';
import { DOCUMENT_ID, type Filter } from '@/core/store/query';
import { Work } from '../db/transact';
import { serve } from '../feature';
import { listParticipants } from './participants';
import { loadUser } from './user';

const MAX_PAGE_SIZE = 500;
/** Keeps one page of every collection together below a callable's 10 MB response limit. */
const MAX_PAGE_BYTES = 1_500_000;

export const serveAccountExport = serve(exportAccountData, async (server, { userId }) => {
  const work = new Work(server.db);
  const user = await loadUser(work, userId);

  const participants = await listParticipants(work, userId);
  await work.load(participants.map(({ groupId }) => `groups/${groupId}`));
  const groups = participants.flatMap((participant) => {
    const group = work.peek<Group>(`groups/${participant.groupId}`);
    return group?.deletedAt === null ? buildGroupExport(group, participant) : [];
  });

  const parts = await Promise.all(server.features.map((feature) => feature.exportAccount?.(server, userId)));
  return { profile: buildProfileExport(user), featureData: Object.assign({}, ...parts), groups };
});

/** Reads the documents that match `filter` in id order after `cursor`, up to the page's size and byte limits. */
async function readPage<T extends { id: string }>(
  work: Work,
  collection: string,
  filter: Filter,
  cursor: string | null,
) {
  const documents = await work.query<T>({
    collection,
    where: [filter],
    orderBy: [[DOCUMENT_ID, 'asc']],
    after: cursor === null ? undefined : [cursor],
    limit: MAX_PAGE_SIZE + 1,
  });

  const entries: T[] = [];
  let byteCount = 0;
  for (const document of documents) {
    if (entries.length === MAX_PAGE_SIZE || byteCount >= MAX_PAGE_BYTES) {
      return { entries, nextCursor: entries.at(-1)?.id ?? null };
    }
    entries.push(document);
    byteCount += Buffer.byteLength(JSON.stringify(document));
  }
  return { entries, nextCursor: null };
}

async function readEntryPage(
  work: Work,
  group: Group,
  participantId: string,
  { collection, cursor }: PageRequest,
): Promise<EntryPage> {
  if (collection === 'activity') {
    return {
      collection,
      ...(await readPage<Activity>(work, collection, ['actorId', '==', participantId], cursor)),
    };
  }
  const page = await readPage<StoredRow>(work, collection, ['groupId', '==', group.id], cursor);
  const entries = page.entries
    .filter(isLive<Rows[RowKind]>)
    .map((row) => resolveRow(group, collection, row))
    .filter((row) => isInvolvedIn(collection, row, participantId));
  return { collection, entries, nextCursor: page.nextCursor };
}

export const serveEntryExport = serve(
  exportGroupEntries,
  async ({ db }, { userId }, { groupId, requests }) => {
    const work = new Work(db);
    await work.load([`users/${userId}`, `groups/${groupId}`]);
    await loadUser(work, userId);
    const group = work.peek<Group>(`groups/${groupId}`) ?? refuse('notMember');
    const participant = participantOf(group, userId) ?? refuse('notMember');
    return Promise.all(requests.map((request) => readEntryPage(work, group, participant.id, request)));
  },
);

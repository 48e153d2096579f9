import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { isCreator } from '@/core/groups/roles';
import { idSchema } from '@/core/model/fields';
import type { Group, Participant } from '@/core/model/group';
import { getParticipantIds, ROW_KINDS, type RowKind, type Rows } from '@/core/model/rows';
import type { User } from '@/core/model/user';
import { hasAccess, netOf } from '@/core/people/roster';

const TIMEOUT_MS = 60_000;

export const EXPORT_COLLECTIONS = [...ROW_KINDS, 'activity'] as const;
export type ExportCollection = (typeof EXPORT_COLLECTIONS)[number];

/** Omits the payout fields, which the payouts feature exports decrypted. */
export function buildProfileExport(user: User) {
  const { id, email, displayName, locale, theme, timeZone, notifications, plan, proUntil, createdAt } = user;
  return { id, email, displayName, locale, theme, timeZone, notifications, plan, proUntil, createdAt };
}

/** Includes the names of the other people only while `participant` has access to `group`. */
export function buildGroupExport(group: Group, participant: Participant) {
  const isMember = hasAccess(participant);
  const visiblePeople = isMember ? group.people.filter(({ mergedInto }) => !mergedInto) : [participant];
  return {
    id: group.id,
    name: group.name,
    icon: group.icon,
    currency: group.currency,
    participantId: participant.id,
    isMember,
    isCreator: isCreator(group, participant),
    netMinor: netOf(group, participant.id),
    people: visiblePeople.map(({ id, name }) => ({ id, name })),
  };
}
export type GroupExport = ReturnType<typeof buildGroupExport>;

const PARTY_SELECTORS: { [K in RowKind]: (row: Rows[K]) => string[] } = {
  expenses: getParticipantIds,
  settlements: getParticipantIds,
  subscriptions: (row) => [row.payerParticipantId, ...row.participantIds],
  suggestions: () => [],
};

/** Whether `participantId` created `row`, pays it, receives it or has a share in it. */
export const isInvolvedIn = <K extends RowKind>(kind: K, row: Rows[K], participantId: string): boolean =>
  row.createdBy === participantId || PARTY_SELECTORS[kind](row).includes(participantId);

export interface AccountExport {
  profile: ReturnType<typeof buildProfileExport>;
  /** The merged results of every feature's `exportAccount`. */
  featureData: Record<string, unknown>;
  groups: GroupExport[];
}

/** Returns everything but the groups' entries, which can exceed a callable's 10 MB response limit. */
export const exportAccountData = endpoint(
  'account.export',
  z.strictObject({}),
  TIMEOUT_MS,
).returning<AccountExport>();

const pageRequestSchema = z.strictObject({
  collection: z.enum(EXPORT_COLLECTIONS),
  /** A document id, or null for the first page. An activity id is longer than `idSchema` allows. */
  cursor: z
    .string()
    .regex(/^[A-Za-z0-9][\w-]{0,199}$/)
    .nullable(),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

export interface EntryPage {
  collection: ExportCollection;
  /** Can be empty although more pages follow. */
  entries: object[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** Returns, for each of `requests`, one page of the documents of `groupId` that involve the caller. */
export const exportGroupEntries = endpoint(
  'account.exportEntries',
  z.strictObject({ groupId: idSchema, requests: z.array(pageRequestSchema).max(EXPORT_COLLECTIONS.length) }),
  TIMEOUT_MS,
).returning<EntryPage[]>();

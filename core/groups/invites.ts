import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { idSchema } from '@/core/model/fields';
import type { Group, GroupFields } from '@/core/model/group';
import { activePeople, isExternal } from '@/core/people/roster';
import { foldText } from '@/core/text';
import { getCreatorName } from './roles';

export interface PreviewPerson {
  id: string;
  name: string;
  isExternal: boolean;
}

/** What the holder of an invite code can read before joining. It contains no amount and no account id. */
export interface InvitePreview extends GroupFields {
  groupId: string;
  creatorName: string;
  people: PreviewPerson[];
  /** Whether the caller already has access to the group. */
  isMember: boolean;
}

const codeInputSchema = z.strictObject({ code: z.string().max(40) });

export const previewInvite = endpoint('invite.preview', codeInputSchema).returning<InvitePreview>();

/** `claimedId` is the external person that the caller claims to be. */
const joinInputSchema = codeInputSchema.extend({ claimedId: idSchema.nullish() });

export type JoinInput = z.infer<typeof joinInputSchema>;

export const joinGroup = endpoint('invite.join', joinInputSchema).returning<{
  groupId: string;
  participantId: string;
}>();

/** Returns the preview of `group` for the account `userId`. */
export function buildInvitePreview(group: Group, userId: string): InvitePreview {
  return {
    groupId: group.id,
    name: group.name,
    icon: group.icon,
    currency: group.currency,
    creatorName: getCreatorName(group),
    people: activePeople(group).map((person) => ({
      id: person.id,
      name: person.name,
      isExternal: isExternal(person),
    })),
    isMember: group.memberIds.includes(userId),
  };
}

/** Returns the external person whose name equals `displayName` or, failing that, its first word. */
export function findExternalByName(
  people: readonly PreviewPerson[],
  displayName: string,
): PreviewPerson | undefined {
  const fullName = foldText(displayName);
  const [firstName] = fullName.split(' ');
  const externals = people.filter((person) => person.isExternal);
  return (
    externals.find(({ name }) => foldText(name) === fullName) ??
    externals.find(({ name }) => foldText(name) === firstName)
  );
}

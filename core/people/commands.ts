import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { idSchema, personNameSchema } from '@/core/model/fields';
import type { Participant } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import { addExternal, depart, isNameTaken, restore } from './membership';
import { isExternal, netOf } from './roster';

/** Returns participant `participantId`. Refuses unless the actor is the creator and the id is another, unmerged person. */
function requireManagedPerson(draft: Draft, participantId: string): Participant {
  draft.requireCreator();
  const person = draft.person(participantId);
  return person.id === participantId && person.id !== draft.me.id ? person : refuse('personUnavailable');
}

/** Deactivates `person`. If they have an account, renews the invite code, which they know even after leaving. */
function revokeAccess(draft: Draft, person: Participant): void {
  if (person.userId !== null) draft.update({ inviteCode: draft.occasion.newInviteCode() });
  if (person.active) depart(draft, person);
}

const personShape = { participantId: idSchema };

export const peopleCommands = [
  groupCommand('person.add', { ...personShape, name: personNameSchema }, (draft, { participantId, name }) => {
    draft.requireCreator();
    addExternal(draft, participantId, name);
    draft.log(participantId, { type: 'person.added', participantId });
  }),

  groupCommand(
    'person.rename',
    { ...personShape, name: personNameSchema },
    (draft, { participantId, name }) => {
      if (!isExternal(requireManagedPerson(draft, participantId))) refuse('notOwner');
      if (isNameTaken(draft.group, name, participantId)) refuse('nameTaken');
      draft.updatePerson(participantId, { name });
      draft.log(participantId, { type: 'person.renamed', participantId });
    },
  ),

  groupCommand('person.remove', personShape, (draft, { participantId }) => {
    const person = requireManagedPerson(draft, participantId);
    if (person.removed) refuse('conflict');
    revokeAccess(draft, person);
    // `revokeAccess` can bill a subscription cycle that is due, so the net is read after it.
    if (netOf(draft.finish().group, participantId) !== 0) refuse('balanceNotZero');
    draft.updatePerson(participantId, { removed: true });
    draft.log(participantId, { type: 'person.removed', participantId });
  }),

  groupCommand('person.deactivate', personShape, (draft, { participantId }) => {
    const person = requireManagedPerson(draft, participantId);
    if (!person.active) refuse('conflict');
    revokeAccess(draft, person);
    draft.log(participantId, { type: 'person.deactivated', participantId });
  }),

  groupCommand('person.reactivate', personShape, (draft, { participantId }) => {
    const person = requireManagedPerson(draft, participantId);
    if (person.former || person.hasLeft) refuse('personUnavailable');
    if (person.active) refuse('conflict');
    if (person.removed && isExternal(person) && isNameTaken(draft.group, person.name)) refuse('nameTaken');
    restore(draft, person);
    draft.log(participantId, { type: 'person.reactivated', participantId });
  }),

  groupCommand('person.leave', {}, (draft) => {
    const { me } = draft;
    depart(draft, me);
    draft.updatePerson(me.id, { hasLeft: true });
    draft.log(me.id, { type: 'person.left', participantId: me.id });
  }),
] as const;

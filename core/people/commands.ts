import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { idSchema, personNameSchema } from '@/core/model/fields';
import type { Participant } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import { addExternal, depart, isNameTaken, restore } from './membership';
import { hasAccess, isExternal, netOf } from './roster';

/** Someone whom the acting creator manages: anyone but themselves. */
function managed(draft: Draft, participantId: string): Participant {
  draft.requireCreator();
  const person = draft.person(participantId);
  return person.id === participantId && person.id !== draft.me.id ? person : refuse('personUnavailable');
}

function showOut(draft: Draft, person: Participant): void {
  if (hasAccess(person)) draft.update({ inviteCode: draft.occasion.newInviteCode() });
  if (person.active) depart(draft, person);
}

const who = { participantId: idSchema };

export const peopleCommands = [
  groupCommand('person.add', { ...who, name: personNameSchema }, (draft, { participantId, name }) => {
    draft.requireCreator();
    addExternal(draft, participantId, name);
    draft.log(participantId, { type: 'person.added', participantId });
  }),

  groupCommand('person.rename', { ...who, name: personNameSchema }, (draft, { participantId, name }) => {
    if (!isExternal(managed(draft, participantId))) refuse('notOwner');
    if (isNameTaken(draft.group, name, participantId)) refuse('nameTaken');
    draft.updatePerson(participantId, { name });
    draft.log(participantId, { type: 'person.renamed', participantId });
  }),

  groupCommand('person.remove', who, (draft, { participantId }) => {
    showOut(draft, managed(draft, participantId));
    // Going can bill a cycle that is due, so the balance is read afterwards.
    if (netOf(draft.finish().group, participantId) !== 0) refuse('balanceNotZero');
    draft.updatePerson(participantId, { removed: true });
    draft.log(participantId, { type: 'person.removed', participantId });
  }),

  groupCommand('person.deactivate', who, (draft, { participantId }) => {
    const person = managed(draft, participantId);
    if (!person.active) refuse('conflict');
    showOut(draft, person);
    draft.log(participantId, { type: 'person.deactivated', participantId });
  }),

  groupCommand('person.reactivate', who, (draft, { participantId }) => {
    const person = managed(draft, participantId);
    if (person.former) refuse('personUnavailable');
    if (person.active) refuse('conflict');
    restore(draft, person);
    draft.log(participantId, { type: 'person.reactivated', participantId });
  }),

  groupCommand('person.leave', {}, (draft) => {
    const { me } = draft;
    depart(draft, me);
    draft.log(me.id, { type: 'person.left', participantId: me.id });
  }),
] as const;

import type { Draft } from '@/core/ledger/draft';
import type { Participant } from '@/core/model/group';
import { depart } from '@/core/people/membership';
import { hasAccess } from '@/core/people/roster';

/** Ends the access of `participant` and removes its name, account and devices. Its rows and net are kept. */
export function anonymiseParticipant(draft: Draft, participant: Participant): void {
  const participantId = participant.id;
  if (hasAccess(participant)) {
    depart(draft, participant);
    draft.log(participantId, { type: 'person.left', participantId }, participantId);
  }
  draft.updatePerson(participantId, { userId: null, name: '', former: true, payoutVersion: 0 });
  draft.update({ applied: draft.group.applied.filter((mark) => mark.participantId !== participantId) });
}

import { isCreator } from '@/core/groups/roles';
import type { Queued } from '@/lib/session/dispatch';
import type { Engine } from '@/lib/session/engine';

type Dependencies = Pick<Engine, 'dispatch' | 'ledgers' | 'newId'>;

/** Asks the creator to merge the external person `targetId` into the user. The creator's own claim is accepted at once. */
export async function claimPerson(
  { dispatch, ledgers, newId }: Dependencies,
  groupId: string,
  targetId: string,
): Queued {
  const suggestionId = newId();
  const result = await dispatch({
    type: 'suggestion.send',
    groupId,
    suggestionId,
    proposal: { kind: 'claimPerson', targetId },
  });
  const ledger = ledgers.get(groupId);
  const canAccept = result.ok && ledger !== undefined && isCreator(ledger.group, ledger.me);
  return canAccept ? dispatch({ type: 'suggestion.accept', groupId, suggestionId }) : result;
}

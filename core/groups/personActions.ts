import type { Group, Participant } from '@/core/model/group';
import type { Subscription } from '@/core/model/subscription';
import type { Suggestion } from '@/core/model/suggestion';
import { hasAccess, isExternal } from '@/core/people/roster';
import { getClaims } from './claims';
import { isCreator } from './roles';

export type PersonAction = 'claim' | 'rename' | 'iban' | 'deactivate' | 'reactivate' | 'remove';
export type DepartureEffect = 'noSplits' | 'noAccess' | 'codeRenewed' | 'pauses';

interface ActionContext {
  group: Group;
  me: Participant;
  suggestions: readonly Suggestion[];
}

/** Returns the actions that the role of `me` allows on `person`, in menu order. */
export function getPersonActions(
  { group, me, suggestions }: ActionContext,
  person: Participant,
): PersonAction[] {
  const actions: PersonAction[] = [];
  const hasOpenClaim = getClaims(suggestions).some(
    ({ status, createdBy, proposal }) =>
      status === 'open' && createdBy === me.id && proposal.targetId === person.id,
  );
  if (isExternal(person) && !hasOpenClaim) actions.push('claim');
  if (!isCreator(group, me) || person.id === me.id) return actions;

  if (isExternal(person)) actions.push('rename', 'iban');
  if (person.active) actions.push('deactivate');
  else if (!person.former && !person.hasLeft) actions.push('reactivate');
  return [...actions, 'remove'];
}

/** Returns what deactivating or removing `person` changes. */
export function getDepartureEffects(
  person: Participant,
  subscriptions: readonly Subscription[],
): DepartureEffect[] {
  const effects: DepartureEffect[] = [];
  if (person.active) effects.push('noSplits');
  if (person.userId !== null) effects.push(hasAccess(person) ? 'noAccess' : 'codeRenewed');
  const hasActiveSubscription = subscriptions.some(
    ({ active, createdBy, payerParticipantId }) =>
      active && [createdBy, payerParticipantId].includes(person.id),
  );
  if (hasActiveSubscription) effects.push('pauses');
  return effects;
}

import { checkedFields, deleteExpense, editExpense } from '@/core/expenses/commands';
import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import type { SuggestionEvent } from '@/core/model/activity';
import { idSchema } from '@/core/model/fields';
import { proposalSchema, type Proposal, type Suggestion } from '@/core/model/suggestion';
import { mergeExternal } from '@/core/people/membership';
import { refuse } from '@/core/refusal';
import { billSubscription } from '@/core/subscriptions/billing';
import { removeSubscriptionParticipant } from '@/core/subscriptions/departure';
import { deleteSettlement } from '@/core/settlements/commands';
import { dropSuggestionsOf, listSuggestions } from './cleanup';
import {
  findProposalTarget,
  getTargetOwner,
  hasTargetChanged,
  isProposalOutdated,
  summarizeTarget,
  type ProposalTarget,
} from './target';

function findTarget(draft: Draft, proposal: Proposal): ProposalTarget | undefined {
  return findProposalTarget(draft.group, { row: (kind, id) => draft.stored(kind, id) }, proposal);
}

function getTarget(draft: Draft, proposal: Proposal): ProposalTarget {
  const target = findTarget(draft, proposal);
  return target ?? refuse(proposal.kind === 'claimPerson' ? 'personUnavailable' : 'notFound');
}

function logSuggestionEvent(draft: Draft, type: SuggestionEvent['type'], suggestion: Suggestion): void {
  const { proposal, createdBy: senderId } = suggestion;
  const target = getTarget(draft, proposal);
  const owner = getTargetOwner(draft.group, target) ?? refuse('notFound');
  draft.log(proposal.targetId, {
    type,
    proposal,
    senderId,
    ownerId: owner.id,
    target: summarizeTarget(target),
  });
}

/** Validates `proposal` against the current target and returns it in its stored form. */
function validateProposal(draft: Draft, proposal: Proposal): Proposal {
  const target = getTarget(draft, proposal);
  if (hasTargetChanged(proposal, target)) refuse('conflict');
  if (target.kind === 'subscriptions' && !target.row.participantIds.includes(draft.me.id)) refuse('invalid');
  if (proposal.kind !== 'editExpense') return proposal;

  // A photo belongs to its uploader, so a proposal neither replaces nor removes it and stores no key.
  const expense = draft.live('expenses', proposal.targetId);
  const { fields } = proposal;
  if (fields.receiptKey !== null && fields.receiptKey !== expense.receiptKey) refuse('invalid');
  checkedFields(draft, fields, expense);
  return { ...proposal, fields: { ...fields, receiptKey: null } };
}

/** Returns the suggestion `suggestionId`, refusing unless the actor owns its target. */
function getReceivedSuggestion(draft: Draft, suggestionId: string): Suggestion {
  const suggestion = draft.live('suggestions', suggestionId);
  const owner = getTargetOwner(draft.group, getTarget(draft, suggestion.proposal));
  return owner?.id === draft.me.id ? suggestion : refuse('notOwner');
}

function applyClaim(draft: Draft, externalId: string, memberId: string): void {
  // The merge turns two shares into one, so cycles that are already due are billed first.
  for (const { id, participantIds } of draft.list('subscriptions')) {
    if (participantIds.includes(externalId) && participantIds.includes(memberId)) billSubscription(draft, id);
  }
  dropSuggestionsOf(draft, externalId);
  mergeExternal(draft, draft.person(externalId), draft.person(memberId));
}

function applyProposal(draft: Draft, { proposal, createdBy: senderId }: Suggestion): void {
  const { targetId } = proposal;
  switch (proposal.kind) {
    case 'editExpense': {
      const expense = draft.live('expenses', targetId);
      return editExpense(draft, expense, { ...proposal.fields, receiptKey: expense.receiptKey });
    }
    case 'removeExpense':
      return deleteExpense(draft, draft.live('expenses', targetId));
    case 'removeSettlement':
      return deleteSettlement(draft, draft.live('settlements', targetId));
    case 'leaveSubscription':
      return removeSubscriptionParticipant(draft, targetId, senderId);
    case 'claimPerson':
      return applyClaim(draft, targetId, senderId);
  }
}

/** Returns the actor's suggestions, open or declined, about `targetId`. */
function listSentSuggestions(draft: Draft, targetId: string): Suggestion[] {
  return listSuggestions(draft).filter(
    ({ createdBy, proposal }) => createdBy === draft.me.id && proposal.targetId === targetId,
  );
}

function sendSuggestion(draft: Draft, suggestionId: string, input: Proposal): void {
  const proposal = validateProposal(draft, input);
  for (const previous of listSentSuggestions(draft, proposal.targetId)) draft.remove('suggestions', previous);
  draft.create('suggestions', suggestionId, { proposal, status: 'open' });
  logSuggestionEvent(draft, 'suggestion.sent', draft.live('suggestions', suggestionId));
}

/** Sends the actor's claim of `targetId`, unless it was already sent or `targetId` is no longer an external person. */
export function ensureClaim(draft: Draft, suggestionId: string, targetId: string): void {
  const proposal: Proposal = { kind: 'claimPerson', targetId };
  if (findTarget(draft, proposal) && listSentSuggestions(draft, targetId).length === 0)
    sendSuggestion(draft, suggestionId, proposal);
}

const suggestionShape = { suggestionId: idSchema };

/**
 * A stored proposal is immutable and its id is never reused: a revision is a new suggestion that replaces the
 * previous one. `suggestion.accept` therefore applies exactly the proposal that the owner was shown.
 */
export const suggestionCommands = [
  groupCommand('suggestion.send', { ...suggestionShape, proposal: proposalSchema }, (draft, command) =>
    sendSuggestion(draft, command.suggestionId, command.proposal),
  ),

  groupCommand('suggestion.accept', suggestionShape, (draft, { suggestionId }) => {
    const suggestion = getReceivedSuggestion(draft, suggestionId);
    if (isProposalOutdated(suggestion.proposal, getTarget(draft, suggestion.proposal))) refuse('conflict');
    logSuggestionEvent(draft, 'suggestion.accepted', suggestion);
    draft.remove('suggestions', suggestion);
    applyProposal(draft, suggestion);
  }),

  groupCommand('suggestion.decline', suggestionShape, (draft, { suggestionId }) => {
    const suggestion = getReceivedSuggestion(draft, suggestionId);
    if (suggestion.status === 'declined') return;
    draft.replace('suggestions', { ...suggestion, status: 'declined' });
    logSuggestionEvent(draft, 'suggestion.declined', suggestion);
  }),

  groupCommand('suggestion.withdraw', suggestionShape, (draft, { suggestionId }) => {
    const suggestion = draft.owned('suggestions', suggestionId);
    logSuggestionEvent(draft, 'suggestion.withdrawn', suggestion);
    draft.remove('suggestions', suggestion);
  }),
] as const;

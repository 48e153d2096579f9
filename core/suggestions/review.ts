import type { EntryChange } from '@/core/expenses/reopenedBalances';
import type { RowSource } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import type { Suggestion } from '@/core/model/suggestion';
import { findProposalTarget, getTargetOwner, isProposalOutdated, type ProposalTarget } from './target';

/** A suggestion together with the current state of its target. */
export interface SuggestionReview {
  suggestion: Suggestion;
  target: ProposalTarget;
  /** The participant who accepts or declines it. */
  ownerId: string;
  isOutdated: boolean;
}

interface GroupState {
  group: Group;
  source: RowSource;
  suggestions: readonly Suggestion[];
}

/** Returns a review for each suggestion whose target is in `source`. */
export function listReviews({ group, source, suggestions }: GroupState): SuggestionReview[] {
  return suggestions.flatMap((suggestion) => {
    const target = findProposalTarget(group, source, suggestion.proposal);
    const owner = target && getTargetOwner(group, target);
    if (!target || !owner) return [];
    return {
      suggestion,
      target,
      ownerId: owner.id,
      isOutdated: isProposalOutdated(suggestion.proposal, target),
    };
  });
}

/** Returns the expense or settlement change that accepting would apply. It is empty if there is none. */
export function getProposedChange({
  suggestion: { proposal },
  target,
  isOutdated,
}: SuggestionReview): EntryChange {
  if (isOutdated || (target.kind !== 'expenses' && target.kind !== 'settlements')) return {};
  return { before: target.row, after: proposal.kind === 'editExpense' ? proposal.fields : undefined };
}

/** Whether `participantId` has yet to accept or decline the suggestion. */
export const isAwaitingAnswer = (review: SuggestionReview, participantId: string): boolean =>
  review.ownerId === participantId && review.suggestion.status === 'open';

/** Returns the suggestion that `me` sent for `targetId`, or undefined if there is none. */
export const findOwnSuggestion = (
  { suggestions, me }: { suggestions: readonly Suggestion[]; me: { id: string } },
  targetId: string,
): Suggestion | undefined =>
  suggestions.find(({ createdBy, proposal }) => createdBy === me.id && proposal.targetId === targetId);

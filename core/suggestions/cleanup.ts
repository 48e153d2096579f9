import type { Draft } from '@/core/ledger/draft';

/** Deletes the suggestions about a row or person that is going, and those that such a person sent. */
export function dropSuggestionsOf(draft: Draft, id: string): void {
  for (const status of ['open', 'declined'] as const) {
    for (const suggestion of draft.list('suggestions', { status })) {
      if (suggestion.proposal.targetId === id || suggestion.createdBy === id)
        draft.remove('suggestions', suggestion);
    }
  }
}

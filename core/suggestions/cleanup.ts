import type { Draft } from '@/core/ledger/draft';
import type { Suggestion } from '@/core/model/suggestion';

/** Returns the group's suggestions. Filtering by `status` keeps the server from reading tombstones. */
export function listSuggestions(draft: Draft): Suggestion[] {
  return [
    ...draft.list('suggestions', { status: 'open' }),
    ...draft.list('suggestions', { status: 'declined' }),
  ];
}

/** Deletes the suggestions whose target or sender is `id`, a row id or a participant id. */
export function dropSuggestionsOf(draft: Draft, id: string): void {
  for (const suggestion of listSuggestions(draft)) {
    if (suggestion.proposal.targetId === id || suggestion.createdBy === id)
      draft.remove('suggestions', suggestion);
  }
}

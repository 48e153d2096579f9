import type { Suggestion } from '@/core/model/suggestion';

/** Returns the suggestions, open or declined, in which a member claims to be an external person. */
export const getClaims = (suggestions: readonly Suggestion[]): Suggestion[] =>
  suggestions.filter(({ proposal }) => proposal.kind === 'claimPerson');

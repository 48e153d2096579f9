import { listReviews } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';
import { SuggestionList } from './SuggestionList';

/** The suggestions for `targetId`: an expense, a settlement, a subscription or an external person. */
export function Suggestions({ ledger, targetId }: { ledger: Ledger; targetId: string }) {
  const items = listReviews(ledger)
    .filter(({ suggestion }) => suggestion.proposal.targetId === targetId)
    .map((review) => ({ ledger, review }));
  return items.length > 0 ? <SuggestionList items={items} /> : null;
}

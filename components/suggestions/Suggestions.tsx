import { View } from 'react-native';
import { listReviews } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';
import { SuggestionCard } from './SuggestionCard';

/** The suggestions for `targetId`: an expense, a settlement, a subscription or an external person. */
export function Suggestions({ ledger, targetId }: { ledger: Ledger; targetId: string }) {
  const reviews = listReviews(ledger).filter(({ suggestion }) => suggestion.proposal.targetId === targetId);
  if (reviews.length === 0) return null;
  return (
    <View className="gap-3">
      {reviews.map((review) => (
        <SuggestionCard key={review.suggestion.id} ledger={ledger} review={review} />
      ))}
    </View>
  );
}

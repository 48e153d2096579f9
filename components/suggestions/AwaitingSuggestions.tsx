import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { isAwaitingAnswer, listReviews } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';
import { SuggestionCard } from './SuggestionCard';

/** The suggestions in `ledgers` that the signed-in member has yet to accept or decline. */
export function AwaitingSuggestions({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const cards = ledgers.flatMap((ledger) =>
    listReviews(ledger)
      .filter((review) => isAwaitingAnswer(review, ledger.me.id))
      .map((review) => (
        <SuggestionCard key={review.suggestion.id} ledger={ledger} review={review} showContext />
      )),
  );
  if (cards.length === 0) return null;
  return (
    <Section title={t('suggestions.waitingForYou')}>
      <View className="gap-3 pb-3">{cards}</View>
    </Section>
  );
}

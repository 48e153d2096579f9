import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { isAwaitingAnswer, listReviews } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';
import { SuggestionList } from './SuggestionList';

/** The suggestions in `ledgers` that the signed-in member has yet to accept or decline. */
export function AwaitingSuggestions({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const items = ledgers.flatMap((ledger) =>
    listReviews(ledger)
      .filter((review) => isAwaitingAnswer(review, ledger.me.id))
      .map((review) => ({ ledger, review })),
  );
  if (items.length === 0) return null;
  return (
    <View className="pb-3">
      <Section title={t('suggestions.waitingForYou')}>
        <SuggestionList items={items} showContext />
      </Section>
    </View>
  );
}

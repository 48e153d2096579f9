import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { SuggestionReview } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';
import { SuggestionCard } from './SuggestionCard';

const INPUT_DELAY_MS = 600;

/** Returns true for `INPUT_DELAY_MS` after each change of `value`. */
function useHasRecentChange(value: string): boolean {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== debouncedValue;
}

interface Props {
  items: readonly { ledger: Ledger; review: SuggestionReview }[];
  showContext?: boolean;
}

/**
 * A column of suggestions. Their buttons are briefly disabled after the list changes, so that a double tap or a
 * revision arriving just before a tap cannot answer a suggestion that was not read.
 */
export function SuggestionList({ items, showContext }: Props) {
  const listKey = items.map(({ review: { suggestion } }) => `${suggestion.id}:${suggestion.status}`).join();
  const isDisabled = useHasRecentChange(listKey);
  return (
    <View className="gap-3">
      {items.map((item) => (
        <SuggestionCard
          key={item.review.suggestion.id}
          {...item}
          showContext={showContext}
          isDisabled={isDisabled}
        />
      ))}
    </View>
  );
}

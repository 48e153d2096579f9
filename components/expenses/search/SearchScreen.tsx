import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { sum } from '@/core/collections';
import { buildSearchIndex, NO_FILTERS, searchEntries } from '@/core/expenses/search';
import { getSpentMinor } from '@/core/expenses/timeline';
import { LIMITS } from '@/core/limits';
import type { Ledger } from '@/lib/sync/ledger';
import { EntryList } from '../EntryList';
import { useEntries } from '../useEntries';
import { FilterChips } from './FilterChips';

export function SearchScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const deferredQuery = useDeferredValue(query);
  const { people, currency } = ledger.group;

  const entries = useEntries(ledger);
  const index = useMemo(() => buildSearchIndex(entries, currency), [entries, currency]);
  const results = useMemo(
    () => searchEntries(index, { people, currency }, deferredQuery, filters),
    [index, people, currency, deferredQuery, filters],
  );
  const spentMinor = useMemo(() => sum(results.map(getSpentMinor)), [results]);

  function clearSearch() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <Hero title={t('common.search')}>
        <View className="gap-1.5">
          <SearchField
            onHero
            autoFocus
            label={t('expenses.search.placeholder')}
            value={query}
            maxLength={LIMITS.title}
            onChangeText={setQuery}
          />
          <FilterChips
            ledger={ledger}
            filters={filters}
            onChange={(patch) => setFilters({ ...filters, ...patch })}
          />
          <View testID="search-summary" className="flex-row justify-between gap-3">
            <Text aria-live="polite" variant="caption" ink="hero-muted">
              {ledger.complete
                ? t('expenses.search.results', { count: results.length })
                : t('common.loading')}
            </Text>
            {ledger.complete && spentMinor !== 0 && (
              <Text variant="label" ink="white" numeric className="shrink text-right">
                {t('expenses.search.total', { amount: format.money(spentMinor, currency) })}
              </Text>
            )}
          </View>
        </View>
      </Hero>
      <EntryList
        ledger={ledger}
        entries={results}
        scrollResetKey={JSON.stringify([deferredQuery, filters])}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('expenses.search.empty.title')}
            hint={t('expenses.search.empty.hint')}
          >
            {entries.length > 0 && (
              <Button variant="tinted" label={t('expenses.search.clearFilters')} onPress={clearSearch} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

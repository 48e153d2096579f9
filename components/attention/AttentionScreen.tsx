import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { goBack } from '@/components/ui/navigation';
import { Screen, useScrollProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isParked } from '@/lib/attention/remedies';
import { useOutbox } from '@/lib/session/hooks';
import { ParkedItemCard } from './ParkedItemCard';

export function AttentionScreen() {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const parkedItems = useOutbox().filter(isParked);
  return (
    <Screen>
      <Hero title={t('attention.title')}>
        {parkedItems.length > 0 && (
          <Text variant="caption" ink="hero-muted">
            {t('attention.intro')}
          </Text>
        )}
      </Hero>
      <List
        {...scrollProps}
        data={parkedItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ParkedItemCard item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('attention.empty.title')}
            hint={t('attention.empty.hint')}
          >
            <Button label={t('common.done')} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

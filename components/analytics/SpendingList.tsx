import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PagedCard } from '@/components/ui/PagedCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { sumSpending, type SpendingItem } from '@/core/analytics/spending';
import { SpendingRow } from './SpendingRow';
import { isScopeComplete, type LedgerScope } from './useScope';
import { useTotalFormatter } from './useTotalFormatter';

interface Props {
  title: string;
  scope: LedgerScope;
  items: readonly SpendingItem[];
  testID: string;
  /** Set if `items` are the result of a filter. */
  onClear?(): void;
}

export function SpendingList({ title, scope, items, testID, onClear }: Props) {
  const { t } = useTranslation();
  const isComplete = isScopeComplete(scope);
  const formatTotal = useTotalFormatter(scope.currency, isComplete);
  return (
    <View testID={testID}>
      <Section
        title={`${title} · ${formatTotal(sumSpending(items))}`}
        aside={onClear && t('analytics.list.clearFilter')}
        onPress={onClear}
      >
        {items.length > 0 ? (
          <PagedCard
            items={items}
            renderItem={(item) => <SpendingRow key={item.expense.id} scope={scope} item={item} />}
          />
        ) : (
          <Card className="p-4">
            <Text variant="caption" ink="muted" className="text-center">
              {t(isComplete ? 'analytics.days.empty' : 'common.loading')}
            </Text>
          </Card>
        )}
      </Section>
    </View>
  );
}

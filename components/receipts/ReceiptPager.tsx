import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { ExpenseWithReceipt } from '@/core/receipts/grid';
import { describeReceipt } from './describeReceipt';
import { ReceiptViewer } from './ReceiptViewer';

interface Props {
  expenses: readonly ExpenseWithReceipt[];
  currency: string;
  selectedId: string;
  /** Called with null to close the viewer. */
  onSelect(expenseId: string | null): void;
}

/** The viewer for one of `expenses`, with paging through the others. */
export function ReceiptPager({ expenses, currency, selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const index = expenses.findIndex(({ id }) => id === selectedId);
  const expense = expenses[index];
  if (!expense) return null;
  const expensePath = `/groups/${expense.groupId}/expenses/${expense.id}`;

  function selectNeighbour(step: number) {
    const neighbour = expenses[index + step];
    if (neighbour) onSelect(neighbour.id);
  }

  function openExpense() {
    onSelect(null);
    router.push(expensePath);
  }

  const footer = (
    <View className="gap-2 px-5">
      <Text variant="small" ink="hero-muted" numeric className="text-center">
        {t('receipts.viewer.position', { position: index + 1, total: expenses.length })}
      </Text>
      <View className="flex-row items-center justify-between gap-2.5">
        <IconButton
          icon="chevron-back"
          label={t('receipts.viewer.previous')}
          disabled={index === 0}
          onPress={() => selectNeighbour(-1)}
        />
        <Button
          small
          pill
          variant="hero"
          className="flex-1"
          label={t('receipts.viewer.openExpense')}
          onPress={openExpense}
        />
        <IconButton
          icon="chevron-forward"
          label={t('receipts.viewer.next')}
          disabled={index === expenses.length - 1}
          onPress={() => selectNeighbour(1)}
        />
      </View>
    </View>
  );

  return (
    <ReceiptViewer
      receipt={describeReceipt(expense, currency, format)}
      footer={footer}
      onPage={selectNeighbour}
      onClose={() => onSelect(null)}
    />
  );
}

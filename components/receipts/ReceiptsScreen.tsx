import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FloatingButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Body, Screen, useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { buildGridRows, GRID_COLUMN_COUNT, hasReceipt, type GridRow } from '@/core/receipts/grid';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { ReceiptPager } from './ReceiptPager';
import { ReceiptTile } from './ReceiptTile';
import { useReceiptGate } from './useReceiptGate';

const COLUMN_INDEXES = Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => index);

/** A group's receipts as a grid, newest month first. */
export function ReceiptsScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAvailable } = useSession().receipts;
  const checkGate = useReceiptGate();
  const scrollProps = useScrollProps({ floatingButton: true });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { group, pendingIds, complete } = ledger;
  const expenses = useMemo(() => ledger.expenses.filter(hasReceipt), [ledger.expenses]);
  const rows = useMemo(() => buildGridRows(expenses), [expenses]);
  const isEmpty = complete && rows.length === 0;

  const captureButton = {
    icon: 'camera-outline',
    label: t('receipts.grid.startExpense'),
    onPress: () => checkGate() && router.push(`/groups/${group.id}/receipts/capture`),
  } as const;

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.type === 'month') {
      return (
        <Section
          title={format.month(row.month)}
          aside={t('receipts.grid.count', { count: row.receiptCount })}
        />
      );
    }
    return (
      <View className="flex-row gap-2 pb-2">
        {COLUMN_INDEXES.map((index) => row.expenses[index]).map((expense, index) => (
          <View key={index} className="flex-1">
            {expense && (
              <ReceiptTile
                expense={expense}
                currency={group.currency}
                isPending={pendingIds.has(expense.id)}
                onPress={setSelectedId}
              />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen>
      <Hero title={t('receipts.grid.title')}>
        <Text variant="caption" ink="hero-muted" numberOfLines={2}>
          {expenses.length > 0
            ? `${group.name} · ${t('receipts.grid.count', { count: expenses.length })}`
            : group.name}
        </Text>
      </Hero>
      {isEmpty ? (
        <Body>
          <EmptyState
            icon="receipt-outline"
            title={t('receipts.grid.emptyTitle')}
            hint={t(isAvailable ? 'receipts.grid.emptyHint' : 'receipts.unavailable')}
          >
            {isAvailable && <Button {...captureButton} />}
          </EmptyState>
        </Body>
      ) : (
        <List
          testID="receipt-grid"
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          ListFooterComponent={complete ? null : SkeletonTiles}
          {...scrollProps}
        />
      )}
      {!isEmpty && isAvailable && <FloatingButton {...captureButton} />}
      {!!selectedId && (
        <ReceiptPager
          expenses={expenses}
          currency={group.currency}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      )}
    </Screen>
  );
}

function SkeletonTiles() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-row gap-2">
      {COLUMN_INDEXES.map((index) => (
        <View key={index} className="h-44 flex-1 rounded-button border border-line bg-card" />
      ))}
    </View>
  );
}

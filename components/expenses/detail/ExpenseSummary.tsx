import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';
import { ExpenseTile } from '../ExpenseTile';

const MAX_DISPLAY_AMOUNT_LENGTH = 10;

/** The header's content: title, amount, category, date and status. */
export function ExpenseSummary({ ledger, expense }: { ledger: Ledger; expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amountText = format.money(expense.amountMinor, ledger.group.currency);
  const amountVariant = amountText.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'title' : 'display';
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3.5">
        <ExpenseTile expense={expense} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading" ink="white">
            {expense.title}
          </Text>
          <Text variant={amountVariant} ink="white" numeric adjustsFontSizeToFit numberOfLines={1}>
            {amountText}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption" ink="hero-muted">
          {`${t(`common.category.${expense.category}`)} · ${format.day(expense.date, 'long')}`}
        </Text>
        {ledger.pendingIds.has(expense.id) && <PendingPill />}
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';
import { ExpenseTile } from '../ExpenseTile';

/** The header's content: title, amount, category, date and status. */
export function ExpenseSummary({ ledger, expense }: { ledger: Ledger; expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3.5">
        <ExpenseTile expense={expense} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading" ink="white">
            {expense.title}
          </Text>
          <FittedAmount amount={format.money(expense.amountMinor, ledger.group.currency)} ink="white" />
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

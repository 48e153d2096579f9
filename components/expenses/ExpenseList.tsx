import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Ledger } from '@/lib/sync/ledger';
import { EntryList } from './EntryList';
import { useEntries } from './useEntries';
import { useOpenExpenseForm } from './useOpenExpenseForm';

/** The body of a group's Expenses tab. */
export function ExpenseList({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const entries = useEntries(ledger);
  const openExpenseForm = useOpenExpenseForm(ledger.group.id);
  return (
    <View className="flex-1">
      <EntryList
        hasFloatingButton
        ledger={ledger}
        entries={entries}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('expenses.empty.title')}
            hint={t('expenses.empty.hint')}
          />
        }
      />
      <FloatingButton label={t('expenses.add')} onPress={openExpenseForm} />
    </View>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryHistory } from '@/components/activity/EntryHistory';
import { Missing } from '@/components/common/Missing';
import { ReceiptCard } from '@/components/receipts/ReceiptCard';
import { Suggestions } from '@/components/suggestions/Suggestions';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';
import { DeleteExpenseSheet } from '../DeleteExpenseSheet';
import { useExpenseOwner } from '../useExpenseOwner';
import { useOpenExpenseForm } from '../useOpenExpenseForm';
import { useRouteExpense } from '../useRouteExpense';
import { Authorship, ExpenseFacts } from './ExpenseFacts';
import { ExpenseSummary } from './ExpenseSummary';
import { RemovalRequestSheet } from './RemovalRequestSheet';
import { SplitBreakdown } from './SplitBreakdown';

export function ExpenseScreen({ ledger }: { ledger: Ledger }) {
  const { current, lastKnown } = useRouteExpense(ledger);
  if (!lastKnown) return <Missing loading={!ledger.complete} />;
  return <ExpenseDetail ledger={ledger} expense={lastKnown} isDeleted={!current} />;
}

function ExpenseDetail({ isDeleted, ...props }: { ledger: Ledger; expense: Expense; isDeleted: boolean }) {
  const { ledger, expense } = props;
  const { t } = useTranslation();
  const owner = useExpenseOwner(ledger, expense);
  const openExpenseForm = useOpenExpenseForm(expense.groupId);
  const [deleteStep, setDeleteStep] = useState<'idle' | 'confirming' | 'done'>('idle');
  // After the reader's own delete, the content stays for the back transition.
  if (isDeleted && deleteStep === 'idle') return <Missing />;

  const closeSheet = () => setDeleteStep('idle');

  function handleDeleted() {
    setDeleteStep('done');
    goBack();
  }

  return (
    <Screen>
      <Hero
        title={t(expense.refund ? 'expenses.detail.refund' : 'expenses.detail.expense')}
        actions={
          <>
            <IconButton
              icon="copy-outline"
              label={t('expenses.detail.duplicate')}
              onPress={() => openExpenseForm({ copy: expense.id })}
            />
            <IconButton
              icon="trash-outline"
              label={t(owner.isMe ? 'common.delete' : 'expenses.detail.askToRemove')}
              onPress={() => setDeleteStep('confirming')}
            />
          </>
        }
      >
        <ExpenseSummary {...props} />
      </Hero>
      <Body>
        <Suggestions ledger={ledger} targetId={expense.id} />
        <ExpenseFacts {...props} />
        <SplitBreakdown {...props} />
        <ReceiptCard {...props} />
        <EntryHistory ledger={ledger} subjectId={expense.id} />
        <Authorship {...props} />
      </Body>
      <Footer>
        <Button
          icon={owner.isMe ? 'create-outline' : 'chatbubble-ellipses-outline'}
          label={t(owner.isMe ? 'common.edit' : 'expenses.detail.suggestChange')}
          onPress={() => router.push(`/groups/${expense.groupId}/expenses/${expense.id}/edit`)}
        />
      </Footer>
      {deleteStep === 'confirming' &&
        (owner.isMe ? (
          <DeleteExpenseSheet {...props} onClose={closeSheet} onDeleted={handleDeleted} />
        ) : (
          <RemovalRequestSheet {...props} ownerName={owner.name} onClose={closeSheet} />
        ))}
    </Screen>
  );
}

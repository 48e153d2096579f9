import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingPill } from '@/components/common/PendingPill';
import { openExpense } from '@/components/common/routes';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { PagedCard } from '@/components/ui/PagedCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import { compare, sum } from '@/core/collections';
import type { Expense } from '@/core/model/expense';
import { shareOf } from '@/core/split/shares';
import type { Ledger } from '@/lib/sync/ledger';
import type { SubscriptionProps } from '../createSubscriptionRoute';
import { describeShare } from '../labels';

/** Lists the billed and skipped cycles, newest first. A billed cycle opens its expense. */
export function BillingHistory({ ledger, subscription: { id, skippedDays } }: SubscriptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const expenses = useMemo(
    () => ledger.expenses.filter(({ subscriptionId }) => subscriptionId === id),
    [ledger.expenses, id],
  );
  const cycles = [
    ...expenses.map((expense) => ({ day: expense.date, expense })),
    ...skippedDays.map((day) => ({ day, expense: null })),
  ].sort((a, b) => compare(b.day, a.day));
  const title = t('subscriptions.detail.history');

  if (cycles.length === 0) {
    return (
      <Section title={title}>
        {ledger.complete ? (
          <Card>
            <Row
              leading={<IconTile name="receipt-outline" tone="muted" />}
              title={t('subscriptions.detail.noHistory')}
              subtitle={t('subscriptions.detail.noHistoryHint')}
            />
          </Card>
        ) : (
          <SkeletonRows count={2} />
        )}
      </Section>
    );
  }

  const totalMinor = sum(expenses.map(({ amountMinor }) => amountMinor));
  return (
    <Section title={title} aside={format.money(totalMinor, ledger.group.currency)}>
      <PagedCard
        items={cycles}
        renderItem={({ day, expense }) =>
          expense ? (
            <BilledCycleRow key={expense.id} ledger={ledger} expense={expense} />
          ) : (
            <Row
              key={day}
              leading={<IconTile name="play-skip-forward-outline" tone="muted" size={32} />}
              title={format.day(day, 'medium')}
              titleInk="muted"
              status={t('subscriptions.detail.skipped')}
            />
          )
        }
      />
    </Section>
  );
}

function BilledCycleRow({ ledger, expense }: { ledger: Ledger; expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = ledger.group;
  return (
    <Row
      testID="billed-cycle"
      leading={<IconTile name="checkmark" tone="good" size={32} />}
      title={format.day(expense.date, 'medium')}
      subtitle={t('common.people', { count: expense.shares.length })}
      marks={ledger.pendingIds.has(expense.id) && <PendingPill />}
      value={format.money(expense.amountMinor, currency)}
      status={describeShare(shareOf(expense, ledger.me.id), currency, format, t)}
      onPress={() => openExpense(expense.groupId, expense.id)}
    />
  );
}

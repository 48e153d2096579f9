import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGroupChoice } from '@/components/common/useGroupChoice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Body } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import { getHistoryPeriod } from '@/core/analytics/spending';
import { monthOf, type Month } from '@/core/days/day';
import { useOffline } from '@/lib/session/hooks';
import { isScopeComplete, type LedgerScope } from './useScope';

const openExpenseForm = (groupId: string) => router.push(`/groups/${groupId}/expenses/new`);

export function IncompleteNotice() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return (
    <Notice
      icon="hourglass-outline"
      title={t('analytics.incomplete.title')}
      text={t(isOffline ? 'analytics.incomplete.offline' : 'analytics.incomplete.online')}
    />
  );
}

export function NoGroup({ hasGroupList }: { hasGroupList: boolean }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return (
    <Body>
      {hasGroupList || isOffline ? (
        <EmptyState
          icon="pie-chart-outline"
          title={t('analytics.empty.title')}
          hint={t('analytics.empty.noGroupHint')}
        >
          <Button icon="add" label={t('home.newGroup')} onPress={() => router.push('/groups/new')} />
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
    </Body>
  );
}

/** Renders the loading or empty state of a `scope` without any expense. */
export function NoExpenses({ scope }: { scope: LedgerScope }) {
  const { t } = useTranslation();
  const { chooseGroup, groupSheet } = useGroupChoice(scope.ledgers);

  if (!isScopeComplete(scope)) {
    return (
      <Body>
        <IncompleteNotice />
        <SkeletonRows count={4} />
      </Body>
    );
  }
  return (
    <Body>
      <EmptyState
        icon="pie-chart-outline"
        title={t('analytics.empty.title')}
        hint={t('analytics.empty.hint')}
      >
        <Button icon="add" label={t('expenses.add')} onPress={() => chooseGroup(openExpenseForm)} />
      </EmptyState>
      {groupSheet}
    </Body>
  );
}

interface EmptyMonthProps {
  scope: LedgerScope;
  month: Month;
  onMonthChange(month: Month): void;
}

/** Replaces the donut for a `month` without spending, and links to the month of the newest expense. */
export function EmptyMonth({ scope, month, onMonthChange }: EmptyMonthProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isScopeComplete(scope)) return <SkeletonRows />;

  const latestMonth = monthOf(getHistoryPeriod(scope)?.to ?? format.today);
  return (
    <Card>
      <EmptyState
        icon="calendar-clear-outline"
        title={t('analytics.empty.monthTitle', { month: format.day(month, 'month') })}
        hint={t(`analytics.empty.monthHint.${scope.basis}`)}
      >
        {latestMonth !== month && (
          <Button
            small
            variant="tinted"
            label={t('analytics.empty.showMonth', { month: format.day(latestMonth, 'month') })}
            onPress={() => onMonthChange(latestMonth)}
          />
        )}
      </EmptyState>
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { useFormat } from '@/components/ui/useFormat';
import type { ScopeSelection } from '@/core/analytics/scope';
import { monthOf, type Month } from '@/core/days/day';
import { AnalyticsHeader } from './AnalyticsHeader';
import { Dashboard } from './Dashboard';
import { NoExpenses, NoGroup } from './emptyStates';
import { useScope } from './useScope';

export function ProAnalytics() {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [selection, setSelection] = useState<ScopeSelection>({ basis: 'group' });
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const { scope, hasGroupList } = useScope(selection);
  const month = selectedMonth ?? monthOf(today);

  if (!scope) {
    return (
      <>
        <Hero nav="none" title={t('common.tabs.analytics')} />
        <NoGroup hasGroupList={hasGroupList} />
      </>
    );
  }

  const hasExpenses = scope.ledgers.some(({ expenses }) => expenses.length > 0);
  return (
    <>
      <AnalyticsHeader
        scope={scope}
        month={month}
        onMonthChange={setSelectedMonth}
        onSelectionChange={(patch) => setSelection({ ...selection, ...patch })}
      />
      {hasExpenses ? (
        <Dashboard scope={scope} month={month} onMonthChange={setSelectedMonth} />
      ) : (
        <NoExpenses scope={scope} />
      )}
    </>
  );
}

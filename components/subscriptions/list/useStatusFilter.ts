import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import { groupBy } from '@/core/collections';
import { getStatus, SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '@/core/subscriptions/state';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the props of the `Segmented` status filter. `ended` is an option only while it has a subscription. */
export function useStatusFilter(ledgers: readonly Ledger[]) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [selectedStatus, setSelectedStatus] = useState<SubscriptionStatus>('active');
  const byStatus = groupBy(
    ledgers.flatMap(({ subscriptions }) => subscriptions),
    (subscription) => getStatus(subscription, today),
  );
  const statuses = SUBSCRIPTION_STATUSES.filter((status) => status !== 'ended' || byStatus.has(status));
  return {
    options: statuses.map((value) => ({
      value,
      label: t(`subscriptions.filter.${value}`, { total: byStatus.get(value)?.length ?? 0 }),
    })),
    value: statuses.includes(selectedStatus) ? selectedStatus : 'active',
    onChange: (status: SubscriptionStatus) => setSelectedStatus(status),
  };
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasGroupList, useOffline } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

/** Renders the loading or empty state for `ledgers` that list no subscription. */
export function NoSubscriptions({ ledgers, onAdd }: { ledgers: readonly Ledger[]; onAdd(): void }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const hasGroupList = useHasGroupList();
  const isLoading =
    ledgers.length === 0
      ? !hasGroupList
      : ledgers.some(({ complete, group }) => !complete && group.heads.subscriptions > 0);

  if (isLoading && !isOffline) {
    return (
      <Body>
        <SkeletonRows />
      </Body>
    );
  }
  const hasGroup = ledgers.length > 0;
  return (
    <Body>
      <EmptyState
        icon="repeat-outline"
        title={t('subscriptions.empty.title')}
        hint={t(hasGroup ? 'subscriptions.empty.hint' : 'subscriptions.empty.noGroupHint')}
      >
        <Button
          icon="add"
          label={t(hasGroup ? 'subscriptions.add' : 'subscriptions.empty.createGroup')}
          onPress={hasGroup ? onAdd : () => router.push('/groups/new')}
        />
      </EmptyState>
    </Body>
  );
}

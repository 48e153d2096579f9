import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBalancesPath } from '@/components/common/routes';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Statement } from '@/core/statements/statement';
import { useOffline } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { StatementSummary } from './StatementSummary';
import { TransferRow } from './TransferRow';

const MAX_TRANSFER_ROWS = 3;

interface Props {
  ledger: Ledger;
  participantId: string;
  statement: Statement;
}

/** Everything above a statement's lines. The totals appear only once the history is complete. */
export function StatementHeader({ ledger, participantId, statement }: Props) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { group, complete } = ledger;
  const hasLines = statement.lines.length > 0;
  if (complete && !hasLines) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('balances.statement.emptyTitle')}
        hint={t('balances.statement.emptyHint')}
      />
    );
  }

  const transfers = group.transfers.filter(({ from, to }) => from === participantId || to === participantId);
  const seeAllLink = transfers.length > MAX_TRANSFER_ROWS && {
    aside: t('balances.statement.seeAll', { total: transfers.length }),
    onPress: () => router.dismissTo(getBalancesPath(group.id)),
  };

  return (
    <View className="gap-3">
      {complete ? (
        <StatementSummary statement={statement} currency={group.currency} />
      ) : (
        <Notice
          icon="time-outline"
          text={t(isOffline ? 'balances.statement.incompleteOffline' : 'balances.statement.incomplete')}
        />
      )}
      {transfers.length > 0 && (
        <Section title={t('balances.statement.toSettle')} {...seeAllLink}>
          <Card divided>
            {transfers.slice(0, MAX_TRANSFER_ROWS).map((transfer) => (
              <TransferRow key={`${transfer.from}>${transfer.to}`} ledger={ledger} transfer={transfer} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('balances.statement.lines')}>{!hasLines && <SkeletonRows />}</Section>
    </View>
  );
}

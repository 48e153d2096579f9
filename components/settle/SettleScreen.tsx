import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getBalancesPath } from '@/components/common/routes';
import { useFirstDefined } from '@/components/common/useFirstDefined';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Body, Screen } from '@/components/ui/Screen';
import { findTransfer } from '@/core/settlements/payments';
import type { Ledger } from '@/lib/sync/ledger';
import { SettleForm } from './SettleForm';

export function SettleScreen({ ledger }: { ledger: Ledger }) {
  const { from = '', to = '' } = useLocalSearchParams<{ from?: string; to?: string }>();
  // A notification can change the parameters of an open form, whose state must then be reset.
  return <DebtScreen key={`${from}>${to}`} ledger={ledger} payerId={from} payeeId={to} />;
}

function DebtScreen({ ledger, payerId, payeeId }: { ledger: Ledger; payerId: string; payeeId: string }) {
  const { t } = useTranslation();
  const transfer = useFirstDefined(findTransfer(ledger.group, payerId, payeeId));
  if (transfer) return <SettleForm ledger={ledger} transfer={transfer} />;
  return (
    <Screen>
      <Hero nav="close" title={t('settle.title')} />
      <Body>
        <EmptyState
          icon="checkmark"
          tone="good"
          title={t('settle.noDebt.title')}
          hint={t('settle.noDebt.hint')}
        >
          <Button
            label={t('settle.noDebt.seeBalances')}
            onPress={() => router.replace(getBalancesPath(ledger.group.id))}
          />
        </EmptyState>
      </Body>
    </Screen>
  );
}

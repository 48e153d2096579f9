import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryHistory } from '@/components/activity/EntryHistory';
import { useReopenedBalanceWarnings } from '@/components/common/useReopenedBalanceWarnings';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Missing } from '@/components/common/Missing';
import { PendingPill } from '@/components/common/PendingPill';
import { useOutcome } from '@/components/common/useOutcome';
import { usePeople } from '@/components/common/usePeople';
import { Suggestions } from '@/components/suggestions/Suggestions';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { goBack } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Row';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import type { Settlement } from '@/core/model/settlement';
import { ownerOf } from '@/core/people/roster';
import { findOwnSuggestion } from '@/core/suggestions/review';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { describeMethod } from './describeMethod';
import { MethodTile } from './MethodTile';
import { Parties } from './Parties';
import { SuggestRemovalFooter, UndoPaymentFooter } from './PaymentActions';

export function PaymentScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const getWarnings = useReopenedBalanceWarnings(ledger);
  const { settlementId } = useLocalSearchParams<{ settlementId: string }>();
  const { group, me } = ledger;
  // Keeps an undone payment rendered while the screen closes.
  const [undoneSettlement, setUndoneSettlement] = useState<Settlement>();
  const settlement = ledger.settlements.find(({ id }) => id === settlementId) ?? undoneSettlement;
  if (!settlement) return <Missing loading={!ledger.complete} />;

  async function undoPayment() {
    setUndoneSettlement(settlement);
    const result = await session.dispatch({ type: 'settlement.delete', groupId: group.id, settlementId });
    if (!checkOutcome(result)) return setUndoneSettlement(undefined);
    showToast({ text: t('balances.undone', { count: 1 }) });
    goBack();
  }

  const amount = format.money(settlement.amountMinor, group.currency);
  const owner = ownerOf(group, settlement);
  const warnings = getWarnings({ before: settlement });
  const hasOwnSuggestion = findOwnSuggestion(ledger, settlementId) !== undefined;

  return (
    <Screen>
      <Hero title={t('settle.detail.title')} actions={ledger.pendingIds.has(settlementId) && <PendingPill />}>
        <View accessible>
          <FittedAmount amount={amount} ink="white" />
          <Text variant="caption" ink="hero-muted" numberOfLines={1}>
            {group.name}
          </Text>
        </View>
      </Hero>
      <Body>
        <Suggestions ledger={ledger} targetId={settlementId} />
        <Card divided>
          <Parties
            people={people}
            payerId={settlement.fromParticipantId}
            payeeId={settlement.toParticipantId}
          />
          <Row
            leading={<MethodTile method={settlement.method} />}
            title={describeMethod(settlement, t)}
            subtitle={format.day(settlement.date, 'long')}
          />
        </Card>
        <Text variant="caption" ink="muted" className="px-1 text-center">
          {t(people.isMe(settlement.createdBy) ? 'settle.detail.recordedByYou' : 'settle.detail.recordedBy', {
            name: people.name(settlement.createdBy),
            time: format.moment(settlement.createdAt),
          })}
        </Text>
        <EntryHistory ledger={ledger} subjectId={settlementId} />
      </Body>
      {owner?.id === me.id && <UndoPaymentFooter amount={amount} warnings={warnings} onUndo={undoPayment} />}
      {owner && owner.id !== me.id && !hasOwnSuggestion && (
        <SuggestRemovalFooter settlement={settlement} ownerName={owner.name} warnings={warnings} />
      )}
    </Screen>
  );
}

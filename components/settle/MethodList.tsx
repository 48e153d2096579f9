import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPayoutForm } from '@/components/common/routes';
import { ExternalIbanSheet } from '@/components/payouts/ExternalIbanSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { isCreator } from '@/core/groups/roles';
import type { PaymentMethod } from '@/core/model/settlement';
import {
  getMethodAvailability,
  listMethodsByAvailability,
  type PaymentContext,
} from '@/core/payouts/availability';
import { isExternal } from '@/core/people/roster';
import { isPaymentApp, type PaymentApp } from '@/core/settlements/methods';
import type { Ledger } from '@/lib/sync/ledger';
import { IbanPanel } from './IbanPanel';
import { MethodRow } from './MethodRow';
import type { Handoff } from './useHandoff';
import { useMethodSubtitle } from './useMethodSubtitle';

interface Props {
  ledger: Ledger;
  context: PaymentContext;
  /** Null while the typed amount is invalid. */
  amountMinor: number | null;
  handoff: Handoff;
  selected: PaymentMethod;
  onSelect(method: PaymentMethod): void;
}

export function MethodList({ ledger, context, amountMinor, handoff, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const { group, me } = ledger;
  const { payee, details } = context;
  const isPayee = payee.id === me.id;
  const getSubtitle = useMethodSubtitle(context, isPayee);
  const [isIbanSheetOpen, setIsIbanSheetOpen] = useState(false);

  function getEditLink() {
    if (isPayee) return { aside: t('settle.editOwnDetails'), onPress: openPayoutForm };
    if (!isExternal(payee) || !isCreator(group, me)) return {};
    return {
      aside: t(details?.iban ? 'settle.editIban' : 'settle.addIban'),
      onPress: () => setIsIbanSheetOpen(true),
    };
  }

  function openApp(app: PaymentApp, handle: string) {
    if (amountMinor === null) return;
    onSelect(app);
    return handoff.openApp(app, handle, amountMinor);
  }

  function renderMethod(method: PaymentMethod) {
    const { isSelectable, destination } = getMethodAvailability(method, context);
    const openButton = isPaymentApp(method) && destination !== null && !isPayee && (
      <Button
        small
        variant="tinted"
        label={t('settle.open')}
        spokenLabel={t('settle.openApp', { app: t(`common.method.${method}`) })}
        disabled={amountMinor === null}
        onPress={() => openApp(method, destination)}
      />
    );
    const isExpanded = method === 'iban' && selected === 'iban' && destination !== null;
    return (
      <View key={method}>
        <MethodRow
          method={method}
          subtitle={isExpanded ? undefined : getSubtitle(method)}
          isSelected={method === selected}
          isSelectable={isSelectable}
          onSelect={() => onSelect(method)}
          action={openButton}
        />
        {isExpanded && (
          <IbanPanel
            group={group}
            iban={destination}
            holder={details?.ibanHolder ?? payee.name}
            amountMinor={amountMinor}
            handoff={handoff}
          />
        )}
      </View>
    );
  }

  return (
    <Section title={t('settle.method')} {...getEditLink()}>
      <Card divided>{listMethodsByAvailability(context).map(renderMethod)}</Card>
      {isIbanSheetOpen && (
        <ExternalIbanSheet
          ledger={ledger}
          participantId={payee.id}
          onClose={() => setIsIbanSheetOpen(false)}
        />
      )}
    </Section>
  );
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { usePeople } from '@/components/common/usePeople';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import { LIMITS } from '@/core/limits';
import type { PaymentMethod } from '@/core/model/settlement';
import { parseAmount } from '@/core/money/parse';
import { getMethodAvailability } from '@/core/payouts/availability';
import { getDefaultMethod } from '@/core/settlements/methods';
import { findTransfer } from '@/core/settlements/payments';
import { usePayoutDetails } from '@/lib/payouts/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { DebtChangedNotice, RemainderStrip } from './DebtStatus';
import { MethodList } from './MethodList';
import { Parties } from './Parties';
import { PaymentHero } from './PaymentHero';
import { useHandoff } from './useHandoff';
import { usePaymentSubmission, type Prompt } from './usePaymentSubmission';

/** `transfer` is the debt as it was when the form opened. */
export function SettleForm({ ledger, transfer }: { ledger: Ledger; transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { currency } = ledger.group;
  const payer = people.get(transfer.from);
  const payee = people.get(transfer.to);
  const context = { payer, payee, currency, details: usePayoutDetails(payee) };
  const handoff = useHandoff(ledger.group, transfer);
  const bodyRef = useRef<ScrollView>(null);

  const formatPayable = (amountMinor: number) =>
    format.plain(Math.min(amountMinor, LIMITS.amountMinor), currency);
  const initialAmountText = formatPayable((handoff.restored ?? transfer).amountMinor);
  const [amountText, setAmountText] = useState(initialAmountText);
  const [method, setMethod] = useState(() => {
    if (handoff.restored) return handoff.restored.method;
    const previousMethod = getDefaultMethod(ledger.settlements, payer, payee);
    return getMethodAvailability(previousMethod, context).isSelectable ? previousMethod : 'cash';
  });
  const submission = usePaymentSubmission(ledger, amountText !== initialAmountText);

  const debtMinor = findTransfer(submission.group, payer.id, payee.id)?.amountMinor ?? 0;
  // The initial amount stays valid if the debt shrinks, because the money may already have been sent.
  const maxAmountMinor = Math.max(debtMinor, transfer.amountMinor);
  const parsedAmount = parseAmount(amountText, currency);
  const amountMinor = parsedAmount.ok && parsedAmount.value <= maxAmountMinor ? parsedAmount.value : null;

  function getAmountError() {
    if (!parsedAmount.ok) return format.amountError(parsedAmount.error, currency);
    return amountMinor === null
      ? t('settle.aboveDebt', { amount: format.money(maxAmountMinor, currency) })
      : null;
  }

  function selectMethod(nextMethod: PaymentMethod) {
    setMethod(nextMethod);
    // The IBAN panel opens below the viewport on most phones.
    if (nextMethod === 'iban') requestAnimationFrame(() => bodyRef.current?.scrollToEnd());
  }

  async function markAsPaid() {
    if (amountMinor === null) return;
    await submission.submitPayments([
      { fromParticipantId: payer.id, toParticipantId: payee.id, amountMinor, method, date: format.today },
    ]);
    handoff.cancelReturnPrompt();
  }

  const returnPrompt: Prompt | false = handoff.isPrompting &&
    amountMinor !== null && {
      icon: 'help-circle-outline',
      destructive: false,
      title: t('settle.returned.title'),
      body: t('settle.returned.body', { amount: format.money(amountMinor, currency) }),
      confirmLabel: t('settle.returned.yes'),
      cancelLabel: t('settle.returned.no'),
      onConfirm: markAsPaid,
      onClose: handoff.cancelReturnPrompt,
    };
  // Both prompts share one sheet, because iOS cannot present a modal while another is being dismissed.
  const prompt = submission.duplicatePrompt ?? returnPrompt;

  return (
    <Screen>
      <PaymentHero
        title={t('settle.title')}
        group={ledger.group}
        value={amountText}
        onChangeText={setAmountText}
        error={getAmountError()}
      />
      <Body ref={bodyRef}>
        {debtMinor !== transfer.amountMinor && debtMinor !== amountMinor && (
          <DebtChangedNotice
            debtMinor={debtMinor}
            currency={currency}
            onUseAmount={() => setAmountText(formatPayable(debtMinor))}
          />
        )}
        <Card>
          <Parties people={people} payerId={payer.id} payeeId={payee.id} />
          {amountMinor !== null && (
            <RemainderStrip remainderMinor={debtMinor - amountMinor} currency={currency} />
          )}
        </Card>
        <MethodList
          ledger={ledger}
          context={context}
          amountMinor={amountMinor}
          handoff={handoff}
          selected={method}
          onSelect={selectMethod}
        />
      </Body>
      <Footer>
        <Button label={t('settle.markAsPaid')} disabled={amountMinor === null} onPress={markAsPaid} />
      </Footer>
      {prompt && <ConfirmSheet {...prompt} />}
      {submission.leavePrompt}
    </Screen>
  );
}

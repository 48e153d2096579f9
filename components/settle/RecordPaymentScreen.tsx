import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/components/ui/useFormat';
import { isGroupCommand } from '@/core/ledger/commands';
import type { SettlementFields } from '@/core/model/settlement';
import { parseAmount } from '@/core/money/parse';
import { createPaymentForm, type PaymentForm } from '@/core/settlements/form';
import type { OutboxItem } from '@/lib/outbox/item';
import type { Ledger } from '@/lib/sync/ledger';
import { PaymentFields } from './PaymentFields';
import { PaymentHero } from './PaymentHero';
import { BalancesPreview, OverpaymentNotice } from './PaymentPreview';
import { usePaymentSubmission } from './usePaymentSubmission';

function listRefusedPayments(item: OutboxItem | undefined): SettlementFields[] {
  const command = item?.command;
  if (!command || !isGroupCommand(command) || command.type !== 'settlement.add') return [];
  return command.payments.map(({ fields }) => fields);
}

export function RecordPaymentScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { currency } = ledger.group;

  // "Settle all mine" queues several payments in one item. The form edits the first and resends the others.
  const refusedItem = useRefusedItem();
  const [refusedPayment, ...otherRefusedPayments] = listRefusedPayments(refusedItem);
  const [initialForm] = useState<PaymentForm>(
    () => refusedPayment ?? createPaymentForm(ledger.group, ledger.me.id, format.today),
  );
  const initialAmountText = refusedPayment
    ? format.plain(refusedPayment.amountMinor, refusedItem?.currency ?? currency)
    : '';

  const [form, setForm] = useState(initialForm);
  const [amountText, setAmountText] = useState(initialAmountText);
  const [showErrors, setShowErrors] = useState(false);
  const isChanged = form !== initialForm || amountText !== initialAmountText;
  const submission = usePaymentSubmission(ledger, isChanged, refusedPayment && refusedItem?.id);

  const amount = parseAmount(amountText, currency);
  const { fromParticipantId: from, toParticipantId: to } = form;
  const payment = from && to && amount.ok ? { from, to, amountMinor: amount.value } : null;

  function savePayment() {
    if (!payment) return setShowErrors(true);
    const parties = { fromParticipantId: payment.from, toParticipantId: payment.to };
    return submission.submitPayments([
      { ...form, ...parties, amountMinor: payment.amountMinor },
      ...otherRefusedPayments,
    ]);
  }

  return (
    <Screen>
      <PaymentHero
        title={t('balances.recordPayment')}
        group={ledger.group}
        autoFocus={!refusedPayment}
        value={amountText}
        onChangeText={setAmountText}
        error={showErrors && !amount.ok ? format.amountError(amount.error, currency) : null}
      />
      <Body>
        <PaymentFields ledger={ledger} form={form} onChange={setForm} showErrors={showErrors} />
        {payment && <BalancesPreview group={submission.group} people={people} payment={payment} />}
      </Body>
      <Footer>
        {payment && <OverpaymentNotice group={submission.group} people={people} payment={payment} />}
        <Button
          label={t('settle.record.save', { count: 1 + otherRefusedPayments.length })}
          onPress={savePayment}
        />
      </Footer>
      {submission.duplicatePrompt && <ConfirmSheet {...submission.duplicatePrompt} />}
      {submission.leavePrompt}
    </Screen>
  );
}

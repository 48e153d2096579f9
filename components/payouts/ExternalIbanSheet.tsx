import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDefined } from '@/components/common/useFirstDefined';
import { usePeople } from '@/components/common/usePeople';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import type { Participant } from '@/core/model/group';
import { saveExternalIban } from '@/core/payouts/api';
import type { PayoutDetails } from '@/core/payouts/details';
import type { RefusalCode } from '@/core/refusal';
import { usePayoutDetails } from '@/lib/payouts/hooks';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { BankAccountFields } from './BankAccountFields';
import { PayoutsLoading } from './PayoutsLoading';
import { usePayoutForm } from './usePayoutForm';

interface SheetProps {
  ledger: Ledger;
  participantId: string;
  onClose(): void;
}

/** Lets the group's creator set, change or clear the IBAN of the external person `participantId`. */
export function ExternalIbanSheet({ ledger, participantId, onClose }: SheetProps) {
  const { t } = useTranslation();
  const person = usePeople(ledger).get(participantId);
  const initialDetails = useFirstDefined(usePayoutDetails(person));
  return (
    <Sheet title={t('settle.payouts.externalTitle', { name: person.name })} onClose={onClose}>
      {initialDetails ? (
        <ExternalIbanForm person={person} initialDetails={initialDetails} onSaved={onClose} />
      ) : (
        <PayoutsLoading />
      )}
    </Sheet>
  );
}

interface FormProps {
  person: Participant;
  initialDetails: PayoutDetails;
  onSaved(): void;
}

function ExternalIbanForm({ person, initialDetails, onSaved }: FormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const form = usePayoutForm(initialDetails);
  const [refusalCode, setRefusalCode] = useState<RefusalCode | null>(null);

  async function saveIban() {
    const details = form.validateForm();
    if (!details) return;
    const result = await session.enqueue(saveExternalIban, {
      groupId: person.groupId,
      participantId: person.id,
      account: { iban: details.iban, ibanHolder: details.iban && details.ibanHolder },
    });
    if (!result.ok) return setRefusalCode(result.error.code);
    onSaved();
    showToast({ text: t('settle.payouts.saved') });
  }

  return (
    <>
      <BankAccountFields form={form} />
      <Notice tone="accent" icon="lock-closed-outline" text={t('settle.payouts.externalPrivacy')} />
      <FieldError text={refusalCode && t(`refusals.${refusalCode}`)} />
      <Button label={t('common.save')} onPress={saveIban} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useFirstDefined } from '@/components/common/useFirstDefined';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/Toast';
import { saveOwnPayouts } from '@/core/payouts/api';
import { HANDLE_FIELDS, type PayoutDetails } from '@/core/payouts/details';
import { usePayoutDetails } from '@/lib/payouts/hooks';
import { useSession } from '@/lib/session/hooks';
import { BankAccountFields } from './BankAccountFields';
import { PayoutsLoading } from './PayoutsLoading';
import { usePayoutForm } from './usePayoutForm';

export function PayoutFormScreen() {
  const { t } = useTranslation();
  const savedDetails = usePayoutDetails();
  const refusedItem = useRefusedItem();
  const refusedDetails = saveOwnPayouts.schema.safeParse(refusedItem?.command).data?.details;
  const initialDetails = useFirstDefined(refusedDetails ?? savedDetails);
  return (
    <Screen>
      <Hero title={t('settle.payouts.title')} />
      {initialDetails ? (
        <PayoutForm initialDetails={initialDetails} replaces={refusedDetails && refusedItem?.id} />
      ) : (
        <Body>
          <PayoutsLoading />
        </Body>
      )}
    </Screen>
  );
}

function PayoutForm({ initialDetails, replaces }: { initialDetails: PayoutDetails; replaces?: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const form = usePayoutForm(initialDetails);
  const leaveGuard = useLeaveGuard(form.isChanged);

  async function saveDetails() {
    const details = form.validateForm();
    if (!details || !checkOutcome(await session.enqueue(saveOwnPayouts, { details }, { replaces }))) return;
    showToast({ text: t('settle.payouts.saved') });
    leaveGuard.leave();
  }

  return (
    <>
      <Body>
        <Notice tone="accent" icon="lock-closed-outline" text={t('settle.payouts.privacy')} />
        <Section title={t('settle.payouts.apps')}>
          <Card className="gap-3 p-3.5">
            {Object.values(HANDLE_FIELDS).map((field) => (
              <Field key={field} {...form.getFieldProps(field)} autoCapitalize="none" maxLength={300} />
            ))}
          </Card>
        </Section>
        <Section title={t('common.method.iban')}>
          <Card className="gap-3 p-3.5">
            <BankAccountFields form={form} />
          </Card>
        </Section>
      </Body>
      <Footer>
        <Button label={t('common.save')} onPress={saveDetails} />
      </Footer>
      {leaveGuard.prompt}
    </>
  );
}

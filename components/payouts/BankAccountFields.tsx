import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { MAX_HOLDER_LENGTH } from '@/core/payouts/details';
import type { PayoutFormState } from './usePayoutForm';

export function BankAccountFields({ form }: { form: PayoutFormState }) {
  const { t } = useTranslation();
  return (
    <>
      <Field {...form.getFieldProps('iban')} autoCapitalize="characters" autoComplete="off" maxLength={100} />
      <Field
        {...form.getFieldProps('ibanHolder')}
        hint={t('settle.payouts.holderHint')}
        autoCapitalize="words"
        maxLength={MAX_HOLDER_LENGTH}
      />
    </>
  );
}

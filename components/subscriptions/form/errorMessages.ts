import type { TFunction } from 'i18next';
import type { Format } from '@/components/ui/useFormat';
import { LIMITS } from '@/core/limits';
import type { FormContext, FormErrors } from '@/core/subscriptions/form';
import { getEarliestStart } from '@/core/subscriptions/validation';

export type ErrorMessages = Partial<Record<keyof FormErrors, string>>;

export function translateErrors(
  errors: FormErrors,
  { group, today }: FormContext,
  format: Format,
  t: TFunction,
): ErrorMessages {
  return {
    amount: errors.amount && format.amountError(errors.amount, group.currency),
    name: errors.name && t(`subscriptions.errors.${errors.name}`, { max: LIMITS.title }),
    payer: errors.payer && t('subscriptions.errors.payerInactive'),
    startDate:
      errors.startDate &&
      t('subscriptions.errors.startTooEarly', {
        years: LIMITS.subscriptionYearsBack,
        day: format.day(getEarliestStart(today), 'long'),
      }),
    endDate: errors.endDate && t('subscriptions.errors.endBeforeStart'),
    participants: errors.participants && t('subscriptions.errors.noParticipants'),
  };
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import type { ConversionError } from '@/core/expenses/form/conversion';
import type { PortionError } from '@/core/expenses/form/split';
import { LIMITS } from '@/core/limits';

type InputError = ConversionError | PortionError;

/** States that valid input passes through while it is typed, such as `0,` before `0,50`. */
const INCOMPLETE_ERRORS: readonly InputError[] = ['empty', 'zero', 'rateMissing'];

/** Returns a function that gives the message for an input's error, or null if none is to be shown yet. */
export function useErrorText(isSubmitted: boolean) {
  const { t } = useTranslation();
  const format = useFormat();
  return (error: InputError | null | undefined, currency: string): string | null => {
    if (!error || (!isSubmitted && INCOMPLETE_ERRORS.includes(error))) return null;
    if (error === 'unitsInvalid') return t('expenseForm.errors.unitsInvalid', { max: LIMITS.shareUnits });
    if (error === 'rateMissing' || error === 'rateInvalid') return t(`expenseForm.errors.${error}`);
    return format.amountError(error, currency);
  };
}

import { createRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { FieldProps } from '@/components/ui/Field';
import { recordOf } from '@/core/collections';
import type { PayoutDetails } from '@/core/payouts/details';
import {
  formatPayoutField,
  formatPayoutForm,
  parsePayoutField,
  parsePayoutForm,
  PAYOUT_FIELDS,
  type PayoutField,
  type PayoutFieldError,
  type PayoutFormErrors,
} from '@/core/payouts/form';

export type PayoutFormState = ReturnType<typeof usePayoutForm>;

/** The state of a payout form. Each field is validated and normalised when it loses the focus. */
export function usePayoutForm(initialDetails: PayoutDetails) {
  const { t } = useTranslation();
  const [initialTexts] = useState(() => formatPayoutForm(initialDetails));
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState<PayoutFormErrors>({});
  const [inputRefs] = useState(() => recordOf(PAYOUT_FIELDS, () => createRef<TextInput>()));

  function updateField(field: PayoutField, text: string, error?: PayoutFieldError) {
    setTexts((current) => ({ ...current, [field]: text }));
    setErrors((current) => ({ ...current, [field]: error }));
  }

  function validateField(field: PayoutField) {
    const result = parsePayoutField(field, texts[field]);
    if (result.ok) updateField(field, formatPayoutField(field, result.value));
    else updateField(field, texts[field], result.error);
  }

  function getFieldProps(field: PayoutField): FieldProps {
    const error = errors[field];
    return {
      ref: inputRefs[field],
      label: t(`settle.payouts.labels.${field}`),
      placeholder: t(`settle.payouts.placeholders.${field}`),
      value: texts[field],
      error: error && t(`settle.payouts.errors.${error}`),
      autoCorrect: false,
      returnKeyType: 'done',
      onChangeText: (text) => updateField(field, text),
      onBlur: () => validateField(field),
    };
  }

  /** Returns the parsed details, or null after showing the errors and focusing the first invalid field. */
  function validateForm(): PayoutDetails | null {
    const result = parsePayoutForm(texts);
    if (result.ok) return result.value;
    setErrors(result.error);
    const firstInvalidField = PAYOUT_FIELDS.find((field) => result.error[field]);
    if (firstInvalidField) inputRefs[firstInvalidField].current?.focus();
    return null;
  }

  const isChanged = PAYOUT_FIELDS.some((field) => texts[field] !== initialTexts[field]);
  return { getFieldProps, validateForm, isChanged };
}

import { useMemo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AmountInput } from '@/components/ui/AmountInput';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { findLastCurrency } from '@/core/expenses/form/conversion';
import type { FormSectionProps } from './types';
import { useErrorText } from './useErrorText';

interface Props extends FormSectionProps {
  inputRef: RefObject<TextInput | null>;
  isNewExpense: boolean;
  onSubmit(): void;
  onSelectCurrency(currency: string): void;
}

/** The amount, a plus key (decimal keypads have none), and a shortcut to the group's last foreign currency. */
export function AmountHeader(props: Props) {
  const { ledger, form, evaluation, inputRef, onSelectCurrency } = props;
  const { group, expenses } = ledger;
  const { amountText, conversion } = form.values;
  const { paid, paidCurrency, totalMinor } = evaluation;
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorText = useErrorText(props.isSubmitted);
  const lastCurrency = useMemo(() => findLastCurrency(expenses), [expenses]);
  const shortcutCurrency = props.isNewExpense && !conversion ? lastCurrency : null;
  const errorText = paid.ok ? null : getErrorText(paid.error, paidCurrency);

  function handlePlusPress() {
    if (/[^+\s]\s*$/.test(amountText)) form.patchValues({ amountText: `${amountText}+` });
    inputRef.current?.focus();
  }

  const results = [];
  if (paid.ok && amountText.includes('+')) results.push(`= ${format.money(paid.value, paidCurrency)}`);
  if (conversion && totalMinor !== null) results.push(`= ${format.money(totalMinor, group.currency)}`);

  return (
    <View className="-mt-2 items-center">
      <View className="w-full flex-row items-center gap-1">
        <View className="size-11">
          {!!shortcutCurrency && (
            <Touch
              aria-label={t('expenseForm.conversion.paidIn', { currency: shortcutCurrency })}
              onPress={() => onSelectCurrency(shortcutCurrency)}
              className="size-11 items-center justify-center rounded-full bg-hero-tile"
            >
              <Text variant="label" ink="white" allowFontScaling={false}>
                {shortcutCurrency}
              </Text>
            </Touch>
          )}
        </View>
        <View className="flex-1">
          <AmountInput
            ref={inputRef}
            autoFocus={props.isNewExpense}
            value={amountText}
            currency={paidCurrency}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) => form.patchValues({ amountText: text })}
            onSubmitEditing={props.onSubmit}
          />
        </View>
        <IconButton icon="add" label={t('expenseForm.plusKey')} onPress={handlePlusPress} />
      </View>
      {errorText ? (
        <FieldError text={errorText} ink="hero-bad" />
      ) : (
        <Text testID="amount-caption" variant="caption" ink="hero-muted" numberOfLines={1}>
          {results.length > 0 && (
            <Text variant="label" ink="white" numeric>
              {`${results.join(' ')} · `}
            </Text>
          )}
          {group.name}
        </Text>
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { CONVERSION_METHODS, type ConversionValues } from '@/core/expenses/form/conversion';
import type { FormSectionProps } from './types';
import { useErrorText } from './useErrorText';

const MAX_INPUT_LENGTH = 24;

interface Props extends FormSectionProps {
  conversion: ConversionValues;
  onPickCurrency(): void;
}

/** Converts an amount in another currency, by a typed rate or by the sum that the card was charged. */
export function ConversionCard({ ledger, form, evaluation, isSubmitted, conversion, onPickCurrency }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorText = useErrorText(isSubmitted);
  const groupCurrency = ledger.group.currency;
  const errorText = getErrorText(evaluation.conversionError, groupCurrency);
  const [baseCurrency, quoteCurrency] = conversion.isRateInverted
    ? [groupCurrency, conversion.currency]
    : [conversion.currency, groupCurrency];

  const patchConversion = (patch: Partial<ConversionValues>) =>
    form.patchValues({ conversion: { ...conversion, ...patch } });

  return (
    <Card className="gap-2.5 px-2.5 pb-3">
      <View className="-mb-1.5 flex-row items-center pt-1 pl-1">
        <Touch onPress={onPickCurrency} className="min-h-11 flex-1 flex-row items-center gap-2.5">
          <IconTile name="globe-outline" tone="blue" size={30} />
          <Text variant="row">{t('expenseForm.conversion.paidIn', { currency: conversion.currency })}</Text>
          <Icon name="chevron-down" size={14} ink="muted" />
        </Touch>
        <IconButton
          icon="close"
          variant="plain"
          label={t('expenseForm.conversion.remove', { currency: groupCurrency })}
          onPress={() => form.patchValues({ conversion: null })}
        />
      </View>
      <Segmented
        options={CONVERSION_METHODS.map((value) => ({
          value,
          label: t(`expenseForm.conversion.method.${value}`),
        }))}
        value={conversion.method}
        onChange={(method) => patchConversion({ method })}
      />
      {conversion.method === 'rate' ? (
        <Field
          label={t('expenseForm.conversion.rate')}
          value={conversion.rateText}
          error={errorText}
          inputMode="decimal"
          maxLength={MAX_INPUT_LENGTH}
          leading={<Text ink="muted">{`1 ${baseCurrency} =`}</Text>}
          trailing={
            <>
              <Text ink="muted">{quoteCurrency}</Text>
              <IconButton
                icon="swap-horizontal"
                variant="plain"
                label={t('expenseForm.conversion.invert')}
                onPress={() => patchConversion({ isRateInverted: !conversion.isRateInverted })}
              />
            </>
          }
          onChangeText={(rateText) => patchConversion({ rateText })}
        />
      ) : (
        <Field
          label={t('expenseForm.conversion.charged', { currency: groupCurrency })}
          placeholder={format.plain(0, groupCurrency)}
          value={conversion.chargedText}
          error={errorText}
          inputMode="decimal"
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={(chargedText) => patchConversion({ chargedText })}
        />
      )}
    </Card>
  );
}

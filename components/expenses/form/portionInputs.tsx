import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { People } from '@/components/common/usePeople';
import { Input } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/components/ui/useFormat';
import { parseUnits, type PortionValues } from '@/core/expenses/form/split';
import { LIMITS } from '@/core/limits';

const MAX_AMOUNT_TEXT_LENGTH = 80;

export interface PortionProps {
  participantId: string;
  people: People;
  values: PortionValues;
  onChange(participantIds: readonly string[], patch: Partial<PortionValues>): void;
}

export const PortionAmountInput = memo(function PortionAmountInput(
  props: PortionProps & { currency: string },
) {
  const { participantId, people, values, currency, onChange } = props;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Input
      label={t('expenseForm.split.amountFor', { name: people.name(participantId) })}
      placeholder={format.plain(0, currency)}
      value={values.amountText}
      inputMode="decimal"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      selectTextOnFocus
      onChangeText={(amountText) => onChange([participantId], { amountText })}
      className="w-30 rounded-field bg-inset px-3 text-right tabular-nums"
    />
  );
});

/** Stepping below one share unticks the person. */
export const UnitsStepper = memo(function UnitsStepper({
  participantId,
  people,
  values,
  onChange,
}: PortionProps) {
  const { t } = useTranslation();
  const name = people.name(participantId);
  const parsed = parseUnits(values.unitsText);
  const units = parsed.ok ? parsed.value : 0;

  const setUnits = (nextUnits: number) =>
    onChange([participantId], { isSelected: nextUnits >= 1, unitsText: String(Math.max(1, nextUnits)) });

  return (
    <View className="flex-row items-center rounded-field bg-inset">
      <IconButton
        icon="remove"
        variant="plain"
        label={t('expenseForm.split.fewerShares', { name })}
        onPress={() => setUnits(units - 1)}
      />
      <Input
        label={t('expenseForm.split.sharesFor', { name })}
        value={values.unitsText}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        onChangeText={(unitsText) => onChange([participantId], { unitsText })}
        className="w-11 text-center tabular-nums"
      />
      <IconButton
        icon="add"
        variant="plain"
        label={t('expenseForm.split.moreShares', { name })}
        disabled={units === LIMITS.shareUnits}
        onPress={() => setUnits(units + 1)}
      />
    </View>
  );
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/Toggle';
import { LIMITS } from '@/core/limits';
import type { ExpenseFormState } from './useExpenseForm';

/** The inputs that most expenses do without: a note, another currency and the refund switch. */
export function ExtrasCard({ form, onPickCurrency }: { form: ExpenseFormState; onPickCurrency(): void }) {
  const { t } = useTranslation();
  const { values, patchValues } = form;
  return (
    <Card divided>
      <View className="flex-row gap-3 px-3.5 py-1.5">
        <View className="pt-1.75">
          <IconTile name="document-text-outline" tone="muted" size={30} />
        </View>
        <Input
          multiline
          label={t('expenseForm.note')}
          placeholder={t('expenseForm.notePlaceholder')}
          value={values.note}
          maxLength={LIMITS.note}
          textAlignVertical="top"
          onChangeText={(note) => patchValues({ note })}
          className={`flex-1 px-0 pt-2.5 pb-0 ${values.note === '' ? 'h-11' : 'h-22'}`}
        />
      </View>
      {!values.conversion && (
        <Row
          chevron
          leading={<IconTile name="globe-outline" tone="blue" size={30} />}
          title={t('expenseForm.conversion.add')}
          onPress={onPickCurrency}
        />
      )}
      <ToggleRow
        leading={<IconTile name="arrow-undo-outline" tone="good" size={30} />}
        title={t('expenseForm.refund.toggle')}
        subtitle={t('expenseForm.refund.hint')}
        on={values.isRefund}
        onChange={(isRefund) => patchValues({ isRefund })}
      />
    </Card>
  );
}

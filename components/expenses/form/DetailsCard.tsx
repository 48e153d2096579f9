import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { CATEGORY_LOOK, CategoryTile } from '@/components/common/category';
import { PersonSheet } from '@/components/common/pickers';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/DateSheet';
import { FieldError, Input } from '@/components/ui/Field';
import { Icon, IconTile } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { TINT } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { LIMITS } from '@/core/limits';
import type { Category } from '@/core/model/expense';
import { getCategoryOptions } from '../categoryOptions';
import type { FormSectionProps } from './types';

type Picker = 'category' | 'payer' | 'date';

/** The title, category, payer and date. */
export function DetailsCard(props: FormSectionProps & { titleRef: RefObject<TextInput | null> }) {
  const { ledger, evaluation, isSubmitted, titleRef } = props;
  const { values, patchValues } = props.form;
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const [picker, setPicker] = useState<Picker | null>(null);
  const [initialPayerId] = useState(values.payerId);
  const payerLabel = t(values.isRefund ? 'expenseForm.refund.payer' : 'expenseForm.expense.payer');
  const closePicker = () => setPicker(null);

  return (
    <>
      <Card divided>
        <View className="gap-1 px-3.5 py-2">
          <View className="flex-row items-center gap-2.5">
            <CategoryTile category={evaluation.category} />
            <Input
              ref={titleRef}
              label={t('expenseForm.title')}
              placeholder={t('expenseForm.titlePlaceholder')}
              value={values.title}
              maxLength={LIMITS.title}
              returnKeyType="done"
              onChangeText={(title) => patchValues({ title })}
              className="flex-1"
            />
            <CategoryButton category={evaluation.category} onPress={() => setPicker('category')} />
          </View>
          {isSubmitted && evaluation.isTitleMissing && (
            <FieldError text={t('expenseForm.errors.titleMissing')} />
          )}
        </View>
        <View className="flex-row">
          <PickerButton
            leading={<Avatar person={people.get(values.payerId)} size={30} />}
            label={payerLabel}
            value={people.label(values.payerId)}
            onPress={() => setPicker('payer')}
          />
          <PickerButton
            leading={<IconTile name="calendar-outline" tone="blue" size={30} />}
            label={t('common.date')}
            value={format.nearDay(values.date)}
            onPress={() => setPicker('date')}
          />
        </View>
      </Card>

      {picker === 'category' && (
        <OptionSheet
          title={t('expenseForm.category')}
          options={getCategoryOptions(t)}
          selected={evaluation.category}
          onSelect={(category) => patchValues({ category })}
          onClose={closePicker}
        />
      )}
      {picker === 'payer' && (
        <PersonSheet
          title={payerLabel}
          ledger={ledger}
          among={ledger.group.people.filter(({ id, active }) => active || id === initialPayerId)}
          selected={values.payerId}
          onSelect={(payerId) => patchValues({ payerId })}
          onClose={closePicker}
        />
      )}
      {picker === 'date' && (
        <DateSheet
          title={t('common.date')}
          selected={values.date}
          onSelect={(date) => patchValues({ date })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function CategoryButton({ category, onPress }: { category: Category; onPress(): void }) {
  const { t } = useTranslation();
  const { tone } = CATEGORY_LOOK[category];
  const name = t(`common.category.${category}`);
  return (
    <Touch
      aria-label={`${t('expenseForm.category')}: ${name}`}
      onPress={onPress}
      className="min-h-11 max-w-[40%] justify-center"
    >
      <View className={`flex-row items-center gap-1 rounded-pill px-2 py-1 ${TINT[tone]}`}>
        <Text variant="small" ink={tone} numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-down" size={12} ink={tone} />
      </View>
    </Touch>
  );
}

interface PickerButtonProps {
  leading: ReactNode;
  label: string;
  value: string;
  onPress(): void;
}

function PickerButton({ leading, label, value, onPress }: PickerButtonProps) {
  return (
    <Touch
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-3.5"
    >
      {leading}
      <View className="flex-1">
        <Text variant="caption" ink="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="row" numberOfLines={1}>
          {value}
        </Text>
      </View>
    </Touch>
  );
}

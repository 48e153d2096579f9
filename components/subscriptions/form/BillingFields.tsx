import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonSheet } from '@/components/common/pickers';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/DateSheet';
import { FieldError } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useFormat } from '@/components/ui/useFormat';
import { CYCLES } from '@/core/schedule/dueDates';
import type { FormValues } from '@/core/subscriptions/form';
import type { Ledger } from '@/lib/sync/ledger';
import type { ErrorMessages } from './errorMessages';

interface Props {
  ledger: Ledger;
  values: FormValues;
  errors: ErrorMessages;
  onChange(patch: Partial<FormValues>): void;
}

type PickerName = 'payer' | 'startDate' | 'endDate';

/** Renders the cycle, payer, start date and end date fields. */
export function BillingFields({ ledger, values, errors, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const closePicker = () => setOpenPicker(null);

  function handleEndDateClear() {
    closePicker();
    onChange({ endDate: null });
  }

  const renderPickerRow = (name: PickerName, leading: ReactNode, value: string) => (
    <View testID={`field-${name}`}>
      <Row
        chevron
        leading={leading}
        title={t(`subscriptions.form.${name}`)}
        value={value}
        onPress={() => setOpenPicker(name)}
      />
      {!!errors[name] && (
        <View className="px-2.5 pb-3">
          <FieldError text={errors[name]} />
        </View>
      )}
    </View>
  );

  return (
    <>
      <Card divided>
        <View className="p-2.5">
          <Segmented
            options={CYCLES.map((value) => ({ value, label: t(`subscriptions.cycle.${value}`) }))}
            value={values.cycle}
            onChange={(cycle) => onChange({ cycle })}
          />
        </View>
        {renderPickerRow(
          'payer',
          <Avatar person={people.get(values.payerParticipantId)} size={30} />,
          people.label(values.payerParticipantId),
        )}
        {renderPickerRow(
          'startDate',
          <IconTile name="calendar-outline" tone="blue" size={30} />,
          format.nearDay(values.startDate),
        )}
        {renderPickerRow(
          'endDate',
          <IconTile name="flag-outline" tone="coral" size={30} />,
          values.endDate ? format.nearDay(values.endDate) : t('subscriptions.form.none'),
        )}
      </Card>
      {openPicker === 'payer' && (
        <PersonSheet
          title={t('subscriptions.form.payer')}
          ledger={ledger}
          selected={values.payerParticipantId}
          onSelect={(payerParticipantId) => onChange({ payerParticipantId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'startDate' && (
        <DateSheet
          title={t('subscriptions.form.startDate')}
          selected={values.startDate}
          onSelect={(startDate) => onChange({ startDate })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'endDate' && (
        <DateSheet
          title={t('subscriptions.form.endDate')}
          selected={values.endDate}
          onSelect={(endDate) => onChange({ endDate })}
          onClose={closePicker}
          footer={
            <Button variant="tinted" label={t('subscriptions.form.noEndDate')} onPress={handleEndDateClear} />
          }
        />
      )}
    </>
  );
}

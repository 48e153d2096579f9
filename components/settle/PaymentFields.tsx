import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonSheet } from '@/components/common/pickers';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/DateSheet';
import { FieldError } from '@/components/ui/Field';
import { Icon, IconTile } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { listedPeople } from '@/core/people/roster';
import { getFormMethods, setParty, type PartyField, type PaymentForm } from '@/core/settlements/form';
import type { Ledger } from '@/lib/sync/ledger';
import { MethodTile } from './MethodTile';

const PARTY_LABELS = { fromParticipantId: 'settle.payer', toParticipantId: 'settle.payee' } as const;

interface Props {
  ledger: Ledger;
  form: PaymentForm;
  onChange(form: PaymentForm): void;
  showErrors: boolean;
}

/** The people, day and method of a payment, each picked in a sheet. */
export function PaymentFields({ ledger, form, onChange, showErrors }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const [openField, setOpenField] = useState<keyof PaymentForm | null>(null);
  const closeSheet = () => setOpenField(null);

  function renderPartyRow(field: PartyField) {
    const participantId = form[field];
    return (
      <PickerRow
        leading={
          participantId ? (
            <Avatar person={people.get(participantId)} />
          ) : (
            <IconTile name="person-add-outline" />
          )
        }
        label={t(PARTY_LABELS[field])}
        value={participantId ? people.label(participantId) : t('settle.record.choosePerson')}
        error={showErrors && !participantId ? t('settle.record.personRequired') : null}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <>
      <Card divided>
        {renderPartyRow('fromParticipantId')}
        {renderPartyRow('toParticipantId')}
        <PickerRow
          leading={<IconTile name="calendar-outline" tone="blue" />}
          label={t('common.date')}
          value={format.nearDay(form.date)}
          onPress={() => setOpenField('date')}
        />
        <PickerRow
          leading={<MethodTile method={form.method} />}
          label={t('settle.method')}
          value={t(`common.method.${form.method}`)}
          onPress={() => setOpenField('method')}
        />
      </Card>
      {(openField === 'fromParticipantId' || openField === 'toParticipantId') && (
        <PersonSheet
          ledger={ledger}
          title={t(PARTY_LABELS[openField])}
          among={listedPeople(ledger.group)}
          selected={form[openField]}
          onSelect={(participantId) => onChange(setParty(ledger.group, form, openField, participantId))}
          onClose={closeSheet}
        />
      )}
      {openField === 'date' && (
        <DateSheet
          title={t('common.date')}
          selected={form.date}
          onSelect={(date) => onChange({ ...form, date })}
          onClose={closeSheet}
        />
      )}
      {openField === 'method' && (
        <OptionSheet
          title={t('settle.method')}
          options={getFormMethods(ledger.group, form).map((method) => ({
            id: method,
            title: t(`common.method.${method}`),
            leading: <MethodTile method={method} />,
          }))}
          selected={form.method}
          onSelect={(method) => onChange({ ...form, method })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface PickerRowProps {
  leading: ReactNode;
  label: string;
  value: string;
  error?: string | null;
  onPress(): void;
}

function PickerRow({ leading, label, value, error, onPress }: PickerRowProps) {
  return (
    <Touch onPress={onPress} className="gap-2 px-3.5 py-2.75">
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text variant="caption" ink="muted">
            {label}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {value}
          </Text>
        </View>
        <Icon name="chevron-down" size={17} ink="muted" />
      </View>
      <FieldError text={error} />
    </Touch>
  );
}

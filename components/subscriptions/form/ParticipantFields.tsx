import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tick } from '@/components/ui/Toggle';
import { useFormat } from '@/components/ui/useFormat';
import type { Participant } from '@/core/model/group';
import { activePeople, isExternal } from '@/core/people/roster';
import { getCycleShares } from '@/core/subscriptions/costs';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  participantIds: string[];
  amountMinor: number;
  error: string | undefined;
  onChange(participantIds: string[]): void;
  /** Must have a stable identity, so that unchanged rows skip rendering. */
  onToggle(participantId: string): void;
}

/** Renders a checkbox and the live share for each active person. */
export function ParticipantFields({ ledger, participantIds, amountMinor, error, onChange, onToggle }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { group } = ledger;
  const candidates = activePeople(group);
  const isEveryoneSelected = participantIds.length === candidates.length;
  const shareTexts = new Map(
    getCycleShares(group, { amountMinor, participantIds }).map((share) => [
      share.participantId,
      format.money(share.amountMinor, group.currency),
    ]),
  );

  return (
    <Section
      title={t('subscriptions.form.participants')}
      aside={t(isEveryoneSelected ? 'subscriptions.form.nobody' : 'subscriptions.form.everyone')}
      onPress={() => onChange(isEveryoneSelected ? [] : candidates.map(({ id }) => id))}
    >
      <View testID="field-participants" className="gap-2">
        <FieldError text={error} />
        <Card divided>
          {candidates.map((person) => (
            <ParticipantRow
              key={person.id}
              person={person}
              label={people.label(person.id)}
              shareText={shareTexts.get(person.id)}
              onToggle={onToggle}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}

interface RowProps {
  person: Participant;
  label: string;
  /** Undefined if `person` is not selected. */
  shareText: string | undefined;
  onToggle(participantId: string): void;
}

const ParticipantRow = memo(function ParticipantRow({ person, label, shareText, onToggle }: RowProps) {
  const { t } = useTranslation();
  const isSelected = shareText !== undefined;
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <>
          <Tick checked={isSelected} />
          <Avatar person={person} size={32} />
        </>
      }
      title={label}
      subtitle={isExternal(person) ? t('common.noAccount') : undefined}
      value={shareText ?? '—'}
      valueInk={isSelected ? 'ink' : 'muted'}
      onPress={() => onToggle(person.id)}
    />
  );
});

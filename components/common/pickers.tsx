import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Participant } from '@/core/model/group';
import { activePeople, isExternal } from '@/core/people/roster';
import { useLedgers } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { GroupTile } from './GroupTile';
import { usePeople } from './usePeople';

interface PickerProps {
  selected?: string | null;
  onSelect(id: string): void;
  onClose(): void;
}

interface PersonProps extends PickerProps {
  title: string;
  ledger: Ledger;
  /** The active people, unless given. */
  among?: readonly Participant[];
}

export function PersonSheet({ ledger, among = activePeople(ledger.group), ...sheet }: PersonProps) {
  const { t } = useTranslation();
  const people = usePeople(ledger);
  const options = among.map((person) => ({
    id: person.id,
    title: people.label(person.id),
    subtitle: !person.active ? t('common.inactive') : isExternal(person) ? t('common.noAccount') : undefined,
    leading: <Avatar person={person} />,
  }));
  return <OptionSheet options={options} {...sheet} />;
}

export function GroupSheet(props: PickerProps) {
  const { t } = useTranslation();
  const options = useLedgers().map(({ group }) => ({
    id: group.id,
    title: group.name,
    leading: <GroupTile group={group} size={38} />,
  }));
  return <OptionSheet title={t('common.chooseGroup')} options={options} {...props} />;
}

import { useTranslation } from 'react-i18next';
import { PendingPill } from '@/components/common/PendingPill';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import { isCreator } from '@/core/groups/roles';
import type { Group, Participant } from '@/core/model/group';
import { isExternal, netOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

function getRoleKey(group: Group, person: Participant) {
  if (!person.active) return 'common.inactive';
  if (isExternal(person)) return 'common.noAccount';
  return isCreator(group, person) ? 'people.creator' : 'people.member';
}

interface Props {
  ledger: Ledger;
  person: Participant;
  onPress(): void;
}

export function PersonRow({ ledger, person, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const net = netOf(ledger.group, person.id);
  const isPending = ledger.pendingActivity.some(({ subjectId }) => subjectId === person.id);
  return (
    <Row
      chevron
      testID={`person-${people.name(person.id)}`}
      leading={<Avatar person={person} />}
      title={people.label(person.id)}
      titleInk={person.active ? 'ink' : 'muted'}
      marks={isPending ? <PendingPill /> : undefined}
      subtitle={t(getRoleKey(ledger.group, person))}
      value={net === 0 ? undefined : format.signed(net, ledger.group.currency)}
      valueInk={balanceTone(net)}
      onPress={onPress}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openStatement } from '@/components/common/routes';
import { usePeople } from '@/components/common/usePeople';
import { ExternalIbanSheet } from '@/components/payouts/ExternalIbanSheet';
import { IconTile } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { getPersonActions, type PersonAction } from '@/core/groups/personActions';
import { netOf } from '@/core/people/roster';
import { ClaimSheet } from './ClaimSheet';
import { DepartureSheet, ReactivateSheet } from './MembershipSheets';
import { PersonNameSheet } from './PersonNameSheet';
import type { PersonSheetProps } from './personSheet';

/** The actions on one person. The sheet of the selected action replaces the menu, since iOS presents one modal. */
export function PersonMenu(props: PersonSheetProps) {
  const { ledger, person, onClose } = props;
  const [action, setAction] = useState<PersonAction | null>(null);

  switch (action) {
    case null:
      return <ActionList {...props} onSelect={setAction} />;
    case 'claim':
      return <ClaimSheet {...props} />;
    case 'rename':
      return (
        <PersonNameSheet
          command={{
            type: 'person.rename',
            groupId: ledger.group.id,
            participantId: person.id,
            name: person.name,
          }}
          onClose={onClose}
        />
      );
    case 'iban':
      return <ExternalIbanSheet ledger={ledger} participantId={person.id} onClose={onClose} />;
    case 'reactivate':
      return <ReactivateSheet {...props} />;
    case 'deactivate':
    case 'remove':
      return <DepartureSheet {...props} action={action} />;
  }
}

function ActionList({
  ledger,
  person,
  onSelect,
  onClose,
}: PersonSheetProps & { onSelect(action: PersonAction): void }) {
  const { t } = useTranslation();
  const people = usePeople(ledger);
  const hasBalance = netOf(ledger.group, person.id) !== 0;

  const rows: Record<PersonAction, RowProps> = {
    claim: {
      leading: <IconTile name="git-merge-outline" tone="good" />,
      title: t('people.claim.action'),
      subtitle: t('people.claim.hint'),
    },
    rename: { leading: <IconTile name="pencil-outline" />, title: t('people.rename.action') },
    iban: {
      leading: <IconTile name="business-outline" tone="olive" />,
      title: t('people.iban'),
      subtitle: t('people.ibanHint'),
    },
    reactivate: {
      leading: <IconTile name="play-outline" tone="good" />,
      title: t('people.reactivate.action'),
    },
    deactivate: {
      leading: <IconTile name="pause-outline" tone="warn" />,
      title: t('people.deactivate.action'),
      subtitle: t('people.deactivate.hint'),
    },
    remove: {
      leading: <IconTile name="person-remove-outline" tone="bad" />,
      title: t('people.remove.action'),
      titleInk: 'bad',
      subtitle: hasBalance ? t('people.remove.unsettled') : undefined,
      disabled: hasBalance,
    },
  };

  function handleStatementPress() {
    onClose();
    openStatement(ledger.group.id, person.id);
  }

  return (
    <Sheet title={people.name(person.id)} onClose={onClose}>
      <View className="-mx-2">
        <Row
          leading={<IconTile name="document-text-outline" tone="blue" />}
          title={t('people.statement')}
          onPress={handleStatementPress}
        />
        {getPersonActions(ledger, person).map((action) => (
          <Row key={action} {...rows[action]} onPress={() => onSelect(action)} />
        ))}
      </View>
    </Sheet>
  );
}

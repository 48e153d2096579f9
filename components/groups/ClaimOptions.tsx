import { useTranslation } from 'react-i18next';
import { Avatar, type Portrayed } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { PreviewPerson } from '@/core/groups/invites';

export const toAvatarPerson = ({ id, name, isExternal }: PreviewPerson): Portrayed => ({
  id,
  name,
  userId: isExternal ? null : undefined,
});

interface Props {
  externals: readonly PreviewPerson[];
  creatorName: string;
  selectedId: string | null;
  onSelect(id: string | null): void;
}

/** Lets a joining user select the external person that they are, or none. */
export function ClaimOptions({ externals, creatorName, selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const options = [
    { id: null, title: t('groups.join.claimNone'), leading: <IconTile name="person-add-outline" /> },
    ...externals.map((person) => ({
      id: person.id,
      title: t('groups.join.claimOption', { name: person.name }),
      leading: <Avatar person={toAvatarPerson(person)} />,
    })),
  ];

  return (
    <Section title={t('groups.join.claimTitle')}>
      <Card divided role="radiogroup">
        {options.map(({ id, ...rowProps }) => (
          <ChoiceRow
            key={String(id)}
            {...rowProps}
            isChecked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Card>
      <Text variant="caption" ink="muted" className="px-1 pt-1.5">
        {t('groups.join.claimHint', { name: creatorName })}
      </Text>
    </Section>
  );
}

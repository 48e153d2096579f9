import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupTile } from '@/components/common/GroupTile';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';
import { CARD_COLOUR_VALUES, CARD_COLOURS, setGroupShared, type CardColour } from '@/core/wallet/card';
import { CARD_FORMATS, FORMAT_NAMES, type CardFormat } from '@/core/wallet/formats';
import { useLedgers } from '@/lib/session/hooks';

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function FormatPicker({
  value,
  onChange,
  isSuggested,
}: PickerProps<CardFormat> & { isSuggested: boolean }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('wallet.form.format')}
      aside={isSuggested ? t('wallet.form.formatSuggested') : undefined}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {CARD_FORMATS.map((format) => (
          <Chip
            key={format}
            label={FORMAT_NAMES[format]}
            selected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </View>
    </Section>
  );
}

export function ColourPicker({ value, onChange }: PickerProps<CardColour>) {
  const { t } = useTranslation();
  return (
    <Section title={t('wallet.form.colour')}>
      <Card
        role="radiogroup"
        aria-label={t('wallet.form.colour')}
        className="flex-row flex-wrap justify-between p-2"
      >
        {CARD_COLOURS.map((colour) => (
          <Touch
            key={colour}
            role="radio"
            aria-checked={colour === value}
            aria-label={t(`wallet.colours.${colour}`)}
            onPress={() => onChange(colour)}
            className={`size-11 rounded-full border-2 p-0.5 ${colour === value ? 'border-accent' : 'border-card'}`}
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: CARD_COLOUR_VALUES[colour] }}
            >
              {colour === value && <Icon name="checkmark" ink="white" />}
            </View>
          </Touch>
        ))}
      </Card>
    </Section>
  );
}

/** `value` holds the ids of the groups that the card is shared with. */
export function SharingPicker({ value, onChange }: PickerProps<string[]>) {
  const { t } = useTranslation();
  const ledgers = useLedgers();
  return (
    <Section title={t('wallet.form.shareWith')}>
      {ledgers.length > 0 && (
        <Card divided className="mb-2">
          {ledgers.map(({ group }) => (
            <ToggleRow
              key={group.id}
              leading={<GroupTile group={group} size={38} />}
              title={group.name}
              on={value.includes(group.id)}
              onChange={(isShared) => onChange(setGroupShared(value, group.id, isShared))}
            />
          ))}
        </Card>
      )}
      <Text variant="caption" ink="muted" className="px-1">
        {t(ledgers.length > 0 ? 'wallet.form.shareHint' : 'wallet.form.noGroups')}
      </Text>
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LanguageSheet } from '@/components/common/LanguageSheet';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { THEMES, type Theme } from '@/core/model/user';
import { useUser } from '@/lib/session/hooks';
import { useProfileUpdate } from './useProfileUpdate';

const THEME_ICONS: Record<Theme, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

function ThemeOption({ theme, isSelected, onPress }: { theme: Theme; isSelected: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const ink = isSelected ? 'accent' : 'muted';
  const colours = isSelected ? 'border-accent bg-accent-tint' : 'border-inset bg-inset';
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-1 items-center gap-1 rounded-button border-2 px-1 py-2.5 ${colours}`}
    >
      <Icon name={THEME_ICONS[theme]} size={22} ink={ink} />
      <Text variant="label" ink={ink} numberOfLines={1}>
        {t(`settings.themes.${theme}`)}
      </Text>
    </Touch>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  const user = useUser();
  const saveProfile = useProfileUpdate();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Section title={t('settings.appearance')}>
      <Card divided>
        <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row gap-2 p-3.5">
          {THEMES.map((theme) => (
            <ThemeOption
              key={theme}
              theme={theme}
              isSelected={theme === user.theme}
              onPress={() => void saveProfile({ theme })}
            />
          ))}
        </View>
        <Row
          leading={<IconTile name="globe-outline" tone="blue" />}
          title={t('settings.language')}
          status={LANGUAGE_NAMES[user.locale]}
          chevron
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </Card>
      {isLanguageSheetOpen && (
        <LanguageSheet
          selected={user.locale}
          onSelect={(locale) => void saveProfile({ locale })}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { LOCALES, type Locale } from '@/core/locale';

/** Endonyms, which are the same in every locale. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  it: 'Italiano',
  fr: 'Français',
  es: 'Español',
};

interface Props {
  selected: Locale;
  onSelect(locale: Locale): void;
  onClose(): void;
}

function LocaleTile({ locale }: { locale: Locale }) {
  return (
    <View aria-hidden className="size-9.5 items-center justify-center rounded-field bg-accent-tint">
      <Text variant="label" ink="accent" allowFontScaling={false}>
        {locale.toUpperCase()}
      </Text>
    </View>
  );
}

export function LanguageSheet(props: Props) {
  const { t } = useTranslation();
  const options = LOCALES.map((id) => ({
    id,
    title: LANGUAGE_NAMES[id],
    leading: <LocaleTile locale={id} />,
  }));
  return <OptionSheet title={t('settings.language')} options={options} {...props} />;
}

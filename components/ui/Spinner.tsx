import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette, type Colour } from './palette';

/** A labelled activity indicator. The wrapper holds the label, because the native indicator ignores `aria-label`. */
export function Spinner({ size, ink = 'accent' }: { size?: 'large'; ink?: Colour }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ActivityIndicator aria-hidden size={size} color={usePalette()[ink]} />
    </View>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';

/** Shown on every screen that can create an account. */
export function PrivacyLink() {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <Text variant="caption" ink="muted" className="text-center">
        {t('auth.privacy.summary')}
      </Text>
      <TextLink label={t('auth.privacy.link')} onPress={() => router.push('/privacy')} />
    </View>
  );
}

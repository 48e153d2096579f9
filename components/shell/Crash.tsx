import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Shown when a screen throws, or when the phone's storage can't be opened. */
export function Crash({ retry }: { retry(): unknown }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="warning-outline"
        tone="warn"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

import { router, useLocalSearchParams, useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useOffline, useSession } from '@/lib/session/hooks';

/** Shows the offline status and a link to the refused changes. The link is hidden on their list and in their forms. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const refusedCount = useStore(
    useSession().outbox.store,
    ({ items }) => items.filter(({ refusal }) => refusal).length,
  );
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const isResolvingRefusal = useRoute().name === 'attention' || fix !== undefined;
  return (
    <>
      {isOffline && (
        <View
          role="status"
          aria-live="polite"
          className="min-h-8.5 flex-row items-center justify-center gap-2 rounded-field bg-warn-tint px-3 py-1"
        >
          <Icon name="cloud-offline-outline" size={16} ink="warn" />
          <Text variant="small" ink="warn" className="shrink">
            {t('common.offline')}
          </Text>
        </View>
      )}
      {refusedCount > 0 && !isResolvingRefusal && (
        <Touch
          onPress={() => router.navigate('/attention')}
          className="min-h-11 flex-row items-center gap-2 rounded-field bg-bad-tint px-3 py-1"
        >
          <Icon name="alert-circle-outline" size={18} ink="bad" />
          <Text variant="label" ink="bad" className="flex-1">
            {t('common.attention', { count: refusedCount })}
          </Text>
          <Icon name="chevron-forward" size={16} ink="bad" />
        </Touch>
      )}
    </>
  );
}

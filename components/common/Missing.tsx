import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Body, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasGroupList, useOffline } from '@/lib/session/hooks';

/** The not-found screen. While `loading` is true or the first sync is unfinished, the item may still arrive. */
export function Missing({ loading }: { loading?: boolean }) {
  const hasGroupList = useHasGroupList();
  const isOffline = useOffline();
  if (!loading && hasGroupList) return <NotFoundScreen />;
  return <NotFoundScreen reason={isOffline ? 'notSynced' : 'loading'} />;
}

/** The same screen for an unknown route. It does not require a session. */
export function NotFoundScreen({ reason = 'missing' }: { reason?: 'missing' | 'notSynced' | 'loading' }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={t('common.appName')} />
      <Body>
        {reason === 'loading' ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon={reason === 'missing' ? 'compass-outline' : 'cloud-offline-outline'}
            title={t(`common.${reason}.title`)}
            hint={t(`common.${reason}.hint`)}
          >
            <Button label={t('common.missing.home')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </Body>
    </Screen>
  );
}

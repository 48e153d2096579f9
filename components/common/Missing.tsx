import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Body, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasGroupList, useOffline } from '@/lib/session/hooks';

/** The not-found screen. It renders a skeleton while `loading` is true or the first sync is in progress. */
export function Missing({ loading }: { loading?: boolean }) {
  const hasGroupList = useHasGroupList();
  const isOffline = useOffline();
  return <NotFoundScreen loading={loading || (!hasGroupList && !isOffline)} />;
}

/** The same screen for an unknown route. It does not require a session. */
export function NotFoundScreen({ loading }: { loading?: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={t('common.appName')} />
      <Body>
        {loading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="compass-outline"
            title={t('common.missing.title')}
            hint={t('common.missing.hint')}
          >
            <Button label={t('common.missing.home')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </Body>
    </Screen>
  );
}

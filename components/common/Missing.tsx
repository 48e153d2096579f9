import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Body, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';

/** The screen for something that is gone, or with `loading` that may still arrive. */
export function Missing({ loading }: { loading?: boolean }) {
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

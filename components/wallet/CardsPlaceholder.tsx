import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Bone } from '@/components/ui/Skeleton';
import { useOffline } from '@/lib/session/hooks';

/** Shown until the first download of the cards: a skeleton, or while offline an explanation with `children` below. */
export function CardsPlaceholder({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warn"
        title={t('wallet.notLoaded.title')}
        hint={t('wallet.notLoaded.hint')}
      >
        {children}
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-row gap-2.5 pt-8">
      {[0, 1].map((column) => (
        <Card key={column} className="h-29 flex-1 justify-between p-3.5">
          <Bone className="h-4 w-3/4" />
          <Bone className="h-3 w-2/5" />
        </Card>
      ))}
    </View>
  );
}

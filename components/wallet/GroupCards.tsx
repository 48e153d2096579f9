import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Ledger } from '@/lib/sync/ledger';
import { useCardsByUsage, useWallet } from '@/lib/wallet/hooks';
import { CardGrid } from './CardGrid';
import { CardsPlaceholder } from './CardsPlaceholder';
import { ShareCardsSheet } from './ShareCardsSheet';
import { useAddCard } from './useAddCard';

/** The Cards tab of a group. */
export function GroupCards({ ledger: { group, me } }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { isLoaded } = useWallet();
  const allCards = useCardsByUsage();
  const { openScanner } = useAddCard(group.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const ownCards = allCards.filter(({ ownerId }) => ownerId === me.userId);
  const groupCards = allCards.filter(({ sharedGroupIds }) => sharedGroupIds.includes(group.id));
  const emptyState = (
    <EmptyState icon="card-outline" title={t('wallet.group.emptyTitle')} hint={t('wallet.group.emptyHint')} />
  );

  return (
    <View className="flex-1">
      <CardGrid
        hasFloatingButton
        sections={[{ id: group.id, title: t('wallet.group.section'), cards: groupCards }]}
        emptyState={isLoaded ? emptyState : <CardsPlaceholder />}
      />
      {ownCards.length > 0 ? (
        <FloatingButton label={t('wallet.group.shareCard')} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <FloatingButton label={t('wallet.addCard')} onPress={openScanner} />
      )}
      {isSheetOpen && (
        <ShareCardsSheet group={group} ownCards={ownCards} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

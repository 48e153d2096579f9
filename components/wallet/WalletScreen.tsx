import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { groupBy } from '@/core/collections';
import { searchCards } from '@/core/wallet/list';
import { useLedgers, useSession } from '@/lib/session/hooks';
import { findSharedGroup } from '@/lib/wallet/groups';
import { useCardsByUsage, useWallet } from '@/lib/wallet/hooks';
import { CardGrid, type CardSection } from './CardGrid';
import { CardsPlaceholder } from './CardsPlaceholder';
import { useAddCard } from './useAddCard';

export function WalletScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const ledgers = useLedgers();
  const allCards = useCardsByUsage();
  const { openScanner } = useAddCard();
  const [query, setQuery] = useState('');

  const hasCards = allCards.length > 0;
  const matches = searchCards(allCards, query);
  const ownSection: CardSection = {
    id: 'own',
    title: t('wallet.yourCards'),
    cards: matches.filter(({ ownerId }) => ownerId === userId),
    hasAddTile: hasCards && query.trim() === '',
  };
  const sharedCards = matches.filter(({ ownerId }) => ownerId !== userId);
  const sharedSections = [...groupBy(sharedCards, (card) => findSharedGroup(ledgers, card))].flatMap(
    ([group, cards]) =>
      group ? { id: group.id, title: t('wallet.sharedIn', { group: group.name }), cards } : [],
  );
  const noResults = (
    <EmptyState icon="search-outline" title={t('wallet.noResults')} hint={t('common.noMatches')} />
  );

  return (
    <Screen>
      <Hero
        nav="none"
        title={t('common.tabs.wallet')}
        actions={<IconButton icon="scan-outline" label={t('wallet.scanCard')} onPress={openScanner} />}
      >
        {hasCards && <SearchField onHero label={t('wallet.search')} value={query} onChangeText={setQuery} />}
      </Hero>
      <CardGrid
        sections={[ownSection, ...sharedSections]}
        emptyState={hasCards ? noResults : <EmptyWallet />}
      />
    </Screen>
  );
}

function EmptyWallet() {
  const { t } = useTranslation();
  const { isLoaded } = useWallet();
  const { openScanner, openForm } = useAddCard();
  const addButton = <Button icon="scan-outline" label={t('wallet.addCard')} onPress={openScanner} />;

  if (!isLoaded) return <CardsPlaceholder>{addButton}</CardsPlaceholder>;
  return (
    <EmptyState icon="wallet-outline" title={t('wallet.empty.title')} hint={t('wallet.empty.hint')}>
      {addButton}
      <Button variant="plain" label={t('wallet.typeCode')} onPress={openForm} />
    </EmptyState>
  );
}

import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { chunk } from '@/core/collections';
import type { LoyaltyCard } from '@/core/wallet/card';
import { AddCardTile, CardTile } from './CardTile';

const COLUMN_COUNT = 2;

export interface CardSection {
  id: string;
  title: string;
  cards: readonly LoyaltyCard[];
  hasAddTile?: boolean;
}

type Tile = LoyaltyCard | 'add';
type GridRow = { key: string } & ({ type: 'header'; title: string } | { type: 'tiles'; tiles: Tile[] });

function buildRows({ id, title, cards, hasAddTile }: CardSection): GridRow[] {
  const tileRows = chunk<Tile>(hasAddTile ? [...cards, 'add'] : cards, COLUMN_COUNT);
  if (tileRows.length === 0) return [];
  return [
    { key: id, type: 'header', title },
    ...tileRows.map((tiles, index): GridRow => ({ key: `${id}/${index}`, type: 'tiles', tiles })),
  ];
}

function renderRow({ item: row }: ListRenderItemInfo<GridRow>) {
  if (row.type === 'header') return <Section title={row.title} />;
  return (
    <View className="flex-row pb-2.5">
      {row.tiles.map((tile, column) => (
        <View key={column} className={`w-1/2 ${column === 0 ? 'pr-1.25' : 'pl-1.25'}`}>
          {tile === 'add' ? <AddCardTile /> : <CardTile card={tile} />}
        </View>
      ))}
    </View>
  );
}

interface Props {
  sections: readonly CardSection[];
  /** Rendered if no section has a tile. */
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
}

/** A virtualised two-column grid of cards under section headers. */
export function CardGrid({ sections, emptyState, hasFloatingButton }: Props) {
  return (
    <List
      data={sections.flatMap(buildRows)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      {...useScrollProps({ floatingButton: hasFloatingButton })}
    />
  );
}

import type { CardFields } from '@/core/wallet/card';
import type { CardCommand } from '@/core/wallet/commands';
import { newId, type Person } from '../scenario/person';
import type { Demo } from './groups';

export const DEFAULT_CARD_FIELDS: CardFields = {
  storeName: 'Supermarket',
  code: '2903734504821',
  format: 'ean13',
  colour: 'blue',
  sharedGroupIds: [],
};

/** Adds a card for `owner` through the command handler and returns its id. */
export async function createCard(owner: Person, fields: Partial<CardFields> = {}): Promise<string> {
  const cardId = newId();
  await owner.run<CardCommand>({ type: 'card.add', cardId, fields: { ...DEFAULT_CARD_FIELDS, ...fields } });
  return cardId;
}

/** Adds one card in each of the six formats. */
export async function seedCards({ giulia, marco, lea, flat, trip }: Omit<Demo, 'world'>): Promise<void> {
  await createCard(giulia, { sharedGroupIds: [flat.id] });
  await createCard(giulia, { storeName: 'Bookshop', code: 'BK-20937', format: 'code39', colour: 'red' });
  await createCard(giulia, {
    storeName: 'Coffee bar',
    code: 'https://example.com/members/7710',
    format: 'qr',
    colour: 'brown',
  });
  await createCard(lea, {
    storeName: 'Pharmacy',
    code: '29052264',
    format: 'ean8',
    colour: 'green',
    sharedGroupIds: [flat.id],
  });
  await createCard(marco, {
    storeName: 'Sports store',
    code: '412600705108',
    format: 'upca',
    colour: 'indigo',
    sharedGroupIds: [flat.id],
  });
  await createCard(marco, {
    storeName: 'Fuel station',
    code: 'FUEL-PT-0004-1786-3352',
    format: 'code128',
    colour: 'charcoal',
    sharedGroupIds: [trip.id],
  });
}

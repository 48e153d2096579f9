import { z } from 'zod';
import { hasNoRepeats, idSchema, textSchema } from '@/core/model/fields';
import { CARD_FORMATS, validateCode } from './formats';

export const MAX_STORE_NAME_LENGTH = 40;
const MAX_SHARED_GROUPS = 200;

export const CARD_COLOURS = ['indigo', 'blue', 'green', 'brown', 'red', 'pink', 'charcoal'] as const;
export type CardColour = (typeof CARD_COLOURS)[number];

/** Each value keeps a contrast ratio above 4.5 with white text. They are the same in both themes. */
export const CARD_COLOUR_VALUES: Record<CardColour, string> = {
  indigo: '#534AB7',
  blue: '#185FA5',
  green: '#0F6E56',
  brown: '#854F0B',
  red: '#A32D2D',
  pink: '#9C2F6B',
  charcoal: '#44424B',
};

export const cardFieldsSchema = z
  .strictObject({
    storeName: textSchema(MAX_STORE_NAME_LENGTH),
    code: z.string(),
    format: z.enum(CARD_FORMATS),
    colour: z.enum(CARD_COLOURS),
    sharedGroupIds: z.array(idSchema).max(MAX_SHARED_GROUPS).refine(hasNoRepeats),
  })
  .refine((fields) => validateCode(fields) === null);
export type CardFields = z.infer<typeof cardFieldsSchema>;

/** A loyalty card with its `code` in plaintext. */
export interface LoyaltyCard extends CardFields {
  id: string;
  ownerId: string;
  createdAt: number;
  updatedAt: number;
}

/** `loyaltyCards/{id}` */
export interface CardDocument extends LoyaltyCard {
  /** Ciphertext, bound to the document path. */
  code: string;
  /** The owner and every member of the groups in `sharedGroupIds`. */
  viewerIds: string[];
}

export function pickCardFields({ storeName, code, format, colour, sharedGroupIds }: CardFields): CardFields {
  return { storeName, code, format, colour, sharedGroupIds };
}

/** Returns `sharedGroupIds` with `groupId` added or removed according to `isShared`. */
export function setGroupShared(
  sharedGroupIds: readonly string[],
  groupId: string,
  isShared: boolean,
): string[] {
  const otherGroupIds = sharedGroupIds.filter((id) => id !== groupId);
  return isShared ? [...otherGroupIds, groupId] : otherGroupIds;
}

/** Returns the colour that occurs least often in `cards`. */
export function suggestColour(cards: readonly Pick<LoyaltyCard, 'colour'>[]): CardColour {
  const countCards = (colour: CardColour) => cards.filter((card) => card.colour === colour).length;
  return CARD_COLOURS.reduce((rarest, colour) => (countCards(colour) < countCards(rarest) ? colour : rarest));
}

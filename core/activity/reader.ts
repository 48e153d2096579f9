import type { TFunction } from 'i18next';
import type { Locale } from '@/core/locale';
import type { Group } from '@/core/model/group';
import { formatAmount } from '@/core/money/format';
import { personOf, resolveId } from '@/core/people/roster';

/** The participant for whom activity is described, with their language and the group's people and currency. */
export interface Reader extends Pick<Group, 'people' | 'currency'> {
  participantId: string;
  locale: Locale;
  t: TFunction;
}

export const isReader = (reader: Reader, participantId: string | null): boolean =>
  participantId !== null && resolveId(reader, participantId) === reader.participantId;

/** Returns the current name of `participantId`, or "Former member" if the account was deleted. */
export function getPersonName(reader: Reader, participantId: string | null): string {
  const person = participantId === null ? undefined : personOf(reader, participantId);
  return person && !person.former ? person.name : reader.t('common.formerMember');
}

/** Like `getPersonName`, but returns "You" for the reader. Not for use inside a sentence. */
export const getPersonLabel = (reader: Reader, participantId: string): string =>
  isReader(reader, participantId) ? reader.t('common.you') : getPersonName(reader, participantId);

export const formatMoney = (reader: Reader, amountMinor: number): string =>
  formatAmount(amountMinor, reader.currency, reader.locale);

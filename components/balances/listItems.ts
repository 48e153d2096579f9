import type { Transfer } from '@/core/balances/transfers';
import type { Group, Participant } from '@/core/model/group';
import { netOf } from '@/core/people/roster';

interface CardPosition {
  first: boolean;
  last: boolean;
}

export type BalancesItem = { key: string } & (
  | { type: 'netsHeading' }
  | { type: 'transfersHeading' }
  | { type: 'net'; person: Participant; position: CardPosition }
  | { type: 'transfer'; transfer: Transfer; position: CardPosition }
);

const getCardPosition = (index: number, rowCount: number): CardPosition => ({
  first: index === 0,
  last: index === rowCount - 1,
});

/**
 * Returns the rows of the Balances tab: everyone who is active or has a balance, by descending net, then the
 * suggested transfers, starting with those that involve `myId`.
 */
export function buildBalancesItems(
  group: Pick<Group, 'people' | 'nets' | 'transfers'>,
  myId: string,
): BalancesItem[] {
  const people = group.people
    .filter((person) => person.active || netOf(group, person.id) !== 0)
    .sort((a, b) => netOf(group, b.id) - netOf(group, a.id));
  const isOwnTransfer = ({ from, to }: Transfer) => from === myId || to === myId;
  const transfers = [
    ...group.transfers.filter(isOwnTransfer),
    ...group.transfers.filter((line) => !isOwnTransfer(line)),
  ];

  const items: BalancesItem[] = [{ type: 'netsHeading', key: 'heading:nets' }];
  people.forEach((person, index) => {
    items.push({ type: 'net', key: person.id, person, position: getCardPosition(index, people.length) });
  });
  if (transfers.length > 0) items.push({ type: 'transfersHeading', key: 'heading:transfers' });
  transfers.forEach((transfer, index) => {
    const key = `${transfer.from}>${transfer.to}`;
    items.push({ type: 'transfer', key, transfer, position: getCardPosition(index, transfers.length) });
  });
  return items;
}

import type { TFunction } from 'i18next';
import type { People } from '@/components/common/usePeople';
import type { Transfer } from '@/core/balances/transfers';

/** Returns "X owes Y" for `transfer`, in the second person if the reader is the debtor or the creditor. */
export function describeDebt({ from, to }: Transfer, people: People, t: TFunction): string {
  const names = { debtor: people.name(from), creditor: people.name(to) };
  if (people.isMe(from)) return t('balances.youOwe', names);
  return t(people.isMe(to) ? 'balances.owesYou' : 'balances.owes', names);
}

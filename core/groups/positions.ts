import { compare, groupBy, sum } from '@/core/collections';
import type { Group, Participant } from '@/core/model/group';
import { netOf } from '@/core/people/roster';

/** One person's totals, in minor units, across all their groups in one currency. */
export interface Position {
  currency: string;
  /** The sum of their positive nets. */
  owedMinor: number;
  /** The sum of their negative nets, as a positive amount. */
  owingMinor: number;
  netMinor: number;
}

interface Membership {
  group: Pick<Group, 'currency' | 'nets'>;
  me: Pick<Participant, 'id'>;
}

const hasOpenBalance = ({ owedMinor, owingMinor }: Position) => owedMinor + owingMinor > 0;

/** Returns one position per currency: those with an open balance first, then by group count, then by code. */
export function getPositions(memberships: readonly Membership[]): Position[] {
  const membershipsByCurrency = groupBy(memberships, ({ group }) => group.currency);
  const countGroups = ({ currency }: Position) => membershipsByCurrency.get(currency)?.length ?? 0;

  const positions = [...membershipsByCurrency].map(([currency, currencyMemberships]) => {
    const nets = currencyMemberships.map(({ group, me }) => netOf(group, me.id));
    const netMinor = sum(nets);
    const owedMinor = sum(nets.filter((net) => net > 0));
    return { currency, owedMinor, owingMinor: owedMinor - netMinor, netMinor };
  });
  return positions.sort(
    (a, b) =>
      Number(hasOpenBalance(b)) - Number(hasOpenBalance(a)) ||
      countGroups(b) - countGroups(a) ||
      compare(a.currency, b.currency),
  );
}

/** Returns the sign of `netMinor` as the suffix of a translation key. */
export function getBalanceStatus(netMinor: number): 'owed' | 'owing' | 'settled' {
  if (netMinor === 0) return 'settled';
  return netMinor > 0 ? 'owed' : 'owing';
}

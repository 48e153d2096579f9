import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { useFormat } from '@/components/ui/useFormat';
import { getBalanceStatus } from '@/core/groups/positions';
import type { Participant } from '@/core/model/group';
import { netOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

export interface PersonSheetProps {
  ledger: Ledger;
  person: Participant;
  onClose(): void;
}

/** Returns the display name of `person` and a sentence that states their net balance. */
export function usePersonSummary(ledger: Ledger, person: Participant) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = usePeople(ledger).name(person.id);
  const net = netOf(ledger.group, person.id);
  const amount = format.money(Math.abs(net), ledger.group.currency);
  return { name, balanceText: t(`people.balance.${getBalanceStatus(net)}`, { name, amount }) };
}

import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { usePeople } from '@/components/common/usePeople';
import { getSyncSnapshot, useRecordPayments } from '@/components/settle/useRecordPayments';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { sum } from '@/core/collections';
import { LIMITS } from '@/core/limits';
import { getDefaultMethod } from '@/core/settlements/methods';
import { buildPayments } from '@/core/settlements/payments';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

/** Records all of the reader's debts as paid in one tap. Renders nothing if they have none. */
export function SettleAllFooter({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { newId } = useSession();
  const checkOutcome = useOutcome();
  const { group, me } = ledger;
  const recordPayments = useRecordPayments(group.id);
  const debts = group.transfers.filter(({ from }) => from === me.id);

  async function settleAllDebts() {
    const fieldsList = debts.map(({ from, to, amountMinor }) => ({
      fromParticipantId: from,
      toParticipantId: to,
      amountMinor,
      method: getDefaultMethod(ledger.settlements, me, people.get(to)),
      date: format.today,
    }));
    const payments = buildPayments(fieldsList, getSyncSnapshot(ledger), newId);
    // A command holds at most LIMITS.people payments. Any remainder stays listed for the next tap.
    checkOutcome(await recordPayments(payments.slice(0, LIMITS.people)));
  }

  if (debts.length === 0) return null;
  const amount = format.money(sum(debts.map(({ amountMinor }) => amountMinor)), group.currency);
  return (
    <Footer>
      <Text variant="caption" ink="muted" className="text-center">
        {t('balances.settleAllHint', { count: debts.length, amount })}
      </Text>
      <Button icon="checkmark-done" label={t('balances.settleAll')} onPress={settleAllDebts} />
    </Footer>
  );
}

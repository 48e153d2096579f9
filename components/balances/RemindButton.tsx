import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { usePeople } from '@/components/common/usePeople';
import { useShareText } from '@/components/common/useShareText';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import { hasAccess } from '@/core/people/roster';
import { sendReminder } from '@/core/reminders/api';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

/** Reminds the debtor of `transfer`: in the app if they have access, and otherwise through the share sheet. */
export function RemindButton({ ledger, transfer }: { ledger: Ledger; transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remote } = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const shareText = useShareText();
  const [isSending, setIsSending] = useState(false);
  const debtor = usePeople(ledger).get(transfer.from);
  const { group } = ledger;
  const { name } = debtor;

  async function sendInAppReminder() {
    setIsSending(true);
    const result = await remote.call(sendReminder, { groupId: group.id, debtorId: debtor.id });
    setIsSending(false);
    if (checkOutcome(result)) showToast({ text: t('balances.reminderSent', { name }) });
  }

  function shareReminder() {
    const amount = format.money(transfer.amountMinor, group.currency);
    return shareText(t('balances.reminderMessage', { name, amount, group: group.name }));
  }

  if (debtor.former) return null;
  return (
    <IconButton
      icon="notifications-outline"
      variant="plain"
      label={t('balances.remind', { name })}
      disabled={isSending}
      onPress={hasAccess(debtor) ? sendInAppReminder : shareReminder}
    />
  );
}

import { useEffect } from 'react';
import { openSettleUp } from '@/components/common/routes';
import { findTransfer } from '@/core/settlements/payments';
import { useSession } from '@/lib/session/hooks';

/** Reopens Settle up at launch if the app was killed while the user was paying in another app. */
export function HandoffRestorer() {
  const { payouts, ledgers } = useSession();

  useEffect(() => {
    const { pending } = payouts.handoffStore.getState();
    if (!pending) return;
    const group = ledgers.get(pending.groupId)?.group;
    if (group && findTransfer(group, pending.from, pending.to)) openSettleUp(group.id, pending);
    else payouts.handoffStore.setState({ pending: null });
  }, [payouts, ledgers]);

  return null;
}

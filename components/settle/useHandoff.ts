import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import type { Group } from '@/core/model/group';
import type { PaymentMethod } from '@/core/model/settlement';
import { buildPaymentLink, hasAmountInLink } from '@/core/payouts/links';
import type { PaymentApp } from '@/core/settlements/methods';
import { useServices } from '@/lib/app/hooks';
import { useSession } from '@/lib/session/hooks';

export type Handoff = ReturnType<typeof useHandoff>;

/** Sends the user to a payment or banking app, and tracks when to ask whether they paid. It records nothing. */
export function useHandoff({ id: groupId, currency }: Group, { from, to }: Transfer) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const { openUrl, presence } = useServices();
  const { handoffStore } = useSession().payouts;
  const [restored] = useState(() => {
    const { pending } = handoffStore.getState();
    return pending?.from === from && pending.to === to ? pending : null;
  });
  const [state, setState] = useState<'idle' | 'awaitingReturn' | 'prompting'>(
    restored ? 'prompting' : 'idle',
  );

  useEffect(() => {
    if (state === 'awaitingReturn') return presence.onForeground(() => setState('prompting'));
  }, [state, presence]);

  useEffect(() => () => handoffStore.setState({ pending: null }), [handoffStore]);

  function saveHandoff(method: PaymentMethod, amountMinor: number) {
    handoffStore.setState({ pending: { groupId, from, to, amountMinor, method } });
  }

  function cancelReturnPrompt() {
    handoffStore.setState({ pending: null });
    setState('idle');
  }

  async function openApp(app: PaymentApp, handle: string, amountMinor: number) {
    saveHandoff(app, amountMinor);
    try {
      if (!hasAmountInLink(app)) await setStringAsync(format.plain(amountMinor, currency));
      await openUrl(buildPaymentLink(app, handle, amountMinor, currency));
      setState('prompting');
    } catch {
      cancelReturnPrompt();
      showToast({ text: t('settle.openFailed', { app: t(`common.method.${app}`) }), failed: true });
    }
  }

  async function copyIban(iban: string, amountMinor: number | null) {
    await setStringAsync(iban);
    showToast({ text: t('settle.ibanCopied') });
    if (amountMinor === null) return;
    saveHandoff('iban', amountMinor);
    setState('awaitingReturn');
  }

  return {
    /** The hand-off for this debt that was still pending when the app was last killed. */
    restored,
    isPrompting: state === 'prompting',
    openApp,
    copyIban,
    cancelReturnPrompt,
  };
}

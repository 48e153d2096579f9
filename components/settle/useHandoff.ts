import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import { buildPaymentLink, hasAmountInLink } from '@/core/payouts/links';
import type { PaymentApp } from '@/core/settlements/methods';
import { useServices } from '@/lib/app/hooks';

export type Handoff = ReturnType<typeof useHandoff>;

/** Sends the user to a payment or banking app, and tracks when to ask whether they paid. It records nothing. */
export function useHandoff(currency: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const { openUrl, presence } = useServices();
  const [state, setState] = useState<'idle' | 'awaitingReturn' | 'prompting'>('idle');

  useEffect(() => {
    if (state === 'awaitingReturn') return presence.onForeground(() => setState('prompting'));
  }, [state, presence]);

  async function openApp(app: PaymentApp, handle: string, amountMinor: number) {
    try {
      if (!hasAmountInLink(app)) await setStringAsync(format.plain(amountMinor, currency));
      await openUrl(buildPaymentLink(app, handle, amountMinor, currency));
      setState('prompting');
    } catch {
      showToast({ text: t('settle.openFailed', { app: t(`common.method.${app}`) }), failed: true });
    }
  }

  async function copyIban(iban: string) {
    await setStringAsync(iban);
    showToast({ text: t('settle.ibanCopied') });
    setState('awaitingReturn');
  }

  return {
    openApp,
    copyIban,
    isPrompting: state === 'prompting',
    cancelReturnPrompt: () => setState('idle'),
  };
}

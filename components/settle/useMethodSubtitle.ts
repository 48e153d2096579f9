import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '@/core/model/settlement';
import { getMethodAvailability, type PaymentContext } from '@/core/payouts/availability';
import { maskIban } from '@/core/payouts/iban';
import { hasAmountInLink } from '@/core/payouts/links';
import { hasAccess, isExternal } from '@/core/people/roster';
import { isPaymentApp } from '@/core/settlements/methods';
import { useOffline } from '@/lib/session/hooks';

/** Returns a function that describes where a method sends the money, or why it cannot. */
export function useMethodSubtitle(context: PaymentContext, isPayee: boolean) {
  const { t } = useTranslation();
  const isOffline = useOffline();

  function describeMissingAccess() {
    const person = hasAccess(context.payee) ? context.payer : context.payee;
    if (person.former) return t('common.formerMember');
    return t(isExternal(person) ? 'settle.unavailable.noAccount' : 'settle.unavailable.departed', {
      name: person.name,
    });
  }

  return function getSubtitle(method: PaymentMethod): string | undefined {
    const { destination, reason } = getMethodAvailability(method, context);
    switch (reason) {
      case 'noAccess':
        return describeMissingAccess();
      case 'unsupportedCurrency':
        return t('settle.unavailable.currency', { currency: context.currency });
      case 'notLoaded':
        return t(isOffline ? 'settle.unavailable.offline' : 'settle.unavailable.loading');
      case 'notSaved':
        if (!hasAccess(context.payee)) return t('settle.unavailable.noIban');
        if (isPayee) return t('settle.unavailable.notSavedByYou');
        return t('settle.unavailable.notSaved', { name: context.payee.name });
    }
    if (!destination) return undefined;
    if (!isPaymentApp(method)) return maskIban(destination);
    return hasAmountInLink(method) || isPayee
      ? `@${destination}`
      : `@${destination}\n${t('settle.pasteAmount')}`;
  };
}

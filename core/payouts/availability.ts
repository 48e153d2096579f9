import type { Participant } from '@/core/model/group';
import { PAYMENT_METHODS, type PaymentMethod } from '@/core/model/settlement';
import { hasAccess } from '@/core/people/roster';
import { getAllowedMethods } from '@/core/settlements/methods';
import { HANDLE_FIELDS, type PayoutDetails } from './details';
import { isCurrencySupported } from './links';

export interface PaymentContext {
  payer: Participant;
  payee: Participant;
  currency: string;
  /** The payee's details, or undefined while this device lacks their current version. */
  details: PayoutDetails | undefined;
}

export interface MethodAvailability {
  isSelectable: boolean;
  /** The handle or IBAN to pay. */
  destination: string | null;
  /** Why there is no destination. Null for cash, which needs none. */
  reason: 'noAccess' | 'unsupportedCurrency' | 'notLoaded' | 'notSaved' | null;
}

export function getMethodAvailability(
  method: PaymentMethod,
  { payer, payee, currency, details }: PaymentContext,
): MethodAvailability {
  if (method === 'cash') return { isSelectable: true, destination: null, reason: null };
  if (!getAllowedMethods(payer, payee).includes(method))
    return { isSelectable: false, destination: null, reason: 'noAccess' };
  if (method !== 'iban' && !isCurrencySupported(method, currency))
    return { isSelectable: false, destination: null, reason: 'unsupportedCurrency' };
  if (!details) return { isSelectable: false, destination: null, reason: 'notLoaded' };

  const destination = method === 'iban' ? details.iban : details[HANDLE_FIELDS[method]];
  if (destination) return { isSelectable: true, destination, reason: null };
  // A payee without access cannot save an IBAN, so a transfer to them can be recorded without one.
  return { isSelectable: !hasAccess(payee), destination: null, reason: 'notSaved' };
}

/** Returns every payment method, the selectable ones first. */
export function listMethodsByAvailability(context: PaymentContext): PaymentMethod[] {
  const isSelectable = (method: PaymentMethod) => getMethodAvailability(method, context).isSelectable;
  return [
    ...PAYMENT_METHODS.filter(isSelectable),
    ...PAYMENT_METHODS.filter((method) => !isSelectable(method)),
  ];
}

import { IconTile, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { PaymentMethod } from '@/core/model/settlement';

const METHOD_ICONS: Record<PaymentMethod, { name: IconName; tone: Tone }> = {
  paypal: { name: 'wallet-outline', tone: 'blue' },
  revolut: { name: 'card-outline', tone: 'accent' },
  satispay: { name: 'phone-portrait-outline', tone: 'coral' },
  iban: { name: 'business-outline', tone: 'warn' },
  cash: { name: 'cash-outline', tone: 'good' },
};

export function MethodTile({ method, isMuted }: { method: PaymentMethod; isMuted?: boolean }) {
  const { name, tone } = METHOD_ICONS[method];
  return <IconTile name={name} tone={isMuted ? 'muted' : tone} />;
}

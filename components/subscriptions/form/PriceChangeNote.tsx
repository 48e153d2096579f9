import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { BillingState } from '@/core/model/subscription';
import type { FormContext } from '@/core/subscriptions/form';
import { isSameRate } from '@/core/subscriptions/prices';
import { getStatus } from '@/core/subscriptions/state';
import { describePriceChange } from '../labels';

interface Props {
  context: FormContext;
  /** The billing state after saving. */
  state: BillingState;
  amountMinor: number;
}

/** States from when the new price of an active subscription applies. Renders nothing if no billed price changes. */
export function PriceChangeNote({ context: { group, today, current }, state, amountMinor }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = { amountMinor, cycle: state.cycle };
  if (!current || current.billableFrom === null || isSameRate(current, rate)) return null;
  if (getStatus(state, today) !== 'active') return null;

  const { tone, oldAmount, newAmount } = describePriceChange(current, rate, group.currency, format, t);
  return (
    <Text variant="caption" ink={tone} className="text-center">
      {t('subscriptions.form.priceNote', { oldAmount, newAmount, day: format.day(state.nextDue) })}
    </Text>
  );
}

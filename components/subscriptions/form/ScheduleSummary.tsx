import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/components/ui/useFormat';
import type { BillingState } from '@/core/model/subscription';
import type { FormContext } from '@/core/subscriptions/form';
import { isSameRate } from '@/core/subscriptions/prices';
import { getStatus, isSameSchedule } from '@/core/subscriptions/state';
import { DueDays } from '../DueDays';
import { describePriceChange } from '../labels';

interface Props {
  context: FormContext;
  /** The billing state after saving. */
  state: BillingState;
  amountMinor: number | undefined;
}

/** States what saving does: the next due days, and from when a new price or schedule applies. */
export function ScheduleSummary({ context: { group, today, current }, state, amountMinor }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getStatus(state, today);
  if (status !== 'active') return <Notice tone="blue" text={t(`subscriptions.form.${status}Note`)} />;

  const day = format.day(state.nextDue);
  const hasHistory = current !== undefined && current.billableFrom !== null;
  const rate = amountMinor === undefined ? undefined : { amountMinor, cycle: state.cycle };
  const priceChange =
    hasHistory &&
    rate &&
    !isSameRate(current, rate) &&
    describePriceChange(current, rate, group.currency, format, t);
  return (
    <>
      {priceChange && (
        <Notice
          tone={priceChange.tone}
          icon={priceChange.icon}
          text={t('subscriptions.form.priceNote', {
            oldAmount: priceChange.oldAmount,
            newAmount: priceChange.newAmount,
            day,
          })}
        />
      )}
      {hasHistory && !isSameSchedule(current, state) && (
        <Notice tone="blue" text={t('subscriptions.form.scheduleNote', { day })} />
      )}
      <DueDays state={state} />
    </>
  );
}

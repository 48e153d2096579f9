import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/components/ui/useFormat';
import type { BillingState } from '@/core/model/subscription';
import type { FormContext } from '@/core/subscriptions/form';
import { getStatus, isSameSchedule } from '@/core/subscriptions/state';
import { DueDays } from '../DueDays';

interface Props {
  context: FormContext;
  /** The billing state after saving. */
  state: BillingState;
}

/** States what saving does: the next due days, and from when a new schedule applies. */
export function ScheduleSummary({ context: { today, current }, state }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getStatus(state, today);
  if (status !== 'active') return <Notice tone="blue" text={t(`subscriptions.form.${status}Note`)} />;

  const day = format.day(state.nextDue);
  const hasHistory = current !== undefined && current.billableFrom !== null;
  return (
    <>
      {hasHistory && !isSameSchedule(current, state) && (
        <Notice tone="blue" text={t('subscriptions.form.scheduleNote', { day })} />
      )}
      <DueDays state={state} />
    </>
  );
}

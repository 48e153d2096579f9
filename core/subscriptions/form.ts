import type { Day } from '@/core/days/day';
import { LIMITS } from '@/core/limits';
import type { Group } from '@/core/model/group';
import {
  getSubscriptionFields,
  type BillingState,
  type Subscription,
  type SubscriptionFields,
} from '@/core/model/subscription';
import { formatPlain } from '@/core/money/format';
import { parseAmount, type AmountError } from '@/core/money/parse';
import { activePeople, personOf, resolveId } from '@/core/people/roster';
import { fail, ok, type Result } from '@/core/result';
import { advanceBilling, applySchedule, listUnbilledDays, startBilling } from './state';
import { isEndBeforeStart, isStartTooEarly } from './validation';

export interface FormValues extends Omit<SubscriptionFields, 'amountMinor'> {
  amountText: string;
  /** The choice for a `startDate` in the past: true bills the past cycles. */
  backfill: boolean;
}

export interface FormContext {
  group: Group;
  /** Today in the group's time zone. */
  today: Day;
  /** The subscription being edited, or undefined for a new one. */
  current: Subscription | undefined;
}

export interface FormErrors {
  amount?: AmountError;
  name?: 'nameEmpty' | 'nameTooLong';
  payer?: 'payerInactive';
  startDate?: 'startTooEarly';
  endDate?: 'endBeforeStart';
  participants?: 'noParticipants';
}

export function createFormValues(group: Group, payerParticipantId: string, today: Day): FormValues {
  return {
    name: '',
    amountText: '',
    cycle: 'monthly',
    startDate: today,
    endDate: null,
    payerParticipantId,
    participantIds: activePeople(group).map(({ id }) => id),
    backfill: true,
  };
}

/** Returns the active people among `participantIds`, in the group's list order. */
export function filterActiveIds(group: Group, participantIds: readonly string[]): string[] {
  const selectedIds = new Set(participantIds.map((id) => resolveId(group, id)));
  return activePeople(group)
    .map(({ id }) => id)
    .filter((id) => selectedIds.has(id));
}

/** Converts stored or queued `fields` to form values. */
export function loadFormValues(group: Group, fields: SubscriptionFields, locale: string): FormValues {
  return {
    name: fields.name,
    amountText: formatPlain(fields.amountMinor, group.currency, locale),
    cycle: fields.cycle,
    startDate: fields.startDate,
    endDate: fields.endDate,
    payerParticipantId: resolveId(group, fields.payerParticipantId),
    participantIds: filterActiveIds(group, fields.participantIds),
    backfill: true,
  };
}

/** A `startDate` of today is always billed on saving; only an earlier one offers the choice. */
const shouldBackfill = (values: FormValues, today: Day): boolean =>
  values.backfill || values.startDate >= today;

/** Returns the input of the add or edit command, or the error of each invalid field. */
export function validateForm(
  values: FormValues,
  { group, today, current }: FormContext,
): Result<{ fields: SubscriptionFields; backfill: boolean }, FormErrors> {
  const name = values.name.trim();
  const amount = parseAmount(values.amountText, group.currency);
  const errors: FormErrors = {};
  if (!amount.ok) errors.amount = amount.error;
  if (name === '') errors.name = 'nameEmpty';
  if (name.length > LIMITS.title) errors.name = 'nameTooLong';
  if (!personOf(group, values.payerParticipantId)?.active) errors.payer = 'payerInactive';
  if (isStartTooEarly(values, today, current)) errors.startDate = 'startTooEarly';
  if (isEndBeforeStart(values)) errors.endDate = 'endBeforeStart';
  if (values.participantIds.length === 0) errors.participants = 'noParticipants';
  if (!amount.ok || Object.keys(errors).length > 0) return fail(errors);

  const fields = getSubscriptionFields({ ...values, name, amountMinor: amount.value });
  return ok({ fields, backfill: shouldBackfill(values, today) });
}

export interface SchedulePreview {
  /** The number of expenses that choosing `backfill` creates. 0 if the form has no such choice to offer. */
  backfillCount: number;
  /** The number of expenses that saving creates on the new terms. */
  expenseCount: number;
  /** The billing state after saving. */
  state: BillingState;
}

/** Computes the effect of saving `values` with the same state transitions as the commands. */
export function previewSchedule(values: FormValues, { today, current }: FormContext): SchedulePreview {
  const buildState = (backfill: boolean): BillingState =>
    current
      ? applySchedule(advanceBilling(current, today), values, today, backfill)
      : startBilling(values, today, backfill);
  const state = buildState(shouldBackfill(values, today));
  const backfilledState = buildState(true);
  return {
    backfillCount: backfilledState.nextDue < today ? listUnbilledDays(backfilledState, today).length : 0,
    expenseCount: listUnbilledDays(state, today).length,
    state: advanceBilling(state, today),
  };
}

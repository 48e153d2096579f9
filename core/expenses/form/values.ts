import type { Day } from '@/core/days/day';
import type { Category, ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { formatPlain } from '@/core/money/format';
import { resolveExpense } from '@/core/people/resolve';
import { activePeople, personOf } from '@/core/people/roster';
import { createConversionValues, loadConversionValues, type ConversionValues } from './conversion';
import { loadSplitValues, type SplitValues } from './split';
import { createInitialSplit, type UsualSplit } from './usualSplit';

/** The expense form's inputs, as typed. */
export interface FormValues {
  title: string;
  /** In `conversion.currency` if there is a conversion, and otherwise in the group's currency. */
  amountText: string;
  date: Day;
  /** Null while the category is suggested from the title. */
  category: Category | null;
  payerId: string;
  split: SplitValues;
  note: string;
  isRefund: boolean;
  conversion: ConversionValues | null;
  receiptKey: string | null;
}

export interface FormContext {
  group: Pick<Group, 'people' | 'currency'>;
  myId: string;
  today: Day;
  locale: string;
}

export function createBlankValues({ group, myId, today }: FormContext, usualSplit?: UsualSplit): FormValues {
  const activeIds = activePeople(group).map(({ id }) => id);
  // A `usualSplit` saved before a takeover would drop the external person's units.
  const predatesTakeover = group.people.some(({ id, mergedInto }) => mergedInto && usualSplit?.units[id]);
  return {
    title: '',
    amountText: '',
    date: today,
    category: null,
    payerId: myId,
    split: createInitialSplit(activeIds, predatesTakeover ? undefined : usualSplit),
    note: '',
    isRefund: false,
    conversion: null,
    receiptKey: null,
  };
}

export function loadValues(storedFields: ExpenseFields, { group, locale }: FormContext): FormValues {
  const fields = resolveExpense(group, storedFields);
  const paid = fields.original ?? { amountMinor: fields.amountMinor, currency: group.currency };
  return {
    title: fields.title,
    amountText: formatPlain(paid.amountMinor, paid.currency, locale),
    date: fields.date,
    category: fields.category,
    payerId: fields.payerParticipantId,
    split: loadSplitValues(fields, group.currency, locale),
    note: fields.note,
    isRefund: fields.refund,
    conversion: loadConversionValues(fields, group.currency, locale),
    receiptKey: fields.receiptKey,
  };
}

/** Returns the values for a duplicate of `source`: dated today, without its receipt and without inactive people. */
export function loadCopiedValues(source: ExpenseFields, context: FormContext): FormValues {
  const isActive = (participantId: string) => personOf(context.group, participantId)?.active;
  const fields = {
    ...source,
    date: context.today,
    receiptKey: null,
    payerParticipantId: isActive(source.payerParticipantId) ? source.payerParticipantId : context.myId,
    shares: source.shares.filter(({ participantId }) => isActive(participantId)),
  };
  return loadValues(fields, context);
}

/**
 * Returns the values of a command that was queued when the group's currency was `queuedCurrency`. If that has
 * changed, the amount keeps the currency that it was paid in and needs a new rate.
 */
export function loadQueuedValues(
  fields: ExpenseFields,
  queuedCurrency: string,
  context: FormContext,
): FormValues {
  const { group, locale } = context;
  const values = loadValues(fields, { ...context, group: { ...group, currency: queuedCurrency } });
  if (queuedCurrency === group.currency) return values;

  const paidCurrency = fields.original?.currency ?? queuedCurrency;
  const conversion =
    paidCurrency === group.currency ? null : createConversionValues(paidCurrency, null, locale);
  return { ...values, conversion };
}

/** Returns the inputs that differ from `initial`. The amount and its currency are only meaningful together. */
export function getChangedValues(initial: FormValues, current: FormValues): Partial<FormValues> {
  const changedEntries = Object.entries(current).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key as keyof FormValues]),
  );
  const changes: Partial<FormValues> = Object.fromEntries(changedEntries);
  const { amountText, conversion } = current;
  return 'amountText' in changes || 'conversion' in changes
    ? { ...changes, amountText, conversion }
    : changes;
}

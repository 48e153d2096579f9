import { unique } from '@/core/collections';
import type { Day } from '@/core/days/day';
import { formatDay } from '@/core/days/format';
import type { ActivityEvent } from '@/core/model/activity';
import type { ExpenseFields } from '@/core/model/expense';
import type { GroupFields } from '@/core/model/group';
import type { SubscriptionFields } from '@/core/model/subscription';
import { decimalSeparator, formatAmount } from '@/core/money/format';
import { resolveExpense } from '@/core/people/resolve';
import { describePrice } from './detail';
import { formatMoney, getPersonLabel, getPersonName, isReader, type Reader } from './reader';

/** One field that differs between two versions, formatted for the reader. */
export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

interface FieldFormat<Fields> {
  label: string;
  format(fields: Fields): string;
  /** The value to compare, where different values can have the same text, as two people with one name do. */
  getIdentity?(fields: Fields): string;
}

export const EMPTY_VALUE = '—';

function diffFields<Fields>(
  before: Fields,
  after: Fields,
  fields: FieldFormat<NoInfer<Fields>>[],
): FieldChange[] {
  return fields
    .filter(({ format, getIdentity = format }) => getIdentity(before) !== getIdentity(after))
    .map(({ label, format }) => ({ label, before: format(before), after: format(after) }));
}

const formatDate = (reader: Reader, day: Day | null) =>
  day === null ? EMPTY_VALUE : formatDay(day, 'medium', reader.locale);

function formatOriginal({ locale }: Reader, original: ExpenseFields['original']): string {
  if (!original) return EMPTY_VALUE;
  const amount = formatAmount(original.amountMinor, original.currency, locale);
  return original.rate === null
    ? amount
    : `${amount} × ${original.rate.replace('.', decimalSeparator(locale))}`;
}

function getPayerFormat(reader: Reader): FieldFormat<{ payerParticipantId: string }> {
  return {
    label: reader.t('activity.field.payer'),
    format: ({ payerParticipantId }) => getPersonLabel(reader, payerParticipantId),
    getIdentity: ({ payerParticipantId }) => payerParticipantId,
  };
}

function getShareFormat(reader: Reader, participantId: string): FieldFormat<ExpenseFields> {
  return {
    label: isReader(reader, participantId)
      ? reader.t('activity.field.yourShare')
      : reader.t('activity.field.share', { person: getPersonName(reader, participantId) }),
    format({ shares }) {
      const share = shares.find((candidate) => candidate.participantId === participantId);
      if (!share) return EMPTY_VALUE;
      const amount = formatMoney(reader, share.amountMinor);
      return share.shareUnits === null ? amount : `${amount} (${share.shareUnits}×)`;
    },
  };
}

/** Returns every difference between two versions of an expense except the photo. The reader's share leads the shares. */
export function diffExpense(previous: ExpenseFields, next: ExpenseFields, reader: Reader): FieldChange[] {
  const { t } = reader;
  const before = resolveExpense(reader, previous);
  const after = resolveExpense(reader, next);
  const participantIds = unique([
    reader.participantId,
    ...[...after.shares, ...before.shares].map((share) => share.participantId),
  ]);
  return diffFields(before, after, [
    { label: t('activity.field.title'), format: ({ title }) => title },
    { label: t('common.amount'), format: ({ amountMinor }) => formatMoney(reader, amountMinor) },
    {
      label: t('activity.field.type'),
      format: ({ refund }) => t(`activity.value.${refund ? 'refund' : 'expense'}`),
    },
    getPayerFormat(reader),
    { label: t('common.date'), format: ({ date }) => formatDate(reader, date) },
    { label: t('activity.field.category'), format: ({ category }) => t(`common.category.${category}`) },
    { label: t('activity.field.original'), format: ({ original }) => formatOriginal(reader, original) },
    { label: t('activity.field.note'), format: ({ note }) => note || EMPTY_VALUE },
    { label: t('activity.field.split'), format: ({ splitMode }) => t(`activity.value.${splitMode}`) },
    ...participantIds.map((participantId) => getShareFormat(reader, participantId)),
  ]);
}

function diffPhoto(before: ExpenseFields, after: ExpenseFields, { t }: Reader): FieldChange[] {
  if (before.receiptKey === after.receiptKey) return [];
  return [
    {
      label: t('activity.field.receipt'),
      before: before.receiptKey === null ? EMPTY_VALUE : t('activity.value.photo'),
      after: after.receiptKey === null ? EMPTY_VALUE : t('activity.value.newPhoto'),
    },
  ];
}

function diffSubscription(before: SubscriptionFields, after: SubscriptionFields, reader: Reader) {
  const { t } = reader;
  const formatPeople = (ids: string[]) =>
    ids.map((id) => getPersonLabel(reader, id)).join(', ') || EMPTY_VALUE;
  return diffFields(before, after, [
    { label: t('activity.field.name'), format: ({ name }) => name },
    { label: t('activity.field.price'), format: (fields) => describePrice(fields, reader) },
    getPayerFormat(reader),
    { label: t('activity.field.people'), format: ({ participantIds }) => formatPeople(participantIds) },
    { label: t('activity.field.start'), format: ({ startDate }) => formatDate(reader, startDate) },
    { label: t('activity.field.end'), format: ({ endDate }) => formatDate(reader, endDate) },
  ]);
}

function diffGroup(before: GroupFields, after: GroupFields, { t }: Reader) {
  return diffFields(before, after, [
    { label: t('activity.field.name'), format: ({ name }) => name },
    { label: t('activity.field.icon'), format: ({ icon }) => icon },
    { label: t('common.currency'), format: ({ currency }) => currency },
  ]);
}

/** Returns the before and after values of an edit or a suggested edit, and [] for any other event. */
export function listChanges(event: ActivityEvent, reader: Reader): FieldChange[] {
  switch (event.type) {
    case 'expense.edited':
      return [
        ...diffExpense(event.before, event.after, reader),
        ...diffPhoto(event.before, event.after, reader),
      ];
    case 'subscription.edited':
      return diffSubscription(event.before, event.after, reader);
    case 'group.edited':
      return diffGroup(event.before, event.after, reader);
    case 'suggestion.sent':
      return event.proposal.kind === 'editExpense' && event.target.kind === 'expenses'
        ? diffExpense(event.target.fields, event.proposal.fields, reader)
        : [];
    default:
      return [];
  }
}

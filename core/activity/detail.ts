import type { Transfer } from '@/core/balances/transfers';
import { formatDay } from '@/core/days/format';
import type { Activity } from '@/core/model/activity';
import type { ExpenseFields } from '@/core/model/expense';
import type { SettlementFields } from '@/core/model/settlement';
import type { SubscriptionFields } from '@/core/model/subscription';
import { resolveExpense } from '@/core/people/resolve';
import { getCycleShare } from '@/core/subscriptions/costs';
import { isSameRate } from '@/core/subscriptions/prices';
import { describePayment, getTargetTitle } from './headline';
import { formatMoney, getPersonName, isReader, type Reader } from './reader';

/** Returns the total of `expense` and the reader's own share of it. */
function describeShare(expense: ExpenseFields, reader: Reader): string {
  const amount = formatMoney(reader, expense.amountMinor);
  const { shares, payerParticipantId } = resolveExpense(reader, expense);
  const ownShare = shares.find(({ participantId }) => participantId === reader.participantId);
  if (ownShare) {
    const share = formatMoney(reader, ownShare.amountMinor);
    return reader.t(expense.refund ? 'activity.share.refund' : 'activity.share.expense', { amount, share });
  }
  return isReader(reader, payerParticipantId) ? amount : reader.t('activity.share.none', { amount });
}

function describeRecording(payment: SettlementFields, actorId: string | null, reader: Reader): string {
  const method = reader.t(`common.method.${payment.method}`);
  if (actorId === payment.fromParticipantId) return method;
  if (isReader(reader, actorId)) return reader.t('activity.payment.recordedByYou', { method });
  return reader.t('activity.payment.recordedByOther', { method, actor: getPersonName(reader, actorId) });
}

function describeDebt(debt: Transfer, reader: Reader): string {
  const from = getPersonName(reader, debt.from);
  const to = getPersonName(reader, debt.to);
  const amount = formatMoney(reader, debt.amountMinor);
  if (isReader(reader, debt.from)) return reader.t('activity.debt.fromYou', { to, amount });
  if (isReader(reader, debt.to)) return reader.t('activity.debt.toYou', { from, amount });
  return reader.t('activity.debt.betweenOthers', { from, to, amount });
}

/** Returns a price such as "€15.00 a month". */
export const describePrice = ({ amountMinor, cycle }: SubscriptionFields, reader: Reader): string =>
  reader.t(`activity.price.${cycle}`, { amount: formatMoney(reader, amountMinor) });

/** Returns the prices of `before` and `after` and the reader's new share, or '' if the prices are equal. */
function describeNewPrice(before: SubscriptionFields, after: SubscriptionFields, reader: Reader): string {
  if (isSameRate(before, after)) return '';
  const prices = { oldPrice: describePrice(before, reader), newPrice: describePrice(after, reader) };
  const shareMinor = getCycleShare(reader, after, reader.participantId);
  if (shareMinor === undefined) return reader.t('activity.priceChange.withoutShare', prices);
  return reader.t('activity.priceChange.withShare', { ...prices, share: formatMoney(reader, shareMinor) });
}

/** Returns the line under the headline, usually the amount, or '' if the event has none. */
export function getDetail({ actorId, event }: Pick<Activity, 'actorId' | 'event'>, reader: Reader): string {
  switch (event.type) {
    case 'expense.added':
    case 'expense.restored':
    case 'expense.edited':
    case 'subscription.billed':
      return describeShare(event.after, reader);
    case 'expense.deleted':
      return describeShare(event.before, reader);
    case 'settlement.added':
      return describeRecording(event.after, actorId, reader);
    case 'settlement.deleted':
      return describePayment(event.before, reader);
    case 'reminder.sent':
      return describeDebt(event.debt, reader);
    case 'subscription.added':
    case 'subscription.resumed':
      return describePrice(event.after, reader);
    case 'subscription.edited':
      return describeNewPrice(event.before, event.after, reader);
    case 'subscription.skipped':
    case 'subscription.unskipped':
      return formatDay(event.day, 'long', reader.locale);
    case 'suggestion.accepted':
    case 'suggestion.declined':
    case 'suggestion.withdrawn':
      return getTargetTitle(event.target, reader);
    default:
      return '';
  }
}

import type { TFunction } from 'i18next';
import type { People } from '@/components/common/usePeople';
import type { RowProps } from '@/components/ui/Row';
import { describeMethod } from '@/components/settle/describeMethod';
import type { Format } from '@/components/ui/useFormat';
import { signOf } from '@/core/balances/nets';
import { daysBetween } from '@/core/days/day';
import type { Expense } from '@/core/model/expense';
import { isExpense, type Entry } from '@/core/model/rows';
import type { Settlement } from '@/core/model/settlement';
import { preventLineBreaks } from '@/core/text';

interface Context {
  people: People;
  currency: string;
  format: Format;
  t: TFunction;
  isYearHidden?: boolean;
}

export type RowTexts = Pick<RowProps, 'title' | 'subtitle' | 'value' | 'valueInk' | 'status'>;

/** Returns the texts of the list row for `entry`, from the reader's point of view. */
export const describeEntry = (entry: Entry, context: Context): RowTexts =>
  isExpense(entry) ? describeExpense(entry, context) : describeSettlement(entry, context);

function describeExpense(expense: Expense, context: Context): RowTexts {
  const { people, currency, format, t } = context;
  const sign = signOf(expense);
  const myShare = expense.shares.find(({ participantId }) => people.isMe(participantId));
  const verb = expense.refund ? 'received' : 'paid';
  const subject = people.isMe(expense.payerParticipantId) ? 'you' : 'other';
  const payerAndDay = t(`expenses.row.${verb}.${subject}`, {
    name: people.name(expense.payerParticipantId),
    day: formatRowDay(expense, context),
  });
  const { original } = expense;
  return {
    title: expense.title,
    subtitle: original
      ? `${payerAndDay}\n${format.money(sign * original.amountMinor, original.currency)}`
      : payerAndDay,
    value: format.money(sign * expense.amountMinor, currency),
    valueInk: expense.refund ? 'good' : 'ink',
    status: myShare
      ? t('expenses.row.yourShare', { amount: format.money(sign * myShare.amountMinor, currency) })
      : t('expenses.row.notInvolved'),
  };
}

function describeSettlement(settlement: Settlement, context: Context): RowTexts {
  const { people, currency, format, t } = context;
  const { fromParticipantId, toParticipantId } = settlement;
  const names = { from: people.name(fromParticipantId), to: people.name(toParticipantId) };
  return {
    title: t(`expenses.row.payment.${getPaymentDirection(settlement, people)}`, names),
    subtitle: `${describeMethod(settlement, t)} · ${formatRowDay(settlement, context)}`,
    value: format.money(settlement.amountMinor, currency),
    valueInk: 'good',
    status: t('expenses.row.payment.status'),
  };
}

function getPaymentDirection({ fromParticipantId, toParticipantId }: Settlement, people: People) {
  if (people.isMe(fromParticipantId)) return 'fromYou';
  return people.isMe(toParticipantId) ? 'toYou' : 'other';
}

/** Uses no-break spaces, so that a subtitle never wraps inside the date. */
function formatRowDay({ date }: Entry, { format, isYearHidden }: Context): string {
  const isNear = Math.abs(daysBetween(format.today, date)) <= 1;
  const text =
    isYearHidden && !isNear ? format.day(date, 'short') : format.nearDay(date, { midSentence: true });
  return preventLineBreaks(text);
}

import { DAY_MS, type Day } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import { deleteExpense, editExpense } from '@/core/expenses/commands';
import type { Draft } from '@/core/ledger/draft';
import { expenseFieldsSchema, fieldsOf, type ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { isLive } from '@/core/model/rows';
import type { Subscription } from '@/core/model/subscription';
import { resolveRow } from '@/core/people/resolve';
import { refuse } from '@/core/refusal';
import { billCycles, buildCycleExpense, getBilledExpenseId, hasBillablePeople } from './billing';
import { buildPriceHistory } from './prices';
import { advanceBilling, getCheckpoint, listUnbilledDays } from './state';

/** The device supplies a command's timestamp, so the server bounds how far back it can take effect. */
const MAX_COMMAND_DELAY_MS = 90 * DAY_MS;

/** Returns the day, in the group's time zone, on which the command was issued, and not before `minTime`. */
export function getCommandDay({ occasion: { at, now }, group }: Draft, minTime = 0): Day {
  return dayAt(Math.min(now, Math.max(at, minTime, now - MAX_COMMAND_DELAY_MS)), group.timeZone);
}

/**
 * Applies `transform` to `stored` as of the day on which the command was issued. Cycles due by then are billed on
 * the old terms and later ones on the new terms, so a command queued offline has the same result as one sent at once.
 */
export function changeSubscription(
  draft: Draft,
  stored: Subscription,
  transform: (subscription: Subscription, commandDay: Day) => Subscription,
): void {
  const commandDay = getCommandDay(draft, stored.updatedAt);
  const replayed = advanceBilling({ ...stored, ...stored.checkpoint }, commandDay);
  // Interim days are due after `commandDay`, but were billed before the command reached the server.
  const interimDays = listUnbilledDays(replayed, draft.today).filter((day) => day < stored.nextDue);
  const before = interimDays.length > 0 ? replayed : billCycles(draft, stored, commandDay);

  const after = transform(before, commandDay);
  if (after.active && !hasBillablePeople(draft.group, after)) refuse('personUnavailable');

  const retractedDays = [...after.retractedDays, ...reviseInterimExpenses(draft, before, after, interimDays)];
  const prices = buildPriceHistory(before, after);
  const result = billCycles(draft, { ...after, prices, retractedDays }, draft.today);
  if (result.active && !stored.active) draft.requirePlan('subscriptions');
  draft.replace('subscriptions', { ...result, checkpoint: getCheckpoint(after) });
}

/** Parsing gives both objects the schema's key order, which makes their JSON comparable. */
const serializeExpense = (expense: ExpenseFields) =>
  JSON.stringify(expenseFieldsSchema.parse(fieldsOf(expense)));

const isSameExpense = (a: ExpenseFields, b: ExpenseFields) => serializeExpense(a) === serializeExpense(b);

/** Returns true if `expense` is what `subscription` billed for `day`, before or after a takeover of its people. */
function isUneditedCycle(
  group: Group,
  expense: ExpenseFields,
  subscription: Subscription,
  day: Day,
): boolean {
  const billedTerms = {
    ...subscription,
    payerParticipantId: expense.payerParticipantId,
    participantIds: expense.shares.map(({ participantId }) => participantId),
  };
  const resolvedTerms = resolveRow(group, 'subscriptions', billedTerms);
  return (
    isSameExpense(expense, buildCycleExpense(group, billedTerms, day)) &&
    isSameExpense(buildCycleExpense(group, resolvedTerms, day), buildCycleExpense(group, subscription, day))
  );
}

/**
 * Updates the expenses of `interimDays` to the terms of `after`, and deletes those that `after` does not bill.
 * An expense that its owner has edited or deleted is left unchanged. Returns the days whose expense it deleted.
 */
function reviseInterimExpenses(
  draft: Draft,
  before: Subscription,
  after: Subscription,
  interimDays: readonly Day[],
): Day[] {
  const dueDays = listUnbilledDays(after, draft.today);
  const retractedDays: Day[] = [];
  for (const day of interimDays) {
    const stored = draft.stored('expenses', getBilledExpenseId(before.id, day));
    if (!isLive(stored) || !isUneditedCycle(draft.group, stored, before, day)) continue;
    const expense = draft.live('expenses', stored.id);
    if (dueDays.includes(day)) {
      const revised = buildCycleExpense(draft.group, after, day);
      const original = buildCycleExpense(draft.group, before, day);
      if (!isSameExpense(original, revised)) editExpense(draft, expense, revised);
    } else {
      deleteExpense(draft, expense);
      retractedDays.push(day);
    }
  }
  return retractedDays;
}

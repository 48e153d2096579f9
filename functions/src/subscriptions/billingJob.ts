import { chunk, groupBy } from '@/core/collections';
import { dayAt } from '@/core/days/zone';
import type { Group } from '@/core/model/group';
import { isLive, type StoredRow } from '@/core/model/rows';
import type { Subscription } from '@/core/model/subscription';
import { DOCUMENT_ID, type Query } from '@/core/store/query';
import { billSubscription, getBilledExpenseId } from '@/core/subscriptions/billing';
import { transact, Work } from '../db/transact';
import type { Server } from '../feature';
import { changeGroup } from '../ledger/change';

const PAGE_SIZE = 200;
const MAX_CONCURRENT_GROUPS = 20;
/** UTC+14: no group's date is later than the date in this zone. */
const LEADING_TIME_ZONE = 'Pacific/Kiritimati';

export interface BillingReport {
  expenseCount: number;
  failureCount: number;
}

/**
 * Bills, in one transaction, the cycles of one subscription that are due at `time` in its group's time zone.
 * Returns the number of expenses written. It reads the subscription again, so concurrent calls bill a cycle once.
 */
export function billDueSubscription(
  server: Server,
  { id, groupId, nextDue }: Subscription,
  time = server.now(),
): Promise<number> {
  const [groupPath, subscriptionPath] = [`groups/${groupId}`, `subscriptions/${id}`];
  return transact(server.db, async (work) => {
    await work.load([groupPath, subscriptionPath, `expenses/${getBilledExpenseId(id, nextDue)}`]);
    const group = work.peek<Group>(groupPath);
    const subscription = work.peek<StoredRow<'subscriptions'>>(subscriptionPath);
    if (!group || group.deletedAt !== null || !isLive(subscription)) return 0;

    const today = dayAt(time, group.timeZone);
    if (!subscription.active || subscription.nextDue > today) return 0;
    const { rows } = await changeGroup({ server, work, user: null }, groupId, (draft) =>
      billSubscription(draft, id, today),
    );
    return rows.filter(({ kind }) => kind === 'expenses').length;
  });
}

/** Bills every subscription that is due at `time`. A failure is logged and counted, and stops no other. */
export async function runBillingJob(
  server: Server,
  { time = server.now(), pageSize = PAGE_SIZE } = {},
): Promise<BillingReport> {
  const report = { expenseCount: 0, failureCount: 0 };
  const dueQuery: Query<Subscription> = {
    collection: 'subscriptions',
    where: [
      ['active', '==', true],
      ['nextDue', '<=', dayAt(time, LEADING_TIME_ZONE)],
    ],
    orderBy: [
      ['nextDue', 'asc'],
      [DOCUMENT_ID, 'asc'],
    ],
    limit: pageSize,
  };

  // Subscriptions of one group write the same group document, so they run in sequence.
  async function billGroup(subscriptions: Subscription[]) {
    for (const subscription of subscriptions) {
      try {
        const expenseCount = await billDueSubscription(server, subscription, time);
        report.expenseCount += expenseCount;
      } catch (error) {
        report.failureCount++;
        server.logError(`Billing failed for subscription ${subscription.id}`, error);
      }
    }
  }

  let cursor: Query['after'];
  do {
    const page = await new Work(server.db).query({ ...dueQuery, after: cursor });
    const groups = [...groupBy(page, ({ groupId }) => groupId).values()];
    for (const batch of chunk(groups, MAX_CONCURRENT_GROUPS)) await Promise.all(batch.map(billGroup));
    const lastRow = page.length === pageSize ? page.at(-1) : undefined;
    cursor = lastRow && [lastRow.nextDue, lastRow.id];
  } while (cursor);
  return report;
}

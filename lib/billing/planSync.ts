import { syncPlan, type PlanSync } from '@/core/billing/api';
import { HOUR_MS } from '@/core/days/day';
import { isPro } from '@/core/plans/plan';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import { inTurn } from '@/lib/inTurn';
import { createRetryingTask } from '@/lib/retryingTask';
import type { Engine } from '@/lib/session/engine';
import type { Billing, Entitlement } from './billing';

/** The minimum interval between background syncs while the entitlement is unchanged. */
export const SYNC_INTERVAL_MS = HOUR_MS;

export const isRetryable = ({ code }: Refusal): boolean => code === 'offline' || code === 'serverFault';

/** Synchronises the account's plan with the store's entitlement. */
export function createPlanSync(
  billing: Billing,
  { remote, clock, account, plan }: Pick<Engine, 'remote' | 'clock' | 'account' | 'plan'>,
) {
  const runRequestSerially = inTurn();
  const runRefreshSerially = inTurn();
  let lastSync: { proof: string | undefined; syncedAt: number } | undefined;
  const refreshTask = createRetryingTask(clock, () => runRefreshSerially(syncPlanIfDue));

  /** Sends `entitlement` to the server. Requests run serially, so an older status never replaces a newer one. */
  function submitEntitlement(entitlement: Entitlement | null): Promise<Result<PlanSync, Refusal>> {
    return runRequestSerially(async () => {
      const proUntilBefore = plan.store.getState().proUntil;
      const result = await remote.call(syncPlan, { proof: entitlement?.proof ?? null });
      lastSync = result.ok ? { proof: entitlement?.proof, syncedAt: clock.now() } : undefined;
      // An unchanged status is not applied, because the account listener may have delivered a newer one.
      if (result.ok && result.value.status.proUntil !== proUntilBefore) plan.applyStatus(result.value.status);
      return result;
    });
  }

  function isSyncDue(entitlement: Entitlement | null): boolean {
    const { user } = account.store.getState();
    if (!user || (user.plan === 'free' && entitlement === null)) return false;
    if (!lastSync || lastSync.proof !== entitlement?.proof) return true;
    const hasExpired = user.plan === 'pro' && !isPro(user, clock.now());
    return hasExpired || clock.now() - lastSync.syncedAt >= SYNC_INTERVAL_MS;
  }

  /** Resolves to false if the sync must be retried. */
  async function syncPlanIfDue(): Promise<boolean> {
    const entitlement = await billing.getEntitlement();
    if (refreshTask.isStopped() || !isSyncDue(entitlement)) return true;
    const result = await submitEntitlement(entitlement);
    return result.ok || !isRetryable(result.error);
  }

  return {
    submitEntitlement,
    /** Detects a renewal, refund, expiry or unconfirmed purchase, retrying with exponential backoff. */
    refreshPlan: refreshTask.runTask,
    stopSync: refreshTask.stopRetries,
  };
}

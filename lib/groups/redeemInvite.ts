import { joinGroup, type JoinInput } from '@/core/groups/invites';
import type { Refusal } from '@/core/refusal';
import { fail, type Result } from '@/core/result';
import type { Engine } from '@/lib/session/engine';

const LEDGER_TIMEOUT_MS = 15_000;

type Dependencies = Pick<Engine, 'remote' | 'ledgers' | 'clock'>;

/** Resolves to true once the ledger of `groupId` is in the store, or to false after `LEDGER_TIMEOUT_MS`. */
function waitForLedger({ ledgers, clock }: Dependencies, groupId: string): Promise<boolean> {
  if (ledgers.get(groupId)) return Promise.resolve(true);
  return new Promise((resolve) => {
    const cancelTimeout = clock.after(LEDGER_TIMEOUT_MS, () => stopWaiting(false));
    const unsubscribe = ledgers.store.subscribe(() => {
      if (ledgers.get(groupId)) stopWaiting(true);
    });
    function stopWaiting(isLoaded: boolean) {
      cancelTimeout();
      unsubscribe();
      resolve(isLoaded);
    }
  });
}

/** Joins the group that has `input.code`, and waits until its ledger is loaded. Safe to retry after a failure. */
export async function redeemInvite(
  dependencies: Dependencies,
  input: JoinInput,
): Promise<Result<unknown, Refusal>> {
  const result = await dependencies.remote.call(joinGroup, input);
  if (!result.ok) return result;
  const isLoaded = await waitForLedger(dependencies, result.value.groupId);
  return isLoaded ? result : fail({ code: 'offline' });
}

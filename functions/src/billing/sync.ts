import { syncPlan, type ProofRefusal } from '@/core/billing/api';
import type { User } from '@/core/model/user';
import { isPro, type PlanStatus } from '@/core/plans/plan';
import { refuse } from '@/core/refusal';
import { fail, ok, type Result } from '@/core/result';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve, type Scope } from '../feature';
import { seal, unseal } from '../secrets/keyring';
import { buildPurchasesQuery, getPurchasePath, hashPurchaseId, type Purchase } from './purchases';
import type { PurchaseVerifier, VerifiedPurchase } from './verifier';

const FREE_STATUS: PlanStatus = { plan: 'free', proUntil: null };

interface SyncScope extends Scope<User> {
  verifier: PurchaseVerifier;
}

/** Returns null unless the store confirms that `proof` belongs to an unexpired subscription. */
async function verifyActivePurchase(
  { server, verifier }: SyncScope,
  proof: string,
): Promise<VerifiedPurchase | null> {
  const verified = await verifier.verify(proof);
  return verified && verified.expiresAt > server.now() ? verified : null;
}

/** Binds the purchase that `proof` identifies to the user. The commit fails if another account binds it first. */
async function claimPurchase(scope: SyncScope, proof: string): Promise<Result<Purchase, ProofRefusal>> {
  const { server, work, user } = scope;
  const verified = await verifyActivePurchase(scope, proof);
  if (!verified) return fail('purchaseInvalid');

  const id = hashPurchaseId(verified.purchaseId);
  const path = getPurchasePath(id);
  const stored = await work.get<Purchase>(path);
  if (stored && stored.userId !== user.id) return fail('purchaseTaken');
  if (stored?.expiresAt === verified.expiresAt) return ok(stored);

  const purchase: Purchase = {
    id,
    userId: user.id,
    sealedProof: seal(server.keyring(), path, proof),
    expiresAt: verified.expiresAt,
    createdAt: stored?.createdAt ?? server.now(),
  };
  work.set(path, purchase);
  // Serializes with account deletion, which would otherwise miss this purchase.
  await work.guard(`users/${user.id}`);
  return ok(purchase);
}

/** Updates `purchase` from the store and returns its expiry, or deletes it and returns null if it has ended. */
async function reverifyPurchase(scope: SyncScope, purchase: Purchase): Promise<number | null> {
  const { server, work } = scope;
  const path = getPurchasePath(purchase.id);
  const verified = await verifyActivePurchase(scope, unseal(server.keyring(), path, purchase.sealedProof));
  if (!verified) {
    work.delete(path);
    return null;
  }
  const { expiresAt } = verified;
  if (expiresAt !== purchase.expiresAt) work.set<Purchase>(path, { ...purchase, expiresAt });
  return expiresAt;
}

/** `expiries` has one entry per purchase, null if it has ended. With no purchase, an unexpired plan is kept. */
function getPlanStatus({ server, user }: SyncScope, expiries: readonly (number | null)[]): PlanStatus {
  if (expiries.length === 0 && isPro(user, server.now())) return { plan: 'pro', proUntil: user.proUntil };
  const activeExpiries = expiries.filter((expiresAt) => expiresAt !== null);
  return activeExpiries.length > 0 ? { plan: 'pro', proUntil: Math.max(...activeExpiries) } : FREE_STATUS;
}

export const serveSyncPlan = serve(syncPlan, (server, { userId }, { proof }) =>
  // The store is queried inside the transaction, so a retry never commits an outdated answer.
  transact(server.db, async (work) => {
    const user = await loadUser(work, userId);
    const scope = { server, work, user, verifier: server.purchases ?? refuse('unavailable') };
    const storedPurchases = await work.query(buildPurchasesQuery(userId));

    const claim = proof === null ? ok(null) : await claimPurchase(scope, proof);
    const claimed = claim.ok ? claim.value : null;
    const otherPurchases = storedPurchases.filter(({ id }) => id !== claimed?.id);
    const expiries = await Promise.all(otherPurchases.map((purchase) => reverifyPurchase(scope, purchase)));
    if (claimed) expiries.push(claimed.expiresAt);

    const status = getPlanStatus(scope, expiries);
    if (status.plan !== user.plan || status.proUntil !== user.proUntil) {
      work.set<User>(`users/${userId}`, { ...user, ...status });
    }
    return { status, proofRefusal: claim.ok ? null : claim.error };
  }),
);

import { MAX_PROOF_LENGTH, syncPlan } from '@/core/billing/api';
import { applyStoreEvent, createStorePurchase } from '@/dev/functions/purchasesApi';
import { Person, unwrap } from '@/dev/scenario/person';
import { billing } from '@/functions/src/billing';
import { buildPurchasesQuery } from '@/functions/src/billing/purchases';
import { createLocalBilling, readPlanStatus } from '@/test/support/plans';
import { describePurchaseContract } from '@/test/support/purchaseContract';
import { refusal, testWorld } from '@/test/support/world';

const FREE_STATUS = { plan: 'free', proUntil: null };

const world = testWorld();
let anna, ben, proof;

const createProof = async (period = 'monthly') => unwrap(await anna.call(createStorePurchase, { period }));
const applyEvent = async (storeProof, event) =>
  unwrap(await anna.call(applyStoreEvent, { proof: storeProof, event }));
const submitProof = async (person, submittedProof) =>
  unwrap(await person.call(syncPlan, { proof: submittedProof }));
const getExpectedStatus = async (storeProof) => ({
  plan: 'pro',
  proUntil: (await world.server.purchases.verify(storeProof)).expiresAt,
});
const createCallerWith = (services) =>
  new Person({ ...world.server, ...services }, anna.userId, anna.name, anna.email);

beforeEach(async () => {
  [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  proof = await createProof();
});

describePurchaseContract({
  createBilling: (nextPurchase) => createLocalBilling(anna, { nextPurchase }),
  verifier: world.server.purchases,
  applyEvent,
});

describe('submitting a proof', () => {
  test('grants Pro until the expiry that the store reports', async () => {
    await submitProof(anna, proof);
    expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(proof));
  });

  test('grants nothing for a proof that is unknown to the store', async () => {
    expect(await submitProof(anna, 'unknown')).toEqual({
      status: FREE_STATUS,
      proofRefusal: 'purchaseInvalid',
    });
  });

  test.each(['expire', 'refund'])('grants nothing after the %s event', async (event) => {
    await applyEvent(proof, event);
    expect(await submitProof(anna, proof)).toEqual({ status: FREE_STATUS, proofRefusal: 'purchaseInvalid' });
  });

  test('from five accounts concurrently grants Pro to exactly one', async () => {
    const people = await Promise.all(['A', 'B', 'C', 'D', 'E'].map((name) => world.person(name)));
    await Promise.all(people.map((person) => submitProof(person, proof)));
    const statuses = await Promise.all(people.map((person) => readPlanStatus(world, person)));
    expect(statuses.filter(({ plan }) => plan === 'pro')).toHaveLength(1);
  });

  test('is refused if the proof is oversized', async () => {
    expect(await anna.call(syncPlan, { proof: 'x'.repeat(MAX_PROOF_LENGTH + 1) })).toEqual(
      refusal('invalid'),
    );
  });

  test('is refused for a deleted account', async () => {
    await world.patch(`users/${anna.userId}`, { deletedAt: 1 });
    expect(await anna.call(syncPlan, { proof })).toEqual(refusal('accountGone'));
  });

  test('is refused by a server without a PurchaseVerifier', async () => {
    expect(await createCallerWith({ purchases: undefined }).call(syncPlan, { proof })).toEqual(
      refusal('unavailable'),
    );
    expect(await readPlanStatus(world, anna)).toEqual(FREE_STATUS);
  });
});

describe('after a purchase', () => {
  beforeEach(() => submitProof(anna, proof));

  test('another account cannot use the proof', async () => {
    expect(await submitProof(ben, proof)).toEqual({ status: FREE_STATUS, proofRefusal: 'purchaseTaken' });
  });

  test('submitting the proof again writes nothing', async () => {
    const commit = jest.fn();
    unwrap(await createCallerWith({ db: { ...world.server.db, commit } }).call(syncPlan, { proof }));
    expect(commit).not.toHaveBeenCalled();
  });

  test.each([null, 'unknown'])('a second device that submits %p does not cancel Pro', async (otherProof) => {
    await submitProof(anna, otherProof);
    expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(proof));
  });

  test('a store outage does not cancel Pro', async () => {
    const purchases = { verify: () => Promise.reject(new Error('The store is unreachable.')) };
    const result = await createCallerWith({ purchases, logError() {} }).call(syncPlan, { proof: null });
    expect(result).toEqual(refusal('serverFault'));
    expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(proof));
  });

  describe.each([
    ['with the proof', () => proof],
    ['without a proof', () => null],
  ])('a sync %s', (_label, getSubmittedProof) => {
    test('extends Pro after a renewal', async () => {
      await applyEvent(proof, 'renew');
      await submitProof(anna, getSubmittedProof());
      expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(proof));
    });

    test.each(['expire', 'refund'])('ends Pro after the %s event', async (event) => {
      await applyEvent(proof, event);
      await submitProof(anna, getSubmittedProof());
      expect(await readPlanStatus(world, anna)).toEqual(FREE_STATUS);
    });
  });

  test('the later expiry of two purchases applies', async () => {
    const yearlyProof = await createProof('yearly');
    await submitProof(anna, yearlyProof);
    await submitProof(anna, proof);
    expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(yearlyProof));
  });

  test('refunding one of two purchases keeps the other', async () => {
    const yearlyProof = await createProof('yearly');
    await submitProof(anna, yearlyProof);
    await applyEvent(yearlyProof, 'refund');
    await submitProof(anna, null);
    expect(await readPlanStatus(world, anna)).toEqual(await getExpectedStatus(proof));
  });

  test('the proof is stored encrypted', async () => {
    const [purchase] = await world.query(buildPurchasesQuery(anna.userId));
    expect(JSON.stringify(purchase)).not.toContain(proof);
  });

  test('exportAccount lists the purchase without its proof', async () => {
    const { proUntil } = await getExpectedStatus(proof);
    expect(await billing.exportAccount(world.server, anna.userId)).toEqual({
      purchases: [{ id: expect.any(String), createdAt: expect.any(Number), expiresAt: proUntil }],
    });
  });

  test('eraseAccount deletes the purchase', async () => {
    await billing.eraseAccount(world.server, anna.userId);
    expect(await world.query(buildPurchasesQuery(anna.userId))).toEqual([]);
  });

  test('a new account can restore the purchase of an erased account', async () => {
    await billing.eraseAccount(world.server, anna.userId);
    expect((await submitProof(ben, proof)).status).toEqual(await getExpectedStatus(proof));
  });
});

test('a sync keeps an unexpired Pro plan that has no purchase', async () => {
  const person = await world.person('Cleo', { pro: true });
  const expected = await readPlanStatus(world, person);
  expect((await submitProof(person, null)).status).toEqual(expected);
});

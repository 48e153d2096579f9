import { buildPayments } from '@/core/settlements/payments';
import { newId } from '@/dev/scenario/person';
import { createFlat } from '../support/payoutsFixtures';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
let flat, group, initialSeq;

/** Builds a €10.00 payment from Bruno to Anna, as sent by a device that holds no settlement rows. */
function buildAddCommand({ syncedSeq = initialSeq, ...overrides } = {}) {
  const fields = {
    fromParticipantId: group.idOf('Bruno'),
    toParticipantId: group.idOf('Anna'),
    amountMinor: 1000,
    method: 'cash',
    date: world.today(),
    ...overrides,
  };
  const payments = buildPayments([fields], { syncedSeq, settlements: [] }, newId);
  return { type: 'settlement.add', groupId: group.id, payments };
}

beforeEach(async () => {
  flat = await createFlat(world);
  ({ group } = flat);
  initialSeq = (await group.addExpense(flat.creator, { amountMinor: 3000 })).seq;
});

describe('settlement.add', () => {
  test('a member can record a payment between two other people', async () => {
    await flat.member.run(buildAddCommand({ fromParticipantId: group.idOf('Pablo') }));
    expect(await group.nets()).toEqual({ Anna: 1000, Bruno: -1000, Pablo: 0 });
  });

  test('an outsider cannot record a payment', async () => {
    expect(await flat.outsider.send(buildAddCommand())).toEqual(refusal('notMember'));
  });

  test('a payment is accepted although the debt shrank after the sender synced', async () => {
    await group.pay(flat.creator, 'Bruno', 'Anna', 400);
    await flat.member.run(buildAddCommand());
    expect((await group.nets()).Bruno).toBe(400);
  });

  test('a payment app is refused for an external person', async () => {
    const command = buildAddCommand({ fromParticipantId: group.idOf('Pablo'), method: 'paypal' });
    expect(await flat.creator.send(command)).toEqual(refusal('methodUnavailable'));
  });

  test('a payment to oneself is refused', async () => {
    const command = buildAddCommand({ toParticipantId: group.idOf('Bruno') });
    expect(await flat.member.send(command)).toEqual(refusal('invalid'));
  });
});

describe('a payment that matches an existing one', () => {
  beforeEach(() => group.pay(flat.creator, 'Bruno', 'Anna', 1000));

  test('is refused if the existing one arrived after the sender synced', async () => {
    expect(await flat.member.send(buildAddCommand())).toEqual(refusal('possibleDuplicate'));
  });

  test('is accepted if the sender’s balances included the existing one, even without its row', async () => {
    const { seq: syncedSeq } = await group.read();
    expect((await flat.member.send(buildAddCommand({ syncedSeq }))).ok).toBe(true);
  });

  test('is accepted once the sender confirms that it is another payment', async () => {
    const command = buildAddCommand();
    command.payments[0].alikeSeen = null;
    expect((await flat.member.send(command)).ok).toBe(true);
  });
});

describe('settlement.delete', () => {
  let command;
  beforeEach(async () => {
    const settlementId = await group.pay(flat.member, 'Bruno', 'Anna', 1000);
    command = { type: 'settlement.delete', groupId: group.id, settlementId };
  });

  test('by its owner restores the balances', async () => {
    await flat.member.run(command);
    expect(await group.nets()).toEqual({ Anna: 2000, Bruno: -1000, Pablo: -1000 });
  });

  test.each([
    ['creator', 'notOwner'],
    ['outsider', 'notMember'],
  ])('is refused to the %s', async (role, code) => {
    expect(await flat[role].send(command)).toEqual(refusal(code));
  });
});

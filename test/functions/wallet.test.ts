import { getCards } from '@/core/wallet/commands';
import { createCard, DEFAULT_CARD_FIELDS } from '@/dev/demo/cards';
import { newId, unwrap } from '@/dev/scenario/person';
import { wallet } from '@/functions/src/wallet';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
const PLAIN_CODE = DEFAULT_CARD_FIELDS.code;

const readDocument = (cardId) => world.get(`loyaltyCards/${cardId}`);

const buildAddCommand = (fields = {}) => ({
  type: 'card.add',
  cardId: newId(),
  fields: { ...DEFAULT_CARD_FIELDS, ...fields },
});

async function buildEditCommand(cardId, fields = {}) {
  const { updatedAt } = await readDocument(cardId);
  return { ...buildAddCommand(fields), type: 'card.edit', cardId, baseUpdatedAt: updatedAt };
}

async function fetchCode(person, cardId) {
  return unwrap(await person.call(getCards, { cardIds: [cardId] }))[0]?.code;
}

async function createSharedCard() {
  const [creator, owner, member] = await Promise.all(
    ['Creator', 'Owner', 'Member'].map((name) => world.person(name, { pro: true })),
  );
  const group = await world.group(creator, { members: [owner, member] });
  const cardId = await createCard(owner, { sharedGroupIds: [group.id] });
  return { creator, owner, member, group, cardId };
}

describe('encryption', () => {
  const worldWithoutKey = testWorld({ keyring: () => undefined });

  test('no Firestore document contains the plain code', async () => {
    await createSharedCard();
    const snapshots = await Promise.all(
      (await world.firestore.listCollections()).map((collection) => collection.get()),
    );
    const dump = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((doc) => doc.data())));
    expect(dump).toContain(DEFAULT_CARD_FIELDS.storeName);
    expect(dump).not.toContain(PLAIN_CODE);
  });

  test('a server without a key refuses to store a card', async () => {
    const owner = await worldWithoutKey.person('Owner');
    expect(await owner.send(buildAddCommand())).toEqual(refusal('unavailable'));
  });
});

describe('read access', () => {
  test('a member gets the code of a shared card', async () => {
    const { member, cardId } = await createSharedCard();
    expect(await fetchCode(member, cardId)).toBe(PLAIN_CODE);
  });

  test('an outsider gets no code', async () => {
    const { cardId } = await createSharedCard();
    expect(await fetchCode(await world.person('Outsider'), cardId)).toBeUndefined();
  });

  test('a member who joins later gets the code', async () => {
    const { group, cardId } = await createSharedCard();
    const newMember = await world.person('New member');
    await world.join(newMember, group);
    expect(await fetchCode(newMember, cardId)).toBe(PLAIN_CODE);
  });

  test('a member who leaves gets no code', async () => {
    const { member, group, cardId } = await createSharedCard();
    await member.run({ type: 'person.leave', groupId: group.id });
    expect(await fetchCode(member, cardId)).toBeUndefined();
  });

  test.each(['person.remove', 'person.deactivate'])('%s revokes access to the code', async (type) => {
    const { creator, member, group, cardId } = await createSharedCard();
    await creator.run({ type, groupId: group.id, participantId: group.idOf(member) });
    expect(await fetchCode(member, cardId)).toBeUndefined();
  });

  test('a member who leaves one group keeps access through another', async () => {
    const { owner, member, group, cardId } = await createSharedCard();
    const secondGroup = await world.group(owner, { members: [member] });
    await owner.run(await buildEditCommand(cardId, { sharedGroupIds: [group.id, secondGroup.id] }));
    await member.run({ type: 'person.leave', groupId: group.id });
    expect(await fetchCode(member, cardId)).toBe(PLAIN_CODE);
  });

  test('unsharing revokes access to the code', async () => {
    const { owner, member, cardId } = await createSharedCard();
    await owner.run(await buildEditCommand(cardId, { sharedGroupIds: [] }));
    expect(await fetchCode(member, cardId)).toBeUndefined();
  });

  test('a card is unshared when its owner leaves', async () => {
    const { owner, group, cardId } = await createSharedCard();
    await owner.run({ type: 'person.leave', groupId: group.id });
    expect(await readDocument(cardId)).toMatchObject({ sharedGroupIds: [], viewerIds: [owner.userId] });
  });

  test('a card is unshared when the group is deleted', async () => {
    const { creator, owner, group, cardId } = await createSharedCard();
    await creator.run({ type: 'group.delete', groupId: group.id });
    expect(await readDocument(cardId)).toMatchObject({ sharedGroupIds: [], viewerIds: [owner.userId] });
  });

  test('a card cannot be shared with a group that its owner is not in', async () => {
    const { group } = await createSharedCard();
    const outsider = await world.person('Outsider');
    const cardId = await createCard(outsider, { sharedGroupIds: [group.id] });
    expect(await readDocument(cardId)).toMatchObject({ sharedGroupIds: [], viewerIds: [outsider.userId] });
  });

  test('a member who leaves while a card is being shared gets no code', async () => {
    const { owner, member, group } = await createSharedCard();
    const { db } = world.server;
    const commitSpy = jest.spyOn(db, 'commit').mockImplementationOnce(async (writes) => {
      commitSpy.mockRestore();
      await member.run({ type: 'person.leave', groupId: group.id });
      return db.commit(writes);
    });
    const cardId = await createCard(owner, { sharedGroupIds: [group.id] });
    expect(await fetchCode(member, cardId)).toBeUndefined();
  });
});

describe('write access', () => {
  test('a fellow member cannot edit a card', async () => {
    const { member, cardId } = await createSharedCard();
    expect(await member.send(await buildEditCommand(cardId))).toEqual(refusal('notOwner'));
  });

  test('a fellow member cannot overwrite a card by reusing its id', async () => {
    const { member, cardId } = await createSharedCard();
    expect(await member.send({ ...buildAddCommand(), cardId })).toEqual(refusal('notOwner'));
  });

  test('the group creator cannot delete the card of a member', async () => {
    const { creator, cardId } = await createSharedCard();
    expect(await creator.send({ type: 'card.delete', cardId })).toEqual(refusal('notOwner'));
  });

  test('an edit of an outdated version is refused', async () => {
    const owner = await world.person('Owner');
    const command = await buildEditCommand(await createCard(owner), { storeName: 'Market' });
    await owner.run(command);
    expect(await owner.send(command)).toEqual(refusal('conflict'));
  });

  test('a code with a wrong check digit is refused', async () => {
    const owner = await world.person('Owner');
    expect(await owner.send(buildAddCommand({ code: '4006381333932' }))).toEqual(refusal('invalid'));
  });
});

describe('free plan', () => {
  test('only one of several concurrent cards is accepted', async () => {
    const owner = await world.person('Owner');
    const results = await Promise.all([1, 2, 3].map(() => owner.send(buildAddCommand())));
    expect(results.filter(({ ok }) => !ok)).toEqual(Array(2).fill(refusal('planLimit', 'cards')));
  });

  test('deleting the card allows adding another', async () => {
    const owner = await world.person('Owner');
    await owner.run({ type: 'card.delete', cardId: await createCard(owner) });
    expect(await owner.send(buildAddCommand())).toMatchObject({ ok: true });
  });

  test('cards shared by others do not count', async () => {
    const { member } = await createSharedCard();
    await world.patch(`users/${member.userId}`, { plan: 'free' });
    expect(await member.send(buildAddCommand())).toMatchObject({ ok: true });
  });

  test('cards beyond the limit stay editable after a downgrade', async () => {
    const owner = await world.person('Owner', { pro: true });
    await createCard(owner);
    const cardId = await createCard(owner);
    await world.patch(`users/${owner.userId}`, { plan: 'free' });
    expect(await owner.send(await buildEditCommand(cardId))).toMatchObject({ ok: true });
  });
});

describe('account data', () => {
  test('the export holds only the cards of the account, decrypted', async () => {
    const { member } = await createSharedCard();
    const cardId = await createCard(member, { format: 'code128', code: '000417' });
    expect(await wallet.exportAccount(world.server, member.userId)).toMatchObject({
      loyaltyCards: [{ id: cardId, code: '000417' }],
    });
  });

  test('erasing an account deletes only its cards', async () => {
    const { member, cardId: sharedCardId } = await createSharedCard();
    const ownCardId = await createCard(member);
    await wallet.eraseAccount(world.server, member.userId);
    expect(await readDocument(ownCardId)).toBeUndefined();
    expect(await readDocument(sharedCardId)).toBeDefined();
  });
});

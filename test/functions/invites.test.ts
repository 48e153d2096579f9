import { HOUR_MS } from '@/core/days/day';
import { joinGroup, previewInvite } from '@/core/groups/invites';
import { groups } from '@/functions/src/groups';
import { getAttemptsPath, resolveInviteCode } from '@/functions/src/groups/inviteAttempts';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
/** Well-formed, but outside the alphabet of generated codes. */
const WRONG_CODE = '00000000';
let anna, ben, group, code;

beforeEach(async () => {
  [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  group = await world.group(anna, { externals: ['Pablo'] });
  code = (await group.read()).inviteCode;
});

const recordFailures = (count: number, time = world.server.now()) =>
  world.patch(getAttemptsPath(ben.userId), {
    userId: ben.userId,
    failedAt: Array(count).fill(time),
    revision: count,
  });

test('a code that two groups share admits to neither', async () => {
  const otherGroup = await world.group(await world.person('Cleo'));
  await world.patch(`groups/${otherGroup.id}`, { inviteCode: code });
  expect(await ben.call(joinGroup, { code })).toEqual(refusal('wrongCode'));
});

describe('invite.preview', () => {
  test('returns the names and no amounts or account ids', async () => {
    await group.addExpense(anna);
    expect((await ben.call(previewInvite, { code })).value).toEqual({
      groupId: group.id,
      name: 'Flat',
      icon: '🏠',
      currency: 'EUR',
      creatorName: 'Anna',
      isMember: false,
      people: [
        { id: group.idOf(anna), name: 'Anna', isExternal: false },
        { id: group.idOf('Pablo'), name: 'Pablo', isExternal: true },
      ],
    });
  });

  test('leaves the group unchanged', async () => {
    const expected = await group.read();
    await ben.call(previewInvite, { code });
    expect(await group.read()).toEqual(expected);
  });

  test('reports that a member has already joined', async () => {
    expect((await anna.call(previewInvite, { code })).value.isMember).toBe(true);
  });
});

describe('invite.join', () => {
  test('ignores case and spaces', async () => {
    await ben.call(joinGroup, { code: ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase() });
    expect((await group.read()).memberIds).toEqual([anna.userId, ben.userId]);
  });

  test('adds one participant for parallel requests', async () => {
    const results = await Promise.all([ben.call(joinGroup, { code }), ben.call(joinGroup, { code })]);
    expect(results[1]).toEqual(results[0]);
    expect((await group.read()).people.map(({ name }) => name)).toEqual(['Anna', 'Pablo', 'Ben']);
  });

  test('returns the same participant to a member who left', async () => {
    const firstResult = await ben.call(joinGroup, { code });
    await ben.run({ type: 'person.leave', groupId: group.id });
    expect(await ben.call(joinGroup, { code })).toEqual(firstResult);
  });

  test('refuses a second group on the free plan', async () => {
    await world.group(ben);
    expect(await ben.call(joinGroup, { code })).toEqual(refusal('planLimit', 'groups'));
  });
});

describe.each([previewInvite, joinGroup])('$name', (endpoint) => {
  test('refuses a renewed code', async () => {
    await anna.run({ type: 'group.renewCode', groupId: group.id });
    expect(await ben.call(endpoint, { code })).toEqual(refusal('wrongCode'));
  });

  test('does not match the empty code of a deleted group', async () => {
    await anna.run({ type: 'group.delete', groupId: group.id });
    expect(await ben.call(endpoint, { code: '' })).toEqual(refusal('wrongCode'));
  });

  test('refuses a deleted account', async () => {
    await world.patch(`users/${ben.userId}`, { deletedAt: 1 });
    expect(await ben.call(endpoint, { code })).toEqual(refusal('accountGone'));
  });

  test('refuses the correct code after the tenth wrong one', async () => {
    await recordFailures(9);
    expect(await ben.call(endpoint, { code: WRONG_CODE })).toEqual(refusal('wrongCode'));
    expect(await ben.call(endpoint, { code })).toEqual(refusal('tooManyTries'));
  });
});

describe('the rate limit', () => {
  test('answers only the remaining attempts of a parallel burst across both endpoints', async () => {
    await recordFailures(7);
    const endpoints = [previewInvite, joinGroup, previewInvite, joinGroup, previewInvite, joinGroup];
    const results = await Promise.all(endpoints.map((endpoint) => ben.call(endpoint, { code: WRONG_CODE })));
    expect(results.map(({ error }) => error.code).sort()).toEqual([
      ...Array(3).fill('tooManyTries'),
      ...Array(3).fill('wrongCode'),
    ]);
  });

  test('refuses a correct code if the limit is reached while it is in flight', async () => {
    const { db } = world.server;
    async function queryAfterFailures(query) {
      await recordFailures(10);
      return db.query(query);
    }
    const server = { ...world.server, db: { ...db, query: queryAfterFailures } };
    await expect(resolveInviteCode(server, ben.userId, code)).rejects.toThrow('tooManyTries');
  });

  test('is not reset by a correct code', async () => {
    await recordFailures(9);
    await ben.call(previewInvite, { code });
    await ben.call(previewInvite, { code: WRONG_CODE });
    expect(await ben.call(previewInvite, { code })).toEqual(refusal('tooManyTries'));
  });

  test('expires after an hour', async () => {
    await recordFailures(10, world.server.now() - HOUR_MS);
    expect(await ben.call(previewInvite, { code })).toMatchObject({ ok: true });
  });

  test('applies per account', async () => {
    await recordFailures(10);
    expect(await anna.call(previewInvite, { code })).toMatchObject({ ok: true });
  });

  test('exports its timestamps with the account', async () => {
    await recordFailures(1, 1234);
    expect(await groups.exportAccount(world.server, ben.userId)).toMatchObject({
      failedInviteAttempts: [1234],
    });
  });

  test('erases its state with the account', async () => {
    await ben.call(previewInvite, { code: WRONG_CODE });
    await groups.eraseAccount(world.server, ben.userId);
    expect(await world.get(getAttemptsPath(ben.userId))).toBeUndefined();
  });
});

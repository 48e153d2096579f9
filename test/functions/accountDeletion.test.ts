import { deleteAccount, MAX_SIGN_IN_AGE_MS } from '@/core/account/deletion';
import { openAccount } from '@/core/account/open';
import { exportAccountData } from '@/core/privacy/dataExport';
import { unwrap } from '@/dev/scenario/person';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { getAccountStatus } from '@/functions/src/account/status';
import { runJob } from '@/functions/src/jobs/jobs';
import { refusal, testWorld } from '../support/world';

const world = testWorld();

const requestDeletion = (person, signedInAt?) =>
  person.call(deleteAccount, { confirmation: 'DELETE' }, signedInAt);
const runErasure = (person) => runJob(world.server, `eraseAccount_${person.userId}`);
const isDeleted = async (person) => (await getAccountStatus(world.server, person.userId)).isDeleted;

describe('the deletion request', () => {
  test('is refused without the confirmation word', async () => {
    const anna = await world.person('Anna');
    expect(await anna.call(deleteAccount, { confirmation: 'delete' })).toEqual(refusal('invalid'));
    expect(await isDeleted(anna)).toBe(false);
  });

  test('is refused if the sign-in is older than the limit', async () => {
    const anna = await world.person('Anna');
    const result = await requestDeletion(anna, Date.now() - MAX_SIGN_IN_AGE_MS - 1000);
    expect(result).toEqual(refusal('recentSignInNeeded'));
    expect(await isDeleted(anna)).toBe(false);
  });

  test('blocks the account before the erasure runs', async () => {
    const anna = await world.person('Anna');
    unwrap(await requestDeletion(anna));
    expect(await anna.call(exportAccountData, {})).toEqual(refusal('accountGone'));
  });

  test('changes the account status before the erasure runs', async () => {
    const anna = await world.person('Anna');
    unwrap(await requestDeletion(anna));
    expect(await isDeleted(anna)).toBe(true);
  });
});

describe('after two concurrent runs of a creator’s erasure', () => {
  let anna, ben, group, subscription;
  beforeAll(async () => {
    let cleo;
    [anna, ben, cleo] = await Promise.all(['Anna', 'Ben', 'Cleo'].map((name) => world.person(name)));
    group = await world.group(anna, { members: [ben, cleo] });
    subscription = await new SubscriptionScenario(world, group).add(anna);
    unwrap(await requestDeletion(anna));
    await Promise.all([runErasure(anna), runErasure(anna)]);
  });

  test('the participant is an inactive former member', async () => {
    const expected = { userId: null, name: '', former: true, active: false, payoutVersion: 0 };
    expect((await group.read()).people[0]).toMatchObject(expected);
  });

  test('the longest-standing member is the creator', async () => {
    expect((await group.read()).creatorId).toBe(ben.userId);
  });

  test('the group lists none of the account’s devices', async () => {
    expect((await group.read()).applied.map(({ participantId }) => participantId)).not.toContain(
      group.idOf(anna),
    );
  });

  test('the account’s subscription is paused and belongs to the new creator', async () => {
    const expected = { active: false, createdBy: group.idOf(ben) };
    expect(await world.get(`subscriptions/${subscription.id}`)).toMatchObject(expected);
  });

  test('the departure is logged once', async () => {
    const activity = await world.query({ collection: 'activity', where: [['groupId', '==', group.id]] });
    expect(activity.filter(({ event }) => event.type === 'person.left')).toHaveLength(1);
  });

  test('an unexpired token cannot recreate the account', async () => {
    const profile = { displayName: 'Anna', locale: 'en', theme: 'system', timeZone: 'UTC' };
    expect(await anna.call(openAccount, profile)).toEqual(refusal('accountGone'));
  });

  test('the account status is deleted', async () => {
    expect(await isDeleted(anna)).toBe(true);
  });

  test('the others can settle with the former member', async () => {
    await group.settleAll(ben);
    expect(await group.nets()).toEqual({ Anna: 0, Ben: 0, Cleo: 0 });
  });
});

import { groups } from '@/functions/src/groups';
import { runJob } from '@/functions/src/jobs/jobs';
import { createGroupFixture } from '../support/groups';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
let creator, member, group, groupId, buildPersonCommand, readNotices;

beforeEach(async () => {
  ({ creator, member, group, groupId, buildPersonCommand, readNotices } = await createGroupFixture(world));
});

test('a deactivated member is told what they owe', async () => {
  await group.addExpense(creator, { amountMinor: 2000 });
  await creator.run(buildPersonCommand('deactivate', member));
  expect(await readNotices(member)).toMatchObject([
    { reason: 'deactivated', groupName: 'Flat', netMinor: -500, currency: 'EUR' },
  ]);
});

test('a member who leaves is told what they are owed', async () => {
  await group.addExpense(member, { amountMinor: 2000 });
  await member.run({ type: 'person.leave', groupId });
  expect(await readNotices(member)).toMatchObject([{ reason: 'left', netMinor: 1500 }]);
});

test('deleting a group notifies its members but not its creator', async () => {
  await creator.run({ type: 'group.delete', groupId });
  await runJob(world.server, `eraseGroup_${groupId}`);
  expect(await readNotices(member)).toMatchObject([
    { reason: 'groupDeleted', groupName: 'Flat', groupId: null },
  ]);
  expect(await readNotices(creator)).toEqual([]);
});

describe('the notice of a removed member', () => {
  let notice;
  const dismissNotice = (person) => person.send({ type: 'notice.dismiss', noticeId: notice.id });

  beforeEach(async () => {
    await creator.run(buildPersonCommand('remove', member));
    [notice] = await readNotices(member);
  });

  test('states a zero balance', () => {
    expect(notice).toMatchObject({ reason: 'removed', netMinor: 0 });
  });

  test('is deleted when they dismiss it', async () => {
    await dismissNotice(member);
    expect(await readNotices(member)).toEqual([]);
  });

  test('can be dismissed from two devices', async () => {
    await dismissNotice(member);
    expect(await dismissNotice(member)).toMatchObject({ ok: true });
  });

  test('cannot be dismissed by another account', async () => {
    expect(await dismissNotice(creator)).toEqual(refusal('notOwner'));
  });

  test('is deleted when they join again', async () => {
    await world.join(member, group);
    expect(await readNotices(member)).toEqual([]);
  });

  test('is part of their data export', async () => {
    expect(await groups.exportAccount(world.server, member.userId)).toMatchObject({ notices: [notice] });
  });

  test('is erased with their account', async () => {
    await groups.eraseAccount(world.server, member.userId);
    expect(await readNotices(member)).toEqual([]);
  });
});

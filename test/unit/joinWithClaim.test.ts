import { joinGroup } from '@/core/groups/invites';
import { newId } from '@/dev/scenario/person';
import { createMemoryWorld } from '../support/memoryWorld';

async function createScenario() {
  const world = createMemoryWorld();
  const anna = await world.person('Anna');
  const ben = await world.person('Ben');
  const group = await world.group(anna, { externals: ['Tom'] });
  const { inviteCode: code } = await group.read();
  const claimedId = group.idOf('Tom');
  return { anna, group, claimedId, joinAsTom: () => ben.call(joinGroup, { code, claimedId }) };
}

test('one request stores both the membership and the claim', async () => {
  const { group, claimedId, joinAsTom } = await createScenario();
  const { value } = await joinAsTom();
  expect(await group.rows('suggestions')).toMatchObject([
    {
      createdBy: value.participantId,
      status: 'open',
      proposal: { kind: 'claimPerson', targetId: claimedId },
    },
  ]);
});

test('a retried request leaves the stored claim unchanged', async () => {
  const { group, joinAsTom } = await createScenario();
  await joinAsTom();
  const expected = await group.rows('suggestions');
  expect((await joinAsTom()).ok).toBe(true);
  expect(await group.rows('suggestions')).toEqual(expected);
});

test('the caller joins without a claim when the person was merged after the preview', async () => {
  const { anna, group, claimedId, joinAsTom } = await createScenario();
  const suggestion = { groupId: group.id, suggestionId: newId() };
  await anna.run({
    type: 'suggestion.send',
    ...suggestion,
    proposal: { kind: 'claimPerson', targetId: claimedId },
  });
  await anna.run({ type: 'suggestion.accept', ...suggestion });
  expect((await joinAsTom()).ok).toBe(true);
  expect(await group.rows('suggestions')).toEqual([]);
});

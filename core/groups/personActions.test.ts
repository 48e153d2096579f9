import { newParticipant } from '@/core/people/membership';
import { getDepartureEffects, getPersonActions } from './personActions';

const buildPerson = (id, userId, overrides = {}) => ({
  ...newParticipant({ id, groupId: 'flat', userId, name: id }),
  ...overrides,
});

const creator = buildPerson('anna', 'annaUser');
const member = buildPerson('ben', 'benUser');
const inactiveMember = buildPerson('cleo', 'cleoUser', { active: false });
const formerMember = buildPerson('dan', null, { active: false, former: true });
const external = buildPerson('pablo', null);
const group = { creatorId: creator.userId };

describe('getPersonActions', () => {
  test.each([
    ['the creator on themselves', creator, creator, []],
    ['the creator on a member', creator, member, ['deactivate', 'remove']],
    ['the creator on an inactive member', creator, inactiveMember, ['reactivate', 'remove']],
    ['the creator on a deleted account', creator, formerMember, ['remove']],
    [
      'the creator on an external person',
      creator,
      external,
      ['claim', 'rename', 'iban', 'deactivate', 'remove'],
    ],
    ['a member on the creator', member, creator, []],
    ['a member on an external person', member, external, ['claim']],
  ])('for %s', (_, me, person, expected) => {
    expect(getPersonActions({ group, me, suggestions: [] }, person)).toEqual(expected);
  });

  test('omits a claim that the member has already sent', () => {
    const suggestions = [
      { status: 'open', createdBy: member.id, proposal: { kind: 'claimPerson', targetId: external.id } },
    ];
    expect(getPersonActions({ group, me: member, suggestions }, external)).toEqual([]);
  });
});

describe('getDepartureEffects', () => {
  const subscriptions = [{ active: true, createdBy: creator.id, payerParticipantId: external.id }];

  test.each([
    ['a member', member, ['noSplits', 'noAccess']],
    ['an inactive member', inactiveMember, ['codeRenewed']],
    ['the external payer of a subscription', external, ['noSplits', 'pauses']],
  ])('for %s', (_, person, expected) => {
    expect(getDepartureEffects(person, subscriptions)).toEqual(expected);
  });
});

import { addDays } from '@/core/days/day';
import {
  buildSupportQuery,
  MAX_SUPPORT_MESSAGE_LENGTH,
  MAX_SUPPORT_REQUESTS_PER_DAY,
  sendSupportRequest,
} from '@/core/support/requests';
import { newId } from '@/dev/scenario/person';
import { support } from '@/functions/src/support';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
afterEach(() => world.travelTo(null));

const FIELDS = { topic: 'problem', message: 'A total looks wrong.', appVersion: '1.0.0', platform: 'ios' };

const sendRequest = (person, overrides = {}) =>
  person.call(sendSupportRequest, { ...FIELDS, requestId: newId(), ...overrides });
const sendRequests = (person, count) => Promise.all(Array.from({ length: count }, () => sendRequest(person)));
const listRequests = (person) => world.query(buildSupportQuery(person.userId));

test('a request is stored with the reply address and locale of its account', async () => {
  const anna = await world.person('Anna', { locale: 'it' });
  await sendRequest(anna);
  expect(await listRequests(anna)).toMatchObject([{ ...FIELDS, email: anna.email, locale: 'it' }]);
});

test.each([
  ['free', { plan: 'free', proUntil: null }, false],
  ['Pro', { plan: 'pro', proUntil: 8e12 }, true],
  ['lapsed Pro', { plan: 'pro', proUntil: 1 }, false],
])('the priority flag follows the plan of a %s account', async (_, plan, expected) => {
  const anna = await world.person('Anna');
  await world.patch(`users/${anna.userId}`, plan);
  await sendRequest(anna);
  expect(await listRequests(anna)).toMatchObject([{ priority: expected }]);
});

test.each([
  ['a priority flag', { priority: true }],
  ['a blank message', { message: ' \n ' }],
  ['an oversized message', { message: 'a'.repeat(MAX_SUPPORT_MESSAGE_LENGTH + 1) }],
  ['an unknown topic', { topic: 'other' }],
])('input with %s is refused', async (_, overrides) => {
  expect(await sendRequest(await world.person('Anna'), overrides)).toEqual(refusal('invalid'));
});

test('a repeated requestId is stored once', async () => {
  const anna = await world.person('Anna');
  await sendRequest(anna, { requestId: 'same' });
  expect(await sendRequest(anna, { requestId: 'same' })).toEqual({ ok: true, value: null });
  expect(await listRequests(anna)).toHaveLength(1);
});

test('concurrent requests cannot exceed the daily limit', async () => {
  const results = await sendRequests(await world.person('Anna'), MAX_SUPPORT_REQUESTS_PER_DAY + 1);
  expect(results.filter(({ ok }) => !ok)).toEqual([refusal('tooManyTries')]);
});

test('requests older than 24 hours do not count toward the limit', async () => {
  const anna = await world.person('Anna');
  await sendRequests(anna, MAX_SUPPORT_REQUESTS_PER_DAY);
  world.travelTo(addDays(world.today(), 2));
  expect((await sendRequest(anna)).ok).toBe(true);
});

test('a deleted account is refused', async () => {
  const anna = await world.person('Anna');
  await world.patch(`users/${anna.userId}`, { deletedAt: 1 });
  expect(await sendRequest(anna)).toEqual(refusal('accountGone'));
});

describe('with requests from two accounts', () => {
  let anna, ben;
  beforeEach(async () => {
    [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
    await Promise.all([sendRequest(anna), sendRequest(ben)]);
  });

  test('exportAccount returns only the requests of that account', async () => {
    expect(await support.exportAccount(world.server, anna.userId)).toMatchObject({
      supportRequests: [{ userId: anna.userId }],
    });
  });

  test('eraseAccount deletes only the requests of that account', async () => {
    await support.eraseAccount(world.server, anna.userId);
    expect(await listRequests(anna)).toHaveLength(0);
    expect(await listRequests(ben)).toHaveLength(1);
  });
});

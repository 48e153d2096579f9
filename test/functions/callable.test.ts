import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { CALLABLE_NAME } from '@/core/api/endpoint';
import { PROJECT_ID } from '@/dev/ports';
import { openWorld } from '@/dev/scenario/emulated';
import { newId } from '@/dev/scenario/person';
import { connectFirebaseClient } from '@/test/support/firebaseClient';
import { refusal } from '@/test/support/world';

const world = openWorld(PROJECT_ID);
const callApi = async (request) => (await httpsCallable(client.functions, CALLABLE_NAME)(request)).data;

let client;
let ada;
let group;
let addExpenseRequest;

beforeEach(async () => {
  ada = await world.person('Ada');
  group = await world.group(ada);
  const command = {
    type: 'expense.add',
    groupId: group.id,
    expenseId: newId(),
    fields: group.expenseFields(ada),
  };
  const input = { id: newId(), mark: { deviceId: 'phone', number: 1 }, at: 1, currency: 'EUR', command };
  addExpenseRequest = { name: 'command', input };
  client = await connectFirebaseClient(ada);
});
afterEach(() => client.close());
afterAll(() => world.close());

test('the deployed function takes the actor from the token', async () => {
  await callApi(addExpenseRequest);
  expect(await group.rows('expenses')).toMatchObject([{ createdBy: group.idOf(ada) }]);
});

test('a signed-out caller is rejected', async () => {
  await signOut(client.auth);
  await expect(callApi(addExpenseRequest)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test('a caller with an unverified e-mail address is refused', async () => {
  await world.auth.updateUser(ada.userId, { emailVerified: false });
  await client.auth.currentUser.getIdToken(true);
  expect(await callApi(addExpenseRequest)).toEqual(refusal('unverified'));
});

test("a deleted account's unexpired token cannot recreate the account", async () => {
  await world.auth.deleteUser(ada.userId);
  await world.firestore.doc(`users/${ada.userId}`).delete();
  const input = { displayName: 'Ada', locale: 'en', theme: 'system', timeZone: 'UTC' };
  expect(await callApi({ name: 'account.open', input })).toEqual(refusal('accountGone'));
});

test.each([null, { name: 'unknown', input: {} }, { name: 'command', input: { id: '../users/ada' } }])(
  'the malformed request %j is refused',
  async (request) => {
    expect(await callApi(request)).toEqual(refusal('invalid'));
  },
);

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { CALLABLE_NAME, FUNCTIONS_REGION } from '@/core/api/endpoint';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { LOOPBACK, PROJECT_ID } from '@/dev/ports';
import { openWorld } from '@/dev/scenario/emulated';
import { newId } from '@/dev/scenario/person';
import { TEST_PORTS } from '@/test/emulators';
import { refusal } from '@/test/support/world';

const world = openWorld(PROJECT_ID);
const clientApp = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' });
const auth = getAuth(clientApp);
const functions = getFunctions(clientApp, FUNCTIONS_REGION);
connectAuthEmulator(auth, `http://${LOOPBACK}:${TEST_PORTS.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, LOOPBACK, TEST_PORTS.functions);
const callApi = async (request) => (await httpsCallable(functions, CALLABLE_NAME)(request)).data;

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
  await signInWithEmailAndPassword(auth, ada.email, TEST_PASSWORD);
});
afterAll(() => Promise.all([world.close(), deleteApp(clientApp)]));

test('the deployed function takes the actor from the token', async () => {
  await callApi(addExpenseRequest);
  expect(await group.rows('expenses')).toMatchObject([{ createdBy: group.idOf(ada) }]);
});

test('a signed-out caller is rejected', async () => {
  await signOut(auth);
  await expect(callApi(addExpenseRequest)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test('a caller with an unverified e-mail address is refused', async () => {
  await world.auth.updateUser(ada.userId, { emailVerified: false });
  await auth.currentUser.getIdToken(true);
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

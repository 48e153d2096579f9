import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesProject } from './environment';

const GROUP_ROW = {
  data: { groupId: 'existing' },
  filter: where('groupId', '==', 'existing'),
  readers: ['owner', 'member'],
  queryReaders: ['owner', 'member'],
};

const ACCOUNT_ROW = {
  data: { userId: 'owner' },
  filter: where('userId', '==', 'owner'),
  readers: ['owner'],
  queryReaders: ['owner'],
};

const SERVER_ONLY = {
  data: { userId: 'owner', groupId: 'existing' },
  filter: where('userId', '==', 'owner'),
  readers: [],
  queryReaders: [],
};

const COLLECTIONS = {
  groups: {
    data: { creatorId: 'owner', memberIds: ['owner', 'member'] },
    filter: where('memberIds', 'array-contains', 'owner'),
    readers: ['owner', 'member'],
    queryReaders: ['owner'],
  },
  loyaltyCards: {
    data: { ownerId: 'owner', viewerIds: ['member'] },
    filter: where('viewerIds', 'array-contains', 'member'),
    readers: ['owner', 'member'],
    queryReaders: ['member'],
  },
  participants: GROUP_ROW,
  expenses: GROUP_ROW,
  settlements: GROUP_ROW,
  subscriptions: GROUP_ROW,
  suggestions: GROUP_ROW,
  activity: GROUP_ROW,
  usageCounters: ACCOUNT_ROW,
  deviceTokens: ACCOUNT_ROW,
  notices: ACCOUNT_ROW,
  supportRequests: ACCOUNT_ROW,
  commandLog: SERVER_ONLY,
  jobs: SERVER_ONLY,
  externalPayouts: SERVER_ONLY,
  reminders: SERVER_ONLY,
  receipts: SERVER_ONLY,
  imports: SERVER_ONLY,
  importChunks: SERVER_ONLY,
  inviteAttempts: SERVER_ONLY,
  pushLog: SERVER_ONLY,
  purchases: SERVER_ONLY,
};

const { listAllowedRoles, seedDocuments } = setUpRulesProject(
  Object.fromEntries(Object.entries(COLLECTIONS).map(([name, { data }]) => [`${name}/existing`, data])),
);

describe.each(Object.entries(COLLECTIONS))('%s', (name, { data, filter, readers, queryReaders }) => {
  test(`get is allowed for [${readers}]`, async () => {
    expect(await listAllowedRoles((db) => getDoc(doc(db, name, 'existing')))).toEqual(readers);
  });

  test(`a filtered query is allowed for [${queryReaders}]`, async () => {
    expect(await listAllowedRoles((db) => getDocs(query(collection(db, name), filter)))).toEqual(
      queryReaders,
    );
  });

  test.each([
    ['an unfiltered query', (db) => getDocs(collection(db, name))],
    ['create', (db) => setDoc(doc(db, name, 'new'), data)],
    ['update', (db) => updateDoc(doc(db, name, 'existing'), { name: 'Changed' })],
    ['delete', (db) => deleteDoc(doc(db, name, 'existing'))],
  ])('%s is denied for every role', async (_operationName, operation) => {
    expect(await listAllowedRoles(operation)).toEqual([]);
  });
});

test('an expense is unreadable for an account that is no longer in memberIds', async () => {
  await seedDocuments({
    'groups/former': { memberIds: ['owner'], people: [{ userId: 'member', active: false }] },
    'expenses/former': { groupId: 'former' },
  });
  expect(await listAllowedRoles((db) => getDoc(doc(db, 'expenses/former')))).toEqual(['owner']);
});

test('an unshared card is readable only by its owner', async () => {
  await seedDocuments({ 'loyaltyCards/unshared': { ownerId: 'owner', viewerIds: [] } });
  expect(await listAllowedRoles((db) => getDoc(doc(db, 'loyaltyCards/unshared')))).toEqual(['owner']);
});

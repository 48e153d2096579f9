import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { recordOf } from '@/core/collections';
import { LOCALES } from '@/core/locale';
import { NOTIFICATION_KINDS, THEMES } from '@/core/model/user';
import { setUpRulesProject } from './environment';

const NOTIFICATIONS = recordOf(NOTIFICATION_KINDS, () => true);
const USER = {
  email: 'owner@example.com',
  displayName: 'Ada',
  locale: 'en',
  theme: 'system',
  timeZone: 'Europe/Rome',
  notifications: NOTIFICATIONS,
  plan: 'free',
  proUntil: null,
  deletedAt: null,
};

const { listAllowedRoles } = setUpRulesProject({
  'users/owner': USER,
  'users/member': { ...USER, deletedAt: 1 },
});

test('only its owner gets a user document', async () => {
  expect(await listAllowedRoles((db) => getDoc(doc(db, 'users/owner')))).toEqual(['owner']);
});

test.each([
  ['a query', (db) => getDocs(collection(db, 'users'))],
  ['create', (db) => setDoc(doc(db, 'users/outsider'), USER)],
  ['delete', (db) => deleteDoc(doc(db, 'users/owner'))],
  ['an update during account deletion', (db) => updateDoc(doc(db, 'users/member'), { theme: 'dark' })],
])('%s is denied for every role', async (_operationName, operation) => {
  expect(await listAllowedRoles(operation)).toEqual([]);
});

test.each([
  { displayName: 'É'.repeat(40) },
  ...LOCALES.map((locale) => ({ locale })),
  ...THEMES.map((theme) => ({ theme })),
  { timeZone: 'America/Los_Angeles' },
  { notifications: { ...NOTIFICATIONS, expenses: false } },
])('only the owner applies the update %j', async (patch) => {
  expect(await listAllowedRoles((db) => updateDoc(doc(db, 'users/owner'), patch))).toEqual(['owner']);
});

test.each([
  { plan: 'pro' },
  { proUntil: 4e12 },
  { email: 'other@example.com' },
  { iban: 'IT60X0542811101000000123456' },
  { payPalHandle: 'ada' },
  { deletedAt: 1 },
  { role: 'admin' },
  { theme: 'dark', plan: 'pro' },
])('the update %j of a server-owned field is denied', async (patch) => {
  expect(await listAllowedRoles((db) => updateDoc(doc(db, 'users/owner'), patch))).toEqual([]);
});

test.each([
  { displayName: ' ' },
  { displayName: 'x'.repeat(41) },
  { displayName: 7 },
  { locale: 'de' },
  { theme: deleteField() },
  { timeZone: 'x'.repeat(65) },
  { notifications: { expenses: true } },
  { notifications: { ...NOTIFICATIONS, expenses: 'yes' } },
  { notifications: { ...NOTIFICATIONS, unknown: true } },
])('the invalid profile update %j is denied', async (patch) => {
  expect(await listAllowedRoles((db) => updateDoc(doc(db, 'users/owner'), patch))).toEqual([]);
});

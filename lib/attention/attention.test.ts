import { openOutbox } from '@/lib/outbox/outbox';
import { createVault } from '@/lib/storage/vault';
import { createTranslator } from '@/locales';
import { createMemoryStorage, IDENTITY_CIPHER } from '@/test/support/memoryDevice';
import { discardParkedItem, listDependents } from './dependents';
import { describeItem } from './description';
import { confirmPayments, listSuspectedPayments, omitPayments } from './duplicates';
import { listRemedies } from './remedies';

const buildItem = (id, command, overrides = {}) => ({
  id,
  command,
  writes: [],
  seq: null,
  about: null,
  ...overrides,
});

async function createOutbox(items) {
  const outbox = await openOutbox(createVault(createMemoryStorage(new Map()), IDENTITY_CIPHER, 'account'));
  for (const item of items) await outbox.add(item);
  return { outbox, getItems: () => outbox.store.getState().items };
}

describe('dependents', () => {
  const items = [
    buildItem('group', { type: 'group.create', groupId: 'trip' }, { writes: ['trip'] }),
    buildItem('person', { type: 'person.add', groupId: 'trip' }, { writes: ['pablo'] }),
    buildItem('add', { type: 'expense.add', groupId: 'trip', payer: 'pablo' }, { writes: ['taxi'] }),
    buildItem('edit', { type: 'expense.edit', groupId: 'trip' }, { writes: ['taxi'] }),
    buildItem('unrelated', { type: 'expense.add', groupId: 'flat' }, { writes: ['rent'] }),
  ];

  test('listDependents follows references transitively', async () => {
    const { getItems } = await createOutbox(items);
    expect(listDependents(getItems(), getItems()[1]).map(({ id }) => id)).toEqual(['add', 'edit']);
  });

  test('discarding a new group discards the changes made in it', async () => {
    const { outbox, getItems } = await createOutbox(items);
    await discardParkedItem(outbox, getItems()[0]);
    expect(getItems().map(({ id }) => id)).toEqual(['unrelated']);
  });

  test('discarding any other item keeps its dependents', async () => {
    const { outbox, getItems } = await createOutbox(items);
    await discardParkedItem(outbox, getItems()[1]);
    expect(getItems().map(({ id }) => id)).toEqual(['group', 'add', 'edit', 'unrelated']);
  });
});

describe('a command with one duplicate among two payments', () => {
  const buildPayment = (toParticipantId) => ({
    fields: { fromParticipantId: 'anna', toParticipantId, amountMinor: 2000 },
    syncedSeq: 5,
    alikeSeen: 0,
  });
  const [toBen, toChloe] = [buildPayment('ben'), buildPayment('chloe')];
  const command = { type: 'settlement.add', payments: [toBen, toChloe] };

  test('suspects only the payment with a match after syncedSeq', () => {
    const settlements = [
      { ...toBen.fields, seq: 6 },
      { ...toChloe.fields, seq: 5 },
    ];
    expect(listSuspectedPayments(command, { settlements, pendingIds: new Set() })).toEqual([toBen]);
  });

  test('omitPayments keeps the other payment', () => {
    expect(omitPayments(command, [toBen]).payments).toEqual([toChloe]);
  });

  test('confirmPayments keeps the duplicate check of the other payment', () => {
    expect(confirmPayments(command, [toBen]).payments.map(({ alikeSeen }) => alikeSeen)).toEqual([null, 0]);
  });
});

describe('listRemedies', () => {
  test.each([
    ['expense.edit', { code: 'conflict' }, true, ['fix']],
    ['expense.delete', { code: 'conflict' }, true, ['view']],
    ['expense.add', { code: 'serverFault' }, true, ['fix', 'retry']],
    ['expense.add', { code: 'notMember' }, false, ['retry']],
    ['expense.add', { code: 'planLimit', gate: 'expenses' }, true, ['upgrade', 'retry']],
    ['expense.add', { code: 'planLimit', gate: 'receipts' }, true, ['upgrade', 'saveWithoutPhoto', 'retry']],
    ['expense.add', { code: 'uploadFailed' }, true, ['retryUpload', 'saveWithoutPhoto']],
  ])('%s refused with %j', (type, refusal, isMember, expected) => {
    const item = buildItem('item', { type, groupId: 'g', expenseId: 'e' }, { refusal });
    expect(listRemedies(item, isMember).map(({ kind }) => kind)).toEqual(expected);
  });
});

describe('describeItem without the group on the device', () => {
  const reader = {
    people: [],
    participantId: '',
    currency: 'JPY',
    locale: 'en',
    t: createTranslator('en').t,
  };

  test('lists what was entered for an expense', () => {
    const after = { title: 'Ramen', amountMinor: 2000, date: '2027-01-05', note: 'With gyoza' };
    const item = buildItem(
      'item',
      { type: 'expense.add' },
      { about: { event: { type: 'expense.added', after } } },
    );
    expect(describeItem(item, reader)).toEqual({
      label: 'New expense',
      lines: ['Ramen', '¥2,000 · 5 Jan 2027', 'With gyoza'],
    });
  });

  test('omits the code of a card', () => {
    const item = buildItem('item', { type: 'card.add', fields: { storeName: 'Coop', code: '000417' } });
    expect(describeItem(item, reader)).toEqual({ label: 'New card', lines: ['Coop'] });
  });

  test('omits the IBAN of payout details', () => {
    const item = buildItem('item', { type: 'payouts.saveOwn', details: { iban: 'DE89370400440532013000' } });
    expect(describeItem(item, reader)).toEqual({ label: 'Payment details', lines: [] });
  });
});

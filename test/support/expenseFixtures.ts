import type { Expense } from '@/core/model/expense';
import type { Participant } from '@/core/model/group';
import type { Settlement } from '@/core/model/settlement';
import { newParticipant } from '@/core/people/membership';
import { equalShares } from '@/core/split/shares';

const NAMES = { anna: 'Anna', ben: 'Ben', chloe: 'Chloé' };
const ROW_META = { groupId: 'flat', seq: 1, createdBy: 'anna', createdAt: 1, updatedAt: 1 };

/** Builds a euro group of Anna, Ben and Chloé. `overrides` are by participant id. */
export const buildGroup = (overrides: Record<string, Partial<Participant>> = {}) => ({
  currency: 'EUR',
  nets: {},
  people: Object.entries(NAMES).map(([id, name]) => ({
    ...newParticipant({ id, name, groupId: 'flat', userId: id }),
    ...overrides[id],
  })),
});

export const buildFormContext = (group = buildGroup()) => ({
  group,
  myId: 'anna',
  today: '2027-01-08',
  locale: 'it',
});

/** Builds an expense that Anna paid, split equally among all three. */
export const buildExpense = ({ amountMinor = 3000, ...overrides }: Partial<Expense> = {}): Expense => ({
  ...ROW_META,
  id: 'expense',
  title: 'Groceries',
  amountMinor,
  date: '2027-01-05',
  category: 'food',
  payerParticipantId: 'anna',
  splitMode: 'equal',
  shares: equalShares(amountMinor, Object.keys(NAMES)),
  note: '',
  refund: false,
  original: null,
  receiptKey: null,
  subscriptionId: null,
  ...overrides,
});

/** Builds a payment from Ben to Anna. */
export const buildSettlement = (overrides: Partial<Settlement> = {}): Settlement => ({
  ...ROW_META,
  id: 'settlement',
  fromParticipantId: 'ben',
  toParticipantId: 'anna',
  amountMinor: 500,
  method: 'cash',
  date: '2027-01-05',
  ...overrides,
});

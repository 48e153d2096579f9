import { dayInMonth, type Month } from '@/core/days/day';
import { newestFirst } from '@/core/ledger/order';
import type { Category, Expense } from '@/core/model/expense';
import { newParticipant } from '@/core/people/membership';
import { equalShares } from '@/core/split/shares';
import type { Scope, SpendingLedger } from './scope';
import { listMonths, TREND_MONTH_COUNT } from './trend';

const GROUP_ID = 'example';
const CURRENCY = 'EUR';
const NAMES = ['Alex', 'Nora', 'Leo'] as const;

/** The percentage of its base amount that each purchase costs in each month, oldest first. */
const MONTHLY_PERCENTAGES = [72, 84, 66, 96, 122, 88, 52, 70, 82, 76, 68, 100];

const PURCHASES: readonly {
  category: Category;
  amountMinor: number;
  payer: (typeof NAMES)[number];
  daysOfMonth: number[];
}[] = [
  { category: 'shopping', amountMinor: 6240, payer: 'Alex', daysOfMonth: [2, 9, 16, 23] },
  { category: 'utilities', amountMinor: 11_200, payer: 'Nora', daysOfMonth: [4] },
  { category: 'food', amountMinor: 4650, payer: 'Leo', daysOfMonth: [7, 20, 27] },
  { category: 'food', amountMinor: 480, payer: 'Nora', daysOfMonth: [5, 7, 12, 14, 19, 23, 26] },
  { category: 'transport', amountMinor: 2800, payer: 'Nora', daysOfMonth: [11, 19] },
];

function buildMonthExpenses(month: Month, percentage = 100): Expense[] {
  return PURCHASES.flatMap(({ category, amountMinor: baseMinor, payer, daysOfMonth }, purchaseIndex) => {
    // Utilities and transport are constant, so that only the other categories deviate from their average.
    const isConstant = category === 'utilities' || category === 'transport';
    const amountMinor = isConstant ? baseMinor : Math.round((baseMinor * percentage) / 100);
    return daysOfMonth.map((dayOfMonth) => ({
      id: `${month}-${dayOfMonth}-${purchaseIndex}`,
      groupId: GROUP_ID,
      seq: 0,
      createdBy: payer,
      createdAt: 0,
      updatedAt: 0,
      title: '',
      amountMinor,
      date: dayInMonth(month, dayOfMonth),
      category,
      payerParticipantId: payer,
      splitMode: 'equal',
      shares: equalShares(amountMinor, category === 'transport' ? NAMES.slice(0, 2) : NAMES),
      note: '',
      refund: false,
      original: null,
      receiptKey: null,
      subscriptionId: null,
    }));
  });
}

/** Builds the fictional year, ending with `endMonth`, that the free plan's preview shows as an example. */
export function buildExampleScope(endMonth: Month): Scope {
  const people = NAMES.map((name) => newParticipant({ id: name, groupId: GROUP_ID, userId: name, name }));
  const ledger: SpendingLedger = {
    group: { id: GROUP_ID, name: '', currency: CURRENCY, people },
    me: { id: 'viewer' },
    subscriptions: [],
    expenses: listMonths(endMonth, TREND_MONTH_COUNT)
      .flatMap((month, index) => buildMonthExpenses(month, MONTHLY_PERCENTAGES[index]))
      .sort(newestFirst),
  };
  return {
    ledgers: [ledger],
    allLedgers: [ledger],
    selectedLedger: ledger,
    currency: CURRENCY,
    currencies: [CURRENCY],
    basis: 'group',
  };
}

import { activePeople } from '@/core/people/roster';
import { equalShares } from '@/core/split/shares';
import type { Random } from '@/dev/scenario/random';
import type { Ledger } from '@/lib/sync/ledger';

interface Context {
  ledger: Ledger;
  random: Random;
  createId(): string;
}

function generateExpenseFields({ ledger, random }: Context) {
  const participantIds = activePeople(ledger.group).map(({ id }) => id);
  const amountMinor = random.between(1, 50_000);
  return {
    title: 'Dinner',
    amountMinor,
    date: `2027-01-0${random.between(1, 8)}`,
    category: 'food',
    payerParticipantId: random.pick(participantIds),
    splitMode: 'equal',
    shares: equalShares(amountMinor, participantIds.slice(random.below(participantIds.length))),
    note: '',
    refund: random.below(10) === 0,
    original: null,
    receiptKey: null,
  };
}

function pickExpense({ ledger, random }: Context) {
  const expense = random.pick(ledger.expenses);
  return { expenseId: expense?.id, baseUpdatedAt: expense?.updatedAt };
}

function generatePayment({ ledger, random, createId }: Context) {
  const fields = {
    fromParticipantId: random.pick(ledger.group.people).id,
    toParticipantId: ledger.me.id,
    amountMinor: random.pick([500, 1000]),
    method: 'cash',
    date: '2027-01-08',
  };
  return { settlementId: createId(), fields, alikeSeen: random.pick([null, 0]) };
}

const PAYLOAD_GENERATORS = {
  'expense.add': (context) => ({ expenseId: context.createId(), fields: generateExpenseFields(context) }),
  'expense.edit': (context) => ({ ...pickExpense(context), fields: generateExpenseFields(context) }),
  'expense.delete': pickExpense,
  // Up to four payments, so that the rows of one command can span two pages.
  'settlement.add': (context) => ({
    payments: Array.from({ length: context.random.between(1, 4) }, () => generatePayment(context)),
  }),
  'settlement.delete': ({ ledger, random }) => ({ settlementId: random.pick(ledger.settlements)?.id }),
  'person.add': ({ createId }) => ({ participantId: createId(), name: createId() }),
  'group.create': ({ createId }) => ({
    groupId: createId(),
    fields: { name: 'Trip', icon: '🏔️', currency: 'EUR' },
    timeZone: 'Europe/Rome',
    participantId: createId(),
    externals: [{ id: createId(), name: 'Guest' }],
  }),
};

const WEIGHTED_TYPES = [
  ...Object.keys(PAYLOAD_GENERATORS),
  ...Array(4).fill('expense.add'),
  ...Array(3).fill('expense.edit'),
  'settlement.add',
];

/** Generates a random group command. Some are invalid or not the actor's to make, and `dispatch` rejects those. */
export function generateCommand(context: Context) {
  const type = context.random.pick(WEIGHTED_TYPES);
  return { type, groupId: context.ledger.group.id, ...PAYLOAD_GENERATORS[type](context) };
}

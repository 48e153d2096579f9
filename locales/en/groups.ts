export const groups = {
  detail: {
    owed: 'You are owed',
    owing: 'You owe',
    settled: 'You’re settled up',
    receipts: 'Receipts',
    settings: 'Group settings',
    tabs: { expenses: 'Expenses', balances: 'Balances', subscriptions: 'Subscriptions', cards: 'Cards' },
    aloneTitle: 'It’s just you so far',
    aloneHint: 'Invite the others, or add people who don’t use Quotino.',
    invite: 'Invite',
    addPeople: 'Add people',
  },
};

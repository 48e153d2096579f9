export const suggestions = {
  waitingForYou: 'Waiting for you',
  accept: 'Accept',
  decline: 'Decline',
  withdraw: 'Withdraw',
  acceptAnyway: 'Accept after all',
  status: {
    request: 'Request',
    declined: 'Declined',
    outdated: 'Out of date',
  },
  hint: {
    waiting: 'Waiting for {{owner}} to answer.',
    declined: 'It stays here until {{sender}} withdraws it.',
    declinedYours: '{{owner}} declined it. It stays here until you withdraw it.',
    outdated: 'The entry has changed since, so this can no longer be accepted.',
  },
  effect: {
    editExpense: 'If you accept, the expense changes for everyone.',
    removeExpense: 'If you accept, this expense of {{amount}} is deleted and balances update.',
    removeSettlement: 'If you accept, the payment is undone and balances update.',
    leaveSubscription: 'If you accept, future cycles are split without {{sender}}.',
    claimPerson:
      'If you accept, {{person}} and {{sender}} become one person, with one history and one balance. This can’t be undone.',
  },
  done: {
    accept: 'Suggestion accepted',
    decline: 'Suggestion declined',
    withdraw: 'Suggestion withdrawn',
  },
};

export const paywall = {
  title: 'Quotino Pro',
  reasons: {
    general: {
      title: 'Share more, with no limits',
      hint: 'Every group, expense and card, plus receipt photos and analytics.',
    },
    groups: {
      title: 'Make room for another group',
      hint: 'The free plan includes one group. Pro has room for them all.',
    },
    expenses: {
      title: 'You’ve used this month’s {{limit}} expenses',
      hint: 'The count starts again on {{resetDay}}. With Pro you can carry on now.',
    },
    subscriptions: {
      title: 'Share every subscription',
      hint: 'The free plan includes {{limit}} active subscriptions. Pause one, or get Pro.',
    },
    cards: {
      title: 'Carry all your cards',
      hint: 'The free plan includes one loyalty card. Pro holds as many as you like.',
    },
    receipts: {
      title: 'Receipt photos are part of Pro',
      hint: 'Attach one to any expense, and the whole group can see it.',
    },
    analytics: {
      title: 'Analytics are part of Pro',
      hint: 'See where the money goes, with charts and saving tips.',
    },
  },
  active: { title: 'You have Pro', paidUntil: 'Paid until {{day}}' },
  comparison: {
    title: 'What you get',
    free: 'Free',
    unlimited: 'Unlimited',
    included: 'Included',
    notIncluded: 'Not included',
    row: '{{feature}}. Free: {{free}}. Pro: {{pro}}.',
  },
  features: {
    groups: 'Groups',
    expenses: 'Expenses a month',
    subscriptions: 'Active subscriptions',
    cards: 'Loyalty cards',
    receipts: 'Receipt photos',
    analytics: 'Analytics and tips',
    support: 'Priority support',
  },
  choosePlan: 'Choose a plan',
  periods: { monthly: 'Monthly', yearly: 'Yearly' },
  billedMonthly: 'Billed every month',
  perMonth: '{{price}} a month',
  saving: 'Save {{percent}}%',
  getPro: 'Get Pro',
  buy: { monthly: 'Get Pro for {{price}} a month', yearly: 'Get Pro for {{price}} a year' },
  terms: {
    monthly: 'Renews automatically at {{price}} a month until you cancel in your {{store}} account.',
    yearly: 'Renews automatically at {{price}} a year until you cancel in your {{store}} account.',
  },
  dataStays: 'If Pro ends, everything you saved stays.',
  restore: 'Restore purchase',
  privacy: 'Privacy',
  purchased: 'Welcome to Pro. Your limits are lifted.',
  restored: 'Your Pro plan is restored.',
  offline: 'You’re offline. Connect to buy or restore Pro.',
  pricesFailed: 'The store’s prices couldn’t be loaded.',
  unavailable: {
    title: 'Pro can’t be bought in this version',
    hint: 'The free plan keeps working, and everything you saved stays.',
  },
  errors: {
    cancelled: 'Purchase cancelled. Your plan is unchanged.',
    storeFailed: 'The store couldn’t complete this. Your plan is unchanged. Try again.',
    nothingToRestore: 'This store account has no active Pro subscription.',
    unconfirmed:
      'Your purchase went through, but we couldn’t confirm it yet. Pro will switch on by itself, and you won’t pay twice.',
  },
  manage: {
    title: 'Manage subscription',
    hint: 'Change or cancel Pro in your {{store}} account',
    failed: 'The store couldn’t be opened.',
  },
  settings: {
    title: 'Your plan',
    upgradeHint: 'No limits, receipt photos and analytics',
    usage: '{{used}} of {{limit}}',
    quotas: {
      groups: 'Groups',
      expenses: 'Expenses this month',
      subscriptions: 'Subscriptions',
      cards: 'Loyalty cards',
    },
  },
};

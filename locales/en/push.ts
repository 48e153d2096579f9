export const push = {
  title: 'Notifications',
  channel: 'Group activity',
  enable: 'Turn on',
  enabled: 'Notifications are on',
  primer: {
    title: 'Know when money moves',
    body: 'Get a notification with your share when someone adds an expense or pays you back.',
    dismiss: 'Not now',
  },
  status: {
    undetermined: 'Off on this phone',
    denied: 'Notifications are blocked in your phone’s settings. You still see everything in Activity.',
    unavailable: 'This version of Quotino doesn’t send notifications. You see everything in Activity.',
  },
  kinds: {
    expenses: {
      title: 'Expenses',
      hint: 'Added, edited or deleted',
    },
    settlements: {
      title: 'Payments',
      hint: 'Recorded or undone',
    },
    subscriptions: {
      title: 'Subscription bills',
      hint: 'Each bill and price change',
    },
    reminders: {
      title: 'Reminders',
      hint: 'When someone asks you to settle up',
    },
    suggestions: {
      title: 'Suggestions',
      hint: 'Sent to you, and answers to yours',
    },
  },
};

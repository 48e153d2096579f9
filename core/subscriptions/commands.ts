export const subscriptionCommands = [] as const;

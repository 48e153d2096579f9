export const suggestionCommands = [] as const;

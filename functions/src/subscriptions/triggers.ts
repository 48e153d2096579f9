import type { Server } from '../feature';

export const subscriptionFunctions = (_server: Server) => ({});

import type { Server } from '../feature';

export const notificationFunctions = (_server: Server) => ({});

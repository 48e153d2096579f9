import type { Server } from '../feature';

export const accountFunctions = (_server: Server) => ({});

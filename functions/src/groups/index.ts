import type { Feature } from '../feature';
import { serveJoin } from './join';

export const groups: Feature = { endpoints: [serveJoin] };

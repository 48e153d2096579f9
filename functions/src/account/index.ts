import type { Feature } from '../feature';
import { serveOpenAccount } from './open';

export const account: Feature = { endpoints: [serveOpenAccount] };

import type { App } from 'firebase-admin/app';
import type { Feature } from '@/functions/src/feature';

/** A local version of a server-side interface, with the endpoints that its app-side twin calls. */
export type StandIn<Service> = (app: App) => { service: Service | undefined; feature: Feature };

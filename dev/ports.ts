/** A `demo-` project makes the emulators refuse to reach any real service. */
export const PROJECT_ID = 'demo-quotino';

export const LOOPBACK = '127.0.0.1';

const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreProxy: 8079,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
export type Ports = typeof BASE_PORTS;

/** Each set of app and emulators runs on the usual ports plus its own offset. */
export const portsAt = (offset: number) =>
  Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset])) as Ports;

export const portsBeside = (appPort: number): Ports => portsAt(appPort - BASE_PORTS.app);

import { DOCUMENT_ID, type Query } from '@/core/store/query';
import { Work } from '../db/transact';
import type { Scope, Server } from '../feature';

/** `jobs/{id}`: work that must finish even if it is interrupted. The document goes when it has. */
interface Job {
  id: string;
  kind: string;
  payload: unknown;
  runAt: number;
}

export interface JobKind<Payload> {
  kind: string;
  run(server: Server, payload: Payload): Promise<void>;
  /** Adds the job to the transaction and returns its id. One with a later `runAt` waits for the sweep. */
  schedule(scope: Pick<Scope, 'server' | 'work'>, key: string, payload: Payload, runAt?: number): string;
}

/** `run` may be repeated, also at the same time as itself. */
export const jobKind = <Payload>(kind: string, run: JobKind<Payload>['run']): JobKind<Payload> => ({
  kind,
  run,
  schedule({ server, work }, key, payload, runAt = server.now()) {
    const id = `${kind}_${key}`;
    work.set<Job>(`jobs/${id}`, { id, kind, payload, runAt });
    return id;
  },
});

export async function runJob(server: Server, id: string): Promise<void> {
  const path = `jobs/${id}`;
  const job = await new Work(server.db).get<Job>(path);
  if (!job || job.runAt > server.now()) return;
  const kind = server.features.flatMap(({ jobs = [] }) => jobs).find((known) => known.kind === job.kind);
  if (!kind) throw new Error(`No job of the kind "${job.kind}" is known.`);
  await kind.run(server, job.payload as never);
  await server.db.commit([{ path, data: null }]);
}

/** Runs every job that is due. One that fails stays for the next sweep and stops no other. */
export async function sweepJobs(server: Server): Promise<void> {
  const due: Query<Job> = {
    collection: 'jobs',
    where: [['runAt', '<=', server.now()]],
    orderBy: [
      ['runAt', 'asc'],
      [DOCUMENT_ID, 'asc'],
    ],
    limit: 200,
  };
  for (let page = await new Work(server.db).query(due); page.length > 0;) {
    let after: Query['after'];
    for (const { id, kind, runAt } of page) {
      await runJob(server, id).catch((error: unknown) => server.logError(`A ${kind} job failed`, error));
      after = [runAt, id];
    }
    page = await new Work(server.db).query({ ...due, after });
  }
}

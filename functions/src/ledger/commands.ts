import { sendCommand, type Envelope } from '@/core/api/command';
import { DAY_MS } from '@/core/days/day';
import { isGroupCommand, RULE_OF, type GroupCommand } from '@/core/ledger/commands';
import { decide } from '@/core/ledger/decide';
import { withMark } from '@/core/ledger/marks';
import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { participantOf } from '@/core/people/roster';
import { asFailure, refuse, Refused, type Refusal } from '@/core/refusal';
import { ok, type Result } from '@/core/result';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve, type Scope, type Server } from '../feature';
import { usagePath } from '../plans/usage';
import { occasionOf, writeChange } from './change';
import { runWithRows } from './source';

/** A device that lost a response and stays offline for longer still finds its command in `group.applied`. */
const LOG_RETENTION_MS = 365 * DAY_MS;

/** `commandLog/{uid}_{commandId}`: how a command ended, written in the same transaction as its effects. */
interface LogEntry {
  userId: string;
  number: number;
  outcome: Result<{ seq: number }, Refusal>;
  /** For Firestore's TTL policy. */
  expiresAt: Date;
}

export const serveCommands = serve(sendCommand, async (server, { userId }, envelope) => {
  const logPath = `commandLog/${userId}_${envelope.id}`;
  const { number } = envelope.mark;
  const command = isGroupCommand(envelope.command)
    ? (RULE_OF[envelope.command.type].schema.safeParse(envelope.command).data ?? refuse('invalid'))
    : undefined;

  const result = await transact(server.db, async (work) => {
    await work.load([`users/${userId}`, logPath, ...(command ? likelyReads(server, userId, command) : [])]);
    const scope = { server, work, user: await loadUser(work, userId) };

    // Refusals are logged too, or a delayed duplicate could succeed after its sender had discarded the command.
    const logEntry = work.peek<LogEntry>(logPath);
    if (logEntry && (logEntry.outcome.ok || number <= logEntry.number)) return logEntry.outcome;

    const applied = command ? applyToGroup(scope, envelope, command) : applyToAccount(scope, envelope);
    const outcome = await applied.then(ok, asFailure);
    if (!outcome.ok) {
      work.rollBack();
      // Without the guard, this log entry could be written after a concurrent account deletion has erased the log.
      await work.guard(`users/${userId}`);
    }
    const expiresAt = new Date(server.now() + LOG_RETENTION_MS);
    work.set<LogEntry>(logPath, { userId, number, outcome, expiresAt });
    return outcome;
  });
  if (!result.ok) throw new Refused(result.error);
  return result.value;
});

/** Fetched with the first read, so that the usual command takes two round trips in all. */
function likelyReads(server: Server, userId: string, command: GroupCommand): string[] {
  return [
    `groups/${command.groupId}`,
    ...('expenseId' in command ? [`expenses/${command.expenseId}`] : []),
    ...(command.type === 'expense.add' ? [usagePath({ id: userId, timeZone: 'UTC' }, server.now())] : []),
  ];
}

async function applyToGroup(scope: Scope<User>, { at, currency, mark }: Envelope, command: GroupCommand) {
  const before = scope.work.peek<Group>(`groups/${command.groupId}`);
  const decision = await runWithRows(scope.work, before, (rows) =>
    decide(before, rows, { command, currency }, occasionOf(scope, at)),
  );
  const sender = participantOf(decision.group, scope.user.id) ?? refuse('notMember');
  const group = withMark(decision.group, { ...mark, participantId: sender.id });
  await writeChange(scope, { ...decision, group, before });
  return { seq: group.seq };
}

async function applyToAccount(scope: Scope<User>, envelope: Envelope) {
  const handlers = scope.server.features.flatMap(({ commands = [] }) => commands);
  const handler = handlers.find(({ type }) => type === envelope.command.type) ?? refuse('invalid');
  await handler.handle(scope, envelope);
  await scope.work.guard(`users/${scope.user.id}`);
  return { seq: 0 };
}

import { blankGroup } from '@/core/groups/blank';
import type { Group } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import { RULE_OF, type GroupCommand } from './commands';
import { Draft } from './draft';
import type { Decision, Occasion, RowSource } from './types';

export interface Order {
  command: GroupCommand;
  /** The group's currency as the sender saw it, which gives the command's amounts their meaning. */
  currency: string | null;
}

/**
 * What a command does to a group; throws `Refused` if it may not. The phone runs this to show the result at
 * once, and the server runs it to make the result true.
 */
export function decide(
  group: Group | undefined,
  rows: RowSource,
  order: Order,
  occasion: Occasion,
): Decision {
  const rule = RULE_OF[order.command.type];
  const command = rule.schema.safeParse(order.command).data ?? refuse('invalid');
  const draft = new Draft(startingPoint(group, command, occasion), rows, occasion);
  rule.apply(draft, command);

  const decision = draft.finish();
  const otherCurrency = order.currency !== null && order.currency !== decision.group.currency;
  return otherCurrency && decision.rows.length > 0 ? refuse('currencyChanged') : decision;
}

function startingPoint(group: Group | undefined, command: GroupCommand, { actor, now }: Occasion): Group {
  if (!actor) refuse('notMember');
  if (command.type !== 'group.create')
    return group?.memberIds.includes(actor.userId) ? group : refuse('notMember');
  if (group) refuse('alreadyExists');
  return blankGroup(
    { ...command.fields, id: command.groupId, timeZone: command.timeZone, creatorId: actor.userId },
    now,
  );
}

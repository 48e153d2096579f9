import type { z } from 'zod';
import { expenseCommands } from '@/core/expenses/commands';
import { groupCommands } from '@/core/groups/commands';
import { peopleCommands } from '@/core/people/commands';
import { settlementCommands } from '@/core/settlements/commands';
import { subscriptionCommands } from '@/core/subscriptions/commands';
import { suggestionCommands } from '@/core/suggestions/commands';
import type { CommandRule } from './types';

const RULES = [
  ...groupCommands,
  ...peopleCommands,
  ...expenseCommands,
  ...settlementCommands,
  ...subscriptionCommands,
  ...suggestionCommands,
];

export type GroupCommand = z.infer<(typeof RULES)[number]['schema']>;
export type CommandOf<Type extends GroupCommand['type']> = Extract<GroupCommand, { type: Type }>;

export const RULE_OF = Object.fromEntries(
  RULES.map((rule): [string, CommandRule] => [rule.type, rule]),
) as Record<GroupCommand['type'], CommandRule<z.ZodType<GroupCommand>>>;

export const isGroupCommand = (command: { type: string }): command is GroupCommand =>
  Object.hasOwn(RULE_OF, command.type);

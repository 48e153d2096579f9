import { getRowPath } from '@/core/activity/path';
import { isGroupCommand, type GroupCommand } from '@/core/ledger/commands';
import { saveOwnPayouts } from '@/core/payouts/api';
import type { Refusal, RefusalCode } from '@/core/refusal';
import { isCardCommand } from '@/core/wallet/commands';
import type { OutboxItem } from '@/lib/outbox/item';

export type ParkedItem = OutboxItem & { refusal: Refusal };

export const isParked = (item: OutboxItem): item is ParkedItem => item.refusal !== null;

/** What can be done with a parked item besides discarding it. */
export type Remedy =
  | { kind: 'upgrade' | 'rename' | 'retry' | 'retryUpload' | 'saveWithoutPhoto' }
  | { kind: 'fix' | 'view'; path: string };

/** The same command would be refused again, whatever else changes. */
const PERMANENT_CODES: readonly RefusalCode[] = ['conflict', 'notFound', 'alreadyExists', 'currencyChanged'];
/** No edit to the command's fields helps. */
const NON_EDITABLE_CODES: readonly RefusalCode[] = [
  'notMember',
  'notCreator',
  'accountGone',
  'alreadyExists',
  'planLimit',
];

function getGroupFormPath(command: GroupCommand): string | undefined {
  const groupPath = `/groups/${command.groupId}`;
  switch (command.type) {
    case 'group.edit':
      return `${groupPath}/edit`;
    case 'expense.add':
      return `${groupPath}/expenses/new`;
    case 'expense.edit':
      return `${groupPath}/expenses/${command.expenseId}/edit`;
    case 'suggestion.send':
      return command.proposal.kind === 'editExpense'
        ? `${groupPath}/expenses/${command.proposal.targetId}/edit`
        : undefined;
    case 'settlement.add':
      return `${groupPath}/payments/new`;
    case 'subscription.add':
      return `${groupPath}/subscriptions/new`;
    case 'subscription.edit':
      return `${groupPath}/subscriptions/${command.subscriptionId}/edit`;
    default:
      return undefined;
  }
}

/** Returns the route of the form that edits `command`, or undefined if it has none. */
function getFormPath({ command }: ParkedItem, isMember: boolean): string | undefined {
  if (command.type === 'group.create') return '/groups/new';
  if (command.type === saveOwnPayouts.type) return '/account/payouts';
  if (isCardCommand(command) && command.type === 'card.add') return '/cards/new';
  if (isCardCommand(command) && command.type === 'card.edit') return `/cards/${command.cardId}/edit`;
  return isMember && isGroupCommand(command) ? getGroupFormPath(command) : undefined;
}

/** Returns the route that shows the current state of what `command` changes. */
function getViewPath(command: GroupCommand): string {
  const { groupId } = command;
  if ('expenseId' in command) return getRowPath(groupId, { kind: 'expenses', id: command.expenseId });
  if ('settlementId' in command)
    return getRowPath(groupId, { kind: 'settlements', id: command.settlementId });
  if ('subscriptionId' in command)
    return getRowPath(groupId, { kind: 'subscriptions', id: command.subscriptionId });
  return command.type.startsWith('person.') ? `/groups/${groupId}/settings` : `/groups/${groupId}`;
}

/** Returns the remedies for `item`, the most useful first. `isMember` is whether its group is on this device. */
export function listRemedies(item: ParkedItem, isMember: boolean): Remedy[] {
  const { command, refusal } = item;
  if (refusal.code === 'uploadFailed') return [{ kind: 'retryUpload' }, { kind: 'saveWithoutPhoto' }];

  const remedies: Remedy[] = [];
  if (refusal.code === 'planLimit') remedies.push({ kind: 'upgrade' });
  if (refusal.code === 'receiptNotYours' || refusal.gate === 'receipts')
    remedies.push({ kind: 'saveWithoutPhoto' });

  const formPath = NON_EDITABLE_CODES.includes(refusal.code) ? undefined : getFormPath(item, isMember);
  if (formPath) remedies.push({ kind: 'fix', path: `${formPath}?fix=${item.id}` });
  else if (isMember && refusal.code === 'nameTaken' && 'name' in command) remedies.push({ kind: 'rename' });
  else if (isMember && refusal.code === 'conflict' && isGroupCommand(command))
    remedies.push({ kind: 'view', path: getViewPath(command) });

  if (!PERMANENT_CODES.includes(refusal.code)) remedies.push({ kind: 'retry' });
  return remedies;
}

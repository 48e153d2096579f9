import { describePrice } from '@/core/activity/detail';
import { describePayment, getTargetTitle } from '@/core/activity/headline';
import { formatMoney, getPersonName, type Reader } from '@/core/activity/reader';
import type { AnyCommand } from '@/core/api/command';
import { formatDay } from '@/core/days/format';
import { isGroupCommand } from '@/core/ledger/commands';
import type { ActivityEvent } from '@/core/model/activity';
import type { ExpenseFields } from '@/core/model/expense';
import type { GroupFields } from '@/core/model/group';
import type { SettlementFields } from '@/core/model/settlement';
import type { SubscriptionFields } from '@/core/model/subscription';
import { isCardCommand } from '@/core/wallet/commands';
import type { OutboxItem } from '@/lib/outbox/item';

export interface ItemDescription {
  /** The kind of change, such as "New expense". */
  label: string;
  /** What was entered, most important first. It never includes an IBAN or a card code. */
  lines: string[];
}

/** `reader.people` is empty once the group has been removed from the device. */
const hasPeople = (reader: Reader) => reader.people.length > 0;

function describeFields(
  fields: ExpenseFields | SettlementFields | SubscriptionFields | GroupFields,
  reader: Reader,
): string[] {
  if ('icon' in fields) return [`${fields.icon} ${fields.name}`];
  if ('cycle' in fields) return [fields.name, describePrice(fields, reader)];
  const amount = formatMoney(reader, fields.amountMinor);
  const date = formatDay(fields.date, 'medium', reader.locale);
  if ('title' in fields) return [fields.title, `${amount} · ${date}`, fields.note];
  return [
    hasPeople(reader) ? describePayment(fields, reader) : amount,
    `${reader.t(`common.method.${fields.method}`)} · ${date}`,
  ];
}

function describeEvent(event: ActivityEvent, reader: Reader): string[] {
  if ('after' in event) return describeFields(event.after, reader);
  if ('before' in event) return describeFields(event.before, reader);
  if ('participantId' in event) return hasPeople(reader) ? [getPersonName(reader, event.participantId)] : [];
  if (!('proposal' in event)) return [];
  if (event.proposal.kind === 'editExpense') return describeFields(event.proposal.fields, reader);
  return [getTargetTitle(event.target, reader)];
}

function listLines({ command, about }: OutboxItem, reader: Reader): string[] {
  if (isCardCommand(command)) return 'fields' in command ? [command.fields.storeName] : [];
  if (!isGroupCommand(command)) return [];
  if ('payments' in command) return command.payments.flatMap(({ fields }) => describeFields(fields, reader));
  if ('name' in command) return [command.name];
  return about?.event ? describeEvent(about.event, reader) : [];
}

function getLabel(command: AnyCommand, { t }: Reader): string {
  if (isGroupCommand(command) || isCardCommand(command)) return t(`attention.command.${command.type}`);
  return t(command.type.startsWith('payouts.') ? 'attention.command.payout' : 'attention.command.account');
}

/** Describes `item` from its own data, so that it stays readable after its group is removed from the device. */
export function describeItem(item: OutboxItem, reader: Reader): ItemDescription {
  return { label: getLabel(item.command, reader), lines: listLines(item, reader).filter(Boolean) };
}

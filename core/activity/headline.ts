import type { Activity, SuggestionEvent } from '@/core/model/activity';
import type { SettlementFields } from '@/core/model/settlement';
import { resolveId } from '@/core/people/roster';
import { formatMoney, getPersonName, isReader, type Reader } from './reader';

/** Returns the key prefix of the sentences whose grammatical subject is `participantId`. */
const getSubjectPrefix = (reader: Reader, participantId: string | null) =>
  isReader(reader, participantId) ? 'activity.byYou' : 'activity.byOther';

/** Returns a sentence such as "Marco paid you €20.00". */
export function describePayment(payment: SettlementFields, reader: Reader): string {
  const from = getPersonName(reader, payment.fromParticipantId);
  const to = getPersonName(reader, payment.toParticipantId);
  const amount = formatMoney(reader, payment.amountMinor);
  if (isReader(reader, payment.fromParticipantId))
    return reader.t('activity.payment.fromYou', { to, amount });
  if (isReader(reader, payment.toParticipantId)) return reader.t('activity.payment.toYou', { from, amount });
  return reader.t('activity.payment.betweenOthers', { from, to, amount });
}

/** Returns the title, name or amount that identifies the target of a suggestion, or '' for a person. */
export function getTargetTitle(target: SuggestionEvent['target'], reader: Reader): string {
  switch (target.kind) {
    case 'expenses':
      return target.fields.title;
    case 'settlements':
      return formatMoney(reader, target.amountMinor);
    case 'subscriptions':
      return target.name;
    case 'person':
      return '';
  }
}

/** Returns a sentence such as "Marco suggested a change to “Dinner”". */
export function describeProposal(
  { proposal, senderId, target }: Pick<SuggestionEvent, 'proposal' | 'senderId' | 'target'>,
  reader: Reader,
): string {
  const prefix = getSubjectPrefix(reader, senderId);
  const actor = getPersonName(reader, senderId);
  if (proposal.kind !== 'claimPerson')
    return reader.t(`${prefix}.proposal.${proposal.kind}`, { actor, title: getTargetTitle(target, reader) });

  // A merge erases the external person's name.
  const isMerged = resolveId(reader, proposal.targetId) !== proposal.targetId;
  if (isMerged) return reader.t(`${prefix}.proposal.claimMergedPerson`, { actor });
  return reader.t(`${prefix}.proposal.claimPerson`, {
    actor,
    person: getPersonName(reader, proposal.targetId),
  });
}

/** Returns one sentence that says who did what. The feed, entry histories and push notifications all use it. */
export function getHeadline({ actorId, event }: Pick<Activity, 'actorId' | 'event'>, reader: Reader): string {
  const { t } = reader;
  const prefix = getSubjectPrefix(reader, actorId);
  const actor = getPersonName(reader, actorId);

  switch (event.type) {
    case 'group.created':
    case 'group.edited':
    case 'group.codeRenewed':
    case 'settlement.deleted':
    case 'suggestion.withdrawn':
      return t(`${prefix}.${event.type}`, { actor });
    case 'group.imported':
      return t(`${prefix}.group.imported`, { actor, count: event.entries });

    case 'person.joined':
    case 'person.left':
    case 'person.merged': {
      const subjectId = event.type === 'person.merged' ? event.into : event.participantId;
      return t(`${getSubjectPrefix(reader, subjectId)}.${event.type}`, {
        actor: getPersonName(reader, subjectId),
      });
    }
    case 'person.added':
    case 'person.renamed':
      return t(`${prefix}.${event.type}`, { actor, person: getPersonName(reader, event.participantId) });
    case 'person.removed':
    case 'person.deactivated':
    case 'person.reactivated':
    case 'suggestion.accepted':
    case 'suggestion.declined':
    case 'reminder.sent': {
      const objectId = getObjectId(event);
      if (isReader(reader, objectId) && !isReader(reader, actorId))
        return t(`activity.toYou.${event.type}`, { actor });
      return t(`${prefix}.${event.type}`, { actor, person: getPersonName(reader, objectId) });
    }

    case 'expense.added':
      return t(`${prefix}.expense.${event.after.refund ? 'refunded' : 'added'}`, {
        actor,
        title: event.after.title,
      });
    case 'expense.restored':
    case 'expense.edited':
      return t(`${prefix}.${event.type}`, { actor, title: event.after.title });
    case 'expense.deleted':
      return t(`${prefix}.${event.type}`, { actor, title: event.before.title });

    case 'settlement.added':
      return describePayment(event.after, reader);
    case 'suggestion.sent':
      return describeProposal(event, reader);

    case 'subscription.paused':
      if (actorId === null) return t('activity.pausedOnDeparture', { title: event.after.name });
      return t(`${prefix}.${event.type}`, { actor, title: event.after.name });
    case 'subscription.added':
    case 'subscription.edited':
    case 'subscription.resumed':
    case 'subscription.skipped':
    case 'subscription.unskipped':
      return t(`${prefix}.${event.type}`, { actor, title: event.after.name });
    case 'subscription.deleted':
      return t(`${prefix}.${event.type}`, { actor, title: event.before.name });
    case 'subscription.billed':
      return t('activity.billed', { title: event.after.title, count: event.cycles });
  }
}

/** Returns the participant whom `event` was done to. */
function getObjectId(event: { participantId: string } | { senderId: string } | { debt: { from: string } }) {
  if ('debt' in event) return event.debt.from;
  return 'senderId' in event ? event.senderId : event.participantId;
}

import type { RowSource } from '@/core/ledger/types';
import type { SuggestionEvent } from '@/core/model/activity';
import { fieldsOf, type Expense } from '@/core/model/expense';
import type { Group, Participant } from '@/core/model/group';
import { isLive, type Rows } from '@/core/model/rows';
import type { Settlement } from '@/core/model/settlement';
import type { Subscription } from '@/core/model/subscription';
import type { Proposal } from '@/core/model/suggestion';
import { resolveRow } from '@/core/people/resolve';
import { isExternal, ownerOf, participantOf, personOf } from '@/core/people/roster';

/** The current state of the document that a proposal refers to. */
export type ProposalTarget =
  | { kind: 'expenses'; row: Expense }
  | { kind: 'settlements'; row: Settlement }
  | { kind: 'subscriptions'; row: Subscription }
  | { kind: 'person'; person: Participant };

const ROW_KIND_BY_PROPOSAL = {
  editExpense: 'expenses',
  removeExpense: 'expenses',
  removeSettlement: 'settlements',
  leaveSubscription: 'subscriptions',
} as const;

/** Returns the target of `proposal`, or undefined if it was deleted or is not an external person. */
export function findProposalTarget(
  group: Group,
  source: Pick<RowSource, 'row'>,
  proposal: Proposal,
): ProposalTarget | undefined {
  if (proposal.kind === 'claimPerson') {
    const person = personOf(group, proposal.targetId);
    return person && isExternal(person) ? { kind: 'person', person } : undefined;
  }
  const kind = ROW_KIND_BY_PROPOSAL[proposal.kind];
  const row = source.row(kind, proposal.targetId);
  if (!isLive<Rows[typeof kind]>(row)) return undefined;
  return { kind, row: resolveRow(group, kind, row) } as ProposalTarget;
}

/** Returns the participant who accepts or declines proposals for `target`. */
export function getTargetOwner(group: Group, target: ProposalTarget): Participant | undefined {
  return target.kind === 'person' ? participantOf(group, group.creatorId) : ownerOf(group, target.row);
}

/** Whether `target` has a different version than the one that `proposal` started from. */
export function hasTargetChanged(proposal: Proposal, target: ProposalTarget): boolean {
  return 'baseUpdatedAt' in proposal && 'row' in target && proposal.baseUpdatedAt !== target.row.updatedAt;
}

/**
 * Whether accepting `proposal` would overwrite or delete a newer version of `target`. A request to leave a
 * subscription has the same effect on every version, so it never becomes outdated.
 */
export function isProposalOutdated(proposal: Proposal, target: ProposalTarget): boolean {
  return proposal.kind !== 'leaveSubscription' && hasTargetChanged(proposal, target);
}

/** Returns the part of `target` that an activity event stores. */
export function summarizeTarget(target: ProposalTarget): SuggestionEvent['target'] {
  switch (target.kind) {
    case 'expenses':
      return { kind: target.kind, fields: { ...fieldsOf(target.row), receiptKey: null } };
    case 'settlements':
      return { kind: target.kind, amountMinor: target.row.amountMinor };
    case 'subscriptions':
      return { kind: target.kind, name: target.row.name };
    case 'person':
      return { kind: target.kind };
  }
}

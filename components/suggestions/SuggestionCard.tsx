import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeList } from '@/components/activity/ChangeList';
import { useReader } from '@/components/activity/useReader';
import { PendingPill } from '@/components/common/PendingPill';
import { QuestionedPill } from '@/components/common/QuestionedPill';
import { usePeople } from '@/components/common/usePeople';
import { useReopenedBalanceWarnings } from '@/components/common/useReopenedBalanceWarnings';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { diffExpense } from '@/core/activity/changes';
import { describePayment, describeProposal } from '@/core/activity/headline';
import { formatMoney, getPersonName, isReader, type Reader } from '@/core/activity/reader';
import { getProposedChange, type SuggestionReview } from '@/core/suggestions/review';
import { summarizeTarget } from '@/core/suggestions/target';
import { SuggestionActions, type SuggestionActionsProps } from './SuggestionActions';

function StatusPill({ review: { suggestion, target, isOutdated } }: { review: SuggestionReview }) {
  const { t } = useTranslation();
  if (suggestion.status === 'declined') return <Pill tone="bad" label={t('suggestions.status.declined')} />;
  if (isOutdated) return <Pill tone="muted" label={t('suggestions.status.outdated')} />;
  if (target.kind === 'expenses' || target.kind === 'settlements') return <QuestionedPill />;
  return <Pill tone="blue" label={t('suggestions.status.request')} />;
}

/** Returns what accepting would do if the reader can accept, and otherwise what the suggestion is waiting for. */
function getHint({ suggestion, target, ownerId, isOutdated }: SuggestionReview, reader: Reader): string {
  const { t } = reader;
  const owner = getPersonName(reader, ownerId);
  const sender = getPersonName(reader, suggestion.createdBy);
  if (isOutdated) return t('suggestions.hint.outdated');
  if (isReader(reader, ownerId)) {
    return t(`suggestions.effect.${suggestion.proposal.kind}`, {
      sender,
      person: target.kind === 'person' ? target.person.name : '',
      amount: target.kind === 'person' ? '' : formatMoney(reader, target.row.amountMinor),
    });
  }
  if (suggestion.status === 'open') return t('suggestions.hint.waiting', { owner });
  if (isReader(reader, suggestion.createdBy)) return t('suggestions.hint.declinedYours', { owner });
  return t('suggestions.hint.declined', { sender });
}

interface Props extends SuggestionActionsProps {
  /** For use outside the screen of the target: also names the group and, for a payment, its two people. */
  showContext?: boolean;
}

export function SuggestionCard({ ledger, review, showContext, isDisabled }: Props) {
  const reader = useReader(ledger);
  const people = usePeople(ledger);
  const format = useFormat();
  const getWarnings = useReopenedBalanceWarnings(ledger);
  const warnings = getWarnings(getProposedChange(review));
  const { suggestion, target } = review;
  const { proposal, createdBy: senderId } = suggestion;
  const sentAt = format.moment(suggestion.createdAt);

  return (
    <Card testID="suggestion" className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <Avatar person={people.get(senderId)} />
        <View className="flex-1 gap-1">
          <Text variant="row">
            {describeProposal({ proposal, senderId, target: summarizeTarget(target) }, reader)}
          </Text>
          {showContext && target.kind === 'settlements' && (
            <Text variant="caption">{describePayment(target.row, reader)}</Text>
          )}
          <View className="flex-row flex-wrap items-center gap-1.5">
            <StatusPill review={review} />
            {ledger.pendingIds.has(suggestion.id) && <PendingPill />}
            <Text variant="small" ink="muted" className="shrink">
              {showContext ? `${ledger.group.name} · ${sentAt}` : sentAt}
            </Text>
          </View>
        </View>
      </View>
      {/* A diff against a newer version would list changes that the sender never proposed. */}
      {proposal.kind === 'editExpense' && target.kind === 'expenses' && !review.isOutdated && (
        <ChangeList changes={diffExpense(target.row, proposal.fields, reader)} />
      )}
      <Text variant="caption" ink="muted">
        {getHint(review, reader)}
      </Text>
      {warnings.length > 0 && (
        <Notice title={reader.t('expenses.relisted.title')} text={warnings.join('\n')} />
      )}
      <SuggestionActions ledger={ledger} review={review} isDisabled={isDisabled} />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { isAwaitingAnswer, type SuggestionReview } from '@/core/suggestions/review';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

/** Accept and Decline for the owner of the target, Withdraw for the sender, and nothing for other members. */
export function SuggestionActions({ ledger, review }: { ledger: Ledger; review: SuggestionReview }) {
  const { t } = useTranslation();
  const session = useSession();
  const reportOutcome = useOutcome();
  const showToast = useToast();
  const { id: suggestionId, groupId, createdBy, status } = review.suggestion;

  const canWithdraw = createdBy === ledger.me.id;
  const canDecline = isAwaitingAnswer(review, ledger.me.id) && !canWithdraw;
  const canAccept = review.ownerId === ledger.me.id && !review.isOutdated;
  if (!canWithdraw && !canDecline && !canAccept) return null;

  async function sendAnswer(answer: 'accept' | 'decline' | 'withdraw') {
    const result = await session.dispatch({ type: `suggestion.${answer}`, groupId, suggestionId });
    if (reportOutcome(result)) showToast({ text: t(`suggestions.done.${answer}`) });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {canWithdraw && (
        <Button
          small
          variant="outline"
          className="grow"
          label={t('suggestions.withdraw')}
          onPress={() => sendAnswer('withdraw')}
        />
      )}
      {canDecline && (
        <Button
          small
          variant="outline"
          className="grow"
          label={t('suggestions.decline')}
          onPress={() => sendAnswer('decline')}
        />
      )}
      {canAccept && status === 'open' && (
        <Button
          small
          icon="checkmark"
          className="grow"
          label={t('suggestions.accept')}
          onPress={() => sendAnswer('accept')}
        />
      )}
      {/* Aligned away from where Decline was, so that a double tap on Decline cannot accept. */}
      {canAccept && status === 'declined' && (
        <Button
          small
          variant="tinted"
          className="ml-auto max-w-[50%]"
          label={t('suggestions.acceptAnyway')}
          onPress={() => sendAnswer('accept')}
        />
      )}
    </View>
  );
}

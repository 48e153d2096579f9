import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { isAwaitingAnswer, type SuggestionReview } from '@/core/suggestions/review';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

type Answer = 'accept' | 'decline' | 'withdraw';

export interface SuggestionActionsProps {
  ledger: Ledger;
  review: SuggestionReview;
  isDisabled: boolean;
}

/** Accept and Decline for the owner of the target, Withdraw for the sender, and nothing for other members. */
export function SuggestionActions({ ledger, review, isDisabled }: SuggestionActionsProps) {
  const { t } = useTranslation();
  const session = useSession();
  const checkOutcome = useOutcome();
  const showToast = useToast();
  const { id: suggestionId, groupId, createdBy, status } = review.suggestion;

  const canWithdraw = createdBy === ledger.me.id;
  const canDecline = isAwaitingAnswer(review, ledger.me.id) && !canWithdraw;
  const canAccept = review.ownerId === ledger.me.id && !review.isOutdated;
  if (!canWithdraw && !canDecline && !canAccept) return null;

  async function sendAnswer(answer: Answer) {
    const result = await session.dispatch({ type: `suggestion.${answer}`, groupId, suggestionId });
    if (checkOutcome(result)) showToast({ text: t(`suggestions.done.${answer}`) });
  }

  const getButtonProps = (answer: Answer) => ({
    small: true,
    className: 'grow',
    disabled: isDisabled,
    label: t(`suggestions.${answer}`),
    onPress: () => sendAnswer(answer),
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      {canWithdraw && <Button {...getButtonProps('withdraw')} variant="outline" />}
      {canDecline && <Button {...getButtonProps('decline')} variant="outline" />}
      {canAccept && status === 'open' && <Button {...getButtonProps('accept')} icon="checkmark" />}
      {canAccept && status === 'declined' && (
        <Button {...getButtonProps('accept')} variant="tinted" label={t('suggestions.acceptAnyway')} />
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/components/ui/useFormat';
import { describePayment } from '@/core/activity/headline';
import { formatMoney, getPersonName, isReader, type Reader } from '@/core/activity/reader';
import type { CommandOf } from '@/core/ledger/commands';
import type { Payment } from '@/core/settlements/commands';
import { confirmPayments, listMatchingSettlements, omitPayments } from '@/lib/attention/duplicates';
import { useLedger, useSession } from '@/lib/session/hooks';
import { useOutboxFeedback } from './useOutboxFeedback';

interface Props {
  itemId: string;
  command: CommandOf<'settlement.add'>;
  /** The payments of `command` that the question is about. The others are sent with either answer. */
  suspected: readonly Payment[];
  reader: Reader;
}

export function DuplicateQuestion({ itemId, command, suspected, reader }: Props) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const ledger = useLedger(command.groupId);
  const format = useFormat();
  const reportWrite = useOutboxFeedback();
  const remainder = omitPayments(command, suspected);
  const hasRemainder = remainder.payments.length > 0;

  function describeMatch(payment: Payment): string {
    const [match] = listMatchingSettlements(payment, ledger);
    if (!match) return t('refusals.possibleDuplicate');
    return t(
      isReader(reader, match.createdBy) ? 'attention.duplicate.byYou' : 'attention.duplicate.byOther',
      {
        actor: getPersonName(reader, match.createdBy),
        amount: formatMoney(reader, match.amountMinor),
        method: t(`common.method.${match.method}`),
        time: format.moment(match.createdAt),
      },
    );
  }

  const lines = suspected.flatMap((payment) =>
    command.payments.length > 1
      ? [describePayment(payment.fields, reader), describeMatch(payment)]
      : describeMatch(payment),
  );

  const handleSamePress = () =>
    reportWrite(
      hasRemainder ? outbox.retry(itemId, remainder) : outbox.discard(itemId),
      t('attention.duplicate.countedOnce'),
    );
  const handleDifferentPress = () =>
    reportWrite(outbox.retry(itemId, confirmPayments(command, suspected)), t('attention.retrying'));

  return (
    <>
      <Notice icon="help-circle-outline" title={t('attention.duplicate.question')} text={lines.join('\n')} />
      <View className="flex-row flex-wrap gap-2">
        <Button small className="grow" label={t('attention.duplicate.same')} onPress={handleSamePress} />
        <Button
          small
          variant="outline"
          className="grow"
          label={t('attention.duplicate.different')}
          onPress={handleDifferentPress}
        />
      </View>
    </>
  );
}

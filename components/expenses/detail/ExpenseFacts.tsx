import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSubscription } from '@/components/common/routes';
import { ServiceTile } from '@/components/common/ServiceTile';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { formatRate } from '@/core/expenses/form/conversion';
import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  expense: Expense;
}

/** The payer and, where present, the original currency, the subscription and the note. */
export function ExpenseFacts({ ledger, expense }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { payerParticipantId: payerId, original } = expense;
  const subscription = ledger.subscriptions.find(({ id }) => id === expense.subscriptionId);
  const verb = expense.refund ? 'received' : 'paid';
  const subject = people.isMe(payerId) ? 'you' : 'other';
  return (
    <Card divided>
      <Row
        leading={<Avatar person={people.get(payerId)} />}
        title={t(`expenses.detail.${verb}.${subject}`, { name: people.name(payerId) })}
        value={format.money(expense.amountMinor, ledger.group.currency)}
      />
      {original && <OriginalAmountRow original={original} groupCurrency={ledger.group.currency} />}
      {subscription && (
        <Row
          chevron
          leading={<ServiceTile name={subscription.name} />}
          title={subscription.name}
          subtitle={t('expenses.detail.subscription')}
          onPress={() => openSubscription(expense.groupId, subscription.id)}
        />
      )}
      {expense.note !== '' && (
        <View className="flex-row gap-3 px-3.5 py-2.75">
          <IconTile name="document-text-outline" tone="muted" />
          <View className="flex-1">
            <Text variant="caption" ink="muted">
              {t('expenses.detail.note')}
            </Text>
            <Text selectable>{expense.note}</Text>
          </View>
        </View>
      )}
    </Card>
  );
}

function OriginalAmountRow({
  original,
  groupCurrency,
}: {
  original: NonNullable<Expense['original']>;
  groupCurrency: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();

  function describeRate(rate: string) {
    const { rateText, isRateInverted } = formatRate(rate, format.locale);
    const [from, to] = isRateInverted
      ? [groupCurrency, original.currency]
      : [original.currency, groupCurrency];
    return t('expenses.detail.rate', { from, to, rate: rateText });
  }

  return (
    <Row
      leading={<IconTile name="globe-outline" tone="blue" />}
      title={t('expenses.detail.originalAmount')}
      subtitle={original.rate === null ? t('expenses.detail.charged') : describeRate(original.rate)}
      value={format.money(original.amountMinor, original.currency)}
    />
  );
}

/** Who created the expense, and when. */
export function Authorship({ ledger, expense }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const author = people.isMe(expense.createdBy) ? 'you' : 'other';
  return (
    <Text variant="caption" ink="muted" className="px-1 text-center">
      {t(`expenses.detail.added.${expense.subscriptionId ? 'billed' : author}`, {
        name: people.name(expense.createdBy),
        time: format.moment(expense.createdAt),
      })}
    </Text>
  );
}

import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { PagedCard } from '@/components/ui/PagedCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import { unique } from '@/core/collections';
import { isExternal } from '@/core/people/roster';
import { shareOf } from '@/core/split/shares';
import { getCycleShares, getYearlyCost } from '@/core/subscriptions/costs';
import type { SubscriptionProps } from '../createSubscriptionRoute';

/** Lists the payer, then each participant's share of one cycle. */
export function ShareList({ ledger, subscription }: SubscriptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { currency } = ledger.group;
  const { payerParticipantId, cycle } = subscription;
  const shares = getCycleShares(ledger.group, subscription);

  function describeRole(id: string): string | undefined {
    if (id !== payerParticipantId) return isExternal(people.get(id)) ? t('common.noAccount') : undefined;
    return t(people.isMe(id) ? 'subscriptions.detail.youPayBill' : 'subscriptions.detail.paysBill');
  }

  function describeAmounts(shareMinor: number | undefined) {
    if (shareMinor === undefined) return { status: t('subscriptions.detail.noShare') };
    const yearlyAmount = format.money(getYearlyCost(shareMinor, cycle), currency);
    return {
      value: format.money(shareMinor, currency),
      status: cycle === 'yearly' ? undefined : t('subscriptions.rate.yearly', { amount: yearlyAmount }),
    };
  }

  return (
    <Section title={t('subscriptions.detail.whoPays')}>
      <PagedCard
        items={unique([payerParticipantId, ...shares.map(({ participantId }) => participantId)])}
        renderItem={(id) => (
          <Row
            key={id}
            testID="subscription-share"
            leading={<Avatar person={people.get(id)} />}
            title={people.label(id)}
            subtitle={describeRole(id)}
            {...describeAmounts(shareOf({ shares }, id))}
          />
        )}
      />
    </Section>
  );
}

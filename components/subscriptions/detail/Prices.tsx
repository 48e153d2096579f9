import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import type { Price } from '@/core/model/subscription';
import { getCycleShare } from '@/core/subscriptions/costs';
import { getAnnouncedPriceChange } from '@/core/subscriptions/prices';
import type { SubscriptionProps } from '../createSubscriptionRoute';
import { getPriceTrend } from '../labels';
import { PagedCard } from '../PagedCard';

/** Announces an upcoming or recent price change, with the reader's new share if they take part. */
export function PriceNotice({ ledger: { group, me }, subscription }: SubscriptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = getAnnouncedPriceChange(subscription, format.today);
  if (!change) return null;

  const day = format.day(change.from);
  const shareMinor = getCycleShare(group, subscription, me.id);
  return (
    <Notice
      {...getPriceTrend(change.newMinor - change.oldMinor)}
      title={t('subscriptions.prices.changed', {
        oldAmount: format.money(change.oldMinor, group.currency),
        newAmount: format.money(change.newMinor, group.currency),
      })}
      text={
        shareMinor === undefined
          ? t('subscriptions.prices.appliesFrom', { day })
          : t('subscriptions.prices.yourShareFrom', { day, amount: format.money(shareMinor, group.currency) })
      }
    />
  );
}

/** Lists every price, newest first. */
export function PriceHistory({ ledger, subscription }: SubscriptionProps) {
  const { t } = useTranslation();
  const prices = [...subscription.prices].reverse();
  return (
    <Section title={t('subscriptions.prices.title')}>
      <PagedCard
        items={prices}
        renderItem={(price, index) => (
          <PriceRow
            key={price.from}
            price={price}
            previous={prices[index + 1]}
            currency={ledger.group.currency}
          />
        )}
      />
    </Section>
  );
}

function PriceRow({
  price,
  previous,
  currency,
}: {
  price: Price;
  previous: Price | undefined;
  currency: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const differenceMinor = previous && price.amountMinor - previous.amountMinor;
  const { icon, tone } = differenceMinor
    ? getPriceTrend(differenceMinor)
    : ({ icon: 'pricetag-outline', tone: 'muted' } as const);
  return (
    <Row
      testID="price-row"
      leading={<IconTile name={icon} tone={tone} size={32} />}
      title={t('subscriptions.prices.from', { day: format.day(price.from, 'medium') })}
      value={format.money(price.amountMinor, currency)}
      status={differenceMinor ? format.signed(differenceMinor, currency) : undefined}
    />
  );
}

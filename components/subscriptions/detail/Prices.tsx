import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PagedCard } from '@/components/ui/PagedCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import type { Price } from '@/core/model/subscription';
import { getCycleShare } from '@/core/subscriptions/costs';
import { getAnnouncedPriceChange, getYearlyDifference } from '@/core/subscriptions/prices';
import type { SubscriptionProps } from '../createSubscriptionRoute';
import { describePriceChange } from '../labels';

/** Announces an upcoming or recent price change, with the reader's new share if they take part. */
export function PriceNotice({ ledger: { group, me }, subscription }: SubscriptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = getAnnouncedPriceChange(subscription, format.today);
  if (!change) return null;

  const { previous, latest } = change;
  const { tone, icon, oldAmount, newAmount } = describePriceChange(
    previous,
    latest,
    group.currency,
    format,
    t,
  );
  const day = format.day(latest.from);
  const shareMinor = getCycleShare(group, subscription, me.id);
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t('subscriptions.prices.changed', { oldAmount, newAmount })}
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
  const change = previous && describePriceChange(previous, price, currency, format, t);
  const yearlyDifference = previous && format.signed(getYearlyDifference(previous, price), currency);
  return (
    <Row
      testID="price-row"
      leading={
        <IconTile name={change?.icon ?? 'pricetag-outline'} tone={change?.tone ?? 'muted'} size={32} />
      }
      title={t(`subscriptions.rate.${price.cycle}`, { amount: format.money(price.amountMinor, currency) })}
      subtitle={t('subscriptions.prices.from', { day: format.day(price.from, 'medium') })}
      status={yearlyDifference && t('subscriptions.rate.yearly', { amount: yearlyDifference })}
    />
  );
}

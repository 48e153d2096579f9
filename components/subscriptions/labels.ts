import type { TFunction } from 'i18next';
import type { People } from '@/components/common/usePeople';
import type { Tone } from '@/components/ui/tones';
import type { Format } from '@/components/ui/useFormat';
import { daysBetween, type Day } from '@/core/days/day';
import type { Rate, Subscription } from '@/core/model/subscription';
import { getYearlyDifference } from '@/core/subscriptions/prices';
import { getStatus } from '@/core/subscriptions/state';

const DUE_SOON_DAYS = 3;

/** Returns the text and tone of the status pill: the next due day, or that billing is paused or has ended. */
export function describeStatus(
  subscription: Subscription,
  format: Format,
  t: TFunction,
): { label: string; tone: Tone } {
  const status = getStatus(subscription, format.today);
  if (status !== 'active') return { label: t(`subscriptions.status.${status}`), tone: 'muted' };

  const dayCount = daysBetween(format.today, subscription.nextDue);
  if (dayCount === 0) return { label: t('subscriptions.due.today'), tone: 'warn' };
  if (dayCount === 1) return { label: t('subscriptions.due.tomorrow'), tone: 'warn' };
  if (dayCount > 1 && dayCount <= DUE_SOON_DAYS)
    return { label: t('subscriptions.due.inDays', { dayCount }), tone: 'warn' };
  return { label: t('subscriptions.due.onDay', { day: format.day(subscription.nextDue) }), tone: 'accent' };
}

export const describePayer = ({ payerParticipantId }: Subscription, people: People, t: TFunction): string =>
  people.isMe(payerParticipantId)
    ? t('subscriptions.card.youPay')
    : t('subscriptions.card.personPays', { name: people.name(payerParticipantId) });

/** Returns the tone, icon and formatted amounts of a price change. The amounts name their cycles if those differ. */
export function describePriceChange(
  previous: Rate,
  latest: Rate,
  currency: string,
  format: Format,
  t: TFunction,
) {
  function formatRate({ amountMinor, cycle }: Rate): string {
    const amount = format.money(amountMinor, currency);
    return previous.cycle === latest.cycle ? amount : t(`subscriptions.rate.${cycle}`, { amount });
  }
  const isIncrease = getYearlyDifference(previous, latest) > 0;
  return {
    tone: isIncrease ? 'warn' : 'good',
    icon: isIncrease ? 'trending-up' : 'trending-down',
    oldAmount: formatRate(previous),
    newAmount: formatRate(latest),
  } as const;
}

/** `shareMinor` is undefined for a reader who does not take part. */
export const describeShare = (
  shareMinor: number | undefined,
  currency: string,
  format: Format,
  t: TFunction,
): string =>
  shareMinor === undefined
    ? t('subscriptions.notInvolved')
    : t('subscriptions.yourShare', { amount: format.money(shareMinor, currency) });

/** Returns the accessibility label of a calendar day with `billCount` bills. */
export const describeBillDay = (day: Day, billCount: number, format: Format, t: TFunction): string =>
  billCount === 0
    ? format.day(day, 'long')
    : t('subscriptions.calendar.dayWithBills', { day: format.day(day, 'long'), count: billCount });

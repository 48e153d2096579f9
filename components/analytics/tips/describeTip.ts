import type { TFunction } from 'i18next';
import { CATEGORY_LOOK } from '@/components/common/category';
import { describePriceChange } from '@/components/subscriptions/labels';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Format } from '@/components/ui/useFormat';
import { sumSpending } from '@/core/analytics/spending';
import type {
  CategorySpikeTip,
  DuplicateServiceTip,
  ExtraMemberTip,
  PaceTip,
  PriceRiseTip,
  SmallPurchasesTip,
  Tip,
} from '@/core/analytics/tips/types';

export interface TipDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  figure: string;
}

interface Context {
  currency: string;
  format: Format;
  t: TFunction;
}

const PACE_TONES: Record<PaceTip['direction'], Tone> = { above: 'warn', below: 'good', level: 'blue' };

/** Returns the icon, tone and localized texts of `tip`. */
export function describeTip(tip: Tip, context: Context): TipDescription {
  switch (tip.kind) {
    case 'pace':
      return describePace(tip, context);
    case 'categorySpike':
      return describeCategorySpike(tip, context);
    case 'smallPurchases':
      return describeSmallPurchases(tip, context);
    case 'duplicateService':
      return describeDuplicateService(tip, context);
    case 'priceRise':
      return describePriceRise(tip, context);
    case 'extraMember':
      return describeExtraMember(tip, context);
  }
}

const formatComparison = (tip: PaceTip | CategorySpikeTip, { currency, format }: Context) => ({
  spent: format.money(sumSpending(tip.items), currency),
  average: format.money(tip.averageMinor, currency),
  monthCount: tip.monthCount,
});

function describePace(tip: PaceTip, context: Context): TipDescription {
  const { currency, format, t } = context;
  const extent = tip.isPartialMonth ? 'partial' : 'full';
  return {
    icon: 'speedometer-outline',
    tone: PACE_TONES[tip.direction],
    title: t(`analytics.tips.pace.${extent}.${tip.direction}`),
    body: t(`analytics.tips.pace.${extent}.body`, formatComparison(tip, context)),
    figure: tip.isPartialMonth
      ? t('analytics.tips.pace.partial.figure', { amount: format.money(tip.figureMinor, currency) })
      : format.signed(tip.figureMinor - tip.averageMinor, currency),
  };
}

function describeCategorySpike(tip: CategorySpikeTip, context: Context): TipDescription {
  const { currency, format, t } = context;
  const amounts = formatComparison(tip, context);
  return {
    icon: CATEGORY_LOOK[tip.category].name,
    tone: 'coral',
    title: t('analytics.tips.categorySpike.title', {
      category: t(`common.category.${tip.category}`),
      percent: Math.round((100 * tip.figureMinor) / tip.averageMinor),
    }),
    body: tip.isPartialMonth
      ? t('analytics.tips.categorySpike.partial', { ...amounts, day: format.day(tip.period.to) })
      : t('analytics.tips.pace.full.body', amounts),
    figure: format.signed(tip.figureMinor, currency),
  };
}

function describeSmallPurchases(tip: SmallPurchasesTip, { currency, format, t }: Context): TipDescription {
  return {
    icon: 'cafe-outline',
    tone: 'accent',
    title: t('analytics.tips.smallPurchases.title'),
    body: t('analytics.tips.smallPurchases.body', {
      purchaseCount: tip.items.length,
      threshold: format.money(tip.thresholdMinor, currency),
      from: format.day(tip.period.from, 'short'),
      to: format.day(tip.period.to, 'short'),
      yearly: format.money(tip.yearlyMinor, currency),
    }),
    figure: format.money(tip.figureMinor, currency),
  };
}

function describeDuplicateService(
  tip: DuplicateServiceTip,
  { currency, format, t }: Context,
): TipDescription {
  const { ledger, subscription, shareMinor } = tip.subject;
  return {
    icon: 'copy-outline',
    tone: 'good',
    title: t('analytics.tips.duplicateService.title', {
      name: subscription.name,
      groupCount: tip.groupCount,
    }),
    body: t('analytics.tips.duplicateService.body', {
      group: ledger.group.name,
      rate: t(`subscriptions.rate.${subscription.cycle}`, { amount: format.money(shareMinor, currency) }),
    }),
    figure: t('analytics.tips.saving', { amount: format.money(tip.figureMinor, currency) }),
  };
}

function describePriceRise(tip: PriceRiseTip, { currency, format, t }: Context): TipDescription {
  const { previous, latest } = tip.change;
  const { icon, tone, ...amounts } = describePriceChange(previous, latest, currency, format, t);
  return {
    icon,
    tone,
    title: t('analytics.tips.priceRise.title', { name: tip.subject.subscription.name }),
    body: t('analytics.tips.priceRise.body', {
      ...amounts,
      day: format.day(latest.from),
      total: format.money(tip.yearlyIncreaseMinor, currency),
      share: format.money(tip.yearlyShareIncreaseMinor, currency),
    }),
    figure: t('analytics.tips.perYear', { amount: format.signed(tip.figureMinor, currency) }),
  };
}

function describeExtraMember(tip: ExtraMemberTip, { currency, format, t }: Context): TipDescription {
  const { ledger, subscription, shareMinor } = tip.subject;
  return {
    icon: 'person-add-outline',
    tone: 'good',
    title: t('analytics.tips.extraMember.title', { name: subscription.name }),
    body: t('analytics.tips.extraMember.body', {
      personCount: subscription.participantIds.length + 1,
      group: ledger.group.name,
      oldAmount: format.money(shareMinor, currency),
      rate: t(`subscriptions.rate.${subscription.cycle}`, {
        amount: format.money(tip.reducedShareMinor, currency),
      }),
    }),
    figure: t('analytics.tips.saving', { amount: format.money(tip.figureMinor, currency) }),
  };
}

import type { Category } from '@/core/model/expense';
import type { Subscription } from '@/core/model/subscription';
import type { PriceChange } from '@/core/subscriptions/prices';
import type { SpendingLedger } from '../scope';
import type { Period, SpendingItem } from '../spending';

/** An active subscription that the user takes part in. */
export interface JoinedSubscription {
  ledger: SpendingLedger;
  subscription: Subscription;
  /** The user's share of one cycle. */
  shareMinor: number;
  yearlyShareMinor: number;
}

interface BaseTip {
  /** Unique among the tips of one scope and month. */
  id: string;
  /** The headline amount, in the scope's currency. */
  figureMinor: number;
}

interface SpendingTip extends BaseTip {
  period: Period;
  items: SpendingItem[];
}

interface ComparisonTip extends SpendingTip {
  averageMinor: number;
  /** The number of months in `averageMinor`. */
  monthCount: number;
  isPartialMonth: boolean;
}

interface SubscriptionTip extends BaseTip {
  /** The subscription that `figureMinor` refers to. */
  subject: JoinedSubscription;
}

/** `figureMinor` is the excess over `averageMinor`. */
export interface CategorySpikeTip extends ComparisonTip {
  kind: 'categorySpike';
  category: Category;
}

/** `figureMinor` is the total of `items`. */
export interface SmallPurchasesTip extends SpendingTip {
  kind: 'smallPurchases';
  thresholdMinor: number;
  yearlyMinor: number;
}

/** `figureMinor` is the month's total, which is projected while `isPartialMonth`. */
export interface PaceTip extends ComparisonTip {
  kind: 'pace';
  direction: 'above' | 'below' | 'level';
}

/** `figureMinor` is the user's yearly share of `subject`. */
export interface DuplicateServiceTip extends SubscriptionTip {
  kind: 'duplicateService';
  duplicates: JoinedSubscription[];
  groupCount: number;
}

/** `figureMinor` is `yearlyIncreaseMinor` or `yearlyShareIncreaseMinor`, by the scope's basis. */
export interface PriceRiseTip extends SubscriptionTip {
  kind: 'priceRise';
  change: PriceChange;
  yearlyIncreaseMinor: number;
  yearlyShareIncreaseMinor: number;
}

/** `figureMinor` is the user's yearly saving. */
export interface ExtraMemberTip extends SubscriptionTip {
  kind: 'extraMember';
  reducedShareMinor: number;
}

export type Tip =
  CategorySpikeTip | SmallPurchasesTip | PaceTip | DuplicateServiceTip | PriceRiseTip | ExtraMemberTip;

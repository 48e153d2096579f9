export interface StorePlan {
  id: string;
  period: 'monthly' | 'yearly';
  priceMinor: number;
  currency: string;
}

/** Sells Pro through the app store. A proof means nothing until the server has verified it. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** Null if the person cancelled. */
  purchase(planId: string): Promise<{ proof: string } | null>;
  restore(): Promise<{ proof: string } | null>;
  getEntitlement(): Promise<{ proof: string } | null>;
}

export interface StorePlan {
  id: string;
  period: 'monthly' | 'yearly';
  priceMinor: number;
  currency: string;
}

/** Evidence of a store subscription. `proof` grants nothing until the server has verified it. */
export interface Entitlement {
  proof: string;
}

/** Sells Pro through the app store. Every method rejects if the store fails or is unreachable. */
export interface Billing {
  /** Returns the plans on sale, priced in the currency of the store account. */
  getPlans(): Promise<StorePlan[]>;
  /** Shows the store's payment sheet for `planId`. Resolves to null if the user cancels. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Fetches the store account's active subscription, or null. It may prompt for the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  /** Returns the active subscription known to this device, or null. It never prompts. */
  getEntitlement(): Promise<Entitlement | null>;
}

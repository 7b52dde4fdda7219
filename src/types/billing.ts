export interface Plan {
  id: string;
  title: string;
  /** Formatted by the store in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface BillingEntitlement {
  carActive: boolean;
  /** ISO 8601. */
  expiresAt: string | null;
}

/** The cached answer of `Billing.getEntitlement`. */
export interface Entitlement extends BillingEntitlement {
  checkedAt: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'offline' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store's subscription service. Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<void>;
  restore(): Promise<void>;
  getEntitlement(): Promise<BillingEntitlement>;
}

import type { Unsubscribe } from './device';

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

/** The cached response of `Billing.getEntitlement`. */
export interface Entitlement extends BillingEntitlement {
  checkedAt: string;
}

/** `pending`: the store is waiting for an approval or a delayed payment, which can take days. */
export type PurchaseStatus = 'accepted' | 'pending';

export type BillingErrorCode = 'cancelled' | 'failed' | 'offline' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store's subscription service. Every request rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseStatus>;
  restore(): Promise<void>;
  getEntitlement(): Promise<BillingEntitlement>;
  /** `listener` is called for a transaction outside a request, such as a pending purchase that completes. */
  addTransactionListener(listener: () => void): Unsubscribe;
}

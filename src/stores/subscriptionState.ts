import type { PurchaseStatus } from '../types/billing';

export interface SubscriptionState {
  carActive: boolean;
  /** End of the paid period, ISO 8601. */
  expiresAt: string | null;
  /**
   * The source of `carActive`: the store's response (`confirmed`), the cache after a failed refresh
   * (`cached`), or none, because the cache was missing or too old (`unknown`).
   */
  entitlementStatus: 'checking' | 'confirmed' | 'cached' | 'unknown';
  /** The request that is in flight. */
  activeTransaction: 'purchase' | 'restore' | null;
  /** The store's result for a purchase that has not set `carActive` yet. */
  unfulfilledPurchase: PurchaseStatus | null;
  /** True while a non-subscriber's car is connected, until the driver dismisses the prompt. */
  isUpgradePromptVisible: boolean;
}

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = {
  carActive: false,
  expiresAt: null,
  entitlementStatus: 'checking',
  activeTransaction: null,
  unfulfilledPurchase: null,
  isUpgradePromptVisible: false,
};

export type SubscriptionStatus =
  'subscribed' | 'notSubscribed' | 'checking' | 'purchasePending' | 'unknown';

/** The status that the phone and the car display show. */
export function selectSubscriptionStatus(state: SubscriptionState): SubscriptionStatus {
  const { carActive, entitlementStatus, unfulfilledPurchase } = state;
  if (carActive) return 'subscribed';
  if (unfulfilledPurchase === 'pending') return 'purchasePending';
  if (unfulfilledPurchase === 'accepted' || entitlementStatus === 'checking') return 'checking';
  return entitlementStatus === 'unknown' ? 'unknown' : 'notSubscribed';
}

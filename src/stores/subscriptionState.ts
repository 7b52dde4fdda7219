export interface SubscriptionState {
  carActive: boolean;
  /** End of the paid period, ISO 8601. */
  expiresAt: string | null;
  /**
   * What `carActive` rests on: the store's answer (`confirmed`), the cache after a failed refresh
   * (`cached`), or nothing, because the cache was missing or too old (`unknown`).
   */
  entitlementStatus: 'checking' | 'confirmed' | 'cached' | 'unknown';
  pendingTransaction: 'purchase' | 'restore' | null;
  /** True while a non-subscriber's car is connected, until the driver dismisses the prompt. */
  isUpgradePromptVisible: boolean;
}

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = {
  carActive: false,
  expiresAt: null,
  entitlementStatus: 'checking',
  pendingTransaction: null,
  isUpgradePromptVisible: false,
};

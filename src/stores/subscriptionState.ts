export interface SubscriptionState {
  carActive: boolean;
  /** True while a non-subscriber's car is connected, until the driver dismisses the prompt. */
  isUpgradePromptVisible: boolean;
}

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = {
  carActive: false,
  isUpgradePromptVisible: false,
};

import { messages } from '../../i18n';
import { selectSubscriptionStatus, type SubscriptionState } from '../../stores/subscriptionState';
import { formatDate } from '../../utils/formatDate';

export function formatSubscriptionStatus(state: SubscriptionState, nowMs: number): string {
  const texts = messages.subscription.status;
  const { activeTransaction, carActive, entitlementStatus, expiresAt } = state;
  if (activeTransaction === 'restore') return texts.restoring;
  const isConfirmed = carActive && entitlementStatus === 'confirmed';
  // During a store's grace period, an active subscription's `expiresAt` is in the past.
  if (isConfirmed && expiresAt !== null && Date.parse(expiresAt) > nowMs) {
    return texts.subscribedUntil(formatDate(expiresAt));
  }
  return texts[selectSubscriptionStatus(state)];
}

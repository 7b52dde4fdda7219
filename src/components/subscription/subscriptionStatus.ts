import { messages } from '../../i18n';
import type { SubscriptionState } from '../../stores/subscriptionState';
import { formatDate } from '../../utils/formatDate';

export function formatSubscriptionStatus(state: SubscriptionState): string {
  const { status } = messages.subscription;
  if (state.pendingTransaction === 'restore') return status.restoring;
  if (state.entitlementStatus === 'checking') return status.checking;
  if (state.entitlementStatus === 'unknown') return status.unknown;
  if (!state.carActive) return status.notSubscribed;
  // A cached `expiresAt` can be in the past, when the subscription renewed while offline.
  if (state.entitlementStatus === 'cached' || state.expiresAt === null) return status.subscribed;
  return status.subscribedUntil(formatDate(state.expiresAt));
}

import type { SubscriptionService } from './subscriptionService';
import type { Stores } from '../../stores';
import type { SubscriptionState } from '../../stores/subscriptionState';
import type { AppDependencies } from '../../types/dependencies';

const RETRY_DELAY_MS = 10_000;
/** A store keeps a subscription active past `expiresAt` while it retries a failed payment. */
const GRACE_PERIOD_DELAY_MS = 15 * 60_000;
/** Timers overflow at 24 days, and pause while the phone sleeps. */
const MAX_DELAY_MS = 6 * 3_600_000;

interface Dependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'billing' | 'carSurface' | 'clock'
> {
  stores: Stores;
  subscriptionService: Pick<SubscriptionService, 'refreshEntitlement'>;
}

function hasRefreshFailed({ entitlementStatus }: SubscriptionState): boolean {
  return entitlementStatus === 'cached' || entitlementStatus === 'unknown';
}

/** Refreshes the entitlement whenever the last result may be out of date. */
export function startEntitlementSync(dependencies: Dependencies): void {
  const { appLifecycle, billing, carSurface, clock, stores, subscriptionService } = dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshEntitlement(): void {
    void subscriptionService.refreshEntitlement();
  }

  function getTimeToExpiryMs({ carActive, expiresAt }: SubscriptionState): number {
    return carActive && expiresAt !== null ? Date.parse(expiresAt) - clock.getTimeMs() : Infinity;
  }

  /** Null when no refresh is due before the next event. */
  function getRefreshDelayMs(state: SubscriptionState): number | null {
    if (state.unfulfilledPurchase === 'accepted') return RETRY_DELAY_MS;
    if (hasRefreshFailed(state) && carSurface.isConnected()) return RETRY_DELAY_MS;
    const timeToExpiryMs = getTimeToExpiryMs(state);
    if (!Number.isFinite(timeToExpiryMs)) return null;
    return timeToExpiryMs > 0 ? Math.min(timeToExpiryMs, MAX_DELAY_MS) : GRACE_PERIOD_DELAY_MS;
  }

  billing.addTransactionListener(refreshEntitlement);
  stores.subscription.subscribe((state) => {
    clearTimeout(timer);
    const delayMs = getRefreshDelayMs(state);
    if (delayMs !== null) timer = setTimeout(refreshEntitlement, delayMs);
  });
  appLifecycle.addChangeListener((isInForeground) => {
    const state = stores.subscription.getState();
    const isStale =
      hasRefreshFailed(state) ||
      state.unfulfilledPurchase !== null ||
      getTimeToExpiryMs(state) <= 0;
    if (isInForeground && isStale) refreshEntitlement();
  });
}

import type { SubscriptionService } from './subscriptionService';
import type { Stores } from '../../stores';
import type { SubscriptionState } from '../../stores/subscriptionState';
import type { AppDependencies } from '../../types/dependencies';

const RETRY_DELAY_MS = 10_000;
/** A store keeps a subscription active past `expiresAt` while it retries a failed payment. */
const GRACE_PERIOD_DELAY_MS = 15 * 60_000;
/** Timers overflow at 24 days, and pause while the phone sleeps. */
const MAX_DELAY_MS = 6 * 3_600_000;

interface Dependencies extends Pick<AppDependencies, 'carSurface' | 'clock'> {
  stores: Stores;
  subscriptionService: Pick<SubscriptionService, 'refreshEntitlement'>;
}

function hasRefreshFailed({ entitlementStatus }: SubscriptionState): boolean {
  return entitlementStatus === 'cached' || entitlementStatus === 'unknown';
}

/** Refreshes the entitlement whenever the last result may be stale. */
export class EntitlementScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  scheduleRefresh(state: SubscriptionState): void {
    clearTimeout(this.timer);
    const delayMs = this.getRefreshDelayMs(state);
    if (delayMs !== null) this.timer = setTimeout(() => this.refreshEntitlement(), delayMs);
  }

  handleLifecycleChange(isInForeground: boolean): void {
    const state = this.dependencies.stores.subscription.getState();
    const isStale =
      hasRefreshFailed(state) ||
      state.unfulfilledPurchase !== null ||
      this.getTimeToExpiryMs(state) <= 0;
    if (isInForeground && isStale) this.refreshEntitlement();
  }

  private refreshEntitlement(): void {
    void this.dependencies.subscriptionService.refreshEntitlement();
  }

  private getTimeToExpiryMs({ carActive, expiresAt }: SubscriptionState): number {
    if (!carActive || expiresAt === null) return Infinity;
    return Date.parse(expiresAt) - this.dependencies.clock.getTimeMs();
  }

  /** Null when no refresh is due before the next event. */
  private getRefreshDelayMs(state: SubscriptionState): number | null {
    if (state.unfulfilledPurchase === 'accepted') return RETRY_DELAY_MS;
    if (hasRefreshFailed(state) && this.dependencies.carSurface.isConnected()) {
      return RETRY_DELAY_MS;
    }
    const timeToExpiryMs = this.getTimeToExpiryMs(state);
    if (!Number.isFinite(timeToExpiryMs)) return null;
    return timeToExpiryMs > 0 ? Math.min(timeToExpiryMs, MAX_DELAY_MS) : GRACE_PERIOD_DELAY_MS;
  }
}

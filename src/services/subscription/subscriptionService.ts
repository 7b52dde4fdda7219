import pTimeout from 'p-timeout';

import { EntitlementRepository } from './entitlementRepository';
import { PendingPurchaseStorage } from './pendingPurchaseStorage';
import { isCacheTrusted } from '../../domain/entitlement';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { SubscriptionState } from '../../stores/subscriptionState';
import type { Toast } from '../../stores/toastState';
import {
  type BillingEntitlement,
  BillingError,
  type BillingErrorCode,
  type Entitlement,
  type Plan,
  type PurchaseStatus,
} from '../../types/billing';
import type { AppDependencies } from '../../types/dependencies';
import type { Database } from '../database/database';
import type { ToastService } from '../toastService';

const QUERY_TIMEOUT_MS = 8000;
/** Includes the time that the buyer spends signing in and confirming in the store's own sheet. */
const TRANSACTION_TIMEOUT_MS = 5 * 60 * 1000;

export type BillingFailure = Exclude<BillingErrorCode, 'cancelled'>;
export type PlansResult = { status: 'ready'; plans: Plan[] } | { status: BillingFailure };
export type PurchaseOutcome = PurchaseStatus | BillingErrorCode;
type RestoreOutcome = 'restored' | 'nothingToRestore' | BillingErrorCode;

const RESTORE_TONES: Partial<Record<RestoreOutcome, Toast['tone']>> = {
  restored: 'success',
  failed: 'error',
  offline: 'error',
  unavailable: 'error',
};

/** Rejects with the code `offline` when `request` has not settled within `milliseconds`. */
function applyTimeout<Result>(request: Promise<Result>, milliseconds: number): Promise<Result> {
  return pTimeout(request, { milliseconds, message: new BillingError('offline') });
}

interface Dependencies extends Pick<
  AppDependencies,
  'billing' | 'clock' | 'keyValueStorage' | 'logger'
> {
  database: Database;
  stores: Stores;
  toastService: ToastService;
}

export class SubscriptionService {
  private readonly repository: EntitlementRepository;
  private readonly pendingPurchaseStorage: PendingPurchaseStorage;
  private refreshCount = 0;
  /** The newest response since launch. It is newer than the database's copy after a failed write. */
  private latestResponse: { refreshId: number; entitlement: Entitlement } | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new EntitlementRepository(dependencies.database);
    this.pendingPurchaseStorage = new PendingPurchaseStorage(dependencies);
  }

  /** Restores a purchase that was pending when the previous process ended. */
  async loadPendingPurchase(): Promise<void> {
    if (await this.pendingPurchaseStorage.hasPendingPurchase()) {
      this.dependencies.stores.subscription.setState({ unfulfilledPurchase: 'pending' });
    }
  }

  /** Queries the store, and uses the cache only when that fails. */
  async refreshEntitlement(): Promise<void> {
    const { billing, clock } = this.dependencies;
    const refreshId = ++this.refreshCount;
    try {
      const response = await applyTimeout(billing.getEntitlement(), QUERY_TIMEOUT_MS);
      const checkedAt = new Date(clock.getTimeMs()).toISOString();
      await this.applyResponse(refreshId, { ...response, checkedAt });
    } catch (error) {
      this.reportBillingError('Failed to refresh the entitlement', error);
      await this.applyCache(refreshId);
    }
  }

  setUpgradePromptVisible(isVisible: boolean): void {
    this.dependencies.stores.subscription.setState({ isUpgradePromptVisible: isVisible });
  }

  async loadPlans(): Promise<PlansResult> {
    try {
      const plans = await applyTimeout(this.dependencies.billing.getPlans(), QUERY_TIMEOUT_MS);
      return plans.length > 0 ? { status: 'ready', plans } : { status: 'unavailable' };
    } catch (error) {
      const code = this.reportBillingError('Failed to load the plans', error);
      return { status: code === 'cancelled' ? 'failed' : code };
    }
  }

  /** Resolves to null while another transaction is in flight. */
  purchasePlan(planId: string): Promise<PurchaseOutcome | null> {
    const { billing, stores } = this.dependencies;
    return this.runTransaction('purchase', async () => {
      const status = await applyTimeout(billing.purchase(planId), TRANSACTION_TIMEOUT_MS);
      stores.subscription.setState({ unfulfilledPurchase: status });
      await this.pendingPurchaseStorage.setPending(status === 'pending');
      if (status === 'accepted') await this.clearCache();
      await this.refreshEntitlement();
      return status;
    });
  }

  /** Reports the result in a toast. */
  async restorePurchases(): Promise<void> {
    const { billing, stores, toastService } = this.dependencies;
    const outcome = await this.runTransaction<RestoreOutcome>('restore', async () => {
      await applyTimeout(billing.restore(), TRANSACTION_TIMEOUT_MS);
      await this.refreshEntitlement();
      const { carActive, entitlementStatus } = stores.subscription.getState();
      if (entitlementStatus !== 'confirmed') return 'failed';
      return carActive ? 'restored' : 'nothingToRestore';
    });
    if (outcome === null) return;
    const message = messages.subscription.restoreResults[outcome];
    toastService.showToast({ message, tone: RESTORE_TONES[outcome] });
  }

  private async runTransaction<Outcome>(
    transactionType: 'purchase' | 'restore',
    sendRequests: () => Promise<Outcome>,
  ): Promise<Outcome | BillingErrorCode | null> {
    const store = this.dependencies.stores.subscription;
    if (store.getState().activeTransaction !== null) return null;
    store.setState({ activeTransaction: transactionType });
    try {
      return await sendRequests();
    } catch (error) {
      return this.reportBillingError(`Failed to complete a ${transactionType} request`, error);
    } finally {
      store.setState({ activeTransaction: null });
    }
  }

  /** A response from before an accepted purchase is stale, in memory and in the database. */
  private async clearCache(): Promise<void> {
    this.latestResponse = null;
    await this.repository.deleteEntitlement().catch((error: unknown) => {
      this.dependencies.logger.logError('Failed to delete the entitlement cache', error);
    });
  }

  private async applyResponse(refreshId: number, entitlement: Entitlement): Promise<void> {
    if (this.isSuperseded(refreshId)) return;
    this.latestResponse = { refreshId, entitlement };
    this.publishEntitlement(entitlement, 'confirmed');
    try {
      await this.repository.writeEntitlement(entitlement);
    } catch (error) {
      this.dependencies.logger.logError('Failed to write the entitlement cache', error);
    }
    if (entitlement.carActive) await this.pendingPurchaseStorage.setPending(false);
  }

  private async applyCache(refreshId: number): Promise<void> {
    const { clock, logger } = this.dependencies;
    const storedEntitlement = await this.repository.readEntitlement().catch((error: unknown) => {
      logger.logError('Failed to read the entitlement cache', error);
      return null;
    });
    if (this.isSuperseded(refreshId)) return;
    const entitlement = this.latestResponse?.entitlement ?? storedEntitlement;
    if (entitlement !== null && isCacheTrusted(entitlement, clock.getTimeMs())) {
      this.publishEntitlement(entitlement, 'cached');
    } else {
      this.publishEntitlement({ carActive: false, expiresAt: null }, 'unknown');
    }
  }

  /** True when a refresh that started after `refreshId` has already received a response. */
  private isSuperseded(refreshId: number): boolean {
    return this.latestResponse !== null && this.latestResponse.refreshId > refreshId;
  }

  private publishEntitlement(
    { carActive, expiresAt }: BillingEntitlement,
    entitlementStatus: SubscriptionState['entitlementStatus'],
  ): void {
    this.dependencies.stores.subscription.setState((state) => ({
      carActive,
      expiresAt,
      entitlementStatus,
      unfulfilledPurchase: carActive ? null : state.unfulfilledPurchase,
    }));
  }

  /** Returns the code of `error`. Only `failed` is logged; the other codes are expected states. */
  private reportBillingError(message: string, error: unknown): BillingErrorCode {
    const code = error instanceof BillingError ? error.code : 'failed';
    if (code === 'failed') this.dependencies.logger.logError(message, error);
    return code;
  }
}

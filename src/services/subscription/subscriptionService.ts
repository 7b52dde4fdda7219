import { applyTimeout, getErrorCode } from './billingRequest';
import { EntitlementRepository } from './entitlementRepository';
import { isCacheTrusted } from '../../domain/entitlement';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { SubscriptionState } from '../../stores/subscriptionState';
import type { Toast } from '../../stores/toastState';
import type { BillingEntitlement, BillingErrorCode, Entitlement, Plan } from '../../types/billing';
import type { AppDependencies } from '../../types/dependencies';
import type { Database } from '../database/database';
import type { ToastService } from '../toastService';

const QUERY_TIMEOUT_MS = 8000;
/** Includes the time that the buyer spends signing in and confirming in the store's own sheet. */
const TRANSACTION_TIMEOUT_MS = 5 * 60 * 1000;

type BillingFailure = Exclude<BillingErrorCode, 'cancelled'>;
export type PlansResult = { status: 'ready'; plans: Plan[] } | { status: BillingFailure };

/** `unconfirmed`: the store accepted the purchase but has not reported an active entitlement. */
export type PurchaseFailure = BillingFailure | 'unconfirmed';

/** `unconfirmed`: the transaction succeeded and the refresh after it failed. */
type TransactionOutcome = 'active' | 'inactive' | 'unconfirmed' | BillingErrorCode;

const { restoreResults } = messages.subscription;
const RESTORE_TOASTS: Record<Exclude<TransactionOutcome, 'cancelled'>, Toast> = {
  active: { message: restoreResults.restored, tone: 'success' },
  inactive: { message: restoreResults.nothingToRestore },
  unconfirmed: { message: restoreResults.failed, tone: 'error' },
  failed: { message: restoreResults.failed, tone: 'error' },
  offline: { message: restoreResults.offline, tone: 'error' },
  unavailable: { message: restoreResults.unavailable, tone: 'error' },
};

interface Dependencies extends Pick<AppDependencies, 'billing' | 'clock' | 'logger'> {
  database: Database;
  stores: Stores;
  toastService: ToastService;
}

export class SubscriptionService {
  private readonly repository: EntitlementRepository;
  private refreshCount = 0;
  /** The newest answer since launch. It is newer than the database's copy after a failed write. */
  private latestAnswer: { refreshId: number; entitlement: Entitlement } | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new EntitlementRepository(dependencies.database);
  }

  /** Asks the store, and uses the cache only when that fails. */
  async refreshEntitlement(): Promise<void> {
    const { billing, clock } = this.dependencies;
    const refreshId = ++this.refreshCount;
    try {
      const answer = await applyTimeout(billing.getEntitlement(), QUERY_TIMEOUT_MS);
      const checkedAt = new Date(clock.getTimeMs()).toISOString();
      await this.applyAnswer(refreshId, { ...answer, checkedAt });
    } catch (error) {
      this.reportBillingError('Failed to refresh the entitlement', error);
      await this.applyCache(refreshId);
    }
  }

  setUpgradePromptVisible(isVisible: boolean): void {
    this.dependencies.stores.subscription.setState(({ carActive }) => ({
      isUpgradePromptVisible: isVisible && !carActive,
    }));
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

  /** Resolves to null when the purchase succeeded or the buyer cancelled it. */
  async purchasePlan(planId: string): Promise<PurchaseFailure | null> {
    const { billing } = this.dependencies;
    const outcome = await this.runTransaction('purchase', () => billing.purchase(planId));
    if (outcome === 'active' || outcome === 'cancelled') return null;
    return outcome === 'inactive' ? 'unconfirmed' : outcome;
  }

  /** Reports the result in a toast. */
  async restorePurchases(): Promise<void> {
    const { billing, toastService } = this.dependencies;
    const outcome = await this.runTransaction('restore', () => billing.restore());
    if (outcome !== 'cancelled') toastService.showToast(RESTORE_TOASTS[outcome]);
  }

  /** A call made while another transaction is pending resolves to `cancelled`. */
  private async runTransaction(
    transactionType: 'purchase' | 'restore',
    sendRequest: () => Promise<void>,
  ): Promise<TransactionOutcome> {
    const store = this.dependencies.stores.subscription;
    if (store.getState().pendingTransaction !== null) return 'cancelled';
    store.setState({ pendingTransaction: transactionType });
    try {
      await applyTimeout(sendRequest(), TRANSACTION_TIMEOUT_MS);
      await this.refreshEntitlement();
      const { carActive, entitlementStatus } = store.getState();
      if (entitlementStatus !== 'confirmed') return 'unconfirmed';
      return carActive ? 'active' : 'inactive';
    } catch (error) {
      return this.reportBillingError(`Failed to complete a ${transactionType} request`, error);
    } finally {
      store.setState({ pendingTransaction: null });
    }
  }

  private async applyAnswer(refreshId: number, entitlement: Entitlement): Promise<void> {
    if (this.isSuperseded(refreshId)) return;
    this.latestAnswer = { refreshId, entitlement };
    this.publishEntitlement(entitlement, 'confirmed');
    try {
      await this.repository.writeEntitlement(entitlement);
    } catch (error) {
      this.dependencies.logger.logError('Failed to write the entitlement cache', error);
    }
  }

  private async applyCache(refreshId: number): Promise<void> {
    const { clock, logger } = this.dependencies;
    const storedEntitlement = await this.repository.readEntitlement().catch((error: unknown) => {
      logger.logError('Failed to read the entitlement cache', error);
      return null;
    });
    if (this.isSuperseded(refreshId)) return;
    const entitlement = this.latestAnswer?.entitlement ?? storedEntitlement;
    if (entitlement !== null && isCacheTrusted(entitlement, clock.getTimeMs())) {
      this.publishEntitlement(entitlement, 'cached');
    } else {
      this.publishEntitlement({ carActive: false, expiresAt: null }, 'unknown');
    }
  }

  /** True when a refresh that started after `refreshId` has already been answered. */
  private isSuperseded(refreshId: number): boolean {
    return this.latestAnswer !== null && this.latestAnswer.refreshId > refreshId;
  }

  private publishEntitlement(
    { carActive, expiresAt }: BillingEntitlement,
    entitlementStatus: SubscriptionState['entitlementStatus'],
  ): void {
    this.dependencies.stores.subscription.setState(({ isUpgradePromptVisible }) => ({
      carActive,
      expiresAt,
      entitlementStatus,
      isUpgradePromptVisible: isUpgradePromptVisible && !carActive,
    }));
  }

  /** Returns the code of `error`. Only `failed` is logged; the other codes are expected states. */
  private reportBillingError(message: string, error: unknown): BillingErrorCode {
    const code = getErrorCode(error);
    if (code === 'failed') this.dependencies.logger.logError(message, error);
    return code;
  }
}

import { addMonths } from 'date-fns/addMonths';

import {
  type Billing,
  type BillingEntitlement,
  BillingError,
  type BillingErrorCode,
  type Plan,
  type PurchaseStatus,
} from '../../src/types/billing';
import type { AppDependencies } from '../../src/types/dependencies';
import type { Unsubscribe } from '../../src/types/device';
import { ListenerSet } from '../../src/utils/listenerSet';

export type BillingOutcome = 'success' | 'pending' | BillingErrorCode;

const EXPIRY_STORAGE_KEY = 'fakeBilling.expiresAt';
const PENDING_PLAN_STORAGE_KEY = 'fakeBilling.pendingPlanId';
const PERIOD_MONTHS: Record<Plan['period'], number> = { month: 1, year: 12 };
const PLANS: Plan[] = [
  { id: 'car.yearly', title: 'Yearly', price: '€19.99', period: 'year' },
  { id: 'car.monthly', title: 'Monthly', price: '€2.99', period: 'month' },
];

/** A simulated app store. A purchase lasts one period and does not renew. */
export class FakeBilling implements Billing {
  /**
   * `offline` and `unavailable` reject every request. `cancelled` and `failed` reject only
   * `purchase` and `restore`, so the plans still load. `pending` defers a purchase until
   * `completePendingPurchase`.
   */
  outcome: BillingOutcome = 'success';
  latencyMs = 0;
  private readonly transactionListeners = new ListenerSet();

  constructor(private readonly dependencies: Pick<AppDependencies, 'clock' | 'keyValueStorage'>) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateQuery();
    return PLANS;
  }

  async purchase(planId: string): Promise<PurchaseStatus> {
    await this.simulateTransaction();
    const plan = PLANS.find(({ id }) => id === planId);
    if (plan === undefined) throw new BillingError('failed');
    if (this.outcome === 'pending') {
      await this.dependencies.keyValueStorage.setItem(PENDING_PLAN_STORAGE_KEY, plan.id);
      return 'pending';
    }
    await this.activatePlan(plan);
    return 'accepted';
  }

  async restore(): Promise<void> {
    await this.simulateTransaction();
  }

  async getEntitlement(): Promise<BillingEntitlement> {
    await this.simulateQuery();
    const { clock, keyValueStorage } = this.dependencies;
    const expiresAt = await keyValueStorage.getItem(EXPIRY_STORAGE_KEY);
    return {
      carActive: expiresAt !== null && Date.parse(expiresAt) > clock.getTimeMs(),
      expiresAt,
    };
  }

  addTransactionListener(listener: () => void): Unsubscribe {
    return this.transactionListeners.addListener(listener);
  }

  async completePendingPurchase(): Promise<void> {
    const { keyValueStorage } = this.dependencies;
    const planId = await keyValueStorage.getItem(PENDING_PLAN_STORAGE_KEY);
    const plan = PLANS.find(({ id }) => id === planId);
    if (plan === undefined) return;
    await this.activatePlan(plan);
    await keyValueStorage.removeItem(PENDING_PLAN_STORAGE_KEY);
    this.transactionListeners.emitEvent();
  }

  /** Changes the store account without notifying the app, like an expiry or a purchase elsewhere. */
  async setSubscribed(isSubscribed: boolean): Promise<void> {
    if (isSubscribed) await this.activatePlan(PLANS[0]);
    else await this.dependencies.keyValueStorage.removeItem(EXPIRY_STORAGE_KEY);
  }

  private async activatePlan({ period }: Plan): Promise<void> {
    const { clock, keyValueStorage } = this.dependencies;
    const expiresAt = addMonths(clock.getTimeMs(), PERIOD_MONTHS[period]);
    await keyValueStorage.setItem(EXPIRY_STORAGE_KEY, expiresAt.toISOString());
  }

  private async simulateQuery(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.outcome === 'offline' || this.outcome === 'unavailable') {
      throw new BillingError(this.outcome);
    }
  }

  private async simulateTransaction(): Promise<void> {
    await this.simulateQuery();
    if (this.outcome === 'cancelled' || this.outcome === 'failed') {
      throw new BillingError(this.outcome);
    }
  }
}

import { useCallback, useState } from 'react';

import { useAsyncResult } from './useAsyncResult';
import { useApp, useAppStore } from '../contexts/AppContext';
import type { PlansResult, PurchaseFailure } from '../services/subscription/subscriptionService';
import type { SubscriptionState } from '../stores/subscriptionState';
import type { Plan } from '../types/billing';

export interface Paywall {
  isSubscribed: boolean;
  pendingTransaction: SubscriptionState['pendingTransaction'];
  /** Null while the plans load. */
  plansResult: PlansResult | null;
  havePlansFailed: boolean;
  /** The first plan until another is selected. */
  selectedPlan: Plan | null;
  purchaseFailure: PurchaseFailure | null;
  reloadPlans: () => void;
  selectPlan: (planId: string) => void;
  purchaseSelectedPlan: () => void;
  restorePurchases: () => void;
}

export function usePaywall(): Paywall {
  const { subscriptionService } = useApp();
  const { carActive, pendingTransaction } = useAppStore('subscription', (state) => state);
  const [selectedPlanId, selectPlan] = useState<string | null>(null);
  const [purchaseFailure, setPurchaseFailure] = useState<PurchaseFailure | null>(null);
  const { result: plansResult, reload: reloadPlans } = useAsyncResult(
    useCallback(() => subscriptionService.loadPlans(), [subscriptionService]),
  );
  const plans = plansResult?.status === 'ready' ? plansResult.plans : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0) ?? null;

  function purchaseSelectedPlan(): void {
    if (selectedPlan === null) return;
    setPurchaseFailure(null);
    void subscriptionService.purchasePlan(selectedPlan.id).then(setPurchaseFailure);
  }

  function restorePurchases(): void {
    setPurchaseFailure(null);
    void subscriptionService.restorePurchases();
  }

  return {
    isSubscribed: carActive,
    pendingTransaction,
    plansResult,
    havePlansFailed: plansResult !== null && plansResult.status !== 'ready',
    selectedPlan,
    purchaseFailure,
    reloadPlans,
    selectPlan,
    purchaseSelectedPlan,
    restorePurchases,
  };
}

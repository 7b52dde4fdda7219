import { useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAsyncResult } from './useAsyncResult';
import { useApp, useAppStore } from '../contexts/AppContext';
import { messages } from '../i18n';
import type { BillingFailure, PurchaseOutcome } from '../services/subscription/subscriptionService';
import type { SubscriptionState } from '../stores/subscriptionState';
import type { Toast } from '../stores/toastState';
import type { BillingErrorCode, Plan } from '../types/billing';

/** The plans, or the reason that none is offered. */
type PaywallOffer =
  | { status: 'ready'; plans: Plan[] }
  | { status: 'loading' | 'subscribed' | 'checking' | 'pending' | BillingFailure };

export interface Paywall {
  offer: PaywallOffer;
  activeTransaction: SubscriptionState['activeTransaction'];
  /** The first plan until another is selected. */
  selectedPlan: Plan | null;
  purchaseError: BillingErrorCode | null;
  reloadPlans: () => void;
  /** Returns from `pending` to the plans, because no store reports a declined approval. */
  showPlans: () => void;
  selectPlan: (planId: string) => void;
  purchaseSelectedPlan: () => void;
  restorePurchases: () => void;
}

function getPurchaseToast(outcome: PurchaseOutcome, carActive: boolean): Toast {
  const { checking, pending, purchaseFailures, subscribed } = messages.subscription.paywall;
  if (carActive) return { message: subscribed.title, tone: 'success' };
  if (outcome === 'accepted') return { message: checking.title };
  if (outcome === 'pending') return { message: pending.title };
  const tone = outcome === 'cancelled' ? undefined : 'error';
  return { message: purchaseFailures[outcome].title, tone };
}

export function usePaywall(): Paywall {
  const { stores, subscriptionService, toastService } = useApp();
  const navigation = useNavigation();
  const subscription = useAppStore('subscription', (state) => state);
  const [selectedPlanId, selectPlan] = useState<string | null>(null);
  const [purchaseError, setPurchaseError] = useState<BillingErrorCode | null>(null);
  const [isPendingDismissed, setIsPendingDismissed] = useState(false);
  const { result: plansResult, reload: reloadPlans } = useAsyncResult(
    useCallback(async () => {
      // The plans resolve after the refresh, so none is offered to a subscriber.
      const [result] = await Promise.all([
        subscriptionService.loadPlans(),
        subscriptionService.refreshEntitlement(),
      ]);
      return result;
    }, [subscriptionService]),
  );
  const offer = getOffer();
  const plans = offer.status === 'ready' ? offer.plans : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0) ?? null;

  function getOffer(): PaywallOffer {
    const { carActive, unfulfilledPurchase } = subscription;
    if (carActive) return { status: 'subscribed' };
    if (unfulfilledPurchase === 'accepted') return { status: 'checking' };
    if (unfulfilledPurchase === 'pending' && !isPendingDismissed) return { status: 'pending' };
    return plansResult ?? { status: 'loading' };
  }

  async function purchaseSelectedPlan(): Promise<void> {
    if (selectedPlan === null) return;
    setPurchaseError(null);
    const outcome = await subscriptionService.purchasePlan(selectedPlan.id);
    if (outcome === null) return;
    if (!navigation.isFocused()) {
      toastService.showToast(getPurchaseToast(outcome, stores.subscription.getState().carActive));
    } else if (outcome === 'pending') {
      setIsPendingDismissed(false);
    } else if (outcome !== 'accepted') {
      setPurchaseError(outcome);
    }
  }

  function restorePurchases(): void {
    setPurchaseError(null);
    void subscriptionService.restorePurchases();
  }

  return {
    offer,
    activeTransaction: subscription.activeTransaction,
    selectedPlan,
    purchaseError: offer.status === 'ready' ? purchaseError : null,
    reloadPlans,
    showPlans: () => setIsPendingDismissed(true),
    selectPlan,
    purchaseSelectedPlan: () => void purchaseSelectedPlan(),
    restorePurchases,
  };
}

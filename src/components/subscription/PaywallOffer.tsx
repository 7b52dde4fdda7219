import type { ReactElement } from 'react';

import { PaywallMessage } from './PaywallMessage';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import type { Paywall } from '../../hooks/usePaywall';
import { messages } from '../../i18n';
import type { PurchaseFailure } from '../../services/subscription/subscriptionService';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

const FAILURE_ICONS: Record<PurchaseFailure, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  unavailable: { icon: 'storefront-outline', tone: 'warning' },
  unconfirmed: { icon: 'hourglass-outline', tone: 'warning' },
};

/** The plans, or the reason that none is offered. */
export function PaywallOffer({ paywall }: { paywall: Paywall }): ReactElement {
  const { plansResult, purchaseFailure } = paywall;
  const { subscribed, planFailures, purchaseFailures } = messages.subscription.paywall;

  if (paywall.isSubscribed) {
    return <PaywallMessage icon="checkmark-circle" tone="success" {...subscribed} />;
  }
  if (plansResult === null) return <PlanPickerSkeleton />;
  if (plansResult.status !== 'ready') {
    const { status } = plansResult;
    return <PaywallMessage {...FAILURE_ICONS[status]} {...planFailures[status]} />;
  }

  return (
    <>
      <PlanPicker
        plans={plansResult.plans}
        selectedPlan={paywall.selectedPlan}
        isDisabled={paywall.pendingTransaction !== null}
        onSelect={paywall.selectPlan}
      />
      {purchaseFailure && (
        <PaywallMessage
          {...FAILURE_ICONS[purchaseFailure]}
          {...purchaseFailures[purchaseFailure]}
        />
      )}
    </>
  );
}

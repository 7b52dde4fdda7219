import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaywallMessage } from './PaywallMessage';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsCarConnected } from '../../hooks/useIsCarConnected';
import type { Paywall } from '../../hooks/usePaywall';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

const texts = messages.subscription.paywall;

/** The plans, or the reason that none is offered, with the screen's main action. */
export function PaywallOffer({ paywall }: { paywall: Paywall }): ReactElement {
  const goBack = useGoBack();
  const isCarConnected = useIsCarConnected();
  const { offer } = paywall;
  const doneButton = (
    <Button label={messages.common.done} size="large" onPress={goBack} style={styles.grow} />
  );

  switch (offer.status) {
    case 'loading':
      return (
        <>
          <PlanPickerSkeleton />
          <SubscribeButton paywall={paywall} />
        </>
      );
    case 'ready':
      return (
        <>
          <PlanPicker
            plans={offer.plans}
            selectedPlan={paywall.selectedPlan}
            isDisabled={paywall.activeTransaction !== null}
            onSelect={paywall.selectPlan}
          />
          <SubscribeButton paywall={paywall} />
        </>
      );
    case 'subscribed':
      return (
        <>
          <PaywallMessage
            kind="subscribed"
            title={texts.subscribed.title}
            body={isCarConnected ? texts.subscribed.connectedBody : texts.subscribed.body}
          />
          <View style={styles.buttons}>{doneButton}</View>
        </>
      );
    case 'checking':
    case 'pending':
      return (
        <>
          <PaywallMessage kind={offer.status} {...texts[offer.status]} />
          <View style={styles.buttons}>
            {offer.status === 'pending' && (
              <Button
                label={texts.showPlans}
                variant="tonal"
                size="large"
                onPress={paywall.showPlans}
                style={styles.grow}
              />
            )}
            {doneButton}
          </View>
        </>
      );
    default:
      return (
        <>
          <PaywallMessage kind={offer.status} {...texts.planFailures[offer.status]} />
          <Button
            label={messages.common.retry}
            icon="refresh"
            size="large"
            onPress={paywall.reloadPlans}
          />
        </>
      );
  }
}

function SubscribeButton({ paywall }: { paywall: Paywall }): ReactElement {
  const { activeTransaction, selectedPlan } = paywall;
  const isPurchasing = activeTransaction === 'purchase';

  return (
    <>
      <Button
        label={isPurchasing ? texts.purchasing : messages.subscription.subscribe}
        size="large"
        isLoading={isPurchasing}
        isDisabled={selectedPlan === null || activeTransaction === 'restore'}
        onPress={paywall.purchaseSelectedPlan}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.1}>
        {selectedPlan
          ? texts.renewal(selectedPlan.price, texts.periods[selectedPlan.period])
          : texts.renewalWithoutPrice}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1, paddingHorizontal: spacing.sm },
});

import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PaywallFooter } from '../components/subscription/PaywallFooter';
import { PaywallBenefits, PaywallIntro } from '../components/subscription/PaywallIntro';
import { PaywallOffer } from '../components/subscription/PaywallOffer';
import { Button, Chip, IconButton, Screen } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { usePaywall } from '../hooks/usePaywall';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

export function PaywallScreen(): ReactElement {
  const goBack = useGoBack();
  const paywall = usePaywall();
  const scrollViewRef = useRef<ScrollView>(null);

  // The plans or a message come last, and are out of view on a small phone.
  function handleContentSizeChange(): void {
    const hasMessage = paywall.isSubscribed || paywall.havePlansFailed || paywall.purchaseFailure;
    if (hasMessage) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.flashScrollIndicators();
  }

  const footer = paywall.isSubscribed ? (
    <Button label={messages.common.done} size="large" onPress={goBack} />
  ) : (
    <PaywallFooter paywall={paywall} />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <Chip icon="car-sport-outline" label={messages.subscription.productName} />
        <IconButton icon="close" label={messages.common.close} onPress={goBack} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        onContentSizeChange={handleContentSizeChange}
      >
        <PaywallIntro isSubscribed={paywall.isSubscribed} />
        {paywall.purchaseFailure === null && <PaywallBenefits />}
        <PaywallOffer paywall={paywall} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.xs,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.sm,
  },
});

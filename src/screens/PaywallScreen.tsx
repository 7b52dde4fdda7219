import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PaywallFooter } from '../components/subscription/PaywallFooter';
import { PaywallIntro } from '../components/subscription/PaywallIntro';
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

  // A message is the last child, which is out of view on a small phone.
  function revealMessage(): void {
    const hasMessage = paywall.isSubscribed || paywall.havePlansFailed || paywall.purchaseFailure;
    if (hasMessage) scrollViewRef.current?.scrollToEnd();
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
        onContentSizeChange={revealMessage}
      >
        <PaywallIntro isSubscribed={paywall.isSubscribed} />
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

import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CarIllustration } from './CarIllustration';
import { PaywallMessage } from './PaywallMessage';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Paywall } from '../../hooks/usePaywall';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, type IconName, Text } from '../ui';

const texts = messages.subscription.paywall;
const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'navigate-outline', text: texts.benefits.navigation },
  { icon: 'search-outline', text: texts.benefits.search },
  { icon: 'speedometer-outline', text: texts.benefits.recording },
];
/** Below this height, the illustration and the benefits do not both fit. */
const MIN_ILLUSTRATED_HEIGHT = 280;

/** Fills the height that `PaywallOffer` does not use. A purchase error replaces the benefits. */
export function PaywallIntro({ paywall }: { paywall: Paywall }): ReactElement {
  const { offer, purchaseError } = paywall;
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ height }, handleLayout] = useLayoutSize();
  const variant = useIsCompactLayout() ? 'headline' : 'display';
  const { lead, accent } =
    offer.status === 'subscribed' ? texts.subscribedHeadline : texts.headline;

  function handleContentSizeChange(): void {
    if (purchaseError) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ y: 0 });
    scrollViewRef.current?.flashScrollIndicators();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onContentSizeChange={handleContentSizeChange}
    >
      <Text variant={variant} role="heading" maxFontSizeMultiplier={1}>
        {`${lead}\n`}
        <Text variant={variant} color="primaryLabel" maxFontSizeMultiplier={1}>
          {accent}
        </Text>
      </Text>
      {height >= MIN_ILLUSTRATED_HEIGHT && <CarIllustration />}
      {purchaseError ? (
        <PaywallMessage kind={purchaseError} {...texts.purchaseFailures[purchaseError]} />
      ) : (
        <Benefits />
      )}
    </ScrollView>
  );
}

function Benefits(): ReactElement {
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color="primaryLabel" />
          <Text style={styles.benefitText}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xs },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});

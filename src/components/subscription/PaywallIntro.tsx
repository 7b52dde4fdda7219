import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarIllustration } from './CarIllustration';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, type IconName, Text } from '../ui';

const { paywall } = messages.subscription;
const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'navigate-outline', text: paywall.benefits.navigation },
  { icon: 'search-outline', text: paywall.benefits.search },
  { icon: 'speedometer-outline', text: paywall.benefits.recording },
];

export function PaywallIntro({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const { lead, accent } = isSubscribed ? paywall.subscribedHeadline : paywall.headline;

  return (
    <>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1}>
        {`${lead}\n`}
        <Text variant="display" color="primaryLabel" maxFontSizeMultiplier={1}>
          {accent}
        </Text>
      </Text>
      <CarIllustration />
    </>
  );
}

export function PaywallBenefits(): ReactElement {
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
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});

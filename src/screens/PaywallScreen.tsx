import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../components/app/Screen';
import { PaywallIntro } from '../components/subscription/PaywallIntro';
import { PaywallLinks } from '../components/subscription/PaywallLinks';
import { PaywallOffer } from '../components/subscription/PaywallOffer';
import { Chip, IconButton } from '../components/ui';
import { useIsLandscape } from '../contexts/CompactLayoutContext';
import { useGoBack } from '../hooks/useGoBack';
import { usePaywall } from '../hooks/usePaywall';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

/**
 * `PaywallOffer` is outside the scrolling intro: under the intro in portrait, beside it in
 * landscape.
 */
export function PaywallScreen(): ReactElement {
  const goBack = useGoBack();
  const paywall = usePaywall();
  const isLandscape = useIsLandscape();
  const offer = <PaywallOffer paywall={paywall} />;
  const links = <PaywallLinks paywall={paywall} />;

  return (
    <Screen
      footer={
        !isLandscape && (
          <View>
            <View style={styles.offer}>{offer}</View>
            {links}
          </View>
        )
      }
    >
      <View style={styles.header}>
        <Chip icon="car-sport-outline" label={messages.subscription.productName} />
        <IconButton icon="close" label={messages.common.close} onPress={goBack} />
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <PaywallIntro paywall={paywall} />
          {isLandscape && <View style={styles.columnLinks}>{links}</View>}
        </View>
        {isLandscape && (
          <View style={styles.column}>
            <ScrollView
              contentContainerStyle={[styles.offer, styles.offerColumn]}
              alwaysBounceVertical={false}
            >
              {offer}
            </ScrollView>
          </View>
        )}
      </View>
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
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg, marginHorizontal: SCREEN_MARGIN },
  column: { flex: 1 },
  columnLinks: { alignItems: 'flex-start' },
  offer: { gap: spacing.sm },
  offerColumn: { paddingVertical: spacing.xs },
});

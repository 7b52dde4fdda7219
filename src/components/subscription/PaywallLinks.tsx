import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paywall } from '../../hooks/usePaywall';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../ui';

const labels = messages.subscription;

export function PaywallLinks({ paywall }: { paywall: Paywall }): ReactElement | null {
  if (paywall.offer.status === 'subscribed') return null;

  return (
    <View style={styles.links}>
      <Button
        label={labels.restore}
        variant="plain"
        isLoading={paywall.activeTransaction === 'restore'}
        isDisabled={paywall.activeTransaction === 'purchase'}
        onPress={paywall.restorePurchases}
      />
      <Button
        label={labels.paywall.terms}
        variant="plain"
        onPress={() => router.navigate('/terms')}
      />
      <Button
        label={labels.paywall.privacy}
        variant="plain"
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    columnGap: spacing.xl,
    flexWrap: 'wrap',
  },
});

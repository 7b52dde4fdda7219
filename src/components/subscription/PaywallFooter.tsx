import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paywall } from '../../hooks/usePaywall';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

const labels = messages.subscription;

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const { havePlansFailed, selectedPlan, pendingTransaction } = paywall;
  const isPurchasing = pendingTransaction === 'purchase';

  return (
    <View>
      {havePlansFailed ? (
        <Button
          label={messages.common.retry}
          icon="refresh"
          size="large"
          onPress={paywall.reloadPlans}
        />
      ) : (
        <Button
          label={isPurchasing ? labels.paywall.purchasing : labels.subscribe}
          size="large"
          isLoading={isPurchasing}
          isDisabled={selectedPlan === null || pendingTransaction === 'restore'}
          onPress={paywall.purchaseSelectedPlan}
        />
      )}
      {!havePlansFailed && (
        <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.renewal}>
          {selectedPlan
            ? labels.paywall.renewal(
                selectedPlan.price,
                labels.paywall.periods[selectedPlan.period],
              )
            : labels.paywall.renewalWithoutPrice}
        </Text>
      )}
      <View style={styles.links}>
        <Button
          label={labels.restore}
          variant="plain"
          isLoading={pendingTransaction === 'restore'}
          isDisabled={isPurchasing}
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
    </View>
  );
}

const styles = StyleSheet.create({
  renewal: { marginTop: spacing.sm },
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSubscriptionStatus } from './subscriptionStatus';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Card, Icon, ListRow } from '../ui';

export function SubscriptionRow(): ReactElement {
  const { clock, subscriptionService } = useApp();
  const subscription = useAppStore('subscription', (state) => state);
  const runExternalAction = useExternalAction();
  const labels = messages.subscription;

  return (
    <Card style={styles.card}>
      <ListRow
        icon="car-sport-outline"
        title={messages.settings.carDisplay}
        subtitle={formatSubscriptionStatus(subscription, clock.getTimeMs())}
      >
        {subscription.carActive && <Icon name="checkmark-circle" color="success" />}
      </ListRow>
      <View style={styles.actions}>
        <Button
          label={labels.restore}
          variant="tonal"
          isLoading={subscription.activeTransaction === 'restore'}
          isDisabled={subscription.activeTransaction === 'purchase'}
          onPress={() => void subscriptionService.restorePurchases()}
          style={styles.action}
        />
        {subscription.carActive || subscription.unfulfilledPurchase === 'accepted' ? (
          <Button
            label={labels.manage}
            variant="tonal"
            onPress={() => runExternalAction((system) => system.openSubscriptionSettings())}
            style={styles.action}
          />
        ) : (
          <Button
            label={labels.subscribe}
            onPress={() => router.navigate('/paywall')}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});

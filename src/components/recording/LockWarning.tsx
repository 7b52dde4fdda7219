import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { messages } from '../../i18n';
import { fixedColors, spacing } from '../../theme';
import { Button, Card, Icon, IconButton, Text } from '../ui';

/** Warns during a recording that has only "while using" location permission. */
export function LockWarning(): ReactElement | null {
  const isWhileUsingOnly = useAppStore(
    'location',
    (state) => state.access?.permission === 'whileUsing',
  );
  const runExternalAction = useExternalAction();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isWhileUsingOnly || isDismissed) return null;

  return (
    <Card variant="floating" role="alert" style={styles.warning}>
      <Icon name="warning" size={20} color="warning" />
      <Text variant="caption" weight="semibold" style={styles.message}>
        {messages.recordingControls.lockWarning}
      </Text>
      <View style={styles.actions}>
        <Button
          label={messages.common.openSettings}
          variant="plain"
          onPress={() => runExternalAction((operatingSystem) => operatingSystem.openAppSettings())}
        />
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={messages.common.dismiss}
          onPress={() => setIsDismissed(true)}
          style={styles.dismissButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row' },
  dismissButton: { borderWidth: 0, backgroundColor: fixedColors.transparent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortLayout } from '../../contexts/CompactLayoutContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { messages } from '../../i18n';
import { fixedColors, spacing } from '../../theme';
import { Card, Icon, IconButton, Text, Touchable } from '../ui';

interface LockWarningProps {
  onDismiss: () => void;
}

/** For a recording that has only "while using" location permission. */
export function LockWarning({ onDismiss }: LockWarningProps): ReactElement {
  const runExternalAction = useExternalAction();
  const isShort = useIsShortLayout();

  return (
    <Card variant="floating" role="alert" style={styles.warning}>
      <Touchable
        onPress={() => runExternalAction((operatingSystem) => operatingSystem.openAppSettings())}
        style={styles.content}
      >
        {!isShort && <Icon name="warning" size={20} color="warning" />}
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color={isShort ? 'warning' : 'onSurface'}>
            {messages.recordingControls.lockWarning}
          </Text>
          <Text variant="caption" weight="bold" color="primaryLabel">
            {messages.common.openSettings}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label={messages.common.dismiss}
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  dismissButton: { borderWidth: 0, backgroundColor: fixedColors.transparent },
});

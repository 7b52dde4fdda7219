import type { ReactElement } from 'react';
import { Modal, type ModalProps, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import { radius, spacing, type Tone } from '../../theme';

interface DialogProps {
  isVisible: boolean;
  icon: IconName;
  /** `error` marks the confirmation as destructive. */
  tone?: Tone;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

/** The default on iOS is portrait only, which would rotate the screen under the dialog. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

export function Dialog({
  isVisible,
  icon,
  tone,
  title,
  body,
  confirmLabel,
  cancelLabel = messages.common.cancel,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.rowButton;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[styles.scrim, isLandscape && styles.landscapeScrim]}
        alwaysBounceVertical={false}
      >
        <Card
          variant="floating"
          style={[styles.dialog, isLandscape && styles.landscapeDialog]}
          onAccessibilityEscape={onCancel}
        >
          {!isCompact && <IconTile icon={icon} tone={tone} />}
          <View style={styles.group}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant={isCompact ? 'caption' : 'body'} color="onSurfaceVariant">
              {body}
            </Text>
          </View>
          <View style={[styles.group, isLandscape && styles.buttonRow]}>
            <Button
              label={confirmLabel}
              variant={tone === 'error' ? 'destructive' : 'filled'}
              size="large"
              onPress={onConfirm}
              style={buttonStyle}
            />
            <Button
              label={cancelLabel}
              variant="tonal"
              size="large"
              onPress={onCancel}
              style={buttonStyle}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  landscapeScrim: { paddingVertical: spacing.xl },
  landscapeDialog: { maxWidth: 480 },
  group: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1, paddingHorizontal: spacing.md },
});

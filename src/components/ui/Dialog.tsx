import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { Tone } from '../../types/tone';

interface DialogProps {
  isVisible: boolean;
  icon: IconName;
  /** `error` marks the confirmation as destructive. */
  tone?: Tone;
  title: string;
  body: string;
  confirmLabel: string;
  /** Null hides the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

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
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.rowButton;

  return (
    <DialogFrame isVisible={isVisible} onRequestClose={onCancel}>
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
        {cancelLabel !== null && (
          <Button
            label={cancelLabel}
            variant="tonal"
            size="large"
            onPress={onCancel}
            style={buttonStyle}
          />
        )}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1, paddingHorizontal: spacing.md },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, ScrollView, StyleSheet } from 'react-native';

import { Card } from './Card';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { radius, spacing } from '../../theme';

interface DialogFrameProps {
  isVisible: boolean;
  /** Mounted only while the dialog is on screen. */
  children: ReactNode;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** The default on iOS is portrait only, which would rotate the screen under the dialog. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

/** A modal card, centered in the area above the keyboard. */
export function DialogFrame({
  isVisible,
  children,
  onRequestClose,
}: DialogFrameProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <ScrollView
          contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <Card
            variant="floating"
            style={[styles.dialog, isLandscape && styles.landscapeDialog]}
            onAccessibilityEscape={onRequestClose}
          >
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  compactContent: { paddingVertical: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  landscapeDialog: { maxWidth: 480 },
});

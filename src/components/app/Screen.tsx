import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useSideMargin } from '../../hooks/useSideMargin';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { RecordingBar } from '../recording/RecordingBar';
import { ToastHost } from '../ui/ToastHost';

interface ScreenProps {
  children: ReactNode;
  /** Pinned under the content, within the screen margins. */
  footer?: ReactNode;
  /** The tab bar covers the bottom safe area of a tab's screen. */
  isTab?: boolean;
}

/** The frame of every screen without a map: background, safe areas, toast, live speed and footer. */
export function Screen({ children, footer, isTab = false }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sideMargin = useSideMargin();
  const isRecording = useAppStore('recording', (state) => state.status === 'recording');
  const isFocused = useIsFocused();
  const hasFooter = isRecording || Boolean(footer);
  const footerInset = isTab ? spacing.sm : Math.max(insets.bottom, spacing.lg);
  const contentInset = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: hasFooter ? footerInset : contentInset,
          paddingHorizontal: sideMargin,
        },
      ]}
    >
      <View style={styles.fill}>
        {children}
        <View style={styles.toast}>
          <ToastHost />
        </View>
      </View>
      {hasFooter && (
        <View style={styles.footer}>
          {/* An unfocused screen stays mounted, and must not render on each fix. */}
          {isRecording && isFocused && <RecordingBar />}
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});

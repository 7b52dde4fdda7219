import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from './ToastHost';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useSideMargin } from '../../hooks/useSideMargin';
import { SCREEN_MARGIN, spacing } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Pinned under the content, within the screen margins. */
  footer?: ReactNode;
  /** The tab bar covers the bottom safe area of a tab's screen. */
  isTab?: boolean;
}

/** The frame of every screen without a map: background, safe areas, toast and footer. */
export function Screen({ children, footer, isTab = false }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sideMargin = useSideMargin();
  const bottomInset = isTab ? 0 : Math.max(insets.bottom, footer ? spacing.lg : 0);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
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
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});

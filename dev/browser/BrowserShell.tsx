import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PHONE_FRAME_HEIGHT, PHONE_FRAME_WIDTH, PhoneFrame } from './PhoneFrame';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { spacing } from '../../src/theme';
import { ConnectedCarDisplay } from '../panel/ConnectedCarDisplay';
import { DevPanel } from '../panel/DevPanel';
import { PanelDrawer } from '../panel/PanelDrawer';

const MIN_SIDEBAR_WIDTH = 320;
const MAX_SIDEBAR_WIDTH = 800;

/** The framed app beside the panel, or on a narrow window the app alone with the panel folded. */
export function BrowserShell({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const window = useWindowDimensions();
  const freeWidth = window.width - PHONE_FRAME_WIDTH - 3 * spacing.xl;
  const sidebarWidth = Math.min(freeWidth, MAX_SIDEBAR_WIDTH);
  const isWide = sidebarWidth >= MIN_SIDEBAR_WIDTH;

  return (
    <View
      style={[styles.page, isWide && styles.widePage, { backgroundColor: palette.surfaceVariant }]}
    >
      <PhoneFrame isFramed={isWide}>{children}</PhoneFrame>
      {isWide ? (
        <View style={[styles.sidebar, { width: sidebarWidth }]}>
          {/* A short window gets a smaller car display, so that the panel stays within reach. */}
          <ConnectedCarDisplay width={Math.min(sidebarWidth, window.height)} />
          <ScrollView>
            <DevPanel />
          </ScrollView>
        </View>
      ) : (
        <PanelDrawer />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  widePage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  sidebar: { height: '100%', maxHeight: PHONE_FRAME_HEIGHT, gap: spacing.md },
});

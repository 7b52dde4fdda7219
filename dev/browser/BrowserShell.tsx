import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BEZEL_WIDTH, PhoneFrame } from './PhoneFrame';
import { parsePhoneScreen } from './phoneScreen';
import { Button } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { spacing } from '../../src/theme';
import { ConnectedCarDisplay } from '../panel/ConnectedCarDisplay';
import { DevPanel } from '../panel/DevPanel';
import { PanelDrawer } from '../panel/PanelDrawer';

const MIN_SIDEBAR_WIDTH = 320;
const MAX_SIDEBAR_WIDTH = 800;
const MAX_SIDEBAR_HEIGHT = 860;
const INITIAL_SCREEN = parsePhoneScreen(
  new URLSearchParams(location.search).get('size') ?? undefined,
);

/** The framed app beside the panel, or on a narrow window the app alone with the panel collapsed. */
export function BrowserShell({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const window = useWindowDimensions();
  const [screen, setScreen] = useState(INITIAL_SCREEN);
  const freeWidth = window.width - 2 * BEZEL_WIDTH - 3 * spacing.xl;
  const sidebarWidth = Math.min(freeWidth - screen.width, MAX_SIDEBAR_WIDTH);
  const isWide = sidebarWidth >= MIN_SIDEBAR_WIDTH;
  const canRotate = freeWidth - screen.height >= MIN_SIDEBAR_WIDTH;

  function rotatePhone(): void {
    setScreen(parsePhoneScreen(`${screen.height}x${screen.width}`));
  }

  return (
    <View
      style={[styles.page, isWide && styles.widePage, { backgroundColor: palette.surfaceVariant }]}
    >
      <PhoneFrame screen={screen} isFramed={isWide}>
        {children}
      </PhoneFrame>
      {isWide ? (
        <View style={[styles.sidebar, { width: sidebarWidth }]}>
          {/* `window.height` limits the width, so that the panel stays visible. */}
          <ConnectedCarDisplay width={Math.min(sidebarWidth, window.height)} />
          <ScrollView contentContainerStyle={styles.panel}>
            <DevPanel />
            {canRotate && (
              <Button
                label="Rotate the phone"
                icon="phone-landscape-outline"
                variant="tonal"
                onPress={rotatePhone}
              />
            )}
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
  sidebar: { height: '100%', maxHeight: MAX_SIDEBAR_HEIGHT, gap: spacing.md },
  panel: { gap: spacing.md },
});

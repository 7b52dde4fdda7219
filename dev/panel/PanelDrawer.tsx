import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ConnectedCarDisplay } from './ConnectedCarDisplay';
import { DevPanel } from './DevPanel';
import { Icon, IconButton, ScreenTitle, Touchable } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { fixedColors, radius, SCREEN_MARGIN, spacing } from '../../src/theme';

const HANDLE_HEIGHT = 64;

/** A handle in the app's left margin, which opens the panel and the car display over the app. */
export function PanelDrawer(): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open the simulator"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="chevron-forward" size={12} color="onFill" />
      </Touchable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView style={[styles.drawer, { backgroundColor: palette.background }]}>
        <ScreenTitle title="Simulator">
          <IconButton icon="close" label="Close the simulator" onPress={() => setIsOpen(false)} />
        </ScreenTitle>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ConnectedCarDisplay width={width - 2 * spacing.sm} />
          <DevPanel />
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '50%',
    marginTop: -HANDLE_HEIGHT / 2,
    width: SCREEN_MARGIN - 2,
    height: HANDLE_HEIGHT,
    justifyContent: 'center',
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: fixedColors.primaryFill,
  },
  drawer: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.sm },
});

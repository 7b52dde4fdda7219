import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrivingMap, type DrivingMapProps } from './DrivingMap';
import { MapAttribution } from './MapAttribution';
import { MapStatusBar } from './MapStatusBar';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SCREEN_MARGIN, spacing } from '../../theme';

interface MapLayoutProps extends Omit<DrivingMapProps, 'insets' | 'isPaused'> {
  /** The camera keeps the vehicle and the route clear of `topControls` and `bottomControls`. */
  topControls: ReactNode;
  bottomControls: ReactNode;
  /** The toast and small controls, in the open area between them. */
  children?: ReactNode;
  /** Height of a sheet that covers the bottom of the map. */
  sheetHeight?: number;
}

/** The frame of a screen with a full-size map: controls, credits and status bar. */
export function MapLayout({
  topControls,
  bottomControls,
  children,
  sheetHeight = 0,
  ...mapProps
}: MapLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const insets = {
    top: topSize.height,
    right: SCREEN_MARGIN,
    bottom: bottomSize.height + sheetHeight,
    left: SCREEN_MARGIN,
  };

  return (
    <View style={styles.screen}>
      <DrivingMap {...mapProps} insets={insets} isPaused={!isFocused} />
      {isFocused && <MapStatusBar />}
      <View style={[styles.overlay, { bottom: sheetHeight }]}>
        <View
          style={[styles.top, { paddingTop: safeArea.top + spacing.sm }]}
          onLayout={handleTopLayout}
        >
          {topControls}
        </View>
        <View style={styles.middle}>{children}</View>
        <View style={styles.bottom} onLayout={handleBottomLayout}>
          {bottomControls}
          <MapAttribution />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: 0,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { flexShrink: 1, zIndex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  middle: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  bottom: { zIndex: 1, gap: spacing.xs, paddingBottom: spacing.xs, pointerEvents: 'box-none' },
});

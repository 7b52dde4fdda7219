import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrivingMap, type DrivingMapProps } from './DrivingMap';
import { MapAttribution } from './MapAttribution';
import { MapOpenArea } from './MapOpenArea';
import { MapStatusBar } from './MapStatusBar';
import { LiveSpeedBadge } from './SpeedBadge';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { CondensedControlsContext } from '../../contexts/CondensedControlsContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSideColumn } from '../../hooks/useSideColumn';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { FLOATING_BUTTON_SIZE } from '../ui';

interface MapLayoutProps extends Omit<DrivingMapProps, 'insets' | 'isPaused'> {
  topControls: ReactNode;
  /** The notice and status pills: under `topControls`, or beside the column in landscape. */
  messages: ReactNode;
  /** Positioned absolutely within the open area. */
  children?: ReactNode;
  /** Floating icon buttons on the right. */
  buttons: ReactNode;
  /** They include the speed in portrait. In landscape, the speed shows beside the column. */
  bottomControls: ReactNode;
  /** The last control, below the credits in portrait. It pads the bottom safe area there. */
  footer?: ReactNode;
  isRecordingPanelExpanded: boolean;
  /** The tab bar covers the bottom safe area, and `buttons` align to the bottom in portrait. */
  hasTabBar?: boolean;
  /** Height of a sheet that covers the bottom of the map in portrait. */
  sheetHeight?: number;
}

/**
 * The frame of a screen with a full-size map. The controls form one column: the whole width in
 * portrait, and the left side in landscape. The camera's insets exclude the column and the messages.
 * The map and the column's controls stay mounted when the phone rotates.
 */
export function MapLayout({
  topControls,
  messages,
  children,
  buttons,
  bottomControls,
  footer,
  isRecordingPanelExpanded,
  hasTabBar = false,
  sheetHeight = 0,
  ...mapProps
}: MapLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const sideColumn = useSideColumn();
  const isCondensed = useIsCompactLayout() && isRecordingPanelExpanded;
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const [messagesSize, handleMessagesLayout] = useLayoutSize();
  const [speedSize, handleSpeedLayout] = useLayoutSize();
  const [creditsSize, handleCreditsLayout] = useLayoutSize();
  const [buttonsSize, handleButtonsLayout] = useLayoutSize();

  const bottomSafeArea = hasTabBar ? 0 : safeArea.bottom;
  const portraitBottom = footer ? 0 : Math.max(bottomSafeArea, sheetHeight);
  const margins = {
    top: safeArea.top + spacing.sm,
    right: Math.max(safeArea.right, sideColumn ? spacing.sm : SCREEN_MARGIN),
    bottom: sideColumn ? Math.max(bottomSafeArea, spacing.sm) : portraitBottom,
    left: sideColumn?.marginLeft ?? Math.max(safeArea.left, SCREEN_MARGIN),
  };
  // The `overview` inset excludes all buttons. Other modes ignore one column to center the vehicle.
  const buttonsInset = buttons
    ? Math.max(
        buttonsSize.width - (mapProps.cameraMode === 'overview' ? 0 : FLOATING_BUTTON_SIZE),
        0,
      )
    : 0;
  const insets = sideColumn
    ? {
        top: safeArea.top + messagesSize.height,
        right: margins.right + (bottomControls ? speedSize.width : 0),
        bottom: margins.bottom + creditsSize.height,
        left: margins.left + sideColumn.width,
      }
    : {
        top: safeArea.top + topSize.height + messagesSize.height,
        right: margins.right + buttonsInset,
        bottom: margins.bottom + bottomSize.height,
        left: margins.left,
      };

  const openArea = (
    <MapOpenArea
      messages={messages}
      onMessagesLayout={handleMessagesLayout}
      buttons={buttons}
      buttonsEdge={hasTabBar && !sideColumn ? 'bottom' : 'top'}
      buttonsSize={buttonsSize}
      onButtonsLayout={handleButtonsLayout}
    >
      {children}
    </MapOpenArea>
  );

  return (
    <View style={styles.screen}>
      <DrivingMap {...mapProps} insets={insets} isPaused={!isFocused} />
      {isFocused && <MapStatusBar />}
      <CondensedControlsContext value={isCondensed}>
        <View style={[styles.overlay, margins]}>
          <View style={[styles.column, sideColumn ? { width: sideColumn.width } : styles.fill]}>
            <View style={styles.top} onLayout={handleTopLayout}>
              {topControls}
            </View>
            {!sideColumn && openArea}
            <View style={[styles.stack, styles.bottom]} onLayout={handleBottomLayout}>
              {bottomControls}
              {!sideColumn && (
                <View style={styles.attribution}>
                  <MapAttribution />
                </View>
              )}
              {footer}
            </View>
          </View>
          {sideColumn && (
            <View style={[styles.fill, styles.mapSide]}>
              {openArea}
              <View style={styles.stack} onLayout={handleCreditsLayout}>
                <MapAttribution />
              </View>
              <View style={styles.speed} onLayout={handleSpeedLayout}>
                {bottomControls && <LiveSpeedBadge />}
              </View>
            </View>
          )}
        </View>
      </CondensedControlsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { justifyContent: 'space-between', gap: spacing.sm, pointerEvents: 'box-none' },
  mapSide: { gap: spacing.xs, pointerEvents: 'box-none' },
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  top: { flexShrink: 1, zIndex: 3, pointerEvents: 'box-none' },
  bottom: { zIndex: 2, gap: spacing.xs },
  attribution: { marginBottom: 2, pointerEvents: 'box-none' },
  speed: {
    position: 'absolute',
    right: 0,
    bottom: spacing.xl + spacing.xs,
    pointerEvents: 'box-none',
  },
});

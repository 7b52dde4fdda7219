import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useMapTheme } from '../../hooks/useMapTheme';
import { spacing } from '../../theme';

/** Contrasts the status bar with the map, and fades the map's labels underneath it. */
export function MapStatusBar(): ReactElement {
  const { backgroundColor, colorScheme } = useMapTheme();
  const height = useSafeAreaInsets().top + spacing.lg;

  return (
    <View style={styles.scrim}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x2="0" y2="1">
            <Stop offset={0.4} stopColor={backgroundColor} stopOpacity={0.85} />
            <Stop offset={1} stopColor={backgroundColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

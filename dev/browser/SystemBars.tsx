import { format } from 'date-fns';
import { usePathname } from 'expo-router';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../src/components/ui';
import { useApp, useAppStore } from '../../src/contexts/AppContext';
import {
  ColorSchemeContext,
  useAppColorScheme,
  usePalette,
} from '../../src/contexts/ColorSchemeContext';
import { useMapTheme } from '../../src/hooks/useMapTheme';
import { radius, spacing } from '../../src/theme';
import type { Unsubscribe } from '../../src/types/device';

const MAP_PATHNAMES = ['/', '/navigation'];

interface SystemBarsProps {
  topInset: number;
  bottomInset: number;
}

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The status bar, with the simulated time, and the home indicator. */
export function SystemBars({ topInset, bottomInset }: SystemBarsProps): ReactElement {
  const { clock, operatingSystem } = useApp();
  const palette = usePalette();
  const appScheme = useAppColorScheme();
  const mapScheme = useMapTheme().colorScheme;
  const isReady = useAppStore('startup', (startup) => startup.status === 'ready');
  const isOverMap = MAP_PATHNAMES.includes(usePathname()) && isReady;
  const timeFormat = operatingSystem.uses24HourClock() ? 'H:mm' : 'h:mm';
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    format(clock.getTimeMs(), timeFormat),
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ColorSchemeContext value={isOverMap ? mapScheme : appScheme}>
        <View style={[styles.statusBar, { height: topInset }]}>
          <Text weight="semibold" style={styles.time}>
            {time}
          </Text>
          <Icon name="cellular" size={16} />
          <Icon name="battery-full" size={24} />
        </View>
      </ColorSchemeContext>
      {bottomInset > 0 && (
        <View style={[styles.homeIndicator, { backgroundColor: palette.onSurface }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 40,
    paddingRight: 30,
    overflow: 'hidden',
  },
  time: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useAppStore } from '../../contexts/AppContext';
import { useMapTheme } from '../../hooks/useMapTheme';
import { messages } from '../../i18n';
import { fixedColors, palettes, radius, spacing } from '../../theme';
import { formatRouteDistance } from '../../utils/format';
import { ManeuverIcon } from '../navigation/ManeuverIcon';
import { Icon, type IconName, QuantityText } from '../ui';

const MANEUVER_DISTANCE_M = 280;
const BUTTON_ICONS: IconName[] = ['search', 'color-palette-outline', 'volume-high'];

const WATER_PATH = 'M0 132 C40 130 62 150 92 166 S140 186 150 220 H0 Z';
const MINOR_STREETS_PATH = [
  'M0 30 L360 -4 M0 58 L360 24 M96 112 L360 88 M128 146 L360 124 M160 178 L360 160 M170 210 L360 194',
  'M40 0 L50 84 M84 0 L98 134 M128 0 L144 162 M236 0 L256 220 M278 0 L298 220 M320 0 L340 220',
].join(' ');
const MAJOR_STREETS_PATH =
  'M0 88 L360 54 M184 0 L204 220 M0 116 C46 114 72 134 100 150 S156 176 168 220';
const ROUTE_PATH = 'M196 132 L190.4 70 L282 61.4 L276.8 -10';
const POSITION = { cx: 196, cy: 132 };
const ARROW_PATH = 'M195.2 122.5 L203.6 139 L196.4 136.4 L189.8 140.2 Z';

/** A drawn head unit that shows the driver's own map theme. */
export function CarIllustration(): ReactElement {
  const { backgroundColor } = useMapTheme();
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  const label = messages.subscription.paywall.illustration;

  return (
    <View accessible role="img" aria-label={label} style={styles.bezel}>
      <View style={[styles.display, { backgroundColor }]}>
        <MapDrawing />
        <View style={styles.maneuver}>
          <ManeuverIcon maneuverType="turn-right" drivingSide="right" size={28} color="onFill" />
          <QuantityText
            quantity={formatRouteDistance(MANEUVER_DISTANCE_M, routeUnits)}
            color="onFill"
            unitColor="onFill"
            maxFontSizeMultiplier={1}
          />
        </View>
        <View style={styles.buttons}>
          {BUTTON_ICONS.map((icon) => (
            <View key={icon} style={styles.button}>
              <Icon name={icon} size={14} color="onFill" />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

function MapDrawing(): ReactElement {
  const theme = useMapTheme();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 220"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path d={WATER_PATH} fill={theme.waterColor} />
      <G fill="none" strokeLinejoin="round">
        <Path d={MINOR_STREETS_PATH} stroke={theme.streetColor} strokeWidth={3} opacity={0.7} />
        <Path d={MAJOR_STREETS_PATH} stroke={theme.streetColor} strokeWidth={7} />
        <Path d={ROUTE_PATH} stroke={theme.casingColor} strokeWidth={11} />
        <Path d={ROUTE_PATH} stroke={theme.routeColor} strokeWidth={7} />
      </G>
      <Circle {...POSITION} r={26} fill={fixedColors.positionHalo} />
      <Circle {...POSITION} r={17} fill={fixedColors.onFill} />
      <Path d={ARROW_PATH} fill={fixedColors.primaryFill} />
    </Svg>
  );
}

const BEZEL_WIDTH = 6;

const styles = StyleSheet.create({
  bezel: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 208,
    padding: BEZEL_WIDTH,
    borderRadius: radius.card + BEZEL_WIDTH,
    borderWidth: 1,
    borderColor: palettes.dark.outlineStrong,
    backgroundColor: palettes.dark.background,
  },
  display: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  maneuver: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: fixedColors.primaryFill,
  },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: 6,
  },
  button: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.background,
  },
});

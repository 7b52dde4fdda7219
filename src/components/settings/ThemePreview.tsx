import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg, type SvgProps } from 'react-native-svg';

import { useApp } from '../../contexts/AppContext';
import { getTileIndex } from '../../domain/map/tileIndex';
import { fixedColors, type MapTheme } from '../../theme';
import { getTileUrl, getTileUrlTemplate } from '../../utils/tileUrl';

const PREVIEW_ZOOM = 15;

const LAYER_PROPS: SvgProps = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 120 90',
  preserveAspectRatio: 'xMidYMid slice',
  style: StyleSheet.absoluteFill,
};
const WATER_PATH = 'M30 90 C56 80 74 82 92 72 S112 62 120 62 V90 Z';
const MINOR_STREETS_PATH = [
  'M0 14 L70 0 M0 32 L50 22 M0 50 L120 26 M62 54 L120 42 M0 86 L66 72 L90 63 L120 53',
  'M8 0 L28 80 M27 0 L46 76 M68 14 L81 66 M84 0 L99 60 M103 0 L116 54 M87 14 L120 8',
].join(' ');
const MAJOR_STREETS_PATH = 'M0 67 L60 55 M46 0 L64 72 M52 24 L120 10';
const ROUTE_PATH = 'M24 62 L60 55 L52 24 L124 9';

/** A real tile under the theme's route. Drawn streets show until the tile loads, or if it fails. */
export function ThemePreview({ theme }: { theme: MapTheme }): ReactElement {
  const { config } = useApp();
  const [hasTileFailed, setHasTileFailed] = useState(false);
  const tileUrl = getTileUrl(
    getTileUrlTemplate(config, theme.styleRef),
    getTileIndex(config.defaultCenter, PREVIEW_ZOOM),
  );

  // Remounts a failed image, which requests it again, each time the screen is opened.
  useFocusEffect(useCallback(() => setHasTileFailed(false), []));

  return (
    <View style={[styles.preview, { backgroundColor: theme.backgroundColor }]}>
      <Svg {...LAYER_PROPS}>
        <Path d={WATER_PATH} fill={theme.waterColor} />
        <G fill="none" stroke={theme.streetColor} strokeLinejoin="round">
          <Path d={MINOR_STREETS_PATH} strokeWidth={1.5} />
          <Path d={MAJOR_STREETS_PATH} strokeWidth={3.5} />
        </G>
      </Svg>
      {!hasTileFailed && (
        <Image
          testID={`preview-tile-${theme.id}`}
          source={{ uri: tileUrl }}
          onError={() => setHasTileFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg {...LAYER_PROPS}>
        <G fill="none" strokeLinejoin="round">
          <Path d={ROUTE_PATH} stroke={theme.casingColor} strokeWidth={7} />
          <Path d={ROUTE_PATH} stroke={theme.routeColor} strokeWidth={4} />
        </G>
        <Circle
          cx={24}
          cy={62}
          r={5.5}
          fill={theme.routeColor}
          stroke={fixedColors.onFill}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 4 / 3 },
});

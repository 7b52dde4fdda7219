import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { computeSpeedTicksKmh, createMonotonePath } from './speedChartGeometry';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { textVariants } from '../../theme';
import { Text } from '../ui';

interface SpeedPlotProps {
  /** At least two samples. */
  speedsKmh: number[];
}

export const SPEED_AXIS_WIDTH = 28;
const STROKE_WIDTH = 2;
/** Centers the first and last grid lines on their labels. */
const VERTICAL_INSET = textVariants.small.lineHeight / 2;

export function SpeedPlot({ speedsKmh }: SpeedPlotProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const ticksKmh = computeSpeedTicksKmh(Math.max(...speedsKmh));

  return (
    <View style={styles.plot}>
      <View style={styles.canvas} onLayout={handleLayout}>
        {size.width > 0 && <SpeedCurve speedsKmh={speedsKmh} ticksKmh={ticksKmh} {...size} />}
      </View>
      <View style={styles.axis}>
        {ticksKmh.map((tickKmh) => (
          <Text
            key={tickKmh}
            variant="small"
            weight="regular"
            color="onSurfaceVariant"
            allowFontScaling={false}
          >
            {tickKmh}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface SpeedCurveProps extends SpeedPlotProps {
  ticksKmh: number[];
  width: number;
  height: number;
}

function SpeedCurve({ speedsKmh, ticksKmh, width, height }: SpeedCurveProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const pointsPerKmh = (height - 2 * VERTICAL_INSET) / Math.max(...ticksKmh);
  const sampleWidth = width / (speedsKmh.length - 1);
  const getY = (speedKmh: number): number => height - VERTICAL_INSET - speedKmh * pointsPerKmh;
  const curvePath = createMonotonePath(
    speedsKmh.map((speedKmh, index) => ({ x: index * sampleWidth, y: getY(speedKmh) })),
  );

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.primary} stopOpacity={0.45} />
          <Stop offset="1" stopColor={palette.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {ticksKmh.map((tickKmh) => (
        <Line
          key={tickKmh}
          x2={width}
          y1={getY(tickKmh)}
          y2={getY(tickKmh)}
          stroke={palette.outline}
          strokeDasharray={tickKmh === 0 ? undefined : [3, 4]}
        />
      ))}
      <Path d={`${curvePath} V${getY(0)} H0 Z`} fill={`url(#${gradientId})`} />
      <Path
        d={curvePath}
        fill="none"
        stroke={palette.primaryLabel}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', flexGrow: 1, minHeight: 96 },
  canvas: { flex: 1 },
  axis: {
    width: SPEED_AXIS_WIDTH,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});

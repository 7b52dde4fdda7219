import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { computeSpeedTicks, createMonotonePath } from './speedChartGeometry';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { textVariants } from '../../theme';
import { Text } from '../ui';

interface SpeedPlotProps {
  /** At least two samples, in the unit that the axis shows. */
  speeds: number[];
}

export const SPEED_AXIS_WIDTH = 28;
const STROKE_WIDTH = 2;
/** Centers the first and last grid lines on their labels. */
const VERTICAL_INSET = textVariants.small.lineHeight / 2;

export function SpeedPlot({ speeds }: SpeedPlotProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const ticks = computeSpeedTicks(Math.max(...speeds));

  return (
    <View style={styles.plot}>
      <View style={styles.canvas} onLayout={handleLayout}>
        {size.width > 0 && <SpeedCurve speeds={speeds} ticks={ticks} {...size} />}
      </View>
      <View style={styles.axis}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="small"
            weight="regular"
            color="onSurfaceVariant"
            allowFontScaling={false}
          >
            {tick}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface SpeedCurveProps extends SpeedPlotProps {
  ticks: number[];
  width: number;
  height: number;
}

function SpeedCurve({ speeds, ticks, width, height }: SpeedCurveProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const pointsPerUnit = (height - 2 * VERTICAL_INSET) / Math.max(...ticks);
  const sampleWidth = width / (speeds.length - 1);
  const getY = (speed: number): number => height - VERTICAL_INSET - speed * pointsPerUnit;
  const curvePath = createMonotonePath(
    speeds.map((speed, index) => ({ x: index * sampleWidth, y: getY(speed) })),
  );

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.primary} stopOpacity={0.45} />
          <Stop offset="1" stopColor={palette.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={palette.outline}
          strokeDasharray={tick === 0 ? undefined : [3, 4]}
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

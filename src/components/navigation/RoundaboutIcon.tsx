import type { DrivingSide } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '../../theme';

interface RoundaboutIconProps {
  drivingSide: DrivingSide;
  exitNumber?: number;
  size: number;
  color: string;
}

/**
 * Shows the direction of circulation and the exit number. The icon font's roundabouts have a fixed
 * exit direction, which is wrong for most exits.
 */
export function RoundaboutIcon({
  drivingSide,
  exitNumber,
  size,
  color,
}: RoundaboutIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-12 -10.5 24 24">
        <Path
          d="M0 11.5V7A7 7 0 1 0-6.8 1.8M-9.9-.6l3.2 2.9 2.4-3.5"
          transform={drivingSide === 'left' ? 'scale(-1 1)' : undefined}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <SvgText
          x={0.2}
          y={2.9}
          textAnchor="middle"
          fontSize={9}
          fontFamily={fontFamilies.bold}
          fill={color}
        >
          {exitNumber}
        </SvgText>
      </Svg>
    </View>
  );
}

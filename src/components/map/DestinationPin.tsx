import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { fixedColors } from '../../theme';

/** The pin's tip is the middle of the drawing, where the map anchors a marker. */
export function DestinationPin(): ReactElement {
  return (
    <Svg width={36} height={84} viewBox="-18 -42 36 84">
      <Path
        d="M0 0C-4-8-15-15-15-25a15 15 0 0 1 30 0C15-15 4-8 0 0Z"
        fill={fixedColors.errorFill}
        stroke={fixedColors.onFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-25} r={5} fill={fixedColors.onFill} />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { fixedColors, staleRouteColors } from '../../theme';

export const POSITION_MARKER_SIZE = 68;

interface PositionArrowProps {
  /** Draws the arrow in gray. */
  isEstimated?: boolean;
}

/** Points up. */
export function PositionArrow({ isEstimated = false }: PositionArrowProps): ReactElement {
  const color = isEstimated ? staleRouteColors.routeColor : fixedColors.primaryFill;

  return (
    <Svg width={POSITION_MARKER_SIZE} height={POSITION_MARKER_SIZE} viewBox="-34 -34 68 68">
      <Circle r={34} fill={fixedColors.positionHalo} />
      <Circle r={22} fill={fixedColors.onFill} />
      <Path
        d="M0-12.5 8.5 9.5 0 5-8.5 9.5Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function PositionDot(): ReactElement {
  return (
    <Svg width={POSITION_MARKER_SIZE} height={POSITION_MARKER_SIZE} viewBox="-34 -34 68 68">
      <Circle r={26} fill={fixedColors.positionHalo} />
      <Circle r={9.5} fill={fixedColors.primary} stroke={fixedColors.onFill} strokeWidth={3} />
    </Svg>
  );
}

import { interpolateColor } from 'react-native-reanimated';

import { buildArrowShape } from '../../domain/map/turnArrow';
import { fixedColors, type MapTheme, routeLineWidth, staleRouteColors } from '../../theme';
import type { MapArrow, MapRoute } from '../../types/map';
import type { RouteLine, TurnArrow } from '../../types/navigation';

const ALTERNATIVE_WIDTHS = { width: 6, casingWidth: 10 };
const ARROW_WIDTHS = { width: 7, casingWidth: 11 };
/**
 * The fraction of the theme's route color in an alternative's colors. The rest is its background.
 */
const ALTERNATIVE_LINE_TINT = 0.4;
const ALTERNATIVE_CASING_TINT = 0.75;

export function buildMapRoute(line: RouteLine, isStale: boolean, mapTheme: MapTheme): MapRoute {
  const { routeColor, casingColor } = isStale ? staleRouteColors : mapTheme;
  return {
    line,
    color: routeColor,
    casingColor,
    width: routeLineWidth.line,
    casingWidth: routeLineWidth.casing,
  };
}

export function buildAlternativeRoute(line: RouteLine, mapTheme: MapTheme): MapRoute {
  return {
    line,
    color: getRouteTint(mapTheme, ALTERNATIVE_LINE_TINT),
    casingColor: getRouteTint(mapTheme, ALTERNATIVE_CASING_TINT),
    ...ALTERNATIVE_WIDTHS,
  };
}

export function buildMapArrow(turn: TurnArrow, zoom: number): MapArrow {
  return {
    ...buildArrowShape(turn, zoom),
    color: fixedColors.onFill,
    casingColor: fixedColors.turnArrowCasing,
    ...ARROW_WIDTHS,
  };
}

function getRouteTint({ backgroundColor, routeColor }: MapTheme, fraction: number): string {
  return interpolateColor(fraction, [0, 1], [backgroundColor, routeColor], 'RGB', { gamma: 1 });
}

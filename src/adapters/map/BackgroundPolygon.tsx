import type { ReactElement } from 'react';
import { Polygon } from 'react-native-maps';

// Google Maps joins vertices along the shorter arc, so each edge spans less than 180°.
const LONGITUDES = [-179.99, -60, 60, 179.99];
const WORLD_OUTLINE = [
  ...LONGITUDES.map((longitude) => ({ latitude: 85, longitude })),
  ...LONGITUDES.map((longitude) => ({ latitude: -85, longitude: -longitude })),
];

interface BackgroundPolygonProps {
  color: string;
}

/**
 * Covers the light grid that Google Maps shows where no tile has loaded. Android only: iOS moves
 * every other overlay above the tiles when their URL changes.
 */
export function BackgroundPolygon({ color }: BackgroundPolygonProps): ReactElement {
  return <Polygon coordinates={WORLD_OUTLINE} fillColor={color} strokeWidth={0} />;
}

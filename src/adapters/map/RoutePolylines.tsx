import type { LonLat } from '@pacenote/contract';
import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { type MapPolylineProps, Polyline } from 'react-native-maps';

import { Z_INDEXES } from './zIndexes';
import type { MapRoute } from '../../types/map';

interface PartPolylineProps extends Omit<MapPolylineProps, 'coordinates'> {
  positions: LonLat[];
}

const PartPolyline = memo(function PartPolyline({
  positions,
  ...polylineProps
}: PartPolylineProps): ReactElement {
  const coordinates = useMemo(
    () => positions.map(([longitude, latitude]) => ({ latitude, longitude })),
    [positions],
  );
  return <Polyline {...polylineProps} coordinates={coordinates} />;
});

/**
 * A casing and a line for each part, mounted even while the part is empty.
 *
 * iOS moves an overlay to the top whenever it changes. Casings come first, so a changed part's line
 * ends above its casing, and they have butt caps, so none covers the next part's line. The key
 * re-adds the lines when only the casings change.
 */
export function RoutePolylines({
  line,
  color,
  casingColor,
  width,
  casingWidth,
}: MapRoute): ReactElement {
  return (
    <Fragment key={`${casingColor} ${casingWidth}`}>
      {line.map((positions, partIndex) => (
        <PartPolyline
          key={partIndex}
          positions={positions}
          strokeColor={casingColor}
          strokeWidth={casingWidth}
          lineCap="butt"
          zIndex={Z_INDEXES.casing}
        />
      ))}
      {line.map((positions, partIndex) => (
        <PartPolyline
          key={partIndex}
          positions={positions}
          strokeColor={color}
          strokeWidth={width}
          lineCap="round"
          zIndex={Z_INDEXES.line}
        />
      ))}
    </Fragment>
  );
}

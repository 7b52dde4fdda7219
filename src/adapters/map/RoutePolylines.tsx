import type { LonLat } from '@pacenote/contract';
import { memo, type ReactElement, useMemo } from 'react';
import { type MapPolylineProps, Polyline } from 'react-native-maps';

import { toLatLngs } from './conversions';
import type { MapRoute } from '../../types/map';

type Stroke = Omit<MapPolylineProps, 'coordinates'>;

interface PartPolylineProps extends Stroke {
  positions: LonLat[];
}

const PartPolyline = memo(function PartPolyline({
  positions,
  ...stroke
}: PartPolylineProps): ReactElement {
  const coordinates = useMemo(() => toLatLngs(positions), [positions]);
  return <Polyline {...stroke} coordinates={coordinates} />;
});

/**
 * A casing and a line for each part, mounted even while the part is empty.
 *
 * iOS moves an overlay to the top whenever it changes. Casings come first, so a changed part's line
 * ends above its casing, and they have butt caps, so none covers the next part's line.
 */
export function RoutePolylines({
  line,
  color,
  casingColor,
  width,
  casingWidth,
  zIndex,
}: MapRoute & { zIndex: number }): ReactElement {
  function renderParts(stroke: Stroke): ReactElement[] {
    return line.map((positions, partIndex) => (
      <PartPolyline key={partIndex} positions={positions} {...stroke} />
    ));
  }

  return (
    <>
      {renderParts({ strokeColor: casingColor, strokeWidth: casingWidth, lineCap: 'butt', zIndex })}
      {renderParts({
        strokeColor: color,
        strokeWidth: width,
        lineCap: 'round',
        zIndex: zIndex + 1,
      })}
    </>
  );
}

import type { LonLat } from '@pacenote/contract';
import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { type MapPolylineProps, Polyline } from 'react-native-maps';

import { Z_INDEXES } from './zIndexes';
import type { MapRoute } from '../../types/map';

type Stroke = Omit<MapPolylineProps, 'coordinates'>;

const CASING_STROKE: Stroke = { lineCap: 'butt', zIndex: Z_INDEXES.casing };
const LINE_STROKE: Stroke = { lineCap: 'round', zIndex: Z_INDEXES.line };

interface PartPolylineProps extends Stroke {
  positions: LonLat[];
}

const PartPolyline = memo(function PartPolyline({
  positions,
  ...stroke
}: PartPolylineProps): ReactElement {
  const coordinates = useMemo(
    () => positions.map(([longitude, latitude]) => ({ latitude, longitude })),
    [positions],
  );
  return <Polyline {...stroke} coordinates={coordinates} />;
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
  function renderParts(stroke: Stroke): ReactElement[] {
    return line.map((positions, partIndex) => (
      <PartPolyline key={partIndex} positions={positions} {...stroke} />
    ));
  }

  return (
    <Fragment key={`${casingColor} ${casingWidth}`}>
      {renderParts({ ...CASING_STROKE, strokeColor: casingColor, strokeWidth: casingWidth })}
      {renderParts({ ...LINE_STROKE, strokeColor: color, strokeWidth: width })}
    </Fragment>
  );
}

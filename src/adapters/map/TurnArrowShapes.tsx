import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { toLatLngs } from './conversions';
import { Z_INDEXES } from './zIndexes';
import type { MapArrow } from '../../types/map';

/** The shaft's line comes last, so it covers the head's outline where the two join. */
export const TurnArrowShapes = memo(function TurnArrowShapes({
  shaft,
  head,
  color,
  casingColor,
  width,
  casingWidth,
}: MapArrow): ReactElement {
  const shaftCoordinates = toLatLngs(shaft);
  return (
    <>
      <Polyline
        coordinates={shaftCoordinates}
        strokeColor={casingColor}
        strokeWidth={casingWidth}
        zIndex={Z_INDEXES.arrow}
      />
      <Polygon
        coordinates={toLatLngs(head)}
        fillColor={color}
        strokeColor={casingColor}
        strokeWidth={(casingWidth - width) / 2}
        zIndex={Z_INDEXES.arrow + 1}
      />
      <Polyline
        coordinates={shaftCoordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={Z_INDEXES.arrow + 2}
      />
    </>
  );
});

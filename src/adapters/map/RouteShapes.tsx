import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { RoutePolylines } from './RoutePolylines';
import { TurnArrowShapes } from './TurnArrowShapes';
import { Z_INDEXES } from './zIndexes';
import type { MapRoute, MapViewProps } from '../../types/map';

interface RouteShapesProps extends Pick<MapViewProps, 'alternativeRoutes' | 'turnArrow'> {
  route: MapRoute;
}

/**
 * The alternatives, the route and the arrow, from bottom to top. iOS moves an overlay to the top
 * when it is added or changed, so each key re-adds the shapes that must stay above a changed one.
 */
export function RouteShapes({
  route,
  alternativeRoutes,
  turnArrow,
}: RouteShapesProps): ReactElement {
  const lineStartKey = Platform.OS === 'ios' ? route.line[0].at(0)?.join() : undefined;
  return (
    <Fragment key={`${route.color} ${route.casingColor} ${alternativeRoutes.length}`}>
      {alternativeRoutes.map((alternative, index) => (
        <RoutePolylines key={index} {...alternative} zIndex={Z_INDEXES.alternativeRoute} />
      ))}
      <RoutePolylines {...route} zIndex={Z_INDEXES.route} />
      {turnArrow && <TurnArrowShapes key={lineStartKey} {...turnArrow} />}
    </Fragment>
  );
}

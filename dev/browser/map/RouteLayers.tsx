import type { Feature, Geometry } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect } from 'react';

import type { MapArrow, MapRoute, MapViewProps } from '../../../src/types/map';

const SOURCE_ID = 'routes';
const LINE_LAYER_ID = 'lines';
const FILL_LAYER_ID = 'fills';

interface RouteLayersProps extends Pick<MapViewProps, 'alternativeRoutes' | 'turnArrow'> {
  map: MapLibreMap;
  route: MapRoute;
}

function createFeature(geometry: Geometry, color: string, width: number): Feature {
  return { type: 'Feature', geometry, properties: { color, width } };
}

function getRouteFeatures({ line, color, casingColor, width, casingWidth }: MapRoute): Feature[] {
  const coordinates = line.filter((part) => part.length > 1);
  return [
    createFeature({ type: 'MultiLineString', coordinates }, casingColor, casingWidth),
    createFeature({ type: 'MultiLineString', coordinates }, color, width),
  ];
}

function getArrowFeatures({ shaft, head, ...stroke }: MapArrow): Feature[] {
  const [shaftCasing, shaftLine] = getRouteFeatures({ line: [shaft], ...stroke });
  const ring = [...head, head[0]];
  const outlineWidth = stroke.casingWidth - stroke.width;
  return [
    shaftCasing,
    createFeature({ type: 'LineString', coordinates: ring }, stroke.casingColor, outlineWidth),
    shaftLine,
    createFeature({ type: 'Polygon', coordinates: [ring] }, stroke.color, 0),
  ];
}

/** A layer draws its features in their order: the alternatives, the route, then the arrow. */
export function RouteLayers({
  map,
  route,
  alternativeRoutes,
  turnArrow,
}: RouteLayersProps): ReactElement {
  useEffect(() => {
    map.addSource(SOURCE_ID, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
    });
    map.addLayer({
      id: LINE_LAYER_ID,
      type: 'line',
      source: SOURCE_ID,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    });
    map.addLayer({
      id: FILL_LAYER_ID,
      type: 'fill',
      source: SOURCE_ID,
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': ['get', 'color'] },
    });
    return () => {
      map.removeLayer(FILL_LAYER_ID).removeLayer(LINE_LAYER_ID).removeSource(SOURCE_ID);
    };
  }, [map]);

  useEffect(() => {
    const features = [...alternativeRoutes, route].flatMap(getRouteFeatures);
    if (turnArrow) features.push(...getArrowFeatures(turnArrow));
    void map.getSource<GeoJSONSource>(SOURCE_ID)?.setData({ type: 'FeatureCollection', features });
  }, [map, route, alternativeRoutes, turnArrow]);

  // End-to-end tests cannot read the canvas, so the DOM exposes the route's point count.
  return <data hidden data-testid="route-point-count" value={route.line.flat().length} />;
}

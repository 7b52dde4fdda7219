import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect } from 'react';

import type { MapRoute } from '../../../src/types/map';

const SOURCE_ID = 'route';
const CASING_LAYER_ID = 'route-casing';
const LINE_LAYER_ID = 'route-line';

interface RouteLayerProps {
  map: MapLibreMap;
  route: MapRoute;
}

export function RouteLayer({ map, route }: RouteLayerProps): ReactElement {
  const { line, color, casingColor, width, casingWidth } = route;

  useEffect(() => {
    const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
    map.addSource(SOURCE_ID, {
      type: 'geojson',
      data: { type: 'MultiLineString', coordinates: [] },
    });
    map.addLayer({ id: CASING_LAYER_ID, type: 'line', source: SOURCE_ID, layout });
    map.addLayer({ id: LINE_LAYER_ID, type: 'line', source: SOURCE_ID, layout });
    return () => {
      map.removeLayer(LINE_LAYER_ID).removeLayer(CASING_LAYER_ID).removeSource(SOURCE_ID);
    };
  }, [map]);

  useEffect(() => {
    const coordinates = line.filter((part) => part.length > 1);
    void map.getSource<GeoJSONSource>(SOURCE_ID)?.setData({ type: 'MultiLineString', coordinates });
  }, [map, line]);

  useEffect(() => {
    map.setPaintProperty(LINE_LAYER_ID, 'line-color', color);
    map.setPaintProperty(LINE_LAYER_ID, 'line-width', width);
    map.setPaintProperty(CASING_LAYER_ID, 'line-color', casingColor);
    map.setPaintProperty(CASING_LAYER_ID, 'line-width', casingWidth);
  }, [map, color, casingColor, width, casingWidth]);

  // End-to-end tests cannot read the canvas, so the DOM states what it shows.
  return <data hidden data-testid="route-point-count" value={line.flat().length} />;
}

import type { LonLat } from '@pacenote/contract';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useId } from 'react';

import { LAYER_SLOTS } from './createMap';
import type { MapRoute } from '../../../src/types/map';

interface RoutePartLayerProps {
  map: MapLibreMap;
  positions: LonLat[];
  route: MapRoute;
}

/** One part of the route line. The casings of all parts lie under the lines of all parts. */
export function RoutePartLayer({ map, positions, route }: RoutePartLayerProps): ReactElement {
  const { color, casingColor, width, casingWidth } = route;
  const lineId = useId();
  const casingId = useId();

  useEffect(() => {
    const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
    map.addSource(lineId, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id: casingId, type: 'line', source: lineId, layout }, LAYER_SLOTS.casings);
    map.addLayer({ id: lineId, type: 'line', source: lineId, layout }, LAYER_SLOTS.lines);
    return () => void map.removeLayer(lineId).removeLayer(casingId).removeSource(lineId);
  }, [map, lineId, casingId]);

  useEffect(() => {
    const coordinates = positions.length > 1 ? [positions] : [];
    void map.getSource<GeoJSONSource>(lineId)?.setData({ type: 'MultiLineString', coordinates });
  }, [map, lineId, positions]);

  useEffect(() => {
    map.setPaintProperty(lineId, 'line-color', color);
    map.setPaintProperty(lineId, 'line-width', width);
    map.setPaintProperty(casingId, 'line-color', casingColor);
    map.setPaintProperty(casingId, 'line-width', casingWidth);
  }, [map, lineId, casingId, color, casingColor, width, casingWidth]);

  // End-to-end tests cannot read the canvas, so the DOM states what it shows.
  return <data hidden data-testid="route-point-count" value={positions.length} />;
}

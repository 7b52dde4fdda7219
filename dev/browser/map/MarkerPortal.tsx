import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/types/map';

interface MarkerPortalProps extends MapMarker {
  map: MapLibreMap;
}

function createMarker(): Marker {
  const element = document.createElement('div');
  element.inert = true;
  return new Marker({ element, subpixelPositioning: true });
}

/** Renders `content` into a MapLibre marker, within the app's React contexts. */
export function MarkerPortal({
  map,
  coordinate,
  rotationDeg,
  content,
}: MarkerPortalProps): ReactElement {
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat(coordinate).setRotation(rotationDeg);
  }, [marker, coordinate, rotationDeg]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(content, marker.getElement());
}

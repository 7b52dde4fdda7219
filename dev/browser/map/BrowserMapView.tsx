import type { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Camera } from './Camera';
import { createMap } from './createMap';
import { addGestureListeners } from './gestures';
import { MarkerPortal } from './MarkerPortal';
import { RouteLayers } from './RouteLayers';
import { TileLayer } from './TileLayer';
import type { MapViewProps } from '../../../src/types/map';

/** The app's map view on maplibre-gl. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { tileUrlTemplate, backgroundColor, cameraTransition, route, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (containerRef.current === null) return;
    const newMap = createMap(containerRef.current, getLatestProps().cameraTransition.camera);
    addGestureListeners(newMap, () => getLatestProps());
    newMap.on('style.load', () => setMap(newMap));
    // React runs this cleanup before those of the children, which still need the map.
    return () => queueMicrotask(() => newMap.remove());
  }, []);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, backgroundColor }}>
      {map && (
        <>
          <Camera map={map} transition={cameraTransition} />
          <TileLayer map={map} urlTemplate={tileUrlTemplate} />
          {route && <RouteLayers {...props} map={map} route={route} />}
          {markers.map((marker) => (
            <MarkerPortal key={marker.id} map={map} {...marker} />
          ))}
        </>
      )}
    </div>
  );
}

import { type CameraOptions, Map as MapLibreMap } from 'maplibre-gl';

import type { MapCamera } from '../../../src/types/map';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/utils/tileUrl';

/** MapLibre's world is 512 points wide at zoom 0, and the app's is 256. */
export const ZOOM_OFFSET = -1;

export function toCameraOptions({ center, zoom, bearingDeg }: MapCamera): CameraOptions {
  return { center, zoom: zoom + ZOOM_OFFSET, bearing: bearingDeg };
}

export function createMap(container: HTMLElement, camera: MapCamera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...toCameraOptions(camera),
    minZoom: MIN_ZOOM + ZOOM_OFFSET,
    maxZoom: MAX_ZOOM + ZOOM_OFFSET,
    attributionControl: false,
    bearingSnap: 0,
    dragRotate: false,
    fadeDuration: 0,
    keyboard: false,
    touchPitch: false,
    trackResize: false,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
  });
  map.touchZoomRotate.disableRotation();

  // `clientWidth` is 0 on a hidden screen, and a resize to 0 would discard the loaded tiles.
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientWidth > 0) map.resize();
  });
  resizeObserver.observe(container);
  map.on('remove', () => resizeObserver.disconnect());

  map.on('dataloading', () => (container.ariaBusy = 'true'));
  map.on('render', () => (container.ariaBusy = String(!map.areTilesLoaded())));

  // A failed tile leaves the background showing, as it does on the phone.
  map.on('error', (event) => {
    if ('tile' in event) map.triggerRepaint();
    else console.error(event.error);
  });
  return map;
}

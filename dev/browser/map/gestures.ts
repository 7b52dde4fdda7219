import type { Coordinate } from '@pacenote/contract';
import type { LngLat, Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import { ZOOM_OFFSET } from './createMap';
import type { MapViewProps } from '../../../src/types/map';

const LONG_PRESS_DELAY_MS = 500;

function toWrappedCoordinate(lngLat: LngLat): Coordinate {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}

/** Reports press, long press, pan and zoom, by mouse or touch. */
export function addGestureListeners(map: MapLibreMap, getProps: () => MapViewProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let isGestureActive = false;

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function startLongPress({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    const isPrimary =
      'touches' in originalEvent ? originalEvent.touches.length === 1 : originalEvent.button === 0;
    if (!isPrimary) return;
    longPressTimer = setTimeout(
      () => getProps().onLongPress?.(toWrappedCoordinate(lngLat)),
      LONG_PRESS_DELAY_MS,
    );
  }

  function reportGesture(): void {
    cancelLongPress();
    isGestureActive = true;
    getProps().onGesture?.();
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const type of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'remove']) {
    map.on(type, cancelLongPress);
  }
  map.on('click', ({ lngLat }) => getProps().onPress?.(toWrappedCoordinate(lngLat)));
  map.on('wheel', reportGesture);
  // Only a movement that the user causes has an originalEvent.
  map.on('move', ({ originalEvent }) => originalEvent && reportGesture());
  map.on('moveend', () => {
    if (!isGestureActive) return;
    isGestureActive = false;
    getProps().onGestureEnd?.(toWrappedCoordinate(map.getCenter()));
    getProps().onZoomChange?.(map.getZoom() - ZOOM_OFFSET);
  });
}

import type { Coordinate } from '@pacenote/contract';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { MapViewProps as NativeMapProps } from 'react-native-maps';

import { fromLatLng } from './conversions';

interface GestureHandlers {
  containerHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove'>;
  mapHandlers: Pick<
    NativeMapProps,
    'onPanDrag' | 'onDoublePress' | 'onRegionChangeStart' | 'onRegionChangeComplete'
  >;
}

/**
 * Detects pans and zooms. iOS never sets `isGesture` and has no pinch event, so a second finger on
 * the container counts as a zoom.
 */
export function useMapGestures(
  onGesture: () => void,
  onGestureEnd?: (center: Coordinate) => void,
): GestureHandlers {
  const isGestureActiveRef = useRef(false);

  function reportGesture(): void {
    isGestureActiveRef.current = true;
    onGesture();
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) reportGesture();
  }

  return {
    containerHandlers: { onTouchStart: handleTouch, onTouchMove: handleTouch },
    mapHandlers: {
      onPanDrag: reportGesture,
      onDoublePress: reportGesture,
      onRegionChangeStart(_region, { isGesture }) {
        if (isGesture) reportGesture();
      },
      onRegionChangeComplete(region) {
        if (!isGestureActiveRef.current) return;
        isGestureActiveRef.current = false;
        onGestureEnd?.(fromLatLng(region));
      },
    },
  };
}

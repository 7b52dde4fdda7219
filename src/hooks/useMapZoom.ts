import { useState } from 'react';

import type { CameraTransition } from '../types/map';

/** The zoom on screen: that of `transition`, until a gesture reports another to the setter. */
export function useMapZoom(transition: CameraTransition): [number, (zoom: number) => void] {
  const [gesture, setGesture] = useState({ transition, zoom: transition.camera.zoom });
  const zoom = gesture.transition === transition ? gesture.zoom : transition.camera.zoom;
  return [zoom, (newZoom) => setGesture({ transition, zoom: newZoom })];
}

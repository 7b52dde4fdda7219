import type MapView from 'react-native-maps';

import { type MapProjection, toNativeCamera } from './conversions';
import { wrapDegrees } from '../../domain/geo';
import type { CameraTransition, MapCamera } from '../../types/map';
import { appLifecycle } from '../appLifecycle';

/** Longitude and bearing are interpolated along the shorter arc. */
function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  if (progress >= 1) return to;
  const lonDelta = wrapDegrees(to.center.lon - from.center.lon);
  const bearingDelta = wrapDegrees(to.bearingDeg - from.bearingDeg);
  return {
    center: {
      lat: from.center.lat + (to.center.lat - from.center.lat) * progress,
      lon: wrapDegrees(from.center.lon + lonDelta * progress),
    },
    zoom: from.zoom + (to.zoom - from.zoom) * progress,
    bearingDeg: (from.bearingDeg + bearingDelta * progress + 360) % 360,
  };
}

/**
 * Sets the camera once per frame. `animateCamera` would stop between fixes: iOS ignores its
 * duration, and Android eases in and out.
 */
export class CameraAnimator {
  private frameId: number | null = null;
  private lastTransition: CameraTransition | null = null;
  private currentCamera: MapCamera | null = null;
  private isMovedByUser = false;

  /** Repeating a transition jumps to its end, unless the user has moved the map since. */
  runTransition(map: MapView, transition: CameraTransition, projection: MapProjection): void {
    const isRepeat = transition === this.lastTransition;
    if (isRepeat && this.isMovedByUser) return;
    this.lastTransition = transition;
    this.cancelFrame();

    const { camera } = transition;
    const startCamera = this.currentCamera ?? camera;
    const durationMs = isRepeat || this.currentCamera === null ? 0 : transition.durationMs;
    const isStartUnknown = this.isMovedByUser;
    this.isMovedByUser = false;
    if (isStartUnknown && durationMs > 0) {
      this.currentCamera = camera;
      map.animateCamera(toNativeCamera(camera, projection), { duration: durationMs });
      return;
    }

    const startTimeMs = performance.now();
    const renderFrame = (): void => {
      // In the background, `requestAnimationFrame` is not synchronized to a display.
      const isAnimated = durationMs > 0 && appLifecycle.isInForeground();
      const progress = isAnimated ? (performance.now() - startTimeMs) / durationMs : 1;
      this.currentCamera = interpolateCamera(startCamera, camera, progress);
      map.setCamera(toNativeCamera(this.currentCamera, projection));
      this.frameId = progress < 1 ? requestAnimationFrame(renderFrame) : null;
    };
    renderFrame();
  }

  /** Stops camera updates until the next transition. */
  handleGesture(): void {
    this.isMovedByUser = true;
    this.cancelFrame();
  }

  cancelFrame(): void {
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
    this.frameId = null;
  }
}

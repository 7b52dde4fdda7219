import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraMode } from './useCameraControls';
import type { MapScene } from './useMapScene';
import { useApp } from '../contexts/AppContext';
import { getDistanceM } from '../domain/geo';
import {
  anchorCamera,
  fitBounds,
  getCenterAnchor,
  getLookAheadAnchor,
  getLookAheadZoomOffset,
  getZoomForSpeed,
  type ScreenPoint,
  STREET_ZOOM,
  type Viewport,
} from '../domain/map/camera';
import { motionDurationMs } from '../theme';
import type { CameraTransition, MapCamera } from '../types/map';

const FIX_INTERVAL_MS = 1000;
/** A longer transition is not animated, because that would request every intermediate tile. */
const MAX_ANIMATED_DISTANCE_M = 5000;

interface CameraTarget {
  mode: CameraMode;
  /** Null leaves the camera unchanged. */
  camera: MapCamera | null;
  /** Where the vehicle stays on screen while the camera follows it. */
  vehicleAnchor: ScreenPoint | null;
}

interface MapCameraState {
  transition: CameraTransition;
  vehicleAnchor: ScreenPoint | null;
}

/** Returns a new transition only when the camera has to move. */
export function useMapCamera(
  mode: CameraMode,
  scene: MapScene,
  viewport: Viewport,
): MapCameraState {
  const { stores } = useApp();
  const isMotionReduced = useReducedMotion();
  const target = getCameraTarget(mode, scene, viewport);
  const [previousTarget, setPreviousTarget] = useState(target);
  const [transition, setTransition] = useState<CameraTransition>(() => ({
    camera: target.camera ?? {
      center: stores.settings.getState().lastCenter,
      zoom: STREET_ZOOM,
      bearingDeg: 0,
    },
    durationMs: 0,
  }));

  if (!isEqual(target, previousTarget)) {
    setPreviousTarget(target);
    if (target.camera !== null) {
      const isJump =
        isMotionReduced ||
        getDistanceM(transition.camera.center, target.camera.center) > MAX_ANIMATED_DISTANCE_M;
      setTransition({
        camera: target.camera,
        durationMs: isJump ? 0 : getDurationMs(previousTarget, target),
      });
    }
  }

  return { transition, vehicleAnchor: target.vehicleAnchor };
}

function getCameraTarget(
  mode: CameraMode,
  { isOnRoute, route, vehicle }: MapScene,
  viewport: Viewport,
): CameraTarget {
  if (mode === 'overview') {
    return { mode, camera: route && fitBounds(route.bounds, viewport), vehicleAnchor: null };
  }
  if (mode === 'free' || vehicle === null) return { mode, camera: null, vehicleAnchor: null };

  const isHeadingUp = mode === 'headingUp';
  const vehicleAnchor =
    isHeadingUp && isOnRoute ? getLookAheadAnchor(viewport) : getCenterAnchor(viewport);
  const speedZoom = getZoomForSpeed(vehicle.speedKmh);
  const camera = {
    center: vehicle.coordinate,
    // Off the route, `zoom` is at most `STREET_ZOOM`, so that the route stays in the viewport.
    zoom: isOnRoute
      ? speedZoom + getLookAheadZoomOffset(vehicleAnchor, viewport)
      : Math.min(speedZoom, STREET_ZOOM),
    bearingDeg: isHeadingUp ? (vehicle.headingDeg ?? 0) : 0,
  };
  return { mode, camera: anchorCamera(camera, vehicleAnchor, viewport), vehicleAnchor };
}

/** While following, a transition lasts `FIX_INTERVAL_MS`, so motion is continuous. */
function getDurationMs(previous: CameraTarget, next: CameraTarget): number {
  const isStillFollowing =
    next.vehicleAnchor !== null &&
    next.mode === previous.mode &&
    isEqual(next.vehicleAnchor, previous.vehicleAnchor);
  return isStillFollowing ? FIX_INTERVAL_MS : motionDurationMs.medium;
}

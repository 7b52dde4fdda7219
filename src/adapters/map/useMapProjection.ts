import { useEffect, useMemo, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { LatLng } from 'react-native-maps';

import { fromLatLng, type MapProjection } from './conversions';
import { getParallelLengthM, projectCoordinate, RADIANS_PER_DEGREE } from '../../domain/geo';
import { consoleLogger } from '../consoleLogger';

const ASSUMED_FIELD_OF_VIEW_DEG = 30;

function getDefaultProjection(viewHeight: number): MapProjection {
  const halfAngle = (ASSUMED_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE;
  return { focalLength: viewHeight / 2 / Math.tan(halfAngle), centerOffsetY: 0 };
}

/** The distance on the Mercator plane, as a fraction of the world's width. */
function getWorldDistance(from: LatLng, to: LatLng): number {
  const start = projectCoordinate(fromLatLng({ ...from, longitude: 0 }));
  const end = projectCoordinate(fromLatLng({ ...to, longitude: to.longitude - from.longitude }));
  return Math.hypot(end.x - start.x, end.y - start.y);
}

async function measureProjection(map: MapView, viewHeight: number): Promise<MapProjection> {
  const [{ center, altitude = 0 }, topLeft, bottomLeft] = await Promise.all([
    map.getCamera(),
    map.coordinateForPoint({ x: 0, y: 0 }),
    map.coordinateForPoint({ x: 0, y: viewHeight }),
  ]);
  const edgeLength = getWorldDistance(topLeft, bottomLeft);
  const focalLength = (altitude * viewHeight) / (edgeLength * getParallelLengthM(center.latitude));
  // By the law of cosines, this locates the center along the left edge.
  const squaresDifference =
    getWorldDistance(topLeft, center) ** 2 - getWorldDistance(bottomLeft, center) ** 2;
  const centerOffsetY = (viewHeight * squaresDifference) / (2 * edgeLength ** 2);

  if (focalLength > 0 && Math.abs(centerOffsetY) < viewHeight / 4) {
    return { focalLength, centerOffsetY };
  }
  throw new Error(`Implausible focalLength ${focalLength} or centerOffsetY ${centerOffsetY}`);
}

/**
 * MapKit documents neither its field of view nor how safe areas shift its center, so on iOS both
 * are measured once the map is ready. Google Maps needs neither.
 */
export function useMapProjection(
  mapRef: RefObject<MapView | null>,
  isMapReady: boolean,
  viewHeight: number,
): MapProjection {
  const defaultProjection = useMemo(() => getDefaultProjection(viewHeight), [viewHeight]);
  const [measuredProjection, setMeasuredProjection] = useState<MapProjection | null>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !isMapReady || mapRef.current === null) return;
    measureProjection(mapRef.current, viewHeight).then(setMeasuredProjection, (error: unknown) => {
      consoleLogger.logError('Failed to measure the map projection', error);
    });
  }, [mapRef, isMapReady, viewHeight]);

  return measuredProjection ?? defaultProjection;
}

import type { Coordinate, LonLat } from '@pacenote/contract';
import { useMemo } from 'react';

import { useAppStore } from '../contexts/AppContext';
import { type Bounds, getBounds } from '../domain/map/camera';
import { createRouteLine } from '../domain/navigation';
import { isRouteStale } from '../services/navigation/tripStatus';
import type { RoutePlan } from '../stores/destinationState';
import type { LocationState } from '../stores/locationState';
import type { Trip } from '../stores/navigationState';
import type { Route, RouteLine, TurnArrow } from '../types/navigation';

interface Vehicle {
  coordinate: Coordinate;
  /** Null until the direction of travel is known. */
  headingDeg: number | null;
  speedKmh: number;
  roadName: string | null;
  /** True in a tunnel without fixes. */
  isEstimated: boolean;
}

interface RouteExtent {
  destination: Coordinate;
  wholeLine: RouteLine;
  /** The routes of a plan that are not selected. */
  alternativeLines: RouteLine[];
  /** Contains every line and the destination. */
  bounds: Bounds;
}

/** What the map shows, apart from its tiles. */
export interface MapScene {
  /** True while the car follows the route of a trip. */
  isOnRoute: boolean;
  vehicle: Vehicle | null;
  /** The route around the next maneuver. */
  turn: TurnArrow | null;
  route: (RouteExtent & { line: RouteLine; isStale: boolean }) | null;
}

/**
 * A `plan` is shown instead of the trip. While `isPaused`, the scene is empty and a fix causes no
 * render.
 */
export function useMapScene(plan: RoutePlan | null, isPaused: boolean): MapScene {
  const location = useAppStore('location', (state) => (isPaused ? null : state));
  const trip = useAppStore('navigation', (state) => (isPaused || plan ? null : state.trip));
  const tripRoute = trip?.route;
  const extent = useMemo(
    () => (plan ? getPlanExtent(plan) : tripRoute && getTripExtent(tripRoute)),
    [plan, tripRoute],
  );
  const isStale = trip !== null && isRouteStale(trip);

  return {
    isOnRoute: trip !== null && !isStale && !trip.isUTurnRequired,
    vehicle: location && getVehicle(location, trip),
    turn: trip === null || isStale ? null : trip.turnArrow,
    route: extent
      ? {
          ...extent,
          line: trip?.routeLine ?? extent.wholeLine,
          isStale,
        }
      : null,
  };
}

function getVehicle(
  { lastFix, headingDeg, speedKmh }: LocationState,
  trip: Trip | null,
): Vehicle | null {
  const position = trip?.snappedPosition ?? lastFix;
  if (position === null) return null;
  return {
    coordinate: { lat: position.lat, lon: position.lon },
    headingDeg: trip?.snappedPosition?.bearingDeg ?? headingDeg,
    speedKmh: speedKmh ?? lastFix?.speedKmh ?? 0,
    roadName: trip?.roadName ?? null,
    isEstimated: trip?.isPositionEstimated ?? false,
  };
}

function getPlanExtent(plan: RoutePlan): RouteExtent {
  if (plan.status !== 'ready') return getExtent([], plan.place);
  const geometries = plan.routes.map((route) => route.geometry);
  const alternatives = geometries.filter((_, index) => index !== plan.selectedIndex);
  return getExtent(geometries[plan.selectedIndex], plan.place, alternatives);
}

function getTripExtent({ geometry, destLat, destLon }: Route): RouteExtent {
  return getExtent(geometry, { lat: destLat, lon: destLon });
}

function getExtent(
  geometry: LonLat[],
  { lat, lon }: Coordinate,
  alternatives: LonLat[][] = [],
): RouteExtent {
  return {
    destination: { lat, lon },
    wholeLine: createRouteLine(geometry),
    alternativeLines: alternatives.map(createRouteLine),
    bounds: getBounds([[lon, lat], ...geometry, ...alternatives.flat()]),
  };
}

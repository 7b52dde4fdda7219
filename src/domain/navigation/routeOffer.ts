import type { Coordinate, RouteOption, RouteResponse } from '@pacenote/contract';

import { getDistanceToRouteM } from './nearestPoint';
import { rankRoutes } from './routeChoice';
import { fitRouteToCar, type RouteCandidate } from './routeEntry';
import { createRoutePolyline, getPositionAtDistance } from './routePolyline';
import type { LocationFix } from '../../types/location';
import { getDistanceM, toCoordinate } from '../geo';

const MAX_ROUTE_COUNT = 3;
/** Further from the origin of a request, only the routes that the car is on remain valid. */
export const MAX_ORIGIN_DISTANCE_M = 200;
const MAX_ON_ROUTE_DISTANCE_M = 50;
/** A route that takes longer than `best × ratio + margin` is not offered. */
const MAX_TIME_RATIO = 1.5;
const MAX_TIME_MARGIN_S = 120;

const OVERLAP_SAMPLE_COUNT = 20;
const OVERLAP_TOLERANCE_M = 20;
/** A route with this overlap with a better one is not offered. */
const MIN_DUPLICATE_OVERLAP = 0.75;
/** A new route with this overlap with the selected one is the same route. */
const MIN_SAME_ROUTE_OVERLAP = 0.9;
/** The overlap from which a route is preferred as a replacement for the selected one. */
const MIN_SIMILAR_ROUTE_OVERLAP = 0.5;

/** A response with the origin of its request. */
export interface RouteCalculation {
  origin: Coordinate;
  response: RouteResponse;
}

export interface RouteSelection {
  route: RouteOption;
  avoidsTolls: boolean;
}

export interface RouteOffer {
  /** One to three routes from the car's position, the recommended one first. */
  routes: RouteOption[];
  selectedIndex: number;
}

/**
 * The routes to choose from for a car at `fix`, or null when `calculation` has none from there.
 * The selected one continues `selection`; without it, it is the first.
 */
export function offerRoutes(
  { origin, response }: RouteCalculation,
  fix: LocationFix,
  selection: RouteSelection | null,
): RouteOffer | null {
  const isNearOrigin = getDistanceM(origin, fix) <= MAX_ORIGIN_DISTANCE_M;
  const routes = limitRoutes(
    rankRoutes(response, fix, false)
      .filter((candidate) => isNearOrigin || isCarOnRoute(candidate, fix))
      .map(({ route }) => route),
  );
  const offer = selection ? applySelection(routes, selection, fix) : { routes, selectedIndex: 0 };
  return offer.routes.length > 0 ? offer : null;
}

/** Choosing a toll-free route over one with a toll sets `avoidsTolls`; choosing a toll clears it. */
export function createSelection(
  { routes, selectedIndex }: RouteOffer,
  previous: RouteSelection | null,
): RouteSelection {
  const route = routes[selectedIndex];
  const hasDeclinedToll = previous?.avoidsTolls === true || routes.some(({ hasToll }) => hasToll);
  return { route, avoidsTolls: !route.hasToll && hasDeclinedToll };
}

function isCarOnRoute({ route, entry }: RouteCandidate, fix: LocationFix): boolean {
  const start = toCoordinate(route.geometry[0]);
  return entry === 'ahead' && getDistanceM(fix, start) <= MAX_ON_ROUTE_DISTANCE_M;
}

/** Drops duplicate and slow routes, but keeps the best toll-free route. */
function limitRoutes(rankedRoutes: RouteOption[]): RouteOption[] {
  const routes: RouteOption[] = [];
  for (const route of rankedRoutes) {
    if (routes.length === MAX_ROUTE_COUNT) break;
    const isSlow = route.timeS > rankedRoutes[0].timeS * MAX_TIME_RATIO + MAX_TIME_MARGIN_S;
    if (!isSlow && !routes.some((other) => isDuplicate(route, other))) routes.push(route);
  }
  const tollFreeRoute = rankedRoutes.find(({ hasToll }) => !hasToll);
  return tollFreeRoute && routes.every(({ hasToll }) => hasToll)
    ? appendRoute(routes, tollFreeRoute)
    : routes;
}

/** Measures the shorter route, so one that only adds a loop to the other is a duplicate too. */
function isDuplicate(first: RouteOption, second: RouteOption): boolean {
  const [shorter, longer] = first.distanceM < second.distanceM ? [first, second] : [second, first];
  return isMatch(shorter, longer, MIN_DUPLICATE_OVERLAP);
}

function applySelection(
  routes: RouteOption[],
  selection: RouteSelection,
  fix: LocationFix,
): RouteOffer {
  const sameIndex = routes.findIndex((route) =>
    isMatch(route, selection.route, MIN_SAME_ROUTE_OVERLAP),
  );
  if (sameIndex !== -1) return { routes, selectedIndex: sameIndex };

  // The backend's alternatives differ between origins, so it can omit a route that the car is on.
  const previous = fitRouteToCar(selection.route, fix);
  if (isCarOnRoute(previous, fix)) {
    const extendedRoutes = appendRoute(routes, previous.route);
    return { routes: extendedRoutes, selectedIndex: extendedRoutes.length - 1 };
  }

  const allowedRoutes = routes.filter(({ hasToll }) => !(selection.avoidsTolls && hasToll));
  const overlaps = allowedRoutes.map((route) => getOverlap(route, selection.route));
  const similarIndex = overlaps.indexOf(Math.max(...overlaps, MIN_SIMILAR_ROUTE_OVERLAP));
  const replacement = allowedRoutes[similarIndex] ?? allowedRoutes[0] ?? routes[0];
  return { routes, selectedIndex: routes.indexOf(replacement) };
}

/** Replaces the last of `routes` when there are `MAX_ROUTE_COUNT` already. */
function appendRoute(routes: RouteOption[], route: RouteOption): RouteOption[] {
  return [...routes.slice(0, MAX_ROUTE_COUNT - 1), route];
}

function isMatch(route: RouteOption, other: RouteOption, minOverlap: number): boolean {
  return !route.hasToll === !other.hasToll && getOverlap(route, other) >= minOverlap;
}

/** The fraction of `route` that runs along `other`. */
function getOverlap(route: RouteOption, other: RouteOption): number {
  const polyline = createRoutePolyline(route.geometry);
  const otherPolyline = createRoutePolyline(other.geometry);
  const samples = Array.from({ length: OVERLAP_SAMPLE_COUNT }, (_, index) =>
    getPositionAtDistance(polyline, (polyline.lengthM * (index + 0.5)) / OVERLAP_SAMPLE_COUNT),
  );
  const sharedSamples = samples.filter(
    (sample) => getDistanceToRouteM(otherPolyline, sample) <= OVERLAP_TOLERANCE_M,
  );
  return sharedSamples.length / OVERLAP_SAMPLE_COUNT;
}

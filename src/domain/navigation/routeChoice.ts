import { type RouteResponse, U_TURN_PENALTY_S } from '@pacenote/contract';

import { fitRouteToCar, isReversingEntry, type RouteCandidate } from './routeEntry';
import type { LocationFix } from '../../types/location';

/**
 * The routes of `response` that the car at `fix` can take, best first, and at least one. With
 * `avoidsTolls`, routes with a toll come last.
 */
export function rankRoutes(
  response: RouteResponse,
  fix: LocationFix | null,
  avoidsTolls: boolean,
): RouteCandidate[] {
  const { alternatives = [], ...mainRoute } = response;
  const candidates = [mainRoute, ...alternatives].map((option) => fitRouteToCar(option, fix));
  const [mainCandidate] = candidates;
  const hasAheadEntry = candidates.some(({ entry }) => entry === 'ahead');
  const isOneWayAhead = candidates.some((candidate) => candidate.isOneWayAhead);
  const shortestTimeS = Math.min(
    ...candidates
      .filter(({ entry }) => entry === mainCandidate.entry)
      .map(({ route }) => route.timeS),
  );

  /** Lower is better, and earlier elements take precedence. */
  function getSortKey(candidate: RouteCandidate): number[] {
    const { route, entry } = candidate;
    // The backend's cost includes more than time, so `mainCandidate` sorts first for its `entry`.
    const timeS = candidate === mainCandidate ? shortestTimeS : route.timeS;
    return [
      Number(entry === 'wrongWay'),
      Number(entry === 'uTurn' && isOneWayAhead),
      Number(avoidsTolls && route.hasToll === true),
      Number((entry === 'missed' || entry === 'opposedRoad') && hasAheadEntry),
      timeS + (isReversingEntry(entry) ? U_TURN_PENALTY_S : 0),
    ];
  }

  const ranked = [...candidates].sort((first, second) =>
    compareKeys(getSortKey(first), getSortKey(second)),
  );
  return ranked.filter(({ entry }) => entry === 'ahead' || entry === ranked[0].entry);
}

function compareKeys(first: number[], second: number[]): number {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return index === -1 ? 0 : first[index] - second[index];
}

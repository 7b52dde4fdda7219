import type { Coordinate, Place } from '@pacenote/contract';

import { getDistanceM } from '../geo';

/**
 * Sorts places of equal `matchRank` by distance from `position`. The server's order is kept when
 * `position` is null or a place has no `matchRank`.
 */
export function orderPlaces(places: Place[], position: Coordinate | null): Place[] {
  if (position === null || places.some(({ matchRank }) => matchRank === undefined)) return places;
  return places
    .map((place) => ({
      place,
      rank: place.matchRank ?? 0,
      distanceM: getDistanceM(position, place),
    }))
    .sort((first, second) => first.rank - second.rank || first.distanceM - second.distanceM)
    .map(({ place }) => place);
}

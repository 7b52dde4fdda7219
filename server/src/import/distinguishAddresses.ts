import type { Coordinate } from '@pacenote/contract';

import { getDistanceM } from '../geo/geometry';
import { PointIndex } from '../geo/pointIndex';
import { groupBy } from '../groupBy';
import type { IndexedPlace } from '../search/writeSearchIndex';

type AddressFormatter = (place: IndexedPlace, landmark: IndexedPlace | undefined) => string;

const MAX_LANDMARK_DISTANCE_M = 2000;
const MAX_NEAR_DISTANCE_M = 200;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Returns an offset such as "80 m north-east". */
function formatOffset(origin: Coordinate, point: Coordinate): string {
  const eastDeg = (point.lon - origin.lon) * Math.cos((origin.lat * Math.PI) / 180);
  const turns = Math.atan2(eastDeg, point.lat - origin.lat) / (2 * Math.PI);
  const distanceM = Math.max(10, Math.round(getDistanceM(origin, point) / 10) * 10);
  return `${distanceM} m ${COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length))}`;
}

/** Returns "Landstrasse 12, Vaduz" for a house, or "Coop, Vaduz" for another place. */
function formatLandmark({ name, address }: IndexedPlace): string {
  return [...new Set([name, address.split(', ').at(-1)])].join(', ');
}

/** From the most readable to the most precise. */
const ADDRESS_FORMATTERS: AddressFormatter[] = [
  (place, landmark) =>
    landmark && getDistanceM(place, landmark) <= MAX_NEAR_DISTANCE_M
      ? `Near ${formatLandmark(landmark)}`
      : place.address,
  (place, landmark) =>
    landmark ? `${formatOffset(landmark, place)} of ${formatLandmark(landmark)}` : place.address,
  ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
];

function findAmbiguousPlaces(places: IndexedPlace[]): IndexedPlace[] {
  const groups = groupBy(places, ({ name, address }) => `${name}\n${address}`.toLowerCase());
  return [...groups.values()].filter((group) => group.length > 1).flat();
}

/** Rewrites the `address` of places that share their name and address, so that each pair is unique. */
export function distinguishAddresses(places: IndexedPlace[]): void {
  const ambiguousPlaces = findAmbiguousPlaces(places);
  const ambiguousSet = new Set(ambiguousPlaces);
  const landmarkIndex = new PointIndex(
    places.filter(
      (place) => !ambiguousSet.has(place) && !place.isUnnamed && place.category !== 'street',
    ),
  );
  const landmarks = new Map(
    ambiguousPlaces.map((place) => [
      place,
      landmarkIndex.findNearest(place, MAX_LANDMARK_DISTANCE_M),
    ]),
  );
  for (const formatAddress of ADDRESS_FORMATTERS) {
    for (const place of findAmbiguousPlaces(ambiguousPlaces)) {
      place.address = formatAddress(place, landmarks.get(place));
    }
  }
}

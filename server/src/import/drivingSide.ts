import type { Coordinate, DrivingSide } from '@pacenote/contract';

import { type Bounds, isInBounds } from '../geo/geometry';
import type { OsmData } from '../osm/pbfEncoder';

/** A country whose boundary is complete in the extract. */
export interface Country extends Bounds {
  drivingSide: DrivingSide;
}

/** Keeps an enclave, such as Hong Kong in a Guangdong extract, from deciding for the region. */
const MIN_ROAD_SHARE = 0.5;

function detectDrivingSide(
  countries: Country[],
  roadPoints: Coordinate[],
): DrivingSide | undefined {
  const sides = (['left', 'right'] as const).filter((side) => {
    const sideCountries = countries.filter(({ drivingSide }) => drivingSide === side);
    const coveredPoints = roadPoints.filter((point) =>
      sideCountries.some((country) => isInBounds(point, country)),
    );
    return coveredPoints.length > roadPoints.length * MIN_ROAD_SHARE;
  });
  return sides.length === 1 ? sides[0] : undefined;
}

/** Throws when neither the extract nor `requestedSide` gives a side, or when they disagree. */
export function resolveDrivingSide(
  countries: Country[],
  roadPoints: Coordinate[],
  requestedSide: DrivingSide | undefined,
): DrivingSide {
  const side = detectDrivingSide(countries, roadPoints) ?? requestedSide;
  if (!side) {
    throw new Error(
      'the extract has no complete country boundary around its roads, so the driving side is ' +
        'unknown. Pass --driving-side left or --driving-side right',
    );
  }
  if (requestedSide && requestedSide !== side) {
    throw new Error(
      `--driving-side is ${requestedSide}, but the country in the extract drives on the ${side}`,
    );
  }
  return side;
}

/** Above every id in OpenStreetMap. */
const FIRST_GENERATED_ID = 2 ** 36;
const BOUNDARY_MARGIN_DEG = 1;

/**
 * Valhalla assumes left-hand traffic outside country boundaries and looks up a country's side by
 * its English name. This rectangle gives `drivingSide` to every road that no real boundary covers.
 * Where boundaries overlap, the last by `name` applies, so a real country takes precedence.
 */
export function createFallbackBoundary(bounds: Bounds, drivingSide: DrivingSide): OsmData {
  const west = Math.max(bounds.west - BOUNDARY_MARGIN_DEG, -180);
  const south = Math.max(bounds.south - BOUNDARY_MARGIN_DEG, -90);
  const east = Math.min(bounds.east + BOUNDARY_MARGIN_DEG, 180);
  const north = Math.min(bounds.north + BOUNDARY_MARGIN_DEG, 90);
  const id = FIRST_GENERATED_ID;
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    name: '(fallback)',
    'name:en': drivingSide === 'left' ? 'Australia' : '(fallback)',
  };
  return {
    nodes: [
      { id, lat: south, lon: west },
      { id: id + 1, lat: north, lon: west },
      { id: id + 2, lat: north, lon: east },
      { id: id + 3, lat: south, lon: east },
    ],
    ways: [{ id, refs: [id, id + 1, id + 2, id + 3, id], tags: {} }],
    relations: [{ id, members: [{ type: 'way', ref: id, role: 'outer' }], tags }],
  };
}

import type { Coordinate, DrivingSide } from '@pacenote/contract';

import { type Bounds, isInBounds } from '../geo/geometry';

/** A country whose boundary is complete in the extract. */
export interface Country extends Bounds {
  drivingSide: DrivingSide;
}

/** A side must cover more than this share of `roadPoints`, which excludes an enclave. */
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

/** Throws when no side is detected and `requestedSide` is undefined, or when the two differ. */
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

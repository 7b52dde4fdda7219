import type { Coordinate } from '@pacenote/contract';

import type { Candidate } from './indexSchema';
import type { SearchIndex } from './searchIndex';
import { METERS_PER_DEGREE } from '../geo/geometry';
import { type CodeRange, coverCircle, decodeZCode, encodeZCode, MAX_Z_CODE } from '../geo/zOrder';

interface Match {
  code: number;
  distanceM: number;
}

function sortByDistance(matches: Match[]): Match[] {
  return matches.sort((first, second) => first.distanceM - second.distanceM);
}

function subtractRange(
  [first, last]: CodeRange,
  [firstRemoved, lastRemoved]: CodeRange,
): CodeRange[] {
  const parts: CodeRange[] = [
    [first, Math.min(last, firstRemoved - 1)],
    [Math.max(first, lastRemoved + 1), last],
  ];
  return parts.filter(([partFirst, partLast]) => partFirst <= partLast);
}

/**
 * Returns the `limit` matches of an FTS5 expression that are nearest to `center`. The matches next
 * to `center` in Z-order give a radius that holds at least `limit`, and only that circle is read.
 */
export function findNearest(
  index: SearchIndex,
  expression: string,
  center: Coordinate,
  limit: number,
): Candidate[] {
  const lonScale = Math.cos((center.lat * Math.PI) / 180);
  const createMatch = (code: number): Match => {
    // A flat projection is accurate enough to choose candidates, and costs less than a great circle.
    const { lat, lon } = decodeZCode(code);
    const [northDeg, eastDeg] = [lat - center.lat, (lon - center.lon) * lonScale];
    return { code, distanceM: Math.sqrt(northDeg ** 2 + eastDeg ** 2) * METERS_PER_DEGREE };
  };
  const { before, after } = index.findZCodesAround(expression, encodeZCode(center), limit);
  const matches = sortByDistance([...before, ...after].map(createMatch));

  if (matches.length >= limit) {
    const scannedRange: CodeRange = [before[limit - 1] ?? 0, after[limit - 1] ?? MAX_Z_CODE];
    const radiusM = matches[limit - 1].distanceM;
    const ranges = coverCircle(center, radiusM).flatMap((range) =>
      subtractRange(range, scannedRange),
    );
    for (const range of ranges) {
      for (const match of index.findZCodesInRange(expression, range).map(createMatch)) {
        if (match.distanceM < radiusM) matches.push(match);
      }
    }
  }
  return index.findByZCodes(
    sortByDistance(matches)
      .slice(0, limit)
      .map(({ code }) => code),
  );
}

import { describe, expect, it } from 'vitest';

import { findTimeZoneAreas } from './timeZoneAreas';
import { computeBounds, isInBounds } from '../geo/geometry';

const VADUZ = { lat: 47.14, lon: 9.52 };
const LONDON = { lat: 51.51, lon: -0.1 };
const ELVAS = { lat: 38.88, lon: -7.16 };
const BADAJOZ = { lat: 38.88, lon: -6.97 };
const NAIROBI = { lat: -1.29, lon: 36.82 };
const ADDIS_ABABA = { lat: 9.03, lon: 38.74 };

function findAreaOfEach(points) {
  const areas = findTimeZoneAreas(points, computeBounds(points));
  return points.flatMap((point) => areas.filter(({ bounds }) => isInBounds(point, bounds)));
}

describe('findTimeZoneAreas', () => {
  it('returns one area for roads in one time zone', () => {
    const points = [VADUZ, { lat: 47.2, lon: 9.55 }];
    expect(findTimeZoneAreas(points, computeBounds(points))).toHaveLength(1);
  });

  it('assigns each road point its canonical time zone', () => {
    expect(findAreaOfEach([VADUZ, LONDON, ELVAS, BADAJOZ]).map(({ timeZone }) => timeZone)).toEqual(
      ['Europe/Zurich', 'Europe/London', 'Europe/Lisbon', 'Europe/Madrid'],
    );
  });

  it('separates countries that share a time zone but not a driving side', () => {
    expect(findAreaOfEach([NAIROBI, ADDIS_ABABA])).toMatchObject([
      { timeZone: 'Africa/Nairobi', drivingSide: 'left' },
      { timeZone: 'Africa/Nairobi', drivingSide: 'right' },
    ]);
  });
});

import type { DrivingSide } from '@pacenote/contract';

import type { TimeZoneArea } from './timeZoneAreas';
import type { OsmData } from '../osm/pbfEncoder';

/** Where boundaries overlap, Valhalla applies the last by `name`, which is then a real country. */
export const FALLBACK_NAME_PREFIX = '(fallback) ';

/** Above every id in OpenStreetMap. */
const FIRST_GENERATED_ID = 2 ** 36;
const CORNER_COUNT = 4;

function createBoundary(area: TimeZoneArea, drivingSide: DrivingSide, id: number): OsmData {
  const { west, south, east, north } = area.bounds;
  const name = FALLBACK_NAME_PREFIX + area.timeZone;
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    name,
    // Valhalla looks up a country's driving side by its English name.
    'name:en': drivingSide === 'left' ? 'Australia' : name,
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

/**
 * Returns a country boundary for each area, named after its time zone. Valhalla assumes left-hand
 * traffic outside country boundaries, so these set the side of every road that no real one covers:
 * `regionSide`, or each area's own side when the extract spans countries of both sides.
 */
export function createFallbackBoundaries(areas: TimeZoneArea[], regionSide: DrivingSide): OsmData {
  const areaSides = areas.map(({ drivingSide }) => drivingSide);
  const hasBothSides = areaSides.includes('left') && areaSides.includes('right');
  const boundaries = areas.map((area, index) => {
    const drivingSide = hasBothSides ? (area.drivingSide ?? regionSide) : regionSide;
    return createBoundary(area, drivingSide, FIRST_GENERATED_ID + index * CORNER_COUNT);
  });
  return {
    nodes: boundaries.flatMap(({ nodes }) => nodes),
    ways: boundaries.flatMap(({ ways }) => ways),
    relations: boundaries.flatMap(({ relations }) => relations),
  };
}

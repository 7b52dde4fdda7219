import { createEllipse, createSpline } from './curves';
import { createLandmark, LANDMARKS } from './landmarks';
import type { SegmentIndex } from './segmentIndex';
import type { Feature } from './terrain';
import { interpolatePoint, type Point, translatePoint } from '../planarGeometry';

const RAY_COUNT = 180;
const PARK_TAGS = { leisure: 'park' };
const SQUARE_TAGS = { place: 'square', highway: 'pedestrian', area: 'yes' };

const PARKS = [
  { ...LANDMARKS.marketSquare, radiusM: 40, tags: SQUARE_TAGS },
  { ...createLandmark('Abbey Gardens', 245, 270), radiusM: 105, tags: PARK_TAGS },
  { ...createLandmark('Quayside Green', -110, -170), radiusM: 55, tags: PARK_TAGS },
  { ...createLandmark('Castle Park', -520, -190), radiusM: 95, tags: PARK_TAGS },
  { ...createLandmark('Station Gardens', -130, 500), radiusM: 55, tags: PARK_TAGS },
  { ...createLandmark('Heron Park', 1060, 450), radiusM: 260, tags: PARK_TAGS },
  { ...createLandmark('Ferry Fields', -30, -510), radiusM: 80, tags: PARK_TAGS },
  { ...createLandmark('Westgate Common', -930, 480), radiusM: 130, tags: PARK_TAGS },
  { ...createLandmark('Jubilee Park', 260, -950), radiusM: 100, tags: PARK_TAGS },
  { ...createLandmark('Mill Green', 930, -260), radiusM: 90, tags: PARK_TAGS },
  { ...createLandmark('Spinney Green', -600, -1020), radiusM: 70, tags: PARK_TAGS },
];

/** Local streets stay out of these rings, which leaves a block free for each park. */
export const PARK_CORES = PARKS.map(({ point, radiusM }) =>
  createEllipse(point, [radiusM, radiusM]),
);

/** Each park fills its block: its outline is where rays from its center meet a street. */
export function generateParks(streets: SegmentIndex): { areas: Feature[]; paths: Feature[] } {
  const areas: Feature[] = [];
  const paths: Feature[] = [];
  for (const { name, point, radiusM, tags } of PARKS) {
    const outline = Array.from({ length: RAY_COUNT }, (_, index) => {
      const rayEnd = translatePoint(point, (index / RAY_COUNT) * 2 * Math.PI, radiusM + 130);
      return streets.findIntersections([point, rayEnd])[0] ?? rayEnd;
    });
    areas.push({ tags: { ...tags, name }, points: [...outline, outline[0]] });
    if (tags === PARK_TAGS) paths.push(...createPaths(point, outline));
  }
  return { areas, paths };
}

/** A loop around `center`, with spurs that lead toward the surrounding streets. */
function createPaths(center: Point, outline: Point[]): Feature[] {
  const gates = outline.filter((_, index) => index % (RAY_COUNT / 9) === 0);
  const loop = gates.map((gate) => interpolatePoint(center, gate, 0.72));
  const spurs = gates
    .map((gate, index) => [loop[index], interpolatePoint(center, gate, 0.98)])
    .filter((_, index) => index % 2 === 0);
  return [createSpline(...loop, loop[0]), ...spurs].map((points) => ({
    tags: { highway: 'footway' },
    points,
  }));
}

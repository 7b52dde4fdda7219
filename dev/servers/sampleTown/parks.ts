import { createSpline } from './curves';
import { createLandmark, LANDMARKS } from './landmarks';
import type { SegmentIndex } from './segmentIndex';
import type { Feature } from './terrain';
import { interpolatePoint, type Point, translatePoint } from '../planarGeometry';

const RAY_COUNT = 180;
const RAY_LENGTH_M = 500;
const PARK_TAGS = { leisure: 'park' };
const SQUARE_TAGS = { place: 'square', highway: 'pedestrian', area: 'yes' };

const PARKS = [
  { ...LANDMARKS.marketSquare, tags: SQUARE_TAGS },
  { ...createLandmark('Quayside Green', -155, -140), tags: PARK_TAGS },
  { ...createLandmark('Abbey Gardens', 255, 260), tags: PARK_TAGS },
  { ...createLandmark('Castle Park', -560, -190), tags: PARK_TAGS },
  { ...createLandmark('Station Gardens', -120, 525), tags: PARK_TAGS },
  { ...createLandmark('Heron Park', 1070, 480), tags: PARK_TAGS },
  { ...createLandmark('Ferry Fields', 20, -470), tags: PARK_TAGS },
  { ...createLandmark('Westgate Common', -1030, 400), tags: PARK_TAGS },
  { ...createLandmark('Jubilee Park', 250, -1030), tags: PARK_TAGS },
  { ...createLandmark('Mill Green', 980, -430), tags: PARK_TAGS },
];

/** Each park fills its block: its outline is where rays from its center meet a street. */
export function generateParks(streets: SegmentIndex): { areas: Feature[]; paths: Feature[] } {
  const areas: Feature[] = [];
  const paths: Feature[] = [];
  for (const { name, point, tags } of PARKS) {
    const outline = Array.from({ length: RAY_COUNT }, (_, index) => {
      const rayEnd = translatePoint(point, (index / RAY_COUNT) * 2 * Math.PI, RAY_LENGTH_M);
      return streets.findIntersections([point, rayEnd])[0] ?? rayEnd;
    });
    areas.push({ tags: { ...tags, name }, points: [...outline, outline[0]] });
    if (tags === PARK_TAGS) paths.push(...createPaths(point, outline));
  }
  return { areas, paths };
}

/** A loop around `center`, with spurs that lead toward the surrounding streets. */
function createPaths(center: Point, outline: Point[]): Feature[] {
  const gates = outline.filter((_, index) => index % (RAY_COUNT / 12) === 0);
  const loop = gates.map((gate) => interpolatePoint(center, gate, 0.76));
  const spurs = gates
    .map((gate, index) => [loop[index], interpolatePoint(center, gate, 0.99)])
    .filter((_, index) => index % 3 === 1);
  return [createSpline(...loop, loop[0]), ...spurs].map((points) => ({
    tags: { highway: 'footway' },
    points,
  }));
}

import { createEllipse, createSpline, offsetLine } from './curves';
import { createLandmark, LANDMARKS } from './landmarks';
import { RING_ROAD } from './mainStreets';
import { createRandom } from './random';
import type { SegmentIndex } from './segmentIndex';
import { createRing, type Feature } from './terrain';
import { getDistance, interpolatePoint, type Point, translatePoint } from '../planarGeometry';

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
export function generateParks(streets: SegmentIndex): { areas: Feature[]; details: Feature[] } {
  const areas: Feature[] = [];
  const details: Feature[] = [];
  for (const { name, point, tags } of PARKS) {
    const outline = Array.from({ length: RAY_COUNT }, (_, index) => {
      const rayEnd = translatePoint(point, (index / RAY_COUNT) * 2 * Math.PI, RAY_LENGTH_M);
      return streets.findIntersections([point, rayEnd])[0] ?? rayEnd;
    });
    areas.push({ tags: { ...tags, name }, points: [...outline, outline[0]] });
    if (tags !== PARK_TAGS) continue;
    const gates = outline.filter((_, index) => index % (RAY_COUNT / 12) === 0);
    details.push(...createPaths(point, gates), ...createGroves(point, gates));
  }
  return { areas, details };
}

/** A loop around `center`, with spurs that lead toward every third gate. */
function createPaths(center: Point, gates: Point[]): Feature[] {
  const loop = gates.map((gate) => interpolatePoint(center, gate, 0.76));
  const spurs = gates
    .map((gate, index) => [loop[index], interpolatePoint(center, gate, 0.99)])
    .filter((_, index) => index % 3 === 1);
  return [createSpline(...loop, loop[0]), ...spurs].map((points) => ({
    tags: { highway: 'footway' },
    points,
  }));
}

function createGroves(center: Point, gates: Point[]): Feature[] {
  return gates
    .filter((_, index) => index % 5 < 2)
    .map((gate) => {
      const radiusM = 0.17 * getDistance(center, gate);
      const points = createEllipse(interpolatePoint(center, gate, 0.52), [radiusM, radiusM], 0.14);
      return { tags: { natural: 'wood' }, points };
    });
}

/** Two rows of fields around the outside of the ring road. */
export function generateFields(): Feature[] {
  const getRandom = createRandom(3);
  const fields: Feature[] = [];
  for (let startIndex = 0; startIndex < RING_ROAD.points.length - 2;) {
    const edge = RING_ROAD.points.slice(startIndex, startIndex + Math.round(getRandom(9, 24)));
    const depthM = getRandom(140, 320);
    for (const [nearM, farM] of [
      [35, depthM],
      [depthM + 16, depthM + getRandom(140, 360)],
    ]) {
      const points = createRing(
        offsetLine(edge, () => -nearM),
        offsetLine(edge, () => -farM),
      );
      if (getRandom(0, 1) < 0.8) fields.push({ tags: { landuse: 'farmland' }, points });
    }
    startIndex += edge.length;
  }
  return fields;
}

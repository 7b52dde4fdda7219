import type { AreaIndex } from './areaIndex';
import { hasFrontage, MAIN_STREETS, RESIDENTIAL } from './mainStreets';
import { createRandom, type RandomInRange } from './random';
import type { SegmentIndex } from './segmentIndex';
import type { Feature } from './terrain';
import {
  getAngle,
  getDistanceToSegment,
  getSegments,
  MeasuredLine,
  type Point,
  translatePoint,
} from '../planarGeometry';

const STREET_CLEARANCE_M = 6;
const RETRY_STEP_M = 4;
const ROW_SPACING_M = 27;
/** Within this distance of the center, blocks are built up behind the street front as well. */
const INFILL_RADIUS_M = 620;

/** Floor plans in a unit square, with x along the street and y away from it. */
// prettier-ignore
const HOUSE_PLANS: Point[][] = [
  [[0, 0], [1, 0], [1, 0.5], [1, 1], [0, 1], [0, 0.5]],
  [[0, 0], [1, 0], [1, 1], [0.5, 1], [0.5, 0.65], [0, 0.65]],
  [[0, 0], [1, 0], [1, 0.75], [0.6, 0.75], [0.6, 1], [0, 1]],
];
// prettier-ignore
const PUBLIC_BUILDING_PLAN: Point[] = [
  [0, 0], [0.22, 0], [0.22, 0.2], [0.78, 0.2], [0.78, 0], [1, 0],
  [1, 0.8], [0.68, 0.8], [0.68, 1], [0.32, 1], [0.32, 0.8], [0, 0.8],
];

interface Lot {
  widthM: number;
  depthM: number;
  setbackM: number;
  gapM: number;
}

/** `gapM` grows with the distance from the center: terraces first, then detached houses. */
function generateLot([x, y]: Point, getRandom: RandomInRange): Lot {
  const radiusM = Math.hypot(x, y * 1.15) + getRandom(-120, 120);
  if (radiusM < 900) {
    return { widthM: getRandom(10, 24), depthM: getRandom(15, 25), setbackM: 7, gapM: 0.7 };
  }
  const gapM = radiusM < 1800 ? getRandom(4, 9) : getRandom(30, 160);
  return { widthM: getRandom(13, 22), depthM: getRandom(12, 17), setbackM: getRandom(9, 12), gapM };
}

/** The buildings on the left (`side` 1) or right (`side` -1) of a street, in order. */
function generateRow(
  street: Feature,
  side: number,
  rowIndex: number,
  getRandom: RandomInRange,
  tryAddFootprint: (footprint: Point[]) => boolean,
): Point[][] {
  const line = new MeasuredLine(street.points);
  const isArterial = street.tags.highway !== RESIDENTIAL.highway;
  const extraSetbackM = rowIndex * ROW_SPACING_M + (isArterial ? 3.5 : 0);
  const footprints: Point[][] = [];
  for (let startM = STREET_CLEARANCE_M + 1; startM < line.length - 10;) {
    const lot = generateLot(line.getPose(startM).point, getRandom);
    const plan = HOUSE_PLANS[Math.floor(getRandom(0, HOUSE_PLANS.length))];
    const footprint = plan.map(([x, y]) => {
      const { point, angle } = line.getPose(startM + x * lot.widthM);
      const offsetM = extraSetbackM + lot.setbackM + y * lot.depthM;
      return translatePoint(point, angle + Math.PI / 2, side * offsetM);
    });
    const isRowAllowed = rowIndex === 0 || Math.hypot(...footprint[0]) < INFILL_RADIUS_M;
    const isAdded = isRowAllowed && tryAddFootprint(footprint);
    if (isAdded) footprints.push(footprint);
    startM += isAdded ? lot.widthM + lot.gapM : RETRY_STEP_M;
  }
  return footprints;
}

function createBuilding(footprint: Point[], tags?: Feature['tags']): Feature {
  return { tags: { building: 'yes', ...tags }, points: [...footprint, footprint[0]] };
}

/** Generates numbered buildings along each street, odd on the left, and adds them to `obstacles`. */
export function generateBuildings(
  streets: Feature[],
  streetIndex: SegmentIndex,
  obstacles: AreaIndex,
): Feature[] {
  const getRandom = createRandom(11);
  const tryAddFootprint = (footprint: Point[]): boolean => {
    const hasCollision =
      footprint.some((point) => streetIndex.findWithin(point, STREET_CLEARANCE_M).length > 0) ||
      obstacles.overlapsRing(footprint) ||
      getSegments(footprint).some((segment) => streetIndex.findIntersections(segment).length > 0);
    if (!hasCollision) obstacles.addRing(footprint);
    return !hasCollision;
  };

  const frontages = streets
    .filter(hasFrontage)
    .flatMap((street) => [1, -1].map((side) => ({ street, side })));
  const frontBuildings = frontages.flatMap(({ street, side }) =>
    generateRow(street, side, 0, getRandom, tryAddFootprint).map((footprint, index) =>
      createBuilding(footprint, {
        'addr:street': street.tags.name,
        'addr:housenumber': String(2 * index + (side === 1 ? 1 : 2)),
      }),
    ),
  );
  const rearFootprints = frontages.flatMap(({ street, side }) =>
    generateRow(street, side, 1, getRandom, tryAddFootprint),
  );
  return [...frontBuildings, ...rearFootprints.map((footprint) => createBuilding(footprint))];
}

/** A large building around `center` that faces the nearest main street. */
export function createPublicBuilding(center: Point, widthM: number, depthM: number): Feature {
  const frontage = MAIN_STREETS.flatMap(({ points }) => getSegments(points)).reduce(
    (nearest, segment) =>
      getDistanceToSegment(center, segment) < getDistanceToSegment(center, nearest)
        ? segment
        : nearest,
  );
  const streetAngle = getAngle(...frontage);
  const side = Math.sign(Math.sin(getAngle(frontage[0], center) - streetAngle));
  const depthAngle = streetAngle + (side * Math.PI) / 2;
  const frontOffsetM = 2 * STREET_CLEARANCE_M - getDistanceToSegment(center, frontage);
  return createBuilding(
    PUBLIC_BUILDING_PLAN.map(([x, y]) => {
      const point = translatePoint(center, streetAngle, (x - 0.5) * widthM);
      return translatePoint(point, depthAngle, frontOffsetM + y * depthM);
    }),
  );
}

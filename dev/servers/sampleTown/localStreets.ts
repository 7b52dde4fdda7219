// Local streets are streamlines of a direction field that follows the main streets, so they curve
// with them and meet them at right angles.
import type { AreaIndex } from './areaIndex';
import { hasFrontage, MAIN_STREETS, RESIDENTIAL } from './mainStreets';
import { createRandom } from './random';
import { SegmentIndex } from './segmentIndex';
import type { Feature } from './terrain';
import {
  getAngle,
  getDistance,
  getSegments,
  MeasuredLine,
  type Point,
  type Pose,
  translatePoint,
} from '../planarGeometry';

const STEP_M = 16;
const MIN_LENGTH_M = 55;
const OLD_TOWN_RADIUS_M = 600;

const NAME_STEMS =
  `Abbey Acorn Albion Alder Anchor Apple Aspen Baker Barley Beech Bell Birch Bramble
  Brewer Candle Cedar Chapel Cherry Clover Cooper Corn Cross Dove Draper Elm Fern Finch Forge Fox
  Garden Glover Granary Harvest Hawthorn Heather Holly Ivy Juniper Lantern Lark Laurel Linden Malt
  Maple Mason Mill Mulberry Oak Orchard Pepper Poplar Potter Priory Quarry Robin Rose Rowan Saddler
  Silver Spring Swan Tanner Thistle Vine Walnut Weaver Willow`.split(/\s+/);
const NAME_SUFFIXES = ['Street', 'Lane', 'Road', 'Row', 'Terrace', 'Place'];

/** Angles are multiplied by 4 so that directions 90° apart reinforce each other when summed. */
const FIELD_SAMPLES = MAIN_STREETS.filter(hasFrontage)
  .flatMap(({ points }) => getSegments(points).filter((_, index) => index % 4 === 2))
  .map(([start, end]) => {
    const angle = 4 * getAngle(start, end);
    return { point: start, cos: Math.cos(angle), sin: Math.sin(angle) };
  });

/** Of the four field directions at `point`, returns the one nearest to `angle`. */
function getFieldAngle({ point, angle }: Pose): number {
  let cosSum = 0;
  let sinSum = 0;
  for (const sample of FIELD_SAMPLES) {
    const distanceM = getDistance(point, sample.point) + 30;
    const weight = 1 / (distanceM * distanceM * distanceM * distanceM);
    cosSum += sample.cos * weight;
    sinSum += sample.sin * weight;
  }
  const fieldAngle = Math.atan2(sinSum, cosSum) / 4;
  return fieldAngle + (Math.round((angle - fieldAngle) / (Math.PI / 2)) * Math.PI) / 2;
}

function isBuiltUp([x, y]: Point): boolean {
  return Math.hypot(x / 1700, y / 1460) < 1 + 0.08 * Math.sin(5 * Math.atan2(y, x));
}

/** Blocks are smallest in the old town. */
function getSpacingM(point: Point): number {
  return Math.min(88, 60 + Math.hypot(...point) / 40);
}

/** A triangle that spans the width of the street at `pose` and points ahead. */
function getClearanceRing({ point, angle }: Pose): Point[] {
  return [-Math.PI / 2, 0, Math.PI / 2].map((turn) => translatePoint(point, angle + turn, 7));
}

function hasParallelStreet(streets: SegmentIndex, pose: Pose, radiusM: number): boolean {
  return streets
    .findWithin(pose.point, radiusM)
    .some(({ angle }) => Math.abs(Math.cos(angle - pose.angle)) > 0.75);
}

/**
 * Follows the field from `start` until it is blocked, or to the first junction past
 * `targetLengthM`. `throughPoints` ends at the last junction; `allPoints` may have a dead end.
 */
function traceStreet(
  start: Pose,
  targetLengthM: number,
  streets: SegmentIndex,
  obstacles: AreaIndex,
): { allPoints: Point[]; throughPoints: Point[] } {
  const allPoints = [start.point];
  let throughPoints: Point[] = [];
  let pose = start;
  while (throughPoints.length * STEP_M < targetLengthM) {
    const angle = getFieldAngle(pose);
    const next = { point: translatePoint(pose.point, angle, STEP_M), angle };
    const [junction] = streets.findIntersections([pose.point, next.point]);
    if (junction && pose !== start) throughPoints = [...allPoints, junction];

    const isBlocked =
      !isBuiltUp(next.point) ||
      allPoints.length * STEP_M > 2 * targetLengthM ||
      obstacles.overlapsRing(getClearanceRing(next)) ||
      hasParallelStreet(streets, next, 0.6 * getSpacingM(next.point));
    if (isBlocked) break;
    allPoints.push(next.point);
    pose = next;
  }
  return { allPoints: allPoints.slice(0, -1), throughPoints };
}

function getStreetName(index: number): string {
  // The list lengths are coprime, so no name repeats before all combinations are used.
  return `${NAME_STEMS[(index * 29) % NAME_STEMS.length]} ${NAME_SUFFIXES[index % NAME_SUFFIXES.length]}`;
}

/**
 * Branches streets off the main streets, then off those branches, outside `obstacles`. A street
 * that starts in the old town ends at junctions, so a one-way street is never a dead end.
 */
export function generateLocalStreets(obstacles: AreaIndex): Feature[] {
  const getRandom = createRandom(7);
  const streets = new SegmentIndex(MAIN_STREETS.map(({ points }) => points));
  const queue = MAIN_STREETS.filter(hasFrontage);
  const mainStreetCount = queue.length;

  for (const parent of queue) {
    const line = new MeasuredLine(parent.points);
    for (let distanceM = line.length; distanceM > 0; distanceM -= getRandom(20, 75)) {
      const { point, angle } = line.getPose(distanceM);
      const isOldTown = Math.hypot(...point) < OLD_TOWN_RADIUS_M;
      const [left, right] = [angle + Math.PI / 2, angle - Math.PI / 2].map((branchAngle) => {
        const probe = { point: translatePoint(point, branchAngle, 45), angle: branchAngle };
        if (hasParallelStreet(streets, probe, getSpacingM(point))) return [];
        const start = { point, angle: branchAngle };
        const trace = traceStreet(start, getRandom(120, 480), streets, obstacles);
        const isThrough = trace.throughPoints.length > 0 || isOldTown;
        const points = isThrough ? trace.throughPoints : trace.allPoints;
        return new MeasuredLine(points).length < MIN_LENGTH_M ? [] : points.slice(1);
      });
      if (left.length + right.length === 0) continue;

      const points = [...left.reverse(), point, ...right];
      const name = getStreetName(queue.length);
      const oneway = isOldTown && getRandom(0, 1) < 0.3 ? 'yes' : 'no';
      streets.addLine(points);
      queue.push({ tags: { ...RESIDENTIAL, name, oneway }, points });
    }
  }
  return queue.slice(mainStreetCount);
}

import RBush from 'rbush';

import { createRandom, type RandomInRange } from './random';
import type { SegmentIndex } from './segmentIndex';
import type { Feature } from './terrain';
import {
  type BoundingBox,
  containsPoint,
  getBoundingBox,
  interpolatePoint,
  MeasuredLine,
  type Point,
  translatePoint,
} from '../planarGeometry';

const STREET_CLEARANCE_M = 6.5;
const RETRY_STEP_M = 4;

interface Lot {
  widthM: number;
  depthM: number;
  setbackM: number;
  gapM: number;
}

type OccupiedArea = BoundingBox & { ring: Point[] };

/** Terraces in the center give way to detached houses, which thin out toward the ring road. */
function chooseLot([x, y]: Point, getRandom: RandomInRange): Lot {
  const radiusM = Math.hypot(x, y * 1.15) + getRandom(-120, 120);
  if (radiusM < 900) {
    return { widthM: getRandom(11, 28), depthM: getRandom(14, 27), setbackM: 7.5, gapM: 0.6 };
  }
  const gapM = radiusM < 1600 ? getRandom(4, 9) : getRandom(30, 160);
  return {
    widthM: getRandom(12, 22),
    depthM: getRandom(10, 15),
    setbackM: getRandom(10, 13),
    gapM,
  };
}

function createFootprint(line: MeasuredLine, startM: number, side: number, lot: Lot): Point[] {
  const getCorner = (distanceM: number, offsetM: number): Point => {
    const { point, angle } = line.getPose(distanceM);
    return translatePoint(point, angle + Math.PI / 2, side * offsetM);
  };
  return [
    getCorner(startM, lot.setbackM),
    getCorner(startM + lot.widthM, lot.setbackM),
    getCorner(startM + lot.widthM, lot.setbackM + lot.depthM),
    getCorner(startM, lot.setbackM + lot.depthM),
  ];
}

function toOccupiedArea(ring: Point[]): OccupiedArea {
  const { minX, minY, maxX, maxY } = getBoundingBox(ring);
  return { minX, minY, maxX, maxY, ring };
}

function isVacant(corners: Point[], streets: SegmentIndex, occupied: RBush<OccupiedArea>): boolean {
  const probes = [...corners, interpolatePoint(corners[0], corners[2], 0.5)];
  const overlapsFootprint = ({ ring }: OccupiedArea): boolean =>
    probes.some((probe) => containsPoint(ring, probe)) ||
    (ring.length === corners.length && ring.some((corner) => containsPoint(corners, corner)));
  return (
    probes.every((probe) => streets.findWithin(probe, STREET_CLEARANCE_M).length === 0) &&
    !occupied.search(getBoundingBox(corners)).some(overlapsFootprint)
  );
}

/** Lines both sides of each street with numbered buildings, odd on the left. */
export function generateBuildings(
  streets: Feature[],
  streetIndex: SegmentIndex,
  reservedRings: Point[][],
): Feature[] {
  const getRandom = createRandom(11);
  const occupied = new RBush<OccupiedArea>().load(reservedRings.map(toOccupiedArea));

  const generateRow = ({ tags, points }: Feature, side: 1 | -1): Feature[] => {
    const line = new MeasuredLine(points);
    const row: Feature[] = [];
    for (let startM = 0; startM < line.length - 10;) {
      const lot = chooseLot(line.getPose(startM).point, getRandom);
      if (tags.highway !== 'residential') lot.setbackM += 3.5;
      const corners = createFootprint(line, startM, side, lot);
      if (!isVacant(corners, streetIndex, occupied)) {
        startM += RETRY_STEP_M;
        continue;
      }
      const houseNumber = String(2 * row.length + (side === 1 ? 1 : 2));
      row.push({
        tags: { building: 'yes', 'addr:street': tags.name, 'addr:housenumber': houseNumber },
        points: [...corners, corners[0]],
      });
      occupied.insert(toOccupiedArea(corners));
      startM += lot.widthM + lot.gapM;
    }
    return row;
  };

  return streets
    .filter(({ tags }) => !tags.junction && tags.highway !== 'trunk')
    .flatMap((street) => [...generateRow(street, 1), ...generateRow(street, -1)]);
}

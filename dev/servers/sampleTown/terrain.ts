import { createEllipse, createSpline, offsetLine } from './curves';
import { getSegments, type Point } from '../planarGeometry';

export interface Feature {
  tags: Record<string, string>;
  /** A ring repeats its first point last. */
  points: Point[];
}

// prettier-ignore
const RIVER_CENTERLINE = createSpline(
  [-3600, 150], [-3000, 420], [-2350, 300], [-1750, 120], [-1250, -230], [-700, -420], [-250, -340],
  [150, -270], [550, -370], [950, -660], [1400, -800], [1950, -720], [2600, -950], [3600, -700],
);

/** A line parallel to the north (`side` 1) or south (`side` -1) bank, `marginM` inland. */
export function createBankLine(side: 1 | -1, marginM: number): Point[] {
  return offsetLine(RIVER_CENTERLINE, ([x]) => {
    const halfWidthM = (52 + 8 * Math.sin(x / 210)) * (1 - (x / 3700) ** 2);
    return side * (halfWidthM + marginM);
  });
}

export function createRing(leftEdge: Point[], rightEdge: Point[]): Point[] {
  return [...leftEdge, ...[...rightEdge].reverse(), leftEdge[0]];
}

function createRiverRing(marginM: number): Point[] {
  return createRing(createBankLine(1, marginM), createBankLine(-1, marginM));
}

// prettier-ignore
const RAILWAY = createSpline(
  [-3600, 1500], [-1900, 1020], [-900, 760], [-150, 690], [700, 780], [1800, 1130], [3600, 1500],
);

function createTrackLine(offsetM: number): Point[] {
  return offsetLine(RAILWAY, () => offsetM);
}

function createPlatformEdge(offsetM: number): Point[] {
  return createTrackLine(offsetM).filter(([x]) => x > -300 && x < 0);
}

function createQuads(leftEdge: Point[], rightEdge: Point[]): Point[][] {
  return getSegments(leftEdge).map((segment, index) => [
    ...segment,
    rightEdge[index + 1],
    rightEdge[index],
  ]);
}

/** The polygons along the river and the railway. A main street crosses them on a bridge. */
export const CORRIDORS = [
  ...createQuads(createBankLine(1, 14), createBankLine(-1, 14)),
  ...createQuads(createTrackLine(18), createTrackLine(-18)),
];

function createWood(name: string, center: Point, radii: [number, number]): Feature {
  return { tags: { natural: 'wood', name }, points: createEllipse(center, radii, 0.13) };
}

export const NATURAL_AREAS: Feature[] = [
  {
    tags: { natural: 'water', water: 'lake', name: 'Heron Lake' },
    points: createEllipse([1070, 480], [175, 105], 0.13),
  },
  { tags: { natural: 'water', water: 'pond' }, points: createEllipse([270, 300], [38, 20], 0.12) },
  createWood('Foxglove Wood', [20, 1600], [480, 270]),
  createWood('Badger Copse', [-1560, -700], [300, 290]),
  createWood('Kingsholt Forest', [2350, 1700], [800, 420]),
  createWood('Long Spinney', [-1750, -1700], [700, 330]),
  createWood('Owl Wood', [-2000, 1600], [520, 330]),
  createWood('Hazel Hanger', [1750, -1600], [560, 330]),
  createWood('Eastgate Covert', [2150, -280], [420, 230]),
];

export const RIVER_AND_RAILWAY: Feature[] = [
  { tags: { landuse: 'grass' }, points: createRiverRing(24) },
  { tags: { natural: 'water', water: 'river' }, points: createRiverRing(0) },
  { tags: { waterway: 'river', name: 'River Wren' }, points: RIVER_CENTERLINE },
  { tags: { railway: 'rail' }, points: createTrackLine(4) },
  { tags: { railway: 'rail' }, points: createTrackLine(-4) },
  {
    tags: { railway: 'platform' },
    points: createRing(createPlatformEdge(16), createPlatformEdge(-16)),
  },
];

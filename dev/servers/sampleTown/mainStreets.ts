import { createEllipse, createSpline } from './curves';
import { createLandmark, LANDMARKS } from './landmarks';
import { SegmentIndex } from './segmentIndex';
import { createBankLine, type Feature } from './terrain';
import { getSegments, type Point } from '../planarGeometry';

const TRUNK = { highway: 'trunk', maxspeed: '100' };
const PRIMARY = { highway: 'primary', maxspeed: '50' };
const SECONDARY = { highway: 'secondary', maxspeed: '50' };
const TERTIARY = { highway: 'tertiary', maxspeed: '40' };
export const RESIDENTIAL = { highway: 'residential', maxspeed: '30' };
const ONE_WAY = { ...TERTIARY, oneway: 'yes' };

export const ROUNDABOUT_RADIUS_M = 30;
export const ROUNDABOUTS = [
  LANDMARKS.roundabout,
  createLandmark('Ferry Cross', 60, -800),
  createLandmark('Eastgate Roundabout', 1980, 120),
  createLandmark('Westgate Roundabout', -1830, 600),
];

/** No local street or building adjoins the ring road, a slip road or a roundabout. */
export function hasFrontage({ tags }: Feature): boolean {
  return !tags.junction && tags.highway !== TRUNK.highway && !tags.highway.endsWith('_link');
}

function createStreet(name: string, tags: Feature['tags'], ...controlPoints: Point[]): Feature {
  return { tags: { ...tags, name }, points: createSpline(...controlPoints) };
}

function createQuay(name: string, side: 1 | -1, minX: number, maxX: number): Feature {
  const points = createBankLine(side, 26).filter(([x]) => x > minX && x < maxX);
  return { tags: { ...TERTIARY, name }, points };
}

const { townCenter, noLeftTurn, northOfNoLeftTurn, oneWayStart, oneWayEnd, bridge } = LANDMARKS;

// prettier-ignore
export const RING_ROAD = createStreet('Ring Road', TRUNK,
  [1980, 120], LANDMARKS.ringRoadEast.point, [1450, 1280], [820, 1580], [0, 1720], [-800, 1560],
  [-1450, 1200], [-1830, 600], LANDMARKS.ringRoadWest.point, [-1750, -950], [-1250, -1420],
  [0, -1720], [1150, -1450], [1750, -900], [1980, 120]);

/** Streets join where they cross or share a control point. */
// prettier-ignore
const ARTERIALS: Feature[] = [
  RING_ROAD,
  createStreet('High Street', PRIMARY,
    [-620, 20], [-300, -45], townCenter.point, noLeftTurn.point, [330, 65], [620, 120]),
  createStreet('Westgate Road', PRIMARY, [-620, 20], [-1000, 190], [-1400, 470], [-1830, 600]),
  createStreet('Eastgate Road', PRIMARY, [620, 120], [1000, 70], [1450, 140], [1700, 150], [1980, 120]),
  createStreet('Bridge Street', PRIMARY,
    [60, -800], [115, -540], bridge.point, noLeftTurn.point, northOfNoLeftTurn.point, [70, 190],
    [10, 400], [0, 610]),
  createStreet('Southfield Road', PRIMARY, [60, -800], [-40, -1150], [-50, -1450], [0, -1720]),
  createStreet('Station Road', SECONDARY, [-450, 440], [-250, 575], [0, 610], [370, 530]),
  createStreet('Regent Avenue', SECONDARY, [370, 530], [545, 350], [620, 120]),
  createStreet('Victory Avenue', SECONDARY, [620, 120], [640, -150], [510, -450], [340, -700], [60, -800]),
  createStreet('Museum Avenue', SECONDARY, [60, -800], [-330, -860], [-640, -760]),
  createStreet('Castle Avenue', SECONDARY, [-640, -760], [-700, -420], [-620, 20], [-560, 230], [-450, 440]),
  createStreet('Beacon Hill', SECONDARY, [-450, 440], [-590, 700], [-640, 1150], [-800, 1560]),
  createStreet('Kingsholt Road', SECONDARY, [370, 530], [450, 850], [690, 1230], [820, 1580]),
  createStreet('Infirmary Road', { ...SECONDARY, maxspeed: '30' }, [340, -700], [560, -960], [790, -1215], [1150, -1450]),
  createStreet('Spinney Road', SECONDARY, [-640, -760], [-900, -1000], [-1250, -1420]),
  createStreet('Market Street', ONE_WAY, [70, 190], oneWayStart.point, [-190, 125], oneWayEnd.point, [-560, 230]),
  createStreet('Lakeside Drive', TERTIARY, [545, 350], [760, 560], [1080, 710], [1400, 540], [1450, 140]),
  createStreet('Highfield Way', TERTIARY, [-1400, 470], [-1130, 900], [-640, 1150], [0, 1060], [690, 1230]),
  createStreet('Meadow Way', TERTIARY, [-900, -1000], [-520, -1200], [-40, -1150], [300, -1120], [560, -960]),
  createQuay('Merchants Quay', 1, -1600, 1600),
  createQuay('South Embankment', -1, -1250, 1400),
  ...ROUNDABOUTS.map(({ name, point }) => ({
    tags: { ...PRIMARY, name, junction: 'roundabout', maxspeed: '30' },
    points: createEllipse(point, [ROUNDABOUT_RADIUS_M, ROUNDABOUT_RADIUS_M]),
  })),
];

const arterialIndex = new SegmentIndex(ARTERIALS.map(({ points }) => points));

/** Clips the spline of `controlPoints` to its first and last intersections with an arterial. */
function createSideStreet(name: string, ...controlPoints: Point[]): Feature {
  const line = createSpline(...controlPoints);
  const junctions = getSegments(line).map((segment) => arterialIndex.findIntersections(segment)[0]);
  const firstIndex = junctions.findIndex(Boolean);
  const lastIndex = junctions.findLastIndex(Boolean);
  return {
    tags: { ...RESIDENTIAL, name },
    points: [
      junctions[firstIndex],
      ...line.slice(firstIndex + 1, lastIndex + 1),
      junctions[lastIndex],
    ],
  };
}

/** The arterials, and the side streets that enclose the parks and the square. */
// prettier-ignore
export const MAIN_STREETS = [
  ...ARTERIALS,
  createSideStreet('Guildhall Lane', [5, -240], [-36, -8], [-72, 170]),
  createSideStreet('Watergate', [-90, -260], [-126, -25], [-140, 150], [-95, 235], [70, 265]),
  createSideStreet('Church Street', [-550, 345], [-330, 270], [-150, 300], [-40, 345], [45, 372]),
  createSideStreet('Old Wharf', [-185, -280], [-205, -150], [-215, -10]),
  createSideStreet('Abbey Walk', [20, 300], [160, 370], [310, 360], [375, 240], [395, 50]),
  createSideStreet('Cloister Street', [50, 185], [140, 190], [175, 130], [195, 10]),
  createSideStreet('Barbican Street', [-450, 10], [-465, -150], [-430, -330]),
  createSideStreet('Station Crescent', [-290, 590], [-220, 470], [-110, 440], [30, 465]),
  createSideStreet('Ferry Crescent', [-105, -360], [-90, -500], [-10, -585], [140, -600]),
  createSideStreet('Common Crescent', [-960, 140], [-860, 380], [-920, 560], [-1100, 560], [-1270, 330]),
  createSideStreet('Mill Crescent', [780, -470], [880, -280], [1060, -290], [1130, -440], [1020, -660]),
  createSideStreet('Jubilee Crescent', [110, -1180], [130, -990], [260, -920], [370, -980], [430, -1100]),
  createSideStreet('Heron Walk', [690, 540], [830, 340], [1080, 270], [1470, 330]),
];

import type { Coordinate } from '@pacenote/contract';

import type { Point } from '../planarGeometry';

const ORIGIN = { lat: 47, lon: 2 };
const METERS_PER_DEGREE_LAT = 111_195;
const METERS_PER_DEGREE_LON = 75_835;

/** The town is laid out in meters east and north of its center. */
export function toCoordinate([x, y]: Point): Coordinate {
  return {
    lat: Math.round((ORIGIN.lat + y / METERS_PER_DEGREE_LAT) * 1e7) / 1e7,
    lon: Math.round((ORIGIN.lon + x / METERS_PER_DEGREE_LON) * 1e7) / 1e7,
  };
}

export interface Landmark {
  name: string;
  point: Point;
  coordinate: Coordinate;
}

export function createLandmark(name: string, x: number, y: number): Landmark {
  return { name, point: [x, y], coordinate: toCoordinate([x, y]) };
}

/** Features whose names and coordinates tests rely on. */
export const LANDMARKS = {
  /** On High Street, 95 m west of `noLeftTurn`. */
  townCenter: createLandmark('Wrenford', 0, 0),
  suburb: createLandmark('Southbank', -230, -640),

  centralStation: createLandmark('Central Station', -150, 640),
  marketHall: createLandmark('Market Hall', -190, 165),
  marketSquare: createLandmark('Market Square', -85, 60),
  accentedPlace: createLandmark('Café Zoë', 250, 75),
  longNamePlace: createLandmark(
    'Royal Wrenford Museum of Motoring, Navigation and Industrial Heritage',
    -330,
    -885,
  ),
  /** South of the river, about 2 km by road from `townCenter`. */
  hospital: createLandmark('Wrenford General Hospital', 770, -1235),
  fuelStation: createLandmark('Eastgate Fuel', 1700, 175),
  charger: createLandmark('Voltway Charging', -60, 560),
  carPark: createLandmark('Castle Car Park', -520, -90),
  supermarket: createLandmark('Greenbasket Supermarket', -1020, 158),

  /** The center of the island. */
  roundabout: createLandmark('Crown Circus', 620, 120),
  /** High Street eastbound may not turn left here onto Bridge Street northbound. */
  noLeftTurn: createLandmark('High Street', 95, 20),
  northOfNoLeftTurn: createLandmark('Bridge Street', 85, 110),
  /** Market Street is one-way from `oneWayStart` to `oneWayEnd`. */
  oneWayStart: createLandmark('Market Street', -40, 150),
  oneWayEnd: createLandmark('Market Street', -330, 140),
  bridge: createLandmark('Bridge Street', 120, -270),
  ringRoadWest: createLandmark('Ring Road', -1950, -300),
  ringRoadEast: createLandmark('Ring Road', 1850, 700),
};

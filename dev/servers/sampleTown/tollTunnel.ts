// A one-way toll tunnel that shortens the trip from the town center to the hospital.
import { createSpline } from './curves';
import { MAIN_STREETS } from './mainStreets';
import type { Feature } from './terrain';
import { getDistance, type Point } from '../planarGeometry';

const NORTH_PORTAL: Point = [265, -785];
const SOUTH_PORTAL: Point = [630, -1068];
const SLIP_ROAD = { highway: 'secondary_link', oneway: 'yes', maxspeed: '50' };

function findNearestVertex(streetName: string, target: Point): Point {
  return MAIN_STREETS.filter(({ tags }) => tags.name === streetName)
    .flatMap(({ points }) => points)
    .reduce((nearest, point) =>
      getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
    );
}

/** Where the signposted slip road leaves Victory Avenue. */
export const TUNNEL_EXIT_JUNCTION = findNearestVertex('Victory Avenue', [212, -759]);

export const TUNNEL_SLIP_ROADS: Feature[] = [
  {
    tags: {
      ...SLIP_ROAD,
      'destination:ref': 'B12',
      destination: 'Hospital;Ring Road',
    },
    points: createSpline(TUNNEL_EXIT_JUNCTION, [240, -766], NORTH_PORTAL),
  },
  {
    tags: SLIP_ROAD,
    points: createSpline(SOUTH_PORTAL, findNearestVertex('Infirmary Road', [685, -1110])),
  },
];

/** It passes under other streets, so it joins only its slip roads. */
export const TOLL_TUNNEL: Feature = {
  tags: {
    highway: 'secondary',
    name: 'Jubilee Tunnel',
    ref: 'B12',
    oneway: 'yes',
    maxspeed: '50',
    tunnel: 'yes',
    layer: '-1',
    toll: 'yes',
  },
  points: createSpline(NORTH_PORTAL, [430, -925], SOUTH_PORTAL),
};

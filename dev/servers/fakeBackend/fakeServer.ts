import {
  type Locality,
  type Place,
  type PlaceCategory,
  type RouteRequest,
  routeRequestSchema,
  type RouteResponse,
  routeResponseSchema,
  type SearchRequest,
  searchRequestSchema,
  searchResponseSchema,
} from '@pacenote/contract';
import { fastify, type FastifyInstance } from 'fastify';

import { createErrorHandler } from '../../../server/src/http/errorResponse';
import { registerLocalitiesRoute } from '../../../server/src/http/localitiesRoute';
import { writeLog } from '../../../server/src/log';
import { tokenizeText } from '../../../server/src/search/tokenize';
import { getDistanceM, toLonLat } from '../../../src/domain/geo/spherical';
import { type Landmark, LANDMARKS } from '../sampleTown/landmarks';
import { SETTLEMENTS } from '../sampleTown/places';

const SPEED_MPS = 40 / 3.6;

function createPlace(
  { name, coordinate }: Landmark,
  address: string,
  category: PlaceCategory,
): Place {
  return { name, address, ...coordinate, category, matchRank: 0 };
}

const FIXTURE_PLACES = [
  createPlace(LANDMARKS.centralStation, 'Station Road, Wrenford', 'transit'),
  createPlace(LANDMARKS.marketHall, 'Market Street, Wrenford', 'shop'),
  createPlace(LANDMARKS.marketSquare, 'Wrenford', 'street'),
  createPlace(LANDMARKS.accentedPlace, 'High Street, Wrenford', 'food'),
  createPlace(LANDMARKS.longNamePlace, 'Museum Avenue, Wrenford', 'attraction'),
  createPlace(LANDMARKS.hospital, 'Infirmary Road, Wrenford', 'health'),
  createPlace(LANDMARKS.fuelStation, 'Eastgate Road, Wrenford', 'fuel'),
  createPlace(LANDMARKS.charger, 'Station Road, Wrenford', 'charging'),
  createPlace(LANDMARKS.carPark, 'High Street, Wrenford', 'parking'),
  createPlace(LANDMARKS.supermarket, 'High Street, Wrenford', 'groceries'),
  createPlace(LANDMARKS.suburb, 'Wrenford', 'settlement'),
];

const LOCALITIES: Locality[] = SETTLEMENTS.map(([{ name, coordinate }]) => ({
  name,
  ...coordinate,
}));

/** Every result has `matchRank` 0, so the client orders them and the locality in `q` is ignored. */
function searchPlaces({ q, limit }: SearchRequest): Place[] {
  const queryTokens = tokenizeText(q.replace(/ near .+$/, ''));
  if (queryTokens.length === 0) return [];
  return FIXTURE_PLACES.filter(({ name, address, category }) => {
    const text = tokenizeText(`${name} ${address} ${category}`).join(' ');
    return queryTokens.every((token) => text.includes(token));
  }).slice(0, limit);
}

function createStraightRoute({ from, to }: RouteRequest): RouteResponse {
  const distanceM = Math.round(getDistanceM(from, to));
  const timeS = Math.round(distanceM / SPEED_MPS);
  return {
    distanceM,
    timeS,
    geometry: [toLonLat(from), toLonLat(to)],
    steps: [
      {
        instruction: 'Drive straight to your destination',
        maneuverType: 'depart',
        distanceM,
        timeS,
        fromIndex: 0,
      },
      {
        instruction: 'Arrive at your destination',
        maneuverType: 'arrive',
        distanceM: 0,
        timeS: 0,
        fromIndex: 1,
      },
    ],
  };
}

/** Builds a backend that needs no region: fixed search results and straight-line routes. */
export function buildFakeServer(): FastifyInstance {
  const server = fastify();
  server.setErrorHandler(createErrorHandler(writeLog));
  server.get('/search', ({ query }) =>
    searchResponseSchema.parse(searchPlaces(searchRequestSchema.parse(query))),
  );
  registerLocalitiesRoute(server, LOCALITIES);
  server.post('/route', ({ body }) =>
    routeResponseSchema.parse(createStraightRoute(routeRequestSchema.parse(body))),
  );
  return server;
}

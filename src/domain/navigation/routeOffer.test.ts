import { describe, expect, it } from 'vitest';

import { createSelection, offerRoutes } from './routeOffer';
import { buildCoordinate, buildFix, ORIGIN } from '../../../test/builders/fixes';
import { buildAirportRoute } from '../../../test/navigation/routeChoices';
import { toLonLat } from '../geo';

const PARKED_FIX = buildFix({ ...ORIGIN, speedKmh: 0 });

function buildRoute(via, turnM) {
  return buildAirportRoute(ORIGIN, turnM, { via });
}

function createOffer([route, ...alternatives], fix = PARKED_FIX, selection = null) {
  return offerRoutes({ origin: ORIGIN, response: { ...route, alternatives } }, fix, selection);
}

function getNames({ routes }) {
  return routes.map(({ via }) => via);
}

function buildNorthboundFix(northM, eastM = 0) {
  return buildFix({ ...buildCoordinate(northM, eastM), speedKmh: 50, headingDeg: 0 });
}

const [A, B, C, D] = ['A', 'B', 'C', 'D'].map((via, index) => buildRoute(via, 1000 * (index + 1)));

describe('offerRoutes', () => {
  it('offers the three fastest routes', () => {
    expect(getNames(createOffer([A, D, C, B]))).toEqual(['A', 'B', 'C']);
  });

  it('replaces the third toll route with the toll-free one', () => {
    const tollRoutes = [A, B, C].map((route) => ({ ...route, hasToll: true }));

    expect(getNames(createOffer([...tollRoutes, { ...D, timeS: 5000 }]))).toEqual(['A', 'B', 'D']);
  });

  it('omits a route that nearly duplicates a faster one', () => {
    expect(getNames(createOffer([A, buildRoute('copy', 1010), B]))).toEqual(['A', 'B']);
  });

  it('omits a route that only adds a loop before it joins a faster one', () => {
    const block = [buildCoordinate(0, -500), buildCoordinate(500, -500), buildCoordinate(500)];
    const loop = { ...B, geometry: [ORIGIN, ...block].map(toLonLat).concat(A.geometry.slice(1)) };

    expect(getNames(createOffer([A, loop]))).toEqual(['A']);
  });

  it('omits a route that takes twice as long', () => {
    expect(getNames(createOffer([A, { ...B, timeS: 2 * A.timeS }]))).toEqual(['A']);
  });

  it('omits a route whose turn the car has passed', () => {
    expect(getNames(createOffer([A, B, C], buildNorthboundFix(1500)))).toEqual(['B', 'C']);
  });

  it.each([0, 50])('returns null for a car at %i km/h that has left every route', (speedKmh) => {
    expect(createOffer([A, B], { ...buildNorthboundFix(500, 400), speedKmh })).toBeNull();
  });

  it('selects the same route at another index', () => {
    const selection = { route: C, avoidsTolls: false };

    expect(createOffer([A, C, D], PARKED_FIX, selection).selectedIndex).toBe(1);
  });

  it('keeps the selected route when the response omits it', () => {
    const result = createOffer([A, B, C], PARKED_FIX, { route: D, avoidsTolls: false });

    expect(result.routes[result.selectedIndex].via).toBe('D');
  });

  it('selects a toll-free route after the selected toll-free route is passed', () => {
    const routes = [{ ...B, hasToll: true }, C];

    const result = createOffer(routes, buildNorthboundFix(1500), { route: A, avoidsTolls: true });

    expect(result.routes[result.selectedIndex].via).toBe('C');
  });
});

describe('createSelection', () => {
  const TOLL_ROUTE = { ...A, hasToll: true };

  it.each([
    ['a toll-free route over a toll route', [TOLL_ROUTE, B], 1, true],
    ['a toll route', [TOLL_ROUTE, B], 0, false],
    ['one of two toll-free routes', [A, B], 1, false],
  ])('derives avoidsTolls from choosing %s', (_label, routes, selectedIndex, expected) => {
    expect(createSelection({ routes, selectedIndex }, null).avoidsTolls).toBe(expected);
  });

  it('keeps avoidsTolls when the toll route is no longer offered', () => {
    const previous = { route: B, avoidsTolls: true };

    expect(createSelection({ routes: [B], selectedIndex: 0 }, previous).avoidsTolls).toBe(true);
  });
});

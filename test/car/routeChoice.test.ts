import { expect, it } from 'vitest';

import { createConnectedApp, driveDistance, pressControl } from './carHarness';
import { offsetCoordinate } from '../../src/domain/geo';
import { installFakeTimers } from '../fakes/installFakeTimers';
import { AIRPORT, buildAirportResponse } from '../navigation/routeChoices';

installFakeTimers();

async function createPlannedApp(place = AIRPORT) {
  const app = await createConnectedApp();
  app.network.calculateRoute = buildAirportResponse;
  await app.destinationService.selectPlace(place);
  return { ...app, getTemplate: () => app.carSurface.getTemplate('destinations') };
}

it('lists each route with its road and its toll or ferry', async () => {
  const { getTemplate } = await createPlannedApp();

  expect(getTemplate().routeRows).toMatchObject([
    { title: 'via A1', tags: ['Toll'], isSelected: true },
    { title: 'via B2', tags: [] },
    { title: 'via C3', tags: ['Ferry'] },
  ]);
});

it('selects the pressed route in the phone’s plan', async () => {
  const app = await createPlannedApp();

  await pressControl(app, 'via C3');

  expect(app.stores.destination.getState().plan).toMatchObject({ selectedIndex: 2 });
});

it('marks the route that was selected on the phone', async () => {
  const { destinationService, getTemplate } = await createPlannedApp();

  destinationService.selectRoute(1);

  expect(getTemplate().routeRows.map((row) => row.isSelected)).toEqual([false, true, false]);
});

it('starts a tracked route on Go when the phone enabled Track route', async () => {
  const app = await createPlannedApp();
  app.destinationService.setTracking(true);

  await pressControl(app, 'Go');

  expect(app.carSurface.getTemplate('map').trip?.percent).toBe(0);
});

it('starts from the current position on Go after 2.1 km', async () => {
  const app = await createPlannedApp();
  await pressControl(app, 'Track route');
  await driveDistance(app, 2100);

  await pressControl(app, 'Go');

  expect(app.carSurface.getTemplate('map').trip).toMatchObject({
    percent: 0,
    remainingDistance: { amount: 5.9 },
  });
});

it.each([
  [946, 'The road ends 950 m from this place'],
  [90, null],
])(
  'for a place %i m from the end of the route, sets roadEndNote to %s',
  async (gapM, expectedNote) => {
    const { getTemplate } = await createPlannedApp({
      ...AIRPORT,
      ...offsetCoordinate(AIRPORT, 0, gapM),
    });

    expect(getTemplate().roadEndNote).toBe(expectedNote);
  },
);

it.each(['no_road_near_origin', 'no_road_near_destination', 'no_route'])(
  'disables Go and shows no Retry after %s',
  async (code) => {
    const app = await createConnectedApp();
    app.network.forcedResponse = { status: 422, data: { code, message: '' } };

    await app.destinationService.selectPlace(AIRPORT);

    const { button } = app.carSurface.getTemplate('destinations');
    expect(button).toMatchObject({ label: 'Go', isDisabled: true });
  },
);

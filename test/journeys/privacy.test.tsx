import { expect, it } from '@jest/globals';

import { buildCoordinate, ORIGIN, repeatSpeed } from '../builders/fixes';
import { fastForwardDriving, pressButton, openTab, simulateDriving } from '../screens/actions';
import { DESTINATION, leaveRoute, renderLocatedApp, typeQuery } from '../screens/journeys';

it('sends the backend only the query text, route end points and the locality request during a whole journey', async () => {
  const app = await renderLocatedApp();
  app.network.localities = [{ name: 'Lombok', ...buildCoordinate(300, 0) }];
  await pressButton('Where to?');
  await typeQuery('central');
  await pressButton(/^Central Station/);
  await pressButton('Start');
  await pressButton('Record');
  await leaveRoute(app);
  await fastForwardDriving(app, repeatSpeed(72, 30));
  await pressButton('End');
  await pressButton('Stop');
  await pressButton('Done');
  await openTab('Settings');

  const accept = { Accept: expect.stringContaining('application/json') };
  const routeRequest = {
    method: 'POST',
    path: '/route',
    query: {},
    headers: { ...accept, 'Content-Type': 'application/json' },
    sentAtMs: expect.any(Number),
  };
  expect(app.network.backendRequests).toEqual([
    {
      method: 'GET',
      path: '/localities',
      query: {},
      headers: accept,
      sentAtMs: expect.any(Number),
    },
    {
      method: 'GET',
      path: '/search',
      query: { q: 'central near Lombok', limit: '50' },
      headers: accept,
      sentAtMs: expect.any(Number),
    },
    { ...routeRequest, body: { from: ORIGIN, to: DESTINATION } },
    { ...routeRequest, body: { from: buildCoordinate(30, 80), to: DESTINATION } },
  ]);
});

it('requests the same tile for every availability check while the position changes', async () => {
  const app = await renderLocatedApp();

  await simulateDriving(app, repeatSpeed(180, 60));

  const tilePaths = app.network.tileRequestPaths.map((path) => path.split('/256/')[1]);
  expect(tilePaths.length).toBeGreaterThan(1);
  expect(new Set(tilePaths)).toEqual(new Set(['14/8192/8192@2x']));
});

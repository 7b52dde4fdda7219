import { expect, it } from 'vitest';

import { createConnectedApp, enterQuery, pressControl, STADIUM, STATION } from './carHarness';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

async function createSearchingApp() {
  const app = await createConnectedApp();
  await pressControl(app, 'Search');
  return app;
}

it('invites a search when there are no recent destinations', async () => {
  const app = await createSearchingApp();

  expect(app.carSurface.getTemplate('search').notice?.title).toBe('Find your destination');
});

it('lists the phone’s recent destinations while the query is empty', async () => {
  const app = await createSearchingApp();

  await app.recentPlacesService.addPlace(STADIUM);

  expect(app.carSurface.getTemplate('search')).toMatchObject({
    sectionTitle: 'Recent',
    rows: [{ title: STADIUM.name }],
  });
});

it('asks for 3 characters when the query is shorter', async () => {
  const app = await createSearchingApp();
  await enterQuery(app, 'cen');

  await enterQuery(app, 'ce');

  expect(app.carSurface.getTemplate('search').notice?.body).toMatch(/at least 3 characters/);
});

it('shows the loading state while the request is in flight', async () => {
  const app = await createSearchingApp();
  app.network.latencyMs = 1000;

  await enterQuery(app, 'central');

  expect(app.carSurface.getTemplate('search')).toMatchObject({ isLoading: true, notice: null });
});

it('lists each result with its name, address and distance', async () => {
  const app = await createSearchingApp();

  await enterQuery(app, 'station');

  expect(app.carSurface.getTemplate('search').rows).toMatchObject([
    {
      title: 'Central Station',
      subtitle: '1 Station Road',
      distance: { value: '1.2', unit: 'km' },
    },
  ]);
});

it('lists at most 6 results', async () => {
  const app = await createSearchingApp();
  app.network.places = Array.from({ length: 10 }, (_, index) => ({
    ...STATION,
    name: `Gate ${index}`,
  }));

  await enterQuery(app, 'gate');

  expect(app.carSurface.getTemplate('search').rows).toHaveLength(6);
});

it('shows “No places found” for a query without results', async () => {
  const app = await createSearchingApp();

  await enterQuery(app, 'harbour');

  expect(app.carSurface.getTemplate('search').notice?.title).toBe('No places found');
});

it('replaces earlier results with “Search needs a connection” when offline', async () => {
  const app = await createSearchingApp();
  await enterQuery(app, 'central');
  app.network.isOnline = false;

  await enterQuery(app, 'station');

  expect(app.carSurface.getTemplate('search').notice?.title).toBe('Search needs a connection');
});

it('repeats a search that the server failed on Retry', async () => {
  const app = await createSearchingApp();
  app.network.forcedResponse = { status: 500, data: {} };
  await enterQuery(app, 'central');
  app.network.forcedResponse = null;

  await pressControl(app, 'Retry');

  expect(app.carSurface.getTemplate('search').rows).toHaveLength(2);
});

it('reopens with an empty query', async () => {
  const app = await createSearchingApp();
  await enterQuery(app, 'central');

  app.carSurface.dispatchAction({ type: 'goBack' });
  await pressControl(app, 'Search');

  expect(app.carSurface.getTemplate('search')).toMatchObject({ query: '', rows: [] });
});

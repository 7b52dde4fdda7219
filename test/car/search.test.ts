import { expect, it } from 'vitest';

import {
  createConnectedApp,
  enterQuery,
  pressControl,
  selectStation,
  STADIUM,
  STATION,
} from './carHarness';
import { buildCoordinate } from '../builders/fixes';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

async function createSearchingApp() {
  const app = await createConnectedApp();
  await pressControl(app, 'Search');
  return app;
}

it('shows “Find your destination” when there are no recent destinations', async () => {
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

it('shows the minimum length notice for a query of 2 characters', async () => {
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

it('repeats the search on Retry after a 500 response', async () => {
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

it('sets Home from a search result', async () => {
  const app = await createSearchingApp();
  await pressControl(app, 'Set Home');
  await enterQuery(app, 'station');

  await pressControl(app, STATION.name);

  expect(app.stores.savedPlaces.getState().places).toMatchObject([{ id: 'home', ...STATION }]);
});

it('opens Home in one press while offline', async () => {
  const app = await createSearchingApp();
  await app.savedPlacesService.setPreset('home', STATION);
  app.network.isOnline = false;

  await pressControl(app, 'Home');

  expect(app.carSurface.getTemplate('destinations').rows).toMatchObject([{ title: 'Home' }]);
});

it('keeps two recent destinations in the list when many places are saved', async () => {
  const app = await createSearchingApp();
  for (const name of 'ABCDEFG') await app.savedPlacesService.togglePlace({ ...STADIUM, name });
  for (const name of 'ZYX') await app.recentPlacesService.addPlace({ ...STATION, name });

  const { rows } = app.carSurface.getTemplate('search');

  expect(rows.map(({ title }) => title).join('')).toBe('ABCDXY');
});

it('repeats a shortcut query without the locality when the chip is pressed', async () => {
  const app = await createConnectedApp();
  app.network.localities = [{ name: 'Lombok', ...buildCoordinate(300, 0) }];
  await pressControl(app, 'Search');

  await pressControl(app, 'Fuel');
  await pressControl(app, 'near Lombok');

  expect(app.network.backendRequests.slice(1)).toMatchObject([
    { query: { q: 'fuel near Lombok' } },
    { query: { q: 'fuel' } },
  ]);
});

it('lists typed coordinates as a pin', async () => {
  const app = await createSearchingApp();

  await enterQuery(app, '47,15 9,52');

  expect(app.carSurface.getTemplate('search').rows).toMatchObject([
    { title: 'Dropped pin', subtitle: '47.15000, 9.52000' },
  ]);
});

it('saves the selected destination with the star', async () => {
  const app = await createConnectedApp();
  await selectStation(app);

  await pressControl(app, 'Save place');

  expect(app.carSurface.getTemplate('destinations').saveToggle.isOn).toBe(true);
});

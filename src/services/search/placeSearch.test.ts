import { expect, it, vi } from 'vitest';

import { PlaceSearch } from './placeSearch';
import { createFakeDevice } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { STATION } from '../../../test/navigation/serviceHarness';
import { ApiClient } from '../api/apiClient';

const MUSEUM = { ...STATION, name: 'Museum' };

installFakeTimers();

async function createSearch() {
  const device = await createFakeDevice();
  device.network.places = [STATION, MUSEUM];
  const search = new PlaceSearch({ apiClient: new ApiClient(device) });

  async function typeQuery(query, waitMs = 300) {
    search.setQuery(query);
    await vi.advanceTimersByTimeAsync(waitMs);
    return search.store.getState();
  }
  return { network: device.network, search, typeQuery };
}

it('searches once, 300 ms after the last keystroke', async () => {
  const { network, typeQuery } = await createSearch();
  await typeQuery('cen', 299);
  await typeQuery('cent', 299);
  expect(network.backendRequests).toEqual([]);

  await vi.advanceTimersByTimeAsync(1);

  expect(network.backendRequests).toMatchObject([{ query: { q: 'cent' } }]);
});

it.each([
  ['  ', 'empty'],
  [' ce ', 'tooShort'],
  ['🚗🚗', 'tooShort'],
])('sends nothing for "%s", which is %s', async (query, status) => {
  const { network, search, typeQuery } = await createSearch();
  await typeQuery('cen', 100);

  await typeQuery(query);
  await search.submitQuery();

  expect(search.store.getState()).toEqual({ query, status, places: [] });
  expect(network.backendRequests).toEqual([]);
});

it.each([
  ['results', {}, [STATION]],
  ['noResults', { places: [] }, []],
  ['offline', { isOnline: false }, []],
  ['failed', { forcedResponse: { status: 500, data: {} } }, []],
])('reports %s', async (status, networkSettings, places) => {
  const { network, typeQuery } = await createSearch();
  await typeQuery('mus');
  Object.assign(network, networkSettings);

  expect(await typeQuery('cen')).toEqual({ query: 'cen', status, places });
});

it('lists at most 10 places', async () => {
  const { network, typeQuery } = await createSearch();
  network.places = Array(25).fill(STATION);

  expect((await typeQuery('cen')).places).toHaveLength(10);
});

it('keeps the earlier places while loading', async () => {
  const { typeQuery } = await createSearch();
  await typeQuery('mus');

  expect(await typeQuery('cen', 0)).toMatchObject({ status: 'loading', places: [MUSEUM] });
});

it('never replaces newer results with a slow response', async () => {
  const { network, typeQuery } = await createSearch();
  network.latencyMs = 2000;
  await typeQuery('mus');
  network.latencyMs = 0;

  expect((await typeQuery('cen', 5000)).places).toEqual([STATION]);
});

it('does not search again for a trailing space', async () => {
  const { network, typeQuery } = await createSearch();
  await typeQuery('central');

  expect(await typeQuery('central ')).toMatchObject({ query: 'central ', status: 'results' });
  expect(network.backendRequests).toHaveLength(1);
});

it('replaces the debounced search when the query is submitted', async () => {
  const { network, search } = await createSearch();
  search.setQuery('cen');

  await search.submitQuery();
  expect(search.store.getState().status).toBe('results');
  await vi.advanceTimersByTimeAsync(300);

  expect(network.backendRequests).toHaveLength(1);
});

it('retries a failed search when the query is submitted', async () => {
  const { network, search, typeQuery } = await createSearch();
  network.isOnline = false;
  await typeQuery('cen');
  network.isOnline = true;

  await search.submitQuery();

  expect(search.store.getState().places).toEqual([STATION]);
});

it('sends nothing after the search is cancelled', async () => {
  const { network, search } = await createSearch();
  search.setQuery('cen');

  search.cancelSearch();
  await vi.advanceTimersByTimeAsync(300);

  expect(network.backendRequests).toEqual([]);
});

import { expect, it, vi } from 'vitest';

import { listMatches } from './listedPlaces';
import { LocalityService } from './localityService';
import { PlaceSearch } from './placeSearch';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { createTestCore } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { STATION } from '../../../test/navigation/serviceHarness';
import { ApiClient } from '../api/apiClient';

const MUSEUM = { ...STATION, name: 'Museum' };
const LOMBOK = { name: 'Lombok', ...buildCoordinate(300, 0) };
const FAR_SHOP = { name: 'Shop', address: 'Far Rd', ...buildCoordinate(3600, 0), matchRank: 0 };
const NEAR_SHOP = { name: 'Shop', address: 'Near Rd', ...buildCoordinate(330, 0), matchRank: 0 };

installFakeTimers();

async function createSearch() {
  const device = await createTestCore();
  device.network.places = [STATION, MUSEUM];
  const dependencies = { ...device, apiClient: new ApiClient(device) };
  const localityService = new LocalityService(dependencies);
  const search = new PlaceSearch({ ...dependencies, localityService });

  async function typeQuery(query, waitMs = 300) {
    search.setQuery(query);
    await vi.advanceTimersByTimeAsync(waitMs);
    return search.store.getState();
  }
  return { network: device.network, search, stores: device.stores, typeQuery };
}

/** An open search on a phone in Lombok, with the locality list loaded. */
async function openLocatedSearch() {
  const harness = await createSearch();
  harness.network.localities = [LOMBOK];
  harness.stores.location.setState({ lastFix: buildFix() });
  await harness.search.openSearch();
  const getSentQueries = () =>
    harness.network.backendRequests.flatMap(({ query }) => query.q ?? []);
  return { ...harness, getSentQueries };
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

  expect(search.store.getState()).toMatchObject({ query, status, places: [] });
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

  expect(await typeQuery('cen')).toMatchObject({ query: 'cen', status, places });
});

it('lists at most 10 places', async () => {
  const { network, typeQuery } = await createSearch();
  network.places = Array(25).fill(STATION);

  expect(listMatches(await typeQuery('cen'), [])).toHaveLength(10);
});

it('keeps the previous results while loading', async () => {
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

it('sends nothing after the search is closed', async () => {
  const { network, search } = await createSearch();
  search.setQuery('cen');

  search.closeSearch();
  await vi.advanceTimersByTimeAsync(300);

  expect(network.backendRequests).toEqual([]);
});

it('sends the typed text followed by the locality of the chip', async () => {
  const { getSentQueries, typeQuery } = await openLocatedSearch();

  expect((await typeQuery('museum')).localityName).toBe('Lombok');
  expect(getSentQueries()).toEqual(['museum near Lombok']);
});

it('sends no locality after the chip is removed', async () => {
  const { getSentQueries, search, typeQuery } = await openLocatedSearch();
  await typeQuery('museum');

  await search.removeLocality();

  expect((await typeQuery('central')).localityName).toBeNull();
  expect(getSentQueries().slice(1)).toEqual(['museum', 'central']);
});

it('repeats the search with the chip when the locality list arrives after the results', async () => {
  const { network, search, stores, typeQuery } = await createSearch();
  stores.location.setState({ lastFix: buildFix() });
  Object.assign(network, { localities: [LOMBOK], latencyMs: 2000 });
  void search.openSearch();
  await vi.advanceTimersByTimeAsync(0);
  network.latencyMs = 0;

  await typeQuery('museum', 3000);

  expect(network.backendRequests.slice(1)).toMatchObject([
    { query: { q: 'museum' } },
    { query: { q: 'museum near Lombok' } },
  ]);
});

it('hides the chip when the query with the locality would exceed the maximum length', async () => {
  const { typeQuery } = await openLocatedSearch();

  expect((await typeQuery('a'.repeat(195))).localityName).toBeNull();
});

it('sorts the nearest place first among equal matchRank values', async () => {
  const { network, typeQuery } = await openLocatedSearch();
  network.places = [...Array(49).fill(FAR_SHOP), NEAR_SHOP];

  expect((await typeQuery('shop')).places[0]).toEqual(NEAR_SHOP);
});

it('removes the chip and keeps the server order for a typed "near"', async () => {
  const { network, typeQuery } = await openLocatedSearch();
  network.places = [FAR_SHOP, NEAR_SHOP];

  expect(await typeQuery('shop near Zeist')).toMatchObject({
    localityName: null,
    places: [FAR_SHOP, NEAR_SHOP],
  });
});

it('keeps the chip for "near me"', async () => {
  const { typeQuery } = await openLocatedSearch();

  expect((await typeQuery('shop near me')).localityName).toBe('Lombok');
});

it.each([
  ['52.1, 5.04', 'location'],
  ['95.1, 5.04', 'invalidCoordinates'],
  ['https://maps.app.goo.gl/Xy12AbC', 'linkWithoutCoordinates'],
])('sends nothing for %s', async (query, status) => {
  const { getSentQueries, search, typeQuery } = await openLocatedSearch();
  await typeQuery('museum', 100);

  await typeQuery(query);
  await search.submitQuery();

  expect(search.store.getState()).toMatchObject({ status, localityName: null });
  expect(getSentQueries()).toEqual([]);
});

it('replaces a geo: URI with the address that it holds', async () => {
  const { typeQuery } = await createSearch();

  expect(await typeQuery('geo:0,0?q=Museum')).toMatchObject({ query: 'Museum', places: [MUSEUM] });
});

import { expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '../../app/+native-intent';
import { buildCoordinate } from '../../test/builders/fixes';
import { openTab, pressButton } from '../../test/screens/actions';
import { renderLocatedApp, typeQuery } from '../../test/screens/journeys';
import { renderApp } from '../../test/screens/renderApp';

async function openSearch() {
  const app = await renderLocatedApp();
  await pressButton('Where to?');
  return app;
}

async function openSearchWithRecentPlace() {
  await openSearch();
  await typeQuery('central');
  await pressButton(/^Central Station/);
  await pressButton('Close');
  await pressButton('Where to?');
}

it('shows the minimum length for a query of 2 characters', async () => {
  await openSearch();

  await typeQuery('ce');

  expect(screen.getByText('Type at least 3 characters to search')).toBeOnTheScreen();
});

it('lists a result with its name, address and distance', async () => {
  await openSearch();

  await typeQuery('central');

  expect(
    screen.getByRole('button', { name: 'Central Station, 1 Station Rd, 1.8 km' }),
  ).toBeOnTheScreen();
});

it('opens the destination sheet for a tapped result', async () => {
  await openSearch();
  await typeQuery('central');

  await pressButton(/^Central Station/);

  expect(screen.getByRole('heading', { name: 'Central Station' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('shows "No places found" for a query without matches', async () => {
  await openSearch();

  await typeQuery('harbour');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

it('shows "Search needs a connection" while offline', async () => {
  const app = await openSearch();
  app.network.isOnline = false;

  await typeQuery('central');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

it('searches again on Retry after a server error', async () => {
  const app = await openSearch();
  app.network.forcedResponse = { status: 500, data: { code: 'internal_error', message: '' } };
  await typeQuery('central');
  app.network.forcedResponse = null;

  await pressButton('Retry');

  expect(screen.getByText('Central Station')).toBeOnTheScreen();
});

it('lists a chosen place among the recent destinations', async () => {
  await openSearchWithRecentPlace();

  expect(screen.getByText('Central Station')).toBeOnTheScreen();
});

it('clears the recent destinations', async () => {
  await openSearchWithRecentPlace();

  await pressButton('Clear');

  expect(screen.getByText('Find your destination')).toBeOnTheScreen();
});

async function openSearchWithWork() {
  const app = await openSearch();
  await pressButton('Work, Set address');
  await typeQuery('central');
  await pressButton(/^Central Station/);
  return app;
}

async function openLink(path: string) {
  await act(async () => router.navigate(redirectSystemPath({ path })));
}

it('starts a trip with the label Work from its card', async () => {
  const app = await openSearchWithWork();

  await pressButton('Work, 1.8 km');
  await pressButton('Start');

  expect(app.stores.navigation.getState().trip.route.destLabel).toBe('Work');
});

it('finds Work by name while offline', async () => {
  const app = await openSearchWithWork();
  app.network.isOnline = false;

  await typeQuery('work');

  expect(screen.getByRole('button', { name: /^Work, Central Station/ })).toBeOnTheScreen();
});

it('renames a saved place', async () => {
  await openSearchWithWork();
  await pressButton('Edit');
  await pressButton('Edit Work');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Studio');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Studio, 1.8 km' })).toBeOnTheScreen();
});

it('removes the locality chip when it is pressed', async () => {
  const app = await renderLocatedApp();
  app.network.localities = [{ name: 'Lombok', ...buildCoordinate(300, 0) }];
  await pressButton('Where to?');
  await pressButton('Fuel');

  await pressButton('Remove “near Lombok” from the search');

  expect(screen.queryByText('near Lombok')).not.toBeOnTheScreen();
});

it('opens the destination sheet for a geo: link received on another tab', async () => {
  await renderLocatedApp();
  await openTab('Settings');

  await openLink('geo:0,0?q=47.15,9.52(Caf%C3%A9%20Dom)');

  expect(screen.getByRole('heading', { name: 'Café Dom' })).toBeOnTheScreen();
});

it('opens the destination sheet for a geo: link that launches the app', async () => {
  await renderApp({ initialUrl: redirectSystemPath({ path: 'geo:47.15,9.52' }) });

  expect(screen.getByText('47.15000, 9.52000')).toBeOnTheScreen();
});

it('searches for the address in a geo: link', async () => {
  await renderLocatedApp();

  await openLink('geo:0,0?q=Mill+Lane+%26+High+St');

  expect(screen.getByDisplayValue('Mill Lane & High St')).toBeOnTheScreen();
});

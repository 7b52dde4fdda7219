import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/screens/actions';
import { renderLocatedApp, typeQuery } from '../../test/screens/journeys';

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

it('asks for three characters', async () => {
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

it('says when nothing matches', async () => {
  await openSearch();

  await typeQuery('harbour');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

it('says that search needs a connection when offline', async () => {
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

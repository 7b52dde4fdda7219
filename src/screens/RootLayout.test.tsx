import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../test/fakes/createTestApp';
import { pressButton } from '../../test/screens/actions';
import { renderApp } from '../../test/screens/renderApp';

it('opens the app on Retry after the database failed to open', async () => {
  const dependencies = await createFakeDependencies();
  const openSqlConnection = jest
    .fn(dependencies.openSqlConnection)
    .mockRejectedValue(new Error('disk I/O error'));
  await renderApp({ dependencies: { ...dependencies, openSqlConnection } });
  expect(screen.getByText('Your drives couldn’t be opened')).toBeOnTheScreen();
  openSqlConnection.mockImplementation(dependencies.openSqlConnection);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

it('shows the error screen when a screen throws', async () => {
  // React reports every error that a boundary catches to the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({
    MapView: () => {
      throw new Error('map failed');
    },
  });
  consoleError.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('leads from an unknown link to the map', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressButton('Open map');

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

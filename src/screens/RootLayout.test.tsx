import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/sql/sqlJsConnection';
import { buildDrives, insertDrives } from '../../test/builders/drives';
import { createFileBackedDependencies } from '../../test/fakes/createFileBackedDependencies';
import { createFakeDependencies } from '../../test/fakes/createTestApp';
import { advanceTime, pressButton } from '../../test/screens/actions';
import { renderApp } from '../../test/screens/renderApp';

it('shows the drive count after "Recover drives" on a damaged database', async () => {
  const sqlDatabase = await openSqlJsDatabase();
  await insertDrives(
    { openSqlConnection: async () => createSqlJsConnection(sqlDatabase) },
    buildDrives(3),
  );
  const damagedFile = sqlDatabase.export().fill(0, 0, 100);
  await renderApp({ dependencies: await createFileBackedDependencies(damagedFile) });

  await pressButton('Recover drives');
  await advanceTime(1000);

  expect(screen.getByText('3 drives recovered')).toBeOnTheScreen();
});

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

it('opens Map from the screen of an unknown link', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressButton('Open map');

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

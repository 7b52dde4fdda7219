import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { buildDrives } from '../builders/drives';
import { pressButton, openTab } from '../screens/actions';
import { listRowDistances, renderAppWithDrives, swipeRow } from '../screens/logActions';
import { renderApp } from '../screens/renderApp';

const EMPTY_MESSAGE = 'No drives yet, tap Record on the map';

it('check 1: a fresh install shows the empty log', async () => {
  await renderApp();

  await openTab('Log');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(listRowDistances()).toEqual([]);
});

it('check 6: a swipe and Delete remove one drive', async () => {
  await renderAppWithDrives(buildDrives(3));

  await swipeRow(/2\.00 km/);
  await pressButton('Delete');
  expect(listRowDistances()).toEqual(['1.00 km', '3.00 km']);
});

it('check 6: Clear history deletes every drive', async () => {
  await renderAppWithDrives(buildDrives(3));

  await pressButton('Clear history');
  await pressButton('Delete all drives');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(listRowDistances()).toEqual([]);
});

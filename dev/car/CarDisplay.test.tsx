import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { CarDisplay } from './CarDisplay';
import { OnScreenCarSurface } from './onScreenCarSurface';
import { AppContext } from '../../src/contexts/AppContext';
import { createApp } from '../../src/services/createApp';
import { buildCoordinate, buildFix, START_TIME_MS } from '../../test/builders/fixes';
import { createFakeDependencies } from '../../test/fakes/createTestApp';
import {
  advanceTime,
  doubleTapButtons,
  pressButton,
  pressControl,
} from '../../test/screens/actions';
import { FakeMapView, getDrawnRoute, getMapProps } from '../../test/screens/fakeMapView';

const STATION = { name: 'Central Station', address: '', ...buildCoordinate(1000, 600) };

beforeEach(() => void jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => void jest.clearAllTimers());

/** Renders the car display alone, with no router and no phone screen. */
async function renderConnectedCar({ isSubscribed = true } = {}) {
  const dependencies = await createFakeDependencies();
  const carSurface = new OnScreenCarSurface();
  const app = createApp({ ...dependencies, carSurface, MapView: FakeMapView });
  dependencies.network.places = [STATION];
  await dependencies.billing.setSubscribed(isSubscribed);
  await app.startupService.startApp();
  render(
    <AppContext value={app}>
      <CarDisplay carSurface={carSurface} width={400} />
    </AppContext>,
  );
  act(() => carSurface.setConnected(true));
  await advanceTime(0);
  await act(() => dependencies.locationProvider.deliverFixes([buildFix()]));
}

async function searchForStation() {
  await pressButton('Search');
  fireEvent.changeText(screen.getByPlaceholderText('Where to?'), 'central');
  await advanceTime(300);
}

async function selectStation() {
  await searchForStation();
  await pressButton(/Central Station/);
}

it('draws the subscribe message without a map', async () => {
  await renderConnectedCar({ isSubscribed: false });

  expect(screen.getByText('Subscribe on your phone to use the car display')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

it('draws the route of the selected destination', async () => {
  await renderConnectedCar();

  await selectStation();

  expect(getDrawnRoute().at(-1)).toEqual([STATION.lon, STATION.lat]);
});

it('does not end the trip on a double tap on Go', async () => {
  await renderConnectedCar();
  await selectStation();
  await advanceTime(1000);

  await doubleTapButtons('Go', 'End');

  expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
});

it('does not start the trip on a double tap on a search row', async () => {
  await renderConnectedCar();
  await searchForStation();

  await doubleTapButtons(/Central Station/, 'Go');

  expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
});

it('draws the tiles of the chosen theme', async () => {
  await renderConnectedCar();

  await pressButton('Map theme');
  await pressControl('radio', 'Ember');

  expect(getMapProps().tileUrlTemplate).toContain('mapbox/dark-v11');
});

import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { buildCoordinate } from '../../../test/builders/fixes';
import { AIRPORT, buildAirportResponse } from '../../../test/navigation/routeChoices';
import {
  advanceTime,
  deliverFix,
  longPressMap,
  pressButton,
  pressControl,
} from '../../../test/screens/actions';
import { getDrawnRoute, getMapProps } from '../../../test/screens/fakeMapView';
import { DESTINATION, renderLocatedApp } from '../../../test/screens/journeys';
import { renderApp } from '../../../test/screens/renderApp';

async function renderRouteChoice(destination = AIRPORT) {
  const app = await renderLocatedApp();
  app.network.calculateRoute = buildAirportResponse;
  await longPressMap(destination);
}

it('draws the route of the pressed row over the two others', async () => {
  await renderRouteChoice();

  await pressControl('radio', /via C3.*Ferry/);

  expect(getDrawnRoute()[1][1]).toBeCloseTo(buildCoordinate(5000).lat, 5);
  expect(getMapProps().alternativeRoutes).toHaveLength(2);
});

it('checks the row of the line that is pressed on the map', async () => {
  await renderRouteChoice();

  act(() => getMapProps().onPress?.(buildCoordinate(4000, 1000)));

  expect(screen.getByRole('radio', { name: /via B2/ })).toBeChecked();
});

it('shows the distance from the end of the route to a destination 950 m off the road', async () => {
  await renderRouteChoice({ ...AIRPORT, ...buildCoordinate(6946, 2000) });

  expect(screen.getByText('The road ends 950 m from this place')).toBeOnTheScreen();
});

it('disables Start while the route is being calculated', async () => {
  const app = await renderLocatedApp();
  app.network.latencyMs = 1000;

  await longPressMap(DESTINATION);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('calculates the route on Retry after a network failure', async () => {
  const app = await renderLocatedApp();
  app.network.isOnline = false;
  await longPressMap(DESTINATION);
  app.network.isOnline = true;

  await pressButton('Retry');

  expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
});

it('shows "No road nearby" without Retry for no_road_near_destination', async () => {
  const app = await renderLocatedApp();
  app.network.forcedResponse = {
    status: 422,
    data: { code: 'no_road_near_destination', message: '' },
  };

  await longPressMap(DESTINATION);

  expect(screen.getByText('No road nearby')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

it('calculates the route only after the first fix', async () => {
  const app = await renderApp();
  await longPressMap(DESTINATION);
  expect(screen.getByText('Waiting for your location')).toBeOnTheScreen();

  await deliverFix(app);
  await advanceTime(0);

  expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
});

it('removes the route from the map when closed', async () => {
  await renderLocatedApp();
  await longPressMap(DESTINATION);
  expect(getDrawnRoute()).toHaveLength(3);

  await pressButton('Close');

  expect(getDrawnRoute()).toEqual([]);
});

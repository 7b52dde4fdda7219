import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { advanceTime, deliverFix, longPressMap, pressButton } from '../../../test/screens/actions';
import { getDrawnRoute } from '../../../test/screens/fakeMapView';
import { DESTINATION, renderLocatedApp } from '../../../test/screens/journeys';
import { renderApp } from '../../../test/screens/renderApp';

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

it('says when no road is near the pin', async () => {
  const app = await renderLocatedApp();
  app.network.forcedResponse = {
    status: 422,
    data: { code: 'no_road_near_destination', message: '' },
  };

  await longPressMap(DESTINATION);

  expect(screen.getByText('No road nearby')).toBeOnTheScreen();
});

it('waits for a position before it calculates the route', async () => {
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

import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { repeatSpeed } from '../builders/fixes';
import { formatStats } from '../car/formatStats';
import { createFakeDependencies, type TestApp } from '../fakes/createTestApp';
import { advanceTime, deliverFix, pressButton, simulateDriving } from '../screens/actions';
import { renderApp } from '../screens/renderApp';

async function connectCar(app: TestApp) {
  act(() => app.carSurface.setConnected(true));
  await advanceTime(0);
}

it('check 11: shows only the subscribe message on a non-subscriber’s car display', async () => {
  const app = await renderApp();

  await connectCar(app);
  await simulateDriving(app, repeatSpeed(60, 5));

  expect(app.carSurface.sentTemplates).toEqual([
    { kind: 'message', text: 'Subscribe on your phone to use the car display' },
  ]);
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

it('check 12: shows the summary card after Stop on a subscriber’s car display', async () => {
  const dependencies = await createFakeDependencies();
  await dependencies.billing.setSubscribed(true);
  const app = await renderApp({ dependencies });
  await deliverFix(app);
  await pressButton('Record');
  await simulateDriving(app, repeatSpeed(90, 60));

  await connectCar(app);
  act(() => app.carSurface.pressControl('Stop'));
  await advanceTime(0);

  const { alert } = app.carSurface.getTemplate('map');
  expect(alert?.title).toBe('Drive saved');
  expect(formatStats(alert?.stats)).toEqual({
    Distance: '1.50 km / 0.93 mi',
    'Top speed': '90 km/h',
    Duration: '1:00',
  });
});

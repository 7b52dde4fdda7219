import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { repeatSpeed } from '../builders/fixes';
import { pressButton, simulateDriving } from '../screens/actions';
import { renderLocatedApp } from '../screens/journeys';

it('check 2: records 120 s at 60 km/h and 60 s at a standstill', async () => {
  const app = await renderLocatedApp();

  await pressButton('Record');
  await simulateDriving(app, [...repeatSpeed(60, 120), ...repeatSpeed(0, 60)]);
  await pressButton('Stop');

  expect(screen.getByText('2.00 km')).toBeOnTheScreen();
  expect(screen.getByText('1.24 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moving: 2:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stoppage: 1:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 60 km/h')).toBeOnTheScreen();
});

it('check 3: times a linear 8 s acceleration from a standstill to 100 km/h as 8.0 s ± 0.2', async () => {
  const app = await renderLocatedApp();

  await pressButton('Record');
  await simulateDriving(app, [0, 0, 12.5, 25, 37.5, 50, 62.5, 75, 87.5, 100]);
  await pressButton('Stop');

  expect(screen.getByLabelText(/^0–100 km\/h: (7\.[89]|8\.[012]) s$/)).toBeOnTheScreen();
});

it('check 4: shows no 0–100 time for an acceleration from a constant 40 km/h', async () => {
  const app = await renderLocatedApp();
  await simulateDriving(app, repeatSpeed(40, 3));

  await pressButton('Record');
  await simulateDriving(app, [...repeatSpeed(40, 5), 50, 60, 70, 80, 90, 100, 100]);
  await pressButton('Stop');

  expect(screen.getByLabelText('0–100 km/h: —')).toBeOnTheScreen();
});

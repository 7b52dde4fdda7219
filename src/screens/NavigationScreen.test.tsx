import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCoordinate, repeatSpeed } from '../../test/builders/fixes';
import { buildMotorwayRoute } from '../../test/builders/routes';
import type { TestApp } from '../../test/fakes/createTestApp';
import {
  advanceTime,
  deliverFix,
  fastForwardDriving,
  longPressMap,
  pressButton,
  openTab,
  resizeWindow,
  simulateDriving,
} from '../../test/screens/actions';
import { getDrawnRoute, getMapProps } from '../../test/screens/fakeMapView';
import {
  changeAccessInSystemSettings,
  leaveRoute,
  renderLocatedApp,
  startRecording,
  startTrip,
} from '../../test/screens/journeys';
import { renderApp } from '../../test/screens/renderApp';
import { getDistanceM, toCoordinate } from '../domain/geo';

async function renderTrip() {
  const app = await renderLocatedApp();
  await startTrip();
  return app;
}

async function renderTripAfterTurn() {
  const app = await renderTrip();
  await fastForwardDriving(app, repeatSpeed(72, 90));
  await simulateDriving(app, repeatSpeed(36, 8), 90);
  return app;
}

async function driveToDestination(app: TestApp) {
  await fastForwardDriving(app, repeatSpeed(72, 90));
  await fastForwardDriving(app, repeatSpeed(36, 19), 90);
}

describe('guidance', () => {
  it('shows 800 m to the maneuver after 1,000 m of 1,800 m', async () => {
    const app = await renderTrip();

    await simulateDriving(app, repeatSpeed(72, 50));

    expect(screen.getByText('800 m')).toBeOnTheScreen();
  });

  it('shows the remaining time and distance', async () => {
    const app = await renderTrip();

    await fastForwardDriving(app, repeatSpeed(72, 25));

    expect(
      screen.getByLabelText(/^2 min and 1\.5 km left, arriving at \d+:\d\d$/),
    ).toBeOnTheScreen();
  });

  it('trims the line behind the car', async () => {
    const app = await renderTrip();

    await fastForwardDriving(app, repeatSpeed(72, 25));

    expect(getDistanceM(toCoordinate(getDrawnRoute()[0]), buildCoordinate(500))).toBeLessThan(2);
  });

  it('applies a change of route units mid-route', async () => {
    const app = await renderTrip();

    await act(() => app.settingsService.updateSetting('routeUnits', 'mi'));

    expect(screen.getByText('1.1 mi')).toBeOnTheScreen();
  });

  it('previews a maneuver that closely follows the next one', async () => {
    await renderLocatedApp();
    await longPressMap(buildCoordinate(300, 60));

    await pressButton('Start');

    expect(screen.getByLabelText('Then: Arrive at your destination')).toBeOnTheScreen();
  });

  it('shows no percentage when tracking is off', async () => {
    await renderTrip();

    expect(screen.queryByLabelText('Route progress')).not.toBeOnTheScreen();
  });

  it('lists only the steps ahead', async () => {
    await renderTrip();

    await pressButton('Steps');

    expect(screen.getByText('Arrive at your destination')).toBeOnTheScreen();
    expect(screen.queryByText('Drive along Mill Lane')).not.toBeOnTheScreen();
  });

  it('speaks nothing while muted', async () => {
    const app = await renderTrip();
    await pressButton('Mute voice guidance');
    const spokenCount = app.speechSynthesizer.spokenTexts.length;

    await fastForwardDriving(app, repeatSpeed(72, 90));

    expect(app.speechSynthesizer.spokenTexts).toHaveLength(spokenCount);
  });

  it('keeps the next instruction on screen when GPS is lost', async () => {
    await renderTrip();

    await advanceTime(6000);

    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
    expect(screen.getByText('Next: Turn right onto Station Road')).toBeOnTheScreen();
  });

  it('shows "Location is off" when permission is revoked mid-trip', async () => {
    const app = await renderTrip();

    await changeAccessInSystemSettings(app, { permission: 'denied' });

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('reroutes on Retry after a client error', async () => {
    const app = await renderTrip();
    app.network.forcedResponse = { status: 422, data: { code: 'no_route', message: '' } };
    await leaveRoute(app);
    await advanceTime(0);
    app.network.forcedResponse = null;

    await pressButton('Retry');

    expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
  });

  it('shows the arrival card at the destination', async () => {
    const app = await renderTripAfterTurn();

    await simulateDriving(app, repeatSpeed(36, 11), 90);

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});

describe('on a motorway', () => {
  async function renderMotorwayTrip() {
    const app = await renderLocatedApp();
    app.network.calculateRoute = ({ from, to }) => buildMotorwayRoute(from, to);
    await startTrip();
    return app;
  }

  it('shows the exit number, road number and destinations', async () => {
    await renderMotorwayTrip();

    expect(screen.getByLabelText(/Turn right onto Station Road$/)).toHaveTextContent(
      /Exit 31.*N230.*Ring Utrecht, Maarssen/,
    );
  });

  it('shows the valid lanes near the junction', async () => {
    const app = await renderMotorwayTrip();

    await fastForwardDriving(app, repeatSpeed(72, 80));

    expect(screen.getByLabelText(/^Use lane 2 or 3 of 3/)).toBeOnTheScreen();
  });

  it('shows the name of the current road', async () => {
    const app = await renderMotorwayTrip();

    await simulateDriving(app, [30]);

    expect(screen.getByLabelText('On A27')).toBeOnTheScreen();
  });

  it('warns above the speed limit', async () => {
    const app = await renderMotorwayTrip();

    await simulateDriving(app, [30, 60, 90, 108, 108]);

    expect(screen.getByLabelText('Over the speed limit: 100 km/h')).toBeOnTheScreen();
  });
});

describe('arrival', () => {
  it('closes the step list', async () => {
    const app = await renderTrip();
    await pressButton('Steps');

    await driveToDestination(app);

    expect(screen.queryByRole('heading', { name: 'Steps' })).not.toBeOnTheScreen();
  });

  it('shows live speed after arrival without a recording', async () => {
    const app = await renderTrip();
    await driveToDestination(app);

    await fastForwardDriving(app, repeatSpeed(40, 20), 90);

    expect(screen.getByLabelText('Speed: 40 km/h')).toBeOnTheScreen();
  });

  it('saves the drive and ends the trip on Stop recording', async () => {
    const app = await renderTrip();
    await startRecording();
    await driveToDestination(app);

    await pressButton('Stop recording');

    expect(screen.getByLabelText(/^Top speed/)).toBeOnTheScreen();
    expect(app.stores.navigation.getState().trip).toBeNull();
  });
});

describe('rotation', () => {
  it('keeps the map mounted and the step list open', async () => {
    await renderTrip();
    await pressButton('Steps');
    const mapElement = screen.getByTestId('map');

    await resizeWindow(844, 390);

    expect(mapElement).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  });

  it('keeps the recording panel expanded', async () => {
    await renderTrip();
    await startRecording();
    await pressButton('Show recording details');

    await resizeWindow(844, 390);

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('has a bearing of 90° after a turn to the east', async () => {
    await renderTripAfterTurn();

    expect(getMapProps().cameraTransition.camera.bearingDeg).toBeCloseTo(90, 0);
  });

  it('has a transition duration of one fix interval', async () => {
    const app = await renderTrip();

    await simulateDriving(app, [30]);

    expect(getMapProps().cameraTransition.durationMs).toBe(1000);
  });

  it('switches to north-up with the compass', async () => {
    await renderTripAfterTurn();

    await pressButton('Show north up');

    expect(getMapProps().cameraTransition.camera.bearingDeg).toBe(0);
  });

  it('centers on the route in the overview', async () => {
    await renderTrip();

    await pressButton('Route overview');

    expect(
      getDistanceM(getMapProps().cameraTransition.camera.center, buildCoordinate(900, 100)),
    ).toBeLessThan(2);
  });

  it('offers Re-centre after a pan', async () => {
    await renderTrip();

    act(() => getMapProps().onGesture?.());

    expect(screen.getByRole('button', { name: 'Re-centre' })).toBeOnTheScreen();
  });
});

describe('leaving and returning', () => {
  it('returns to a map without a route on End', async () => {
    await renderTrip();

    await pressButton('End');

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
    expect(getDrawnRoute()).toEqual([]);
  });

  it('renders the fixes of a locked screen once, on unlock', async () => {
    const app = await renderTrip();
    act(() => app.appLifecycle.setInForeground(false));
    await simulateDriving(app, repeatSpeed(72, 50));
    expect(screen.getByText('1.8 km')).toBeOnTheScreen();

    act(() => app.appLifecycle.setInForeground(true));
    await advanceTime(0);

    expect(screen.getByText('800 m')).toBeOnTheScreen();
  });

  it('minimizes the trip on back navigation', async () => {
    await renderTrip();

    act(() => router.back());
    await pressButton('Return to route');

    expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
  });

  it('speaks the 500 m prompt while Log is open', async () => {
    const app = await renderTrip();
    await pressButton('Minimise navigation');
    await openTab('Log');

    await fastForwardDriving(app, repeatSpeed(72, 70));

    expect(app.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^In 500 metres, Turn right/);
  });

  it('replaces the destination mid-trip', async () => {
    await renderTrip();
    await pressButton('Minimise navigation');

    await longPressMap(buildCoordinate(900, -400));
    await pressButton('Start');

    expect(screen.getByText('Turn left onto Station Road')).toBeOnTheScreen();
  });

  it('opens Navigation from the summary of a drive stopped mid-trip', async () => {
    const app = await renderTrip();
    await pressButton('Record');
    await fastForwardDriving(app, repeatSpeed(72, 20));
    await pressButton('Show recording details');
    await advanceTime(1000);
    await pressButton('Stop');

    await pressButton('Return to route');

    expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
  });

  it('resumes the route offline after a relaunch', async () => {
    const killedApp = await renderTrip();
    screen.unmount();
    killedApp.network.isOnline = false;
    await deliverFix(await renderApp({ dependencies: killedApp }));

    await pressButton('Resume');

    expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
  });

  it('shows Map when a link opens it without a trip', async () => {
    await renderApp({ initialUrl: '/navigation' });

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });
});

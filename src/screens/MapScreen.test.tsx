import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { buildCoordinate, ORIGIN, repeatSpeed } from '../../test/builders/fixes';
import { createFakeDependencies } from '../../test/fakes/createTestApp';
import { advanceTime, deliverFix, pressButton, simulateDriving } from '../../test/screens/actions';
import { getMapProps } from '../../test/screens/fakeMapView';
import {
  changeAccessInSystemSettings,
  renderAppWithAccess,
  renderLocatedApp,
  startTrip,
} from '../../test/screens/journeys';
import { renderApp } from '../../test/screens/renderApp';
import { getDistanceM } from '../domain/geo';

function getCameraOffsetM(coordinate = ORIGIN) {
  return getDistanceM(getMapProps().cameraTransition.camera.center, coordinate);
}

describe('map', () => {
  it('shows "Finding your location" until the first fix', async () => {
    const app = await renderApp();
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await deliverFix(app);

    expect(screen.queryByText('Finding your location…')).not.toBeOnTheScreen();
  });

  it('shows live speed as a whole number while idle', async () => {
    const app = await renderLocatedApp();

    await simulateDriving(app, [20, 46.7]);

    expect(screen.getByLabelText('Speed: 47 km/h')).toBeOnTheScreen();
  });

  it('shows a dash for speed after 5 s without a fix', async () => {
    await renderLocatedApp();

    await advanceTime(5000);

    expect(screen.getByLabelText('Speed: — km/h')).toBeOnTheScreen();
  });

  it('stops following the car after a pan', async () => {
    const app = await renderLocatedApp();

    act(() => getMapProps().onGesture?.());
    await simulateDriving(app, repeatSpeed(36, 10));

    expect(getCameraOffsetM()).toBeLessThan(1);
  });

  it('follows the car again after Re-centre', async () => {
    const app = await renderLocatedApp();
    act(() => getMapProps().onGesture?.());
    await simulateDriving(app, repeatSpeed(36, 10));

    await pressButton('Re-centre');

    expect(getCameraOffsetM(buildCoordinate(100))).toBeLessThan(1);
  });

  it('applies a new theme without remounting the map', async () => {
    const app = await renderLocatedApp();
    const mapElement = screen.getByTestId('map');

    await act(() => app.settingsService.updateSetting('themeId', 'ember'));

    expect(mapElement).toBeOnTheScreen();
    expect(mapElement.props.tileUrlTemplate).toContain('/styles/v1/mapbox/dark-v11/');
  });

  it.each([
    ['dark', 'navigation-night-v1'],
    ['light', 'navigation-day-v1'],
  ] as const)('shows the Auto theme in %s appearance as %s', async (appearance, styleName) => {
    const app = await renderLocatedApp();

    await act(() => app.settingsService.updateSetting('appearance', appearance));

    expect(getMapProps().tileUrlTemplate).toContain(styleName);
  });

  it('reports unavailable tiles until the tile server responds', async () => {
    const dependencies = await createFakeDependencies();
    dependencies.network.isOnline = false;
    await deliverFix(await renderApp({ dependencies }));
    expect(screen.getByText('Map can’t load right now')).toBeOnTheScreen();

    dependencies.network.isOnline = true;
    await advanceTime(10_000);

    expect(screen.queryByText('Map can’t load right now')).not.toBeOnTheScreen();
  });
});

describe('location access', () => {
  it('shows a rationale and requests permission on Continue', async () => {
    const app = await renderAppWithAccess({ permission: 'undetermined' });
    expect(screen.getByText('Pacenote needs your location')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(app.locationProvider.access.permission).toBe('whileUsing');
  });

  it.each([
    [{ permission: 'denied' }, 'Location is off', 'appSettings'],
    [{ isPrecise: false }, 'Precise location is off', 'appSettings'],
    [{ isServiceEnabled: false }, 'Location services are off', 'locationSettings'],
  ] as const)('with %j, shows "%s" and opens %s', async (access, title, expectedPage) => {
    const app = await renderAppWithAccess(access);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(app.operatingSystem.openedPages).toEqual([expectedPage]);
  });

  it('centers on the default region without permission', async () => {
    const app = await renderAppWithAccess({ permission: 'denied' });

    expect(getCameraOffsetM(app.config.defaultCenter)).toBe(0);
  });

  it('checks permission again on return from the system settings', async () => {
    const app = await renderAppWithAccess({ permission: 'denied' });

    await changeAccessInSystemSettings(app, { permission: 'always' });

    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
  });

  it('does not record with approximate location', async () => {
    const app = await renderAppWithAccess({ isPrecise: false });

    await pressButton('Record');

    expect(app.stores.recording.getState().status).toBe('idle');
  });

  it('requests "always" permission on Continue after the first Record', async () => {
    const app = await renderAppWithAccess({ permission: 'whileUsing' });

    await pressButton('Record');
    await pressButton('Continue');

    expect(app.locationProvider.access.permission).toBe('always');
  });

  it('records with a lock warning when "always" is declined', async () => {
    await renderAppWithAccess({ permission: 'whileUsing' });

    await pressButton('Record');
    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    expect(screen.getByText('Recording stops when the screen locks')).toBeOnTheScreen();
  });

  it('keeps the lock warning dismissed on another screen', async () => {
    await deliverFix(await renderAppWithAccess({ permission: 'whileUsing' }));
    await pressButton('Record');
    await pressButton('Not now');
    await advanceTime(500);

    await pressButton('Dismiss');
    await startTrip();

    expect(screen.queryByText('Recording stops when the screen locks')).not.toBeOnTheScreen();
  });

  it('does not request "always" permission on the second Record', async () => {
    await renderAppWithAccess({ permission: 'whileUsing' });
    await pressButton('Record');
    await pressButton('Not now');
    await advanceTime(2000);
    await pressButton('Stop');
    await advanceTime(2000);

    await pressButton('Record');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

import { describe, expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  createNavigatingApp,
  createSubscriberDependencies,
  driveDistance,
  pressControl,
  selectStation,
  setCarConnected,
  STATION,
} from './carHarness';
import { formatStats } from './formatStats';
import { formatClockTime } from '../../src/utils/format';
import { buildCoordinate, START_TIME_MS } from '../builders/fixes';
import { createTestApp, type TestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

const EAST_DEG = 90;
const WEST_DEG = 270;

installFakeTimers();

function getCarTrip(app: TestApp) {
  return app.carSurface.getTemplate('map').trip;
}

async function createTrackingApp() {
  const app = await createConnectedApp();
  await selectStation(app);
  await pressControl(app, 'Track route');
  await pressControl(app, 'Go');
  return app;
}

describe('guidance', () => {
  it('shows the remaining 280 m to the next maneuver', async () => {
    const app = await createNavigatingApp();

    await driveDistance(app, 720);

    expect(getCarTrip(app)?.guidance).toMatchObject({
      maneuver: { maneuverType: 'turn-right', instruction: 'Turn right onto Station Road' },
      formattedDistance: { value: '280', unit: 'm' },
      thenManeuver: null,
    });
  });

  it('sets thenManeuver when the next two maneuvers are 60 m apart', async () => {
    const app = await createConnectedApp();
    app.network.places = [{ ...STATION, ...buildCoordinate(300, 60) }];

    await selectStation(app);
    await pressControl(app, 'Go');

    expect(getCarTrip(app)?.guidance).toMatchObject({ thenManeuver: { maneuverType: 'arrive' } });
  });

  it('shows the arrival time, remaining time and remaining distance', async () => {
    const app = await createNavigatingApp();

    await driveDistance(app, 800);

    expect(formatStats(getCarTrip(app)?.etaPanel.stats)).toEqual({
      Arrive: formatClockTime(START_TIME_MS + (40 + 64) * 1000, true).value,
      Time: '1 min',
      Distance: '800 m',
    });
  });

  it('advances the arrival time while no fix arrives', async () => {
    const app = await createNavigatingApp();

    await vi.advanceTimersByTimeAsync(300_000);

    const expectedTime = formatClockTime(START_TIME_MS + (300 + 128) * 1000, true).value;
    expect(formatStats(getCarTrip(app)?.etaPanel.stats).Arrive).toBe(expectedTime);
  });

  it('converts numeric estimates to the routeUnits setting', async () => {
    const app = await createNavigatingApp();

    await app.settingsService.updateSetting('routeUnits', 'mi');

    expect(getCarTrip(app)).toMatchObject({
      remainingDistance: { amount: 1, unit: 'miles' },
      remainingTimeS: 120,
    });
  });

  it('shows no percentage on an untracked route', async () => {
    const app = await createNavigatingApp();

    expect(getCarTrip(app)?.percent).toBeNull();
  });

  it('shows the percentage of a tracked route', async () => {
    const app = await createTrackingApp();

    await driveDistance(app, 420);

    expect(getCarTrip(app)?.percent).toBe(26);
  });

  it('shows a milestone alert', async () => {
    const app = await createTrackingApp();

    await driveDistance(app, 820);

    expect(app.carSurface.getTemplate('map').notice?.title).toBe('50% of the route complete');
  });

  it('hides a milestone alert after 5 s', async () => {
    const app = await createTrackingApp();

    await driveDistance(app, 940);

    expect(app.carSurface.getTemplate('map').notice).toBeNull();
  });

  it('shows arrival with Done at the end of the route', async () => {
    const app = await createNavigatingApp();

    await driveDistance(app, 1000);
    await driveDistance(app, 600, EAST_DEG);

    expect(getCarTrip(app)).toMatchObject({
      guidance: { status: { kind: 'arrived' } },
      etaPanel: {
        stats: [{ label: 'Trip complete', quantity: { value: '1.6' } }],
        button: { label: 'Done' },
      },
    });
  });

  it('ends the phone’s trip on End', async () => {
    const app = await createNavigatingApp();

    await pressControl(app, 'End');

    expect(app.stores.navigation.getState().trip).toBeNull();
    expect(getCarTrip(app)).toBeNull();
  });

  it('leaves the route overview when the trip ends', async () => {
    const app = await createNavigatingApp();
    await pressControl(app, 'Route overview');
    expect(app.carSurface.getTemplate('map').cameraMode).toBe('overview');

    await pressControl(app, 'End');

    expect(app.carSurface.getTemplate('map').cameraMode).toBe('headingUp');
  });

  it('resumes the route that was active when the app was killed', async () => {
    const { openSqlConnection } = await createNavigatingApp();
    const app = await createTestApp({
      ...(await createSubscriberDependencies()),
      openSqlConnection,
    });
    await setCarConnected(app, true);

    await pressControl(app, 'Resume');

    expect(app.stores.navigation.getState().trip?.route.destLabel).toBe(STATION.name);
  });
});

describe('rerouting', () => {
  it('shows “Recalculating…” while the request is in flight', async () => {
    const app = await createNavigatingApp();
    app.network.latencyMs = 5000;

    await driveDistance(app, 120, WEST_DEG);

    expect(getCarTrip(app)?.guidance).toMatchObject({ status: { title: 'Recalculating…' } });
  });

  it('changes routeId and the maneuver id after a reroute', async () => {
    const app = await createNavigatingApp();
    const previousRouteId = getCarTrip(app)?.routeId;

    await driveDistance(app, 100, WEST_DEG);

    const trip = getCarTrip(app);
    expect(trip?.routeId).not.toBe(previousRouteId);
    expect(trip?.guidance).toMatchObject({ maneuver: { id: `${trip?.routeId}:1` } });
  });

  it('shows the retry message until the network returns', async () => {
    const app = await createNavigatingApp();
    app.network.isOnline = false;
    await driveDistance(app, 100, WEST_DEG);
    expect(getCarTrip(app)?.guidance).toMatchObject({
      status: { title: 'Waiting for signal, retrying' },
    });

    app.network.isOnline = true;
    await vi.advanceTimersByTimeAsync(2000);

    expect(getCarTrip(app)?.guidance.kind).toBe('maneuver');
  });

  it('recovers from a reroute rejected with 429 on Retry', async () => {
    const app = await createNavigatingApp();
    app.network.forcedResponse = { status: 429, data: {} };
    await driveDistance(app, 100, WEST_DEG);
    app.network.forcedResponse = null;

    await pressControl(app, 'Retry');

    expect(getCarTrip(app)?.guidance.kind).toBe('maneuver');
  });
});

describe('voice', () => {
  it('speaks the same prompts with a car as without one', async () => {
    const appWithCar = await createNavigatingApp();
    const appWithoutCar = await createNavigatingApp();
    await setCarConnected(appWithoutCar, false);

    await driveDistance(appWithCar, 1000);
    await driveDistance(appWithoutCar, 1000);

    const { spokenTexts } = appWithCar.speechSynthesizer;
    expect(spokenTexts.filter((text) => text.includes('500 metres'))).toHaveLength(1);
    expect(spokenTexts).toEqual(appWithoutCar.speechSynthesizer.spokenTexts);
  });

  it('toggles the voiceOn setting with the mute button', async () => {
    const app = await createNavigatingApp();

    await pressControl(app, 'Mute voice guidance');
    expect(app.stores.settings.getState().voiceOn).toBe(false);

    await pressControl(app, 'Unmute voice guidance');
    expect(app.stores.settings.getState().voiceOn).toBe(true);
  });
});

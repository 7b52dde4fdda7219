import { describe, expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  createNavigatingApp,
  driveDistance,
  pressControl,
  setCarConnected,
} from './carHarness';
import { formatStats } from './formatStats';
import type { LocationAccess } from '../../src/types/location';
import { buildFix } from '../builders/fixes';
import type { TestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

/** Records 1 s at a standstill, then 1 km at 72 km/h. */
async function createRecordingApp() {
  const app = await createConnectedApp();
  await pressControl(app, 'Record');
  await vi.advanceTimersByTimeAsync(1000);
  await app.locationProvider.deliverFixes([buildFix({ ts: Date.now() })]);
  await driveDistance(app, 1000);
  return app;
}

function getAlert(app: TestApp) {
  return app.carSurface.getTemplate('map').alert;
}

async function setDatabaseReadOnly(app: TestApp, isReadOnly: boolean) {
  await app.sqlConnection.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}

async function setLocationAccess(app: TestApp, access: Partial<LocationAccess>) {
  app.locationProvider.access = { ...app.locationProvider.access, ...access };
  await app.locationService.refreshAccess();
}

describe('the recording panel', () => {
  it('shows live speed and the distance in km and mi', async () => {
    const app = await createRecordingApp();

    expect(formatStats(app.carSurface.getTemplate('map').recordingPanel.stats)).toEqual({
      Speed: '72 km/h',
      Distance: '1.00 km / 0.62 mi',
    });
  });

  it('shows no speed after 5 s without a fix', async () => {
    const app = await createRecordingApp();

    await vi.advanceTimersByTimeAsync(6000);

    expect(formatStats(app.carSurface.getTemplate('map').recordingPanel.stats).Speed).toBe(
      '— km/h',
    );
  });

  it('warns about the locked screen for 10 s with while-using permission', async () => {
    const app = await createConnectedApp();
    await setLocationAccess(app, { permission: 'whileUsing' });
    await pressControl(app, 'Record');
    expect(app.carSurface.getTemplate('map').notice?.body).toMatch(/screen locks/);

    await driveDistance(app, 200);

    expect(app.carSurface.getTemplate('map').notice).toBeNull();
  });

  it.each<[Partial<LocationAccess>, string]>([
    [{ permission: 'undetermined' }, 'Pacenote hasn’t been given location access yet.'],
    [{ permission: 'denied' }, 'Location access is turned off for Pacenote.'],
    [{ isServiceEnabled: false }, 'Location services are turned off.'],
    [{ isPrecise: false }, 'Precise location is turned off for Pacenote.'],
  ])(
    'disables Record and names the cause with location access %o',
    async (access, expectedBody) => {
      const app = await createConnectedApp();

      await setLocationAccess(app, access);

      expect(app.carSurface.getTemplate('map')).toMatchObject({
        notice: { body: expectedBody },
        recordingPanel: { button: { isDisabled: true } },
      });
    },
  );

  it('reports a recording that fails to start', async () => {
    const app = await createConnectedApp();
    await setDatabaseReadOnly(app, true);

    await pressControl(app, 'Record');

    expect(getAlert(app)?.title).toBe('Couldn’t start recording');
  });
});

it('shows the saved toast on unlock after Stop on the car', async () => {
  const app = await createRecordingApp();
  app.appLifecycle.setInForeground(false);
  await pressControl(app, 'Stop');
  await vi.advanceTimersByTimeAsync(60_000);

  app.appLifecycle.setInForeground(true);

  expect(app.stores.toast.getState().toast?.message).toBe('Drive saved to your log');
});

describe('the summary card', () => {
  it('shows distance, top speed and duration after Stop', async () => {
    const app = await createRecordingApp();

    await pressControl(app, 'Stop');

    expect(formatStats(getAlert(app)?.stats)).toEqual({
      Distance: '1.00 km / 0.62 mi',
      'Top speed': '72 km/h',
      Duration: '0:51',
    });
  });

  it('opens over the search when Stop is tapped on the phone', async () => {
    const app = await createRecordingApp();
    await pressControl(app, 'Search');

    await app.recordingService.stopRecording();

    expect(getAlert(app)?.title).toBe('Drive saved');
  });

  it('stays until Done when there is no trip', async () => {
    const app = await createRecordingApp();
    await pressControl(app, 'Stop');
    await vi.advanceTimersByTimeAsync(60_000);

    await pressControl(app, 'Done');

    expect(getAlert(app)).toBeNull();
  });

  it('closes after 15 s during a trip', async () => {
    const app = await createNavigatingApp();
    await pressControl(app, 'Record');
    await pressControl(app, 'Stop');
    await vi.advanceTimersByTimeAsync(14_999);
    expect(getAlert(app)).not.toBeNull();

    await vi.advanceTimersByTimeAsync(1);

    expect(getAlert(app)).toBeNull();
  });

  it('closes when the phone starts another recording', async () => {
    const app = await createRecordingApp();
    await pressControl(app, 'Stop');

    await app.recordingService.startRecording();

    expect(getAlert(app)).toBeNull();
  });

  it('does not show a drive that was stopped before the car connected', async () => {
    const app = await createRecordingApp();
    await pressControl(app, 'Stop');

    await setCarConnected(app, false);
    await setCarConnected(app, true);

    expect(getAlert(app)).toBeNull();
  });

  it('reports a discarded drive', async () => {
    const app = await createConnectedApp();
    await pressControl(app, 'Record');

    await pressControl(app, 'Stop');

    expect(getAlert(app)?.title).toBe('Drive too short to save');
  });

  it('reports a failed save and saves on Retry', async () => {
    const app = await createRecordingApp();
    await setDatabaseReadOnly(app, true);
    await pressControl(app, 'Stop');
    expect(getAlert(app)?.title).toBe('Couldn’t save this drive');

    await setDatabaseReadOnly(app, false);
    await pressControl(app, 'Retry');

    expect(getAlert(app)?.title).toBe('Drive saved');
  });

  it('saves with the map’s Save button after the failure alert is dismissed', async () => {
    const app = await createRecordingApp();
    await setDatabaseReadOnly(app, true);
    await pressControl(app, 'Stop');
    await pressControl(app, 'Not now');
    await setDatabaseReadOnly(app, false);

    await pressControl(app, 'Save');

    expect(getAlert(app)?.title).toBe('Drive saved');
  });
});

it('shows a notice while fixes cannot be stored', async () => {
  const app = await createRecordingApp();
  await setDatabaseReadOnly(app, true);

  await driveDistance(app, 100);

  expect(app.carSurface.getTemplate('map').notice).toMatchObject({
    title: 'Your drive isn’t being stored',
    body: expect.stringContaining('1.00 km'),
  });
});

describe('Stop after 15 minutes parked', () => {
  async function stopAfterParking() {
    const app = await createRecordingApp();
    await vi.advanceTimersByTimeAsync(900_000);
    await pressControl(app, 'Stop');
    return app;
  }

  it('shows the distance and duration for each end time', async () => {
    expect(formatStats(getAlert(await stopAfterParking()).stats)).toEqual({
      'End at 9:08': '1.00 km / 1 min',
      'Keep everything': '1.00 km / 16 min',
    });
  });

  it('shows the summary of the chosen end', async () => {
    const app = await stopAfterParking();

    await pressControl(app, 'End at 9:08');

    expect(formatStats(getAlert(app).stats).Duration).toBe('0:51');
  });
});

import { describe, expect, it, vi } from 'vitest';

import { buildDriveFixes, buildFixAt, START_TIME_MS } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  createTestRecorder,
  getToast,
  replayFixes,
  replaySpeeds,
} from '../../../test/recording/createTestRecorder';
import type { FixHandler } from '../../types/location';

installFakeTimers();

async function openMap(...listeners: FixHandler[]) {
  const app = await createTestRecorder();
  await app.locationService.setConsumerActive('map', true);
  listeners.forEach((listener) => app.locationService.addFixListener(listener));
  return app;
}

function createSlowListener() {
  return vi.fn<FixHandler>(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

describe('the location store', () => {
  it('is updated once for a batch, from its newest fix', async () => {
    const { locationProvider, stores } = await openMap();
    const fixes = buildDriveFixes([10, 20, 30]);
    const onChange = vi.fn();
    stores.location.subscribe(onChange);

    await locationProvider.deliverFixes([fixes[2], fixes[0], fixes[1]]);

    expect(onChange).toHaveBeenCalledOnce();
    expect(stores.location.getState()).toMatchObject({ lastFix: fixes[2], speedKmh: 30 });
  });

  it.each([
    [4999, 50],
    [5000, null],
  ])('%i ms after the last fix has speedKmh %s', async (elapsedMs, expectedSpeedKmh) => {
    const app = await openMap();
    await replaySpeeds(app, [50]);

    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(app.stores.location.getState().speedKmh).toBe(expectedSpeedKmh);
  });

  it('is unchanged by a jump', async () => {
    const app = await openMap();
    await replaySpeeds(app, [50]);
    const expectedState = app.stores.location.getState();

    await replayFixes(app, [buildFixAt(2, 900)]);

    expect(app.stores.location.getState()).toBe(expectedState);
  });

  it('loses its speed while only inaccurate fixes arrive', async () => {
    const app = await openMap();
    await replaySpeeds(app, [50]);

    await replayFixes(
      app,
      [3, 6].map((elapsedS) => buildFixAt(elapsedS, 30, { accuracyM: 500 })),
    );

    expect(app.stores.location.getState().speedKmh).toBeNull();
  });

  it('loses a speed that expired while timers were suspended', async () => {
    const app = await openMap();
    await replaySpeeds(app, [50]);
    vi.setSystemTime(START_TIME_MS + 60_000);

    app.appLifecycle.setInForeground(true);

    expect(app.stores.location.getState().speedKmh).toBeNull();
  });
});

describe('a fix listener', () => {
  it('receives each accepted fix once, in time order', async () => {
    const listener = vi.fn();
    const { locationProvider } = await openMap(listener);
    const [first, second, third, fourth] = buildDriveFixes([10, 20, 30, 40]);

    await locationProvider.deliverFixes([second, first, second]);
    await locationProvider.deliverFixes([first]);
    await locationProvider.deliverFixes([second, third, { ...fourth, accuracyM: 31 }]);

    expect(listener.mock.calls).toEqual([[[first, second]], [[third]]]);
  });

  it('receives the next batch only after it has handled the previous one', async () => {
    const listener = createSlowListener();
    const { locationProvider } = await openMap(listener);
    buildDriveFixes([10, 20]).forEach((fix) => void locationProvider.deliverFixes([fix]));

    await vi.advanceTimersByTimeAsync(99);
    expect(listener).toHaveBeenCalledTimes(1);
    await vi.advanceTimersByTimeAsync(1);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not delayed by a slow listener', async () => {
    const listener = vi.fn();
    const { locationProvider } = await openMap(createSlowListener(), listener);

    buildDriveFixes([10, 20]).forEach((fix) => void locationProvider.deliverFixes([fix]));
    await vi.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not affected by a failing listener', async () => {
    const listener = vi.fn();
    const app = await openMap(() => Promise.reject(new Error('listener failed')), listener);

    await replaySpeeds(app, [10, 20]);

    expect(listener).toHaveBeenCalledTimes(2);
    expect(app.logger.errors).toHaveLength(2);
  });

  it('receives no queued batch after it is removed', async () => {
    const { locationProvider, locationService } = await openMap();
    const listener = vi.fn();
    const removeListener = locationService.addFixListener(listener);

    const delivery = locationProvider.deliverFixes(buildDriveFixes([10]));
    removeListener();
    await delivery;

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a permission request', () => {
  it.each([
    ['requestForegroundPermission', 'whileUsing'],
    ['requestBackgroundPermission', 'always'],
  ] as const)('%s stores the answer', async (method, expectedPermission) => {
    const { locationService, stores } = await createTestRecorder();

    await locationService[method]();

    expect(stores.location.getState().access?.permission).toBe(expectedPermission);
  });

  it('shows an error when the system prompt fails', async () => {
    const app = await createTestRecorder();
    vi.spyOn(app.locationProvider, 'requestForegroundPermission').mockRejectedValue(
      new Error('no activity'),
    );

    await app.locationService.requestForegroundPermission();

    expect(getToast(app)?.tone).toBe('error');
  });
});

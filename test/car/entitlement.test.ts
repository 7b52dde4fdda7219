import { describe, expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  createNavigatingApp,
  createSubscriberDependencies,
  flushPromises,
  setCarConnected,
  STATION,
} from './carHarness';
import type { CarAction } from '../../src/types/car';
import { START_TIME_MS } from '../builders/fixes';
import { createTestApp, type TestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

const SUBSCRIBE_MESSAGE = {
  kind: 'message',
  text: 'Subscribe on your phone to use the car display',
};
const SEVEN_DAYS_MS = 7 * 24 * 3600 * 1000;

installFakeTimers();

async function createLockedApp() {
  const app = await createTestApp();
  await setCarConnected(app, true);
  return app;
}

async function setSubscribed(app: TestApp, isSubscribed: boolean) {
  await app.billing.setSubscribed(isSubscribed);
  await app.subscriptionService.refreshEntitlement();
  await flushPromises();
}

describe('a non-subscriber’s car', () => {
  it('receives only the subscribe message while the phone records', async () => {
    const app = await createLockedApp();

    await app.recordingService.startRecording();
    await app.recordingService.stopRecording();

    expect(app.carSurface.sentTemplates).toEqual([SUBSCRIBE_MESSAGE]);
  });

  it.each<CarAction>([
    { type: 'startRecording' },
    { type: 'selectTheme', themeId: 'ember' },
    { type: 'selectPlace', place: STATION },
    { type: 'toggleVoice' },
  ])('changes no store with a $type action', async (action) => {
    const app = await createLockedApp();
    const getStates = () => Object.values(app.stores).map((store) => store.getState());
    const expectedStates = getStates();

    app.carSurface.dispatchAction(action);
    await flushPromises();

    expect(getStates()).toEqual(expectedStates);
  });

  it('starts no location updates', async () => {
    const app = await createLockedApp();

    expect(app.locationProvider.updateMode).toBe('off');
  });

  it('shows the phone’s upgrade prompt until it disconnects', async () => {
    const app = await createLockedApp();
    expect(app.stores.subscription.getState().isUpgradePromptVisible).toBe(true);

    await setCarConnected(app, false);

    expect(app.stores.subscription.getState().isUpgradePromptVisible).toBe(false);
  });

  it('hides the phone’s upgrade prompt after a purchase', async () => {
    const app = await createLockedApp();

    await app.subscriptionService.purchasePlan('car.yearly');

    expect(app.stores.subscription.getState().isUpgradePromptVisible).toBe(false);
  });

  it('does not reopen a dismissed upgrade prompt', async () => {
    const app = await createLockedApp();

    app.subscriptionService.setUpgradePromptVisible(false);
    await app.subscriptionService.refreshEntitlement();

    expect(app.stores.subscription.getState().isUpgradePromptVisible).toBe(false);
  });

  it('receives the subscribe message again on the next connection', async () => {
    const app = await createLockedApp();

    await setCarConnected(app, false);
    await setCarConnected(app, true);

    expect(app.carSurface.template).toEqual(SUBSCRIBE_MESSAGE);
  });

  it('receives nothing when it disconnects during the entitlement refresh', async () => {
    const app = await createTestApp();
    app.billing.latencyMs = 1000;

    await setCarConnected(app, true);
    await setCarConnected(app, false);
    await vi.advanceTimersByTimeAsync(1000);

    expect(app.carSurface.sentTemplates).toEqual([]);
  });

  it('unlocks without reconnecting when a subscription starts', async () => {
    const app = await createLockedApp();

    await setSubscribed(app, true);

    expect(app.carSurface.template?.kind).toBe('map');
  });
});

describe('a car whose subscription status is unknown', () => {
  async function connectOfflineWithOldCache() {
    const app = await createTestApp(await createSubscriberDependencies());
    app.billing.outcome = 'offline';
    vi.setSystemTime(START_TIME_MS + SEVEN_DAYS_MS + 1);
    await setCarConnected(app, true);
    return app;
  }

  it('shows the connection message and no upgrade prompt', async () => {
    const app = await connectOfflineWithOldCache();

    expect(app.carSurface.getTemplate('message').text).toMatch(/^Waiting for a connection/);
    expect(app.stores.subscription.getState().isUpgradePromptVisible).toBe(false);
  });

  it('unlocks within 30 s of the connection returning', async () => {
    const app = await connectOfflineWithOldCache();
    await vi.advanceTimersByTimeAsync(120_000);

    app.billing.outcome = 'success';
    await vi.advanceTimersByTimeAsync(30_000);

    expect(app.carSurface.template?.kind).toBe('map');
  });
});

describe('a subscriber’s car', () => {
  it('receives the map and never the subscribe message when it is connected at launch', async () => {
    const dependencies = await createSubscriberDependencies();
    dependencies.billing.latencyMs = 1000;
    dependencies.carSurface.setConnected(true);

    await Promise.all([createTestApp(dependencies), vi.advanceTimersByTimeAsync(5000)]);

    expect(dependencies.carSurface.sentTemplates.map(({ kind }) => kind)).toEqual(['map']);
  });

  it('receives the map from the cached entitlement when the store does not respond', async () => {
    const app = await createTestApp(await createSubscriberDependencies());
    app.billing.latencyMs = 60_000;

    await setCarConnected(app, true);
    await vi.advanceTimersByTimeAsync(8000);

    expect(app.carSurface.template?.kind).toBe('map');
  });

  it.each([
    { cacheAgeMs: SEVEN_DAYS_MS, expectedKind: 'map' },
    { cacheAgeMs: SEVEN_DAYS_MS + 1, expectedKind: 'message' },
  ])(
    'shows the $expectedKind offline with a cache age of $cacheAgeMs ms',
    async ({ cacheAgeMs, expectedKind }) => {
      const app = await createTestApp(await createSubscriberDependencies());
      app.billing.outcome = 'offline';
      vi.setSystemTime(START_TIME_MS + cacheAgeMs);

      await setCarConnected(app, true);

      expect(app.carSurface.sentTemplates.map(({ kind }) => kind)).toEqual([expectedKind]);
    },
  );

  it('receives only the subscribe message when the subscription expired after launch', async () => {
    const app = await createTestApp(await createSubscriberDependencies());
    await app.billing.setSubscribed(false);

    await setCarConnected(app, true);

    expect(app.carSurface.sentTemplates).toEqual([SUBSCRIBE_MESSAGE]);
  });

  it('locks when the subscription expires while connected', async () => {
    const app = await createConnectedApp();

    await setSubscribed(app, false);
    await app.settingsService.updateSetting('themeId', 'ember');

    expect(app.carSurface.template).toEqual(SUBSCRIBE_MESSAGE);
  });

  it('stops its location updates when the subscription expires', async () => {
    const app = await createConnectedApp();

    await setSubscribed(app, false);

    expect(app.locationProvider.updateMode).toBe('off');
  });

  it('keeps the phone’s trip active when the subscription expires', async () => {
    const app = await createNavigatingApp();

    await setSubscribed(app, false);

    expect(app.stores.navigation.getState().trip?.navState.state).toBe('navigating');
  });
});

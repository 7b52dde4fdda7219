import { describe, expect, it, vi } from 'vitest';

import { createFakeDependencies, createTestApp } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { selectSubscriptionStatus } from '../../stores/subscriptionState';

const HOUR_MS = 3_600_000;

installFakeTimers();

const getStatus = (app) => selectSubscriptionStatus(app.stores.subscription.getState());

async function returnToForeground({ appLifecycle }) {
  appLifecycle.setInForeground(false);
  appLifecycle.setInForeground(true);
  await vi.advanceTimersByTimeAsync(0);
}

describe('after a failed refresh', () => {
  async function launchSubscriberOffline() {
    const dependencies = await createFakeDependencies();
    await dependencies.billing.setSubscribed(true);
    dependencies.billing.outcome = 'offline';
    const app = await createTestApp(dependencies);
    app.billing.outcome = 'success';
    return app;
  }

  it('refreshes on return to the foreground', async () => {
    const app = await launchSubscriberOffline();

    await returnToForeground(app);

    expect(getStatus(app)).toBe('subscribed');
  });

  it('does not poll while no car is connected', async () => {
    const app = await launchSubscriberOffline();

    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(getStatus(app)).toBe('unknown');
  });
});

describe('expiresAt', () => {
  async function subscribeMonthly() {
    const app = await createTestApp();
    await app.subscriptionService.purchasePlan('car.monthly');
    return { app, expiresAtMs: Date.parse(app.stores.subscription.getState().expiresAt) };
  }

  it('triggers a refresh when it passes while the app is open', async () => {
    const { app, expiresAtMs } = await subscribeMonthly();

    await vi.advanceTimersByTimeAsync(expiresAtMs - Date.now());

    expect(getStatus(app)).toBe('notSubscribed');
  });

  it('triggers a refresh in the foreground when it passed while timers were suspended', async () => {
    const { app, expiresAtMs } = await subscribeMonthly();
    vi.setSystemTime(expiresAtMs + 1);

    await returnToForeground(app);

    expect(getStatus(app)).toBe('notSubscribed');
  });

  it('triggers 4 refreshes an hour when it is in the past and carActive is true', async () => {
    const app = await createTestApp();
    const getEntitlement = vi
      .spyOn(app.billing, 'getEntitlement')
      .mockResolvedValue({ carActive: true, expiresAt: '2020-01-01T00:00:00Z' });
    await app.subscriptionService.refreshEntitlement();
    getEntitlement.mockClear();

    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(getEntitlement).toHaveBeenCalledTimes(4);
  });
});

it('refreshes after an accepted purchase until the store reports it', async () => {
  const app = await createTestApp();
  vi.spyOn(app.billing, 'getEntitlement')
    .mockRejectedValueOnce(new Error('connection reset'))
    .mockResolvedValueOnce({ carActive: false, expiresAt: null });
  await app.subscriptionService.purchasePlan('car.yearly');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(getStatus(app)).toBe('checking');

  await vi.advanceTimersByTimeAsync(10_000);

  expect(getStatus(app)).toBe('subscribed');
});

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { SubscriptionService } from './subscriptionService';
import { FakeBilling } from '../../../dev/billing/fakeBilling';
import { START_TIME_MS } from '../../../test/builders/fixes';
import {
  createFakeDevice,
  createTestCore,
  type FakeDevice,
} from '../../../test/fakes/createTestCore';
import { selectSubscriptionStatus } from '../../stores/subscriptionState';

const WEEK_MS = 7 * 24 * 3_600_000;
const createPendingPromise = () => new Promise<never>(() => {});

let device: FakeDevice;
let billing: FakeBilling;
let core: Awaited<ReturnType<typeof createTestCore>>;
let service: SubscriptionService;

const getState = () => core.stores.subscription.getState();
const getToastMessage = () => core.stores.toast.getState().toast?.message;

async function launchApp() {
  core = await createTestCore(device);
  service = new SubscriptionService({ ...core, billing });
  await service.loadPendingPurchase();
  await service.refreshEntitlement();
}

async function refreshAs(isSubscribed: boolean) {
  await billing.setSubscribed(isSubscribed);
  await service.refreshEntitlement();
}

async function relaunchOffline(elapsedMs: number) {
  vi.setSystemTime(Date.now() + elapsedMs);
  billing.outcome = 'offline';
  await launchApp();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: START_TIME_MS });
  device = await createFakeDevice();
  billing = new FakeBilling(device);
  await launchApp();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('entitlement cache', () => {
  beforeEach(() => refreshAs(true));

  it('keeps a subscriber active offline for 7 days', async () => {
    await relaunchOffline(WEEK_MS);
    expect(getState()).toMatchObject({ carActive: true, entitlementStatus: 'cached' });
  });

  it('is not used after 7 days', async () => {
    await relaunchOffline(WEEK_MS + 1);
    expect(getState()).toMatchObject({ carActive: false, entitlementStatus: 'unknown' });
  });

  it('is not extended by a failed refresh', async () => {
    await relaunchOffline(WEEK_MS);
    await relaunchOffline(1);
    expect(getState().carActive).toBe(false);
  });

  it('is not used after the clock is set back', async () => {
    await relaunchOffline(-1000);
    expect(getState().carActive).toBe(false);
  });

  it('is replaced when the subscription expires', async () => {
    await refreshAs(false);
    await relaunchOffline(1000);
    expect(getState()).toMatchObject({ carActive: false, entitlementStatus: 'cached' });
  });

  it('is used when the store has not responded after 8 s', async () => {
    vi.spyOn(billing, 'getEntitlement').mockImplementation(createPendingPromise);
    await Promise.all([service.refreshEntitlement(), vi.advanceTimersByTimeAsync(8000)]);
    expect(getState()).toMatchObject({ carActive: true, entitlementStatus: 'cached' });
  });

  it('does not restore an expired subscription whose cache write failed', async () => {
    vi.spyOn(device.sqlConnection, 'runStatement').mockRejectedValue(new Error('disk full'));
    await refreshAs(false);
    billing.outcome = 'offline';
    await service.refreshEntitlement();
    expect(getState().carActive).toBe(false);
  });

  it('leaves carActive false when it cannot be read', async () => {
    vi.spyOn(device.sqlConnection, 'selectRows').mockRejectedValue(new Error('I/O error'));
    await relaunchOffline(1000);
    expect(getState()).toMatchObject({ carActive: false, entitlementStatus: 'unknown' });
  });
});

describe('refreshEntitlement', () => {
  it('applies the response when the cache write fails', async () => {
    vi.spyOn(device.sqlConnection, 'runStatement').mockRejectedValue(new Error('disk full'));
    await refreshAs(true);
    expect(getState()).toMatchObject({ carActive: true, entitlementStatus: 'confirmed' });
  });

  it('drops a response that arrives after the response to a newer refresh', async () => {
    vi.spyOn(billing, 'getEntitlement').mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 1000, { carActive: false, expiresAt: null })),
    );
    const olderRefresh = service.refreshEntitlement();
    await refreshAs(true);
    await Promise.all([olderRefresh, vi.advanceTimersByTimeAsync(1000)]);
    expect(getState().carActive).toBe(true);
  });

  it('drops a timeout that occurs after the response to a newer refresh', async () => {
    vi.spyOn(billing, 'getEntitlement').mockImplementationOnce(createPendingPromise);
    const olderRefresh = service.refreshEntitlement();
    await refreshAs(true);
    await Promise.all([olderRefresh, vi.advanceTimersByTimeAsync(8000)]);
    expect(getState().entitlementStatus).toBe('confirmed');
  });
});

describe('loadPlans', () => {
  it('reports a store with no plans as unavailable', async () => {
    vi.spyOn(billing, 'getPlans').mockResolvedValue([]);
    expect(await service.loadPlans()).toEqual({ status: 'unavailable' });
  });

  it('reports a store that has not responded after 8 s as offline', async () => {
    vi.spyOn(billing, 'getPlans').mockImplementation(createPendingPromise);
    const [result] = await Promise.all([service.loadPlans(), vi.advanceTimersByTimeAsync(8000)]);
    expect(result).toEqual({ status: 'offline' });
  });
});

describe('purchasePlan', () => {
  it('sends one request for a double tap', async () => {
    const purchase = vi.spyOn(billing, 'purchase');
    await Promise.all([service.purchasePlan('car.yearly'), service.purchasePlan('car.yearly')]);
    expect(purchase).toHaveBeenCalledOnce();
  });

  it('leaves an accepted purchase unfulfilled when the refresh fails', async () => {
    vi.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('connection reset'));
    await service.purchasePlan('car.yearly');
    expect(getState()).toMatchObject({ carActive: false, unfulfilledPurchase: 'accepted' });
  });

  it('discards the cache from before an accepted purchase', async () => {
    vi.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('connection reset'));
    await service.purchasePlan('car.yearly');
    await relaunchOffline(1000);
    expect(getState().entitlementStatus).toBe('unknown');
  });

  it('accepts a new purchase after one that timed out', async () => {
    vi.spyOn(billing, 'purchase').mockImplementationOnce(createPendingPromise);
    await Promise.all([service.purchasePlan('car.yearly'), vi.runAllTimersAsync()]);
    await service.purchasePlan('car.yearly');
    expect(getState().carActive).toBe(true);
  });
});

describe('a pending purchase', () => {
  const getStatus = () => selectSubscriptionStatus(getState());

  async function relaunchApp(elapsedMs: number) {
    vi.setSystemTime(Date.now() + elapsedMs);
    await launchApp();
  }

  beforeEach(async () => {
    billing.outcome = 'pending';
    await service.purchasePlan('car.monthly');
  });

  it('is still pending after a relaunch', async () => {
    await relaunchApp(WEEK_MS);
    expect(getStatus()).toBe('purchasePending');
  });

  it('is not pending after a relaunch more than 7 days later', async () => {
    await relaunchApp(WEEK_MS + 1);
    expect(getStatus()).toBe('notSubscribed');
  });

  it('is not pending again after its subscription has ended', async () => {
    await billing.completePendingPurchase();
    await relaunchApp(0);
    await billing.setSubscribed(false);
    await relaunchApp(0);
    expect(getStatus()).toBe('notSubscribed');
  });
});

describe('restorePurchases', () => {
  it.each([
    ['cancelled', 'Restore cancelled'],
    ['offline', 'Restoring needs a connection'],
    ['unavailable', 'The store isn’t available on this phone'],
    ['failed', 'Your purchases couldn’t be restored. Try again.'],
  ] as const)('shows a toast for the result %s', async (outcome, expectedMessage) => {
    billing.outcome = outcome;
    await service.restorePurchases();
    expect(getToastMessage()).toBe(expectedMessage);
  });
});

import { createFakeDevice } from './createTestCore';
import { FakeCarSurface } from './fakeCarSurface';
import { FakeBilling } from '../../dev/billing/fakeBilling';
import { createApp } from '../../src/services/createApp';
import type { AppDependencies } from '../../src/types/dependencies';

export async function createFakeDependencies() {
  const device = await createFakeDevice();
  const MapView: AppDependencies['MapView'] = () => null;
  return { ...device, billing: new FakeBilling(device), carSurface: new FakeCarSurface(), MapView };
}

export type FakeDependencies = Awaited<ReturnType<typeof createFakeDependencies>>;

/** Starts every real service on fake dependencies, with no screen mounted. */
export async function createTestApp(dependencies?: FakeDependencies) {
  const fakeDependencies = dependencies ?? (await createFakeDependencies());
  const app = createApp(fakeDependencies);
  await app.startupService.startApp();
  return Object.assign({ ...fakeDependencies }, app);
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

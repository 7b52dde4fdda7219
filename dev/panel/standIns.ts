import { ApiClient } from '../../src/services/api/apiClient';
import type { AppDependencies } from '../../src/types/dependencies';
import type { SpeechSynthesizer } from '../../src/types/device';
import type { LocationProvider } from '../../src/types/location';
import { FakeBilling } from '../billing/fakeBilling';
import { OnScreenCarSurface } from '../car/onScreenCarSurface';
import { type DeviceEventStore, observeDevices } from '../simulator/deviceEvents';
import { createSimulatedHttpAdapter, SLOW_LATENCY_MS } from '../simulator/simulatedNetwork';
import { SimulatedSpeechSynthesizer } from '../simulator/simulatedSpeech';
import { createSimulatedSqlConnection } from '../simulator/simulatedStorage';
import { Simulator } from '../simulator/simulator';
import { createWorld, type World } from '../simulator/world';

const BILLING_LATENCY_MS = 400;

/** The dependencies that differ between the browser and phone entries. */
export interface Platform extends Omit<
  AppDependencies,
  'billing' | 'carSurface' | 'clock' | 'locationProvider' | 'speechSynthesizer'
> {
  /** The device's location provider, on the phone entry only. */
  locationProvider?: LocationProvider;
  /** The device's speech synthesizer, on the phone entry only. */
  speechSynthesizer?: SpeechSynthesizer;
}

/** The objects that the panel reads and controls. */
export interface StandIns {
  billing: FakeBilling;
  carSurface: OnScreenCarSurface;
  eventStore: DeviceEventStore;
  platform: Platform;
  simulator: Simulator;
  world: World;
}

export function applyStandIns(platform: Platform): {
  dependencies: AppDependencies;
  standIns: StandIns;
} {
  const { config, httpAdapter, keyValueStorage } = platform;
  const world = createWorld({ usesDeviceGps: platform.locationProvider !== undefined });
  // `routeSource` supplies the simulated roads, so it bypasses `networkCondition`.
  const simulator = new Simulator({ ...platform, routeSource: new ApiClient(platform), world });
  const billing = new FakeBilling({ clock: simulator.clock, keyValueStorage });
  const carSurface = new OnScreenCarSurface();
  const { devices, eventStore } = observeDevices({
    speechSynthesizer: new SimulatedSpeechSynthesizer(world),
    ...platform,
  });

  billing.latencyMs = BILLING_LATENCY_MS;
  world.subscribe(({ billingOutcome, networkCondition }) => {
    billing.outcome = networkCondition === 'offline' ? 'offline' : billingOutcome;
    if (billing.outcome === 'success') void billing.completePendingPurchase();
    billing.latencyMs = networkCondition === 'slow' ? SLOW_LATENCY_MS : BILLING_LATENCY_MS;
  });

  return {
    standIns: { billing, carSurface, eventStore, platform, simulator, world },
    dependencies: {
      ...platform,
      ...devices,
      billing,
      carSurface,
      clock: simulator.clock,
      httpAdapter: createSimulatedHttpAdapter(world, httpAdapter, config.apiUrl),
      locationProvider: simulator.locationProvider,
      openSqlConnection: async (fileName) =>
        createSimulatedSqlConnection(world, await platform.openSqlConnection(fileName)),
    },
  };
}

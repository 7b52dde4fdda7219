import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '../../src/types/location';
import type { BillingOutcome } from '../billing/fakeBilling';

export type DriveMode = 'parked' | 'route' | 'missTurn' | 'cruise' | 'trace';
export type NetworkCondition = 'online' | 'slow' | 'offline' | 'serverError' | 'clientError';

/** The simulated conditions around the phone. The panel sets them and the stand-ins read them. */
export interface WorldState {
  /** Written by the simulator only. */
  driveMode: DriveMode;
  /** Written by the simulator only. There are no fixes in a tunnel. */
  isInTunnel: boolean;
  targetSpeedKmh: number;
  /** Simulated seconds per real second. */
  timeScale: number;
  /** When true, fixes and permissions come from the device, and the simulated car is suspended. */
  usesDeviceGps: boolean;
  hasGpsSignal: boolean;
  /** Added to the timestamp of each simulated fix. */
  gpsClockOffsetS: number;
  hasParkedDrift: boolean;
  access: LocationAccess;
  networkCondition: NetworkCondition;
  billingOutcome: BillingOutcome;
  isStorageWorking: boolean;
}

export type World = StoreApi<WorldState>;

export function createWorld(overrides: Partial<WorldState> = {}): World {
  return createStore<WorldState>(() => ({
    driveMode: 'parked',
    isInTunnel: false,
    targetSpeedKmh: 50,
    timeScale: 1,
    usesDeviceGps: false,
    hasGpsSignal: true,
    gpsClockOffsetS: 0,
    hasParkedDrift: false,
    access: { permission: 'always', isPrecise: true, isServiceEnabled: true },
    networkCondition: 'online',
    billingOutcome: 'success',
    isStorageWorking: true,
    ...overrides,
  }));
}

export function updateAccess(world: World, changes: Partial<LocationAccess>): void {
  world.setState(({ access }) => ({ access: { ...access, ...changes } }));
}

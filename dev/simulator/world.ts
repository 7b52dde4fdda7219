import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BillingErrorCode } from '../../src/types/billing';
import type { LocationAccess } from '../../src/types/location';

export type DriveMode = 'parked' | 'route' | 'cruise' | 'trace';
export type NetworkCondition = 'online' | 'slow' | 'offline' | 'serverError' | 'refusing';

/** The simulated conditions around the phone. The panel sets them and the stand-ins read them. */
export interface WorldState {
  /** Written by the simulator only. */
  driveMode: DriveMode;
  targetSpeedKmh: number;
  /** Simulated seconds per real second. */
  timeScale: number;
  /** Takes fixes and permissions from the phone itself, and suspends the simulated car. */
  usesDeviceGps: boolean;
  hasGpsSignal: boolean;
  access: LocationAccess;
  networkCondition: NetworkCondition;
  billingOutcome: 'success' | BillingErrorCode;
  isStorageWorking: boolean;
}

export type World = StoreApi<WorldState>;

export function createWorld(overrides: Partial<WorldState> = {}): World {
  return createStore<WorldState>(() => ({
    driveMode: 'parked',
    targetSpeedKmh: 50,
    timeScale: 1,
    usesDeviceGps: false,
    hasGpsSignal: true,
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

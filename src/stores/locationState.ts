import type { LocationAccess, LocationFix, LocationBlocker } from '../types/location';

export interface LocationState {
  /** Null until it has been read from the system. */
  access: LocationAccess | null;
  blocker: LocationBlocker | null;
  /** The system rejected the request for updates. They are requested again in the foreground. */
  hasStartFailed: boolean;
  /** Best current position for the map and for route origins. Indoors it can be coarser than 30 m. */
  lastFix: LocationFix | null;
  /** A usable GPS fix was delivered in the last 5 s. */
  hasSignal: boolean;
  /** Null without a signal, and until the speed is known. */
  speedKmh: number | null;
  /** Direction of travel, held below 5 km/h. Null until the phone has moved. */
  headingDeg: number | null;
}

export const INITIAL_LOCATION_STATE: LocationState = {
  access: null,
  blocker: null,
  hasStartFailed: false,
  lastFix: null,
  hasSignal: false,
  speedKmh: null,
  headingDeg: null,
};

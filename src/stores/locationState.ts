import type { LocationAccess, LocationFix } from '../types/location';

/** Why the phone gives no usable fixes. */
export type LocationBlocker = 'undetermined' | 'denied' | 'servicesOff' | 'approximate';

export interface LocationState {
  /** Null until it has been read from the system. */
  access: LocationAccess | null;
  blocker: LocationBlocker | null;
  /** The system refused to start updates. They are requested again in the foreground. */
  hasStartFailed: boolean;
  /** Best current position for the map and for route origins. Indoors it can be coarser than 30 m. */
  lastFix: LocationFix | null;
  /** Null when no fix was accepted in the last 5 s. */
  speedKmh: number | null;
  /** Direction of travel, held below 5 km/h. Null until the phone has moved. */
  headingDeg: number | null;
}

export const INITIAL_LOCATION_STATE: LocationState = {
  access: null,
  blocker: null,
  hasStartFailed: false,
  lastFix: null,
  speedKmh: null,
  headingDeg: null,
};

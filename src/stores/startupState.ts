export type StartupFailureStatus = 'failed' | 'databaseDamaged' | 'databaseTooNew';

export interface StartupState {
  status: 'starting' | 'ready' | StartupFailureStatus;
  /** The number of drives copied from a damaged database during this launch. */
  repairedDriveCount: number | null;
}

export const INITIAL_STARTUP_STATE: StartupState = { status: 'starting', repairedDriveCount: null };

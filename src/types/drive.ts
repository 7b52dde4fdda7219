export interface DriveStats {
  distanceM: number;
  topSpeedKmh: number;
  /** Average over `movingS` only. */
  avgSpeedKmh: number;
  movingS: number;
  stoppedS: number;
  /** Always `movingS + stoppedS`. */
  durationS: number;
  /** Best valid 0–100 km/h run. */
  zeroToHundredS: number | null;
  /** Best valid 0–60 mph run. */
  zeroToSixtyMphS: number | null;
  /** The part of `durationS` that lies in gaps of the GPS signal. */
  noSignalS: number;
}

/** Everything that is computed from a drive's fixes. */
export interface FinalDriveStats extends DriveStats {
  /** Up to 120 samples, evenly spaced in time. */
  speedProfileKmh: number[];
}

export interface Drive extends FinalDriveStats {
  id: string;
  /** Null when the drive is named after its time of day. */
  title: string | null;
  /** ISO 8601, UTC. */
  startedAt: string;
  endedAt: string;
  status: 'recording' | 'saved';
}

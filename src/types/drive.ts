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
}

export interface Drive extends DriveStats {
  id: string;
  /** ISO 8601, UTC. */
  startedAt: string;
  endedAt: string;
  status: 'recording' | 'saved';
  /** Up to 120 samples, evenly spaced in time. */
  speedProfileKmh: number[];
}

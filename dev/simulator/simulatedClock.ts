import type { Clock } from '../../src/types/device';

/** Real time plus an offset, which grows while the time scale is above 1. */
export class SimulatedClock implements Clock {
  offsetMs = 0;

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicTimeMs(): number {
    return performance.now() + this.offsetMs;
  }
}

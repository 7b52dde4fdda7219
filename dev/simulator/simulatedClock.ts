import type { Clock } from '../../src/types/device';

/** Real time plus an offset, which grows while the time scale is above 1. */
export class SimulatedClock implements Clock {
  offsetMs = 0;
  /** The error of the phone's clock. */
  private errorMs = 0;

  getTimeMs(): number {
    return this.getTrueTimeMs() + this.errorMs;
  }

  /** The time of the simulated world, which `stepClock` does not change. */
  getTrueTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  stepClock(stepMs: number): void {
    this.errorMs += stepMs;
  }

  getMonotonicTimeMs(): number {
    return performance.now() + this.offsetMs;
  }
}

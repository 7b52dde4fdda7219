import type { Clock } from '../../types/device';

/** The app's time base for intervals and deadlines. */
export class Timeline {
  private readonly originMs: number;

  constructor(private readonly clock: Clock) {
    this.originMs = clock.getTimeMs() - clock.getMonotonicTimeMs();
  }

  getTimeMs(): number {
    return Math.round(this.originMs + this.clock.getMonotonicTimeMs());
  }
}

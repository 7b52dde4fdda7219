import type { Pose } from './vehicle';
import type { World } from './world';
import { offsetCoordinate } from '../../src/domain/geo';
import type { LocationFix } from '../../src/types/location';
import { createRandom } from '../servers/sampleTown/random';

const ACCURACY_M = 5;
const OUTLIER_DISTANCE_M = 2000;
/** Several times `ACCURACY_M`, as between buildings. */
const MAX_DRIFT_M = 30;
const DRIFT_JUMP_PROBABILITY = 0.3;

/** Turns the vehicle's true state into fixes, with the errors that the `world` enables. */
export class GpsReceiver {
  private readonly getRandom = createRandom(104_729);
  private isOutlierPending = false;
  private drift = { bearingDeg: 0, distanceM: 0 };

  constructor(private readonly world: World) {}

  /** The next fix lies `OUTLIER_DISTANCE_M` from the car, and reports the usual accuracy. */
  scheduleOutlier(): void {
    this.isOutlierPending = true;
  }

  measureFix(pose: Pose, speedKmh: number, timeMs: number): LocationFix {
    const { gpsClockOffsetS, hasParkedDrift } = this.world.getState();
    const ts = timeMs + gpsClockOffsetS * 1000;
    const fix = { ...pose, ts, speedKmh, accuracyM: ACCURACY_M };
    if (this.isOutlierPending) {
      this.isOutlierPending = false;
      return { ...fix, ...offsetCoordinate(pose, this.getRandom(0, 360), OUTLIER_DISTANCE_M) };
    }
    if (!hasParkedDrift || speedKmh > 0) return fix;
    if (this.getRandom(0, 1) < DRIFT_JUMP_PROBABILITY) {
      this.drift = {
        bearingDeg: this.getRandom(0, 360),
        distanceM: this.getRandom(0, MAX_DRIFT_M),
      };
    }
    return { ...fix, ...offsetCoordinate(pose, this.drift.bearingDeg, this.drift.distanceM) };
  }
}

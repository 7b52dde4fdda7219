export { isCoarseFixBetter } from './coarseFix';
export { isAccurateFix, MAX_FIX_INTERVAL_MS, normalizeFixes } from './fixValidation';
export { estimateHeadingDeg } from './heading';
export {
  getDisplacementSpeedKmh,
  getPositionErrorM,
  getTravelDistanceM,
  MIN_MOVING_SPEED_KMH,
} from './motion';
export { advanceTrack, EMPTY_TRACK, filterFixes, isReachable } from './track';

export { getDisplacementSpeedKmh, isWithinDriftRadius, MIN_MOVING_SPEED_KMH } from './displacement';
export { MAX_FIX_INTERVAL_MS, normalizeFixes, selectAcceptedFixes } from './fixValidation';
export { INITIAL_LIVE_POSITION, updateLivePosition } from './livePosition';
export { advanceTrack, EMPTY_TRACK, type Track, type TrackStep } from './track';

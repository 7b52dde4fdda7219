import { isFollowingRoute } from './direction';
import type { GuidanceState } from './guidanceState';
import { isStationary } from './heading';
import { movePosition } from './progress';
import { findNextTunnel } from './roads';
import type { RouteMatch } from './routeMatching';
import { setVoice } from './speech';
import type { LocationFix } from '../../types/location';
import { KMH_PER_MPS } from '../../utils/units';

/** Estimating starts when the second fix in a row is missing. */
const ESTIMATE_DELAY_MS = 2000;
const ESTIMATE_INTERVAL_MS = 1000;
/**
 * Fixes can stop before a tunnel's portal, by this distance plus the travel in `APPROACH_TIME_S`.
 */
const APPROACH_DISTANCE_M = 30;
const APPROACH_TIME_S = 3;
/** A car that slowed to turn into a tunnel is assumed to regain its earlier speed, up to this. */
const MAX_REGAINED_SPEED_MPS = 50 / KMH_PER_MPS;
const TOP_SPEED_DECAY_MPS2 = 0.1;
const MAX_ESTIMATE_LEAD_M = 100;

export function getRecentTopSpeedMps(
  { lastFix, recentTopSpeedMps }: GuidanceState,
  fix: LocationFix,
  match: RouteMatch,
): number {
  const elapsedS = (fix.ts - (lastFix?.ts ?? fix.ts)) / 1000;
  return Math.max(match.motion.speedMps, recentTopSpeedMps - TOP_SPEED_DECAY_MPS2 * elapsedS);
}

/** The speed of the last fix, or the speed that the estimate assumes. */
export function getSpeedMps(state: GuidanceState): number {
  return state.position.isEstimated ? getTunnelSpeedMps(state) : state.match.motion.speedMps;
}

/** When the next estimate is due if no fix arrives, or null when there is nothing to estimate. */
export function getEstimateTimeMs(state: GuidanceState): number | null {
  const { lastFix, position, timeMs } = state;
  const tunnelEndM = getTunnelEndM(state);
  if (tunnelEndM === null || lastFix === null) return null;
  if (!position.isEstimated) return lastFix.ts + ESTIMATE_DELAY_MS;
  const isAdvancing = getTunnelSpeedMps(state) > 0 && position.alongTrackM < tunnelEndM;
  return isAdvancing ? timeMs + ESTIMATE_INTERVAL_MS : null;
}

/** Extrapolates the position at the speed of the last fix, up to the tunnel's end. */
export function estimatePosition(state: GuidanceState): GuidanceState {
  const { lastFix, match, timeMs } = state;
  const tunnelEndM = getTunnelEndM(state);
  const elapsedMs = timeMs - (lastFix?.ts ?? timeMs);
  if (tunnelEndM === null || elapsedMs < ESTIMATE_DELAY_MS) return state;
  const estimateM = match.progressM + (getTunnelSpeedMps(state) * elapsedMs) / 1000;
  return { ...state, position: movePosition(state, Math.min(estimateM, tunnelEndM), true) };
}

/** Prompts that were spoken for an estimate far ahead of the car are due again. */
export function resetEarlyPrompts(state: GuidanceState): GuidanceState {
  const { match, position } = state;
  const wasAhead =
    position.isEstimated && position.alongTrackM - match.progressM > MAX_ESTIMATE_LEAD_M;
  return wasAhead ? setVoice(state, { maneuverIndex: null, announcedIndex: -1 }) : state;
}

function getTunnelSpeedMps({ lastFix, match, recentTopSpeedMps }: GuidanceState): number {
  if (lastFix === null || isStationary(lastFix)) return 0;
  return Math.max(match.motion.speedMps, Math.min(recentTopSpeedMps, MAX_REGAINED_SPEED_MPS));
}

/** The end of the tunnel that the last fix was in or just before. */
function getTunnelEndM(state: GuidanceState): number | null {
  const { progressM, motion } = state.match;
  const tunnel = findNextTunnel(state.roadIndex, progressM);
  if (tunnel === null || !isFollowingRoute(state)) return null;
  const approachM = APPROACH_DISTANCE_M + motion.speedMps * APPROACH_TIME_S;
  return tunnel.startM - progressM <= approachM ? tunnel.endM : null;
}

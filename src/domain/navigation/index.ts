export type { GuidanceContext } from './createGuidanceState';
export { createRoute, type RouteMetadata, type TripOptions } from './createRoute';
export { getDestinationGapM } from './destination';
export { getTripDistanceM } from './detour';
export { isFollowingRoute, isUTurnRequired } from './direction';
export {
  getDeadlineMs,
  type GuidanceInput,
  restartGuidance,
  resumeGuidance,
  startGuidance,
  updateGuidance,
} from './guidance';
export type { GuidanceEvent, GuidanceState, GuidanceUpdate } from './guidanceState';
export { getRemainingTimeS, getThenStep } from './maneuvers';
export { MILESTONES } from './progress';
export { isRerouting } from './rerouting';
export { findRoadSegment } from './roads';
export { fitRouteToCar } from './routeEntry';
export { rankRoutes } from './routeChoice';
export { createRouteLine } from './routeLine';
export { matchFixToRoute, type RouteMatch } from './routeMatching';
export { createRoutePolyline, getPositionAtDistance, type RoutePolyline } from './routePolyline';
export type { ManeuverPrompt, VoicePrompt } from './voiceState';

export { createRoute, type TripOptions } from './createRoute';
export { type GuidanceInput, resumeGuidance, startGuidance, updateGuidance } from './guidance';
export type { GuidanceEvent, GuidanceState, GuidanceUpdate, VoicePrompt } from './guidanceState';
export { getRemainingTimeS, getThenStep } from './maneuvers';
export { MILESTONES } from './progress';
export { isRerouting } from './rerouting';
export { createRouteLine } from './routeLine';
export { matchFixToRoute, type RouteMatch } from './routeMatching';
export { createRoutePolyline, getPositionAtDistance, type RoutePolyline } from './routePolyline';

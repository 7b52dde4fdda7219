import type { RouteResponse } from '@pacenote/contract';

import { updateArrival } from './arrival';
import { createGuidanceState, type GuidanceContext } from './createGuidanceState';
import { createRoute, type RouteMetadata } from './createRoute';
import { getTripDistanceM } from './detour';
import { applyFix } from './fixMatching';
import { applyTransitions, type GuidanceState, type GuidanceUpdate } from './guidanceState';
import { updateManeuverPrompts } from './maneuverPrompts';
import { setProgress, updateMilestones } from './progress';
import {
  applyRerouteFailure,
  rejectCandidate,
  retryIfDue,
  retryReroute,
  updateRerouting,
} from './rerouting';
import { rankRoutes } from './routeChoice';
import { interruptSpeech, setVoice } from './speech';
import { announceDeparture, announceMilestone, announceUTurn } from './statusPrompts';
import { estimatePosition, getEstimateTimeMs, resetEarlyPrompts } from './tunnels';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { Route } from '../../types/navigation';

/** A fix delivered later than this triggers no prompt, because its position is stale. */
const MAX_PROMPT_DELAY_MS = 10_000;
const VOICE_TRANSITIONS = [announceUTurn, updateManeuverPrompts, announceMilestone];

export type GuidanceInput =
  /** Accepted fixes in time order. Events describe only the state after the last one. */
  | { type: 'fixes'; fixes: LocationFix[] }
  /** Dispatched at the time that `getDeadlineMs` returned. */
  | { type: 'deadline' }
  | { type: 'rerouteSucceeded'; response: RouteResponse; metadata: RouteMetadata }
  | { type: 'rerouteFailed'; failure: ApiFailure }
  | { type: 'retryReroute' };

export function startGuidance(
  route: Route,
  fix: LocationFix | null,
  context: GuidanceContext,
): GuidanceUpdate {
  const state = createGuidanceState(route, 0, fix, context);
  return applyTransitions({ state, events: [] }, [
    updateArrival,
    announceDeparture,
    ...VOICE_TRANSITIONS,
  ]);
}

/** The car can be anywhere beyond `progressM`, so nothing is spoken before the first fix. */
export function resumeGuidance(
  route: Route,
  progressM: number,
  context: GuidanceContext,
): GuidanceState {
  return createGuidanceState(route, progressM, null, context);
}

/** Starts a new trip on a stored route. Its distance counts from the first fix. */
export function restartGuidance(
  route: Route,
  { id, createdAt }: RouteMetadata,
  context: GuidanceContext,
): GuidanceState {
  const newRoute = { ...route, id, createdAt, milestonesFired: [], completedDistanceM: 0 };
  const state = createGuidanceState(newRoute, 0, null, context);
  return { ...state, detour: { tripDistanceM: 0, anchor: null } };
}

/** `timeMs` is on the timeline of `LocationFix.ts`. */
export function updateGuidance(
  previous: GuidanceState,
  input: GuidanceInput,
  timeMs: number,
): GuidanceUpdate {
  if (previous.isFinished) return { state: previous, events: [] };
  const state = { ...previous, timeMs };
  switch (input.type) {
    case 'fixes':
      return applyFixes(state, input.fixes);
    case 'deadline':
      return applyDeadline(state);
    case 'rerouteSucceeded':
      return applyResponse(state, input.response, input.metadata);
    case 'rerouteFailed':
      return { state: applyRerouteFailure(state, input.failure), events: [] };
    case 'retryReroute':
      return retryReroute(state);
  }
}

/** When guidance needs a `deadline` input if no other input comes first. */
export function getDeadlineMs(state: GuidanceState): number | null {
  return state.isFinished ? null : (state.reroute.retryAtMs ?? getEstimateTimeMs(state));
}

function applyFixes(previous: GuidanceState, fixes: LocationFix[]): GuidanceUpdate {
  const lastFix = fixes.at(-1);
  if (lastFix === undefined) return { state: previous, events: [] };

  const state = resetEarlyPrompts(fixes.reduce(applyFix, previous));
  const update = applyTransitions(updateRerouting(setProgress(state, state.match.progressM)), [
    updateArrival,
    updateMilestones,
  ]);
  const isLate = state.timeMs - lastFix.ts > MAX_PROMPT_DELAY_MS;
  return isLate ? update : applyTransitions(update, VOICE_TRANSITIONS);
}

function applyDeadline(previous: GuidanceState): GuidanceUpdate {
  const state = estimatePosition(previous);
  return state.position.isEstimated
    ? applyTransitions({ state, events: [] }, VOICE_TRANSITIONS)
    : retryIfDue(state);
}

function applyResponse(
  state: GuidanceState,
  response: RouteResponse,
  metadata: RouteMetadata,
): GuidanceUpdate {
  const { lastFix, route } = state;
  const [best] = rankRoutes(response, lastFix, route.avoidsTolls);
  return (
    rejectCandidate(state, best) ??
    replaceRoute(state, createRoute(best.route, { ...route, ...metadata }))
  );
}

/** Preserves the fired milestones, the trip distance and the state of spoken prompts. */
function replaceRoute(previous: GuidanceState, newRoute: Route): GuidanceUpdate {
  const { lastFix, recentTopSpeedMps, reroute, timeMs, voice } = previous;
  const context = { timeMs, getPromptDurationS: voice.getDurationS };
  const created = createGuidanceState(newRoute, 0, lastFix, context);
  const { progressM } = created.match;
  const route = {
    ...newRoute,
    milestonesFired: previous.route.milestonesFired,
    completedDistanceM: getTripDistanceM(previous) - progressM,
  };
  const { isUTurnSpoken, pendingMilestone, utterance } = voice;
  const state = setVoice(
    {
      ...created,
      route,
      recentTopSpeedMps,
      reroute: { ...created.reroute, request: reroute.request },
    },
    { isUTurnSpoken, pendingMilestone, utterance },
  );
  return applyTransitions(interruptSpeech(setProgress(state, progressM)), [
    updateArrival,
    updateMilestones,
    ...VOICE_TRANSITIONS,
  ]);
}

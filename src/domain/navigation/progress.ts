import type { GuidancePosition, GuidanceState, GuidanceUpdate } from './guidanceState';
import { createTurnArrow, findNextManeuverIndex } from './maneuvers';
import { trimRouteLine } from './routeLine';
import { setVoice } from './speech';
import type { Milestone, Route } from '../../types/navigation';

export const MILESTONES: Milestone[] = [50, 80];

/** Sets the confirmed progress, which replaces any estimate. */
export function setProgress(state: GuidanceState, progressM: number): GuidanceState {
  return {
    ...state,
    navState: { ...state.navState, progressM, percent: getTripPercent(state.route, progressM) },
    position: movePosition(state, progressM, false),
  };
}

export function movePosition(
  { maneuvers, position, routePolyline }: GuidanceState,
  alongTrackM: number,
  isEstimated: boolean,
): GuidancePosition {
  const index = findNextManeuverIndex(maneuvers, position.nextManeuverIndex, alongTrackM);
  return {
    alongTrackM,
    isEstimated,
    nextManeuverIndex: index,
    turnArrow:
      index === position.nextManeuverIndex
        ? position.turnArrow
        : createTurnArrow(routePolyline, maneuvers, index),
    trimmedLine: trimRouteLine(routePolyline, position.trimmedLine, alongTrackM),
  };
}

function getTripPercent({ completedDistanceM, totalDistanceM }: Route, progressM: number): number {
  if (progressM >= totalDistanceM) return 100;
  const percent = (100 * (completedDistanceM + progressM)) / (completedDistanceM + totalDistanceM);
  return Math.max(0, Math.floor(percent));
}

/** When one update passes both milestones, only the later one is announced. */
export function updateMilestones(state: GuidanceState): GuidanceUpdate {
  const { route, navState } = state;
  if (!route.tracking || navState.percent < MILESTONES[0]) return { state, events: [] };
  const dueMilestones = MILESTONES.filter(
    (milestone) => navState.percent >= milestone && !route.milestonesFired.includes(milestone),
  );
  const milestone = dueMilestones.at(-1);
  if (milestone === undefined) return { state, events: [] };

  const milestonesFired = [...route.milestonesFired, ...dueMilestones];
  return {
    state: setVoice(
      { ...state, route: { ...route, milestonesFired } },
      { pendingMilestone: milestone },
    ),
    events: [{ type: 'milestone', milestone }],
  };
}

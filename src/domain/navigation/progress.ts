import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import { createTurnArrow, findNextManeuverIndex } from './maneuvers';
import { trimRouteLine } from './routeLine';
import type { Milestone, Route } from '../../types/navigation';

export const MILESTONES: Milestone[] = [50, 80];

/** Moves everything that follows from the position on the route to `progressM`. */
export function setProgress(state: GuidanceState, progressM: number): GuidanceState {
  const { maneuvers, routePolyline } = state;
  const nextManeuverIndex = findNextManeuverIndex(maneuvers, state.nextManeuverIndex, progressM);
  return {
    ...state,
    navState: { ...state.navState, progressM, percent: getTripPercent(state.route, progressM) },
    nextManeuverIndex,
    turnArrow:
      nextManeuverIndex === state.nextManeuverIndex
        ? state.turnArrow
        : createTurnArrow(routePolyline, maneuvers[nextManeuverIndex]),
    trimmedLine: trimRouteLine(state.routePolyline, state.trimmedLine, progressM),
  };
}

function getTripPercent({ completedDistanceM, totalDistanceM }: Route, progressM: number): number {
  if (progressM >= totalDistanceM) return 100;
  return Math.floor(
    (100 * (completedDistanceM + progressM)) / (completedDistanceM + totalDistanceM),
  );
}

/** When one update passes both milestones, only the later one is still true enough to announce. */
export function updateMilestones(state: GuidanceState): GuidanceUpdate {
  const { route, navState } = state;
  const dueMilestones = MILESTONES.filter(
    (milestone) => navState.percent >= milestone && !route.milestonesFired.includes(milestone),
  );
  const milestone = dueMilestones.at(-1);
  if (!route.tracking || milestone === undefined) return { state, events: [] };

  const milestonesFired = [...route.milestonesFired, ...dueMilestones];
  return {
    state: { ...state, route: { ...route, milestonesFired } },
    events: [{ type: 'milestone', milestone }],
  };
}

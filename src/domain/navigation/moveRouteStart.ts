import type { Coordinate, LonLat, RouteOption, RouteStep } from '@pacenote/contract';

import { getPositionAtDistance, type RoutePolyline } from './routePolyline';
import { findLastIndexAtMost } from '../../utils/binarySearch';
import { getDistanceM, toCoordinate, toLonLat } from '../geo';

/** Drops the part of `option` before `startM`, with its steps, road segments, distance and time. */
export function trimRouteStart(
  option: RouteOption,
  routePolyline: RoutePolyline,
  startM: number,
): RouteOption {
  if (startM <= 0) return option;
  const { geometryDistancesM, lengthM } = routePolyline;
  const passedIndex = findLastIndexAtMost(geometryDistancesM, startM);
  const start = toLonLat(getPositionAtDistance(routePolyline, startM));
  const trimmed = replaceFirstPoints(option, passedIndex + 1, start);

  const passedStepCount = option.steps.length - trimmed.steps.length;
  const currentStep = option.steps.at(passedStepCount);
  if (currentStep === undefined || currentStep.fromIndex > passedIndex) {
    return { ...trimmed, distanceM: lengthM - startM };
  }
  const stepStartM = geometryDistancesM[currentStep.fromIndex];
  const stepEndM = geometryDistancesM[option.steps[passedStepCount + 1]?.fromIndex] ?? lengthM;
  const remainingFraction = stepEndM > startM ? (stepEndM - startM) / (stepEndM - stepStartM) : 0;
  const firstStep = {
    ...toStepInProgress(trimmed.steps[0]),
    distanceM: currentStep.distanceM * remainingFraction,
    timeS: currentStep.timeS * remainingFraction,
  };
  const steps = [firstStep, ...trimmed.steps.slice(1)];
  const passedTimeS = sumTimeS(option.steps) - sumTimeS(steps);
  return {
    ...trimmed,
    steps,
    distanceM: lengthM - startM,
    timeS: Math.max(0, option.timeS - passedTimeS),
  };
}

/** Joins `start` to the first point of `option` with a straight line. */
export function extendRouteStart(option: RouteOption, start: Coordinate): RouteOption {
  const distanceM = option.distanceM + getDistanceM(start, toCoordinate(option.geometry[0]));
  return { ...replaceFirstPoints(option, 0, toLonLat(start)), distanceM };
}

/** Replaces the first `pointCount` points with `start`, and renumbers every geometry index. */
function replaceFirstPoints(option: RouteOption, pointCount: number, start: LonLat): RouteOption {
  function mapIndex(index: number): number {
    return index === 0 ? 0 : Math.max(0, index - pointCount + 1);
  }

  /** Of the elements that then start at index 0, only the last still applies. */
  function mapElements<Element extends { fromIndex: number }>(elements: Element[]): Element[] {
    return elements
      .map((element) => ({ ...element, fromIndex: mapIndex(element.fromIndex) }))
      .filter((_, index, mapped) => mapped[index + 1]?.fromIndex !== 0);
  }

  return {
    ...option,
    geometry: [start, ...option.geometry.slice(pointCount)],
    steps: mapElements(option.steps).map((step) => ({
      ...step,
      roundaboutExitIndex: step.roundaboutExitIndex && mapIndex(step.roundaboutExitIndex),
    })),
    roadSegments: option.roadSegments && mapElements(option.roadSegments),
  };
}

/** A step whose maneuver is complete becomes a departure without an instruction. */
function toStepInProgress(step: RouteStep): RouteStep {
  const { maneuverType, roundaboutExitIndex, roadName, distanceM, timeS } = step;
  if (maneuverType === 'depart' || maneuverType === 'arrive' || roundaboutExitIndex) return step;
  return { instruction: '', roadName, distanceM, timeS, maneuverType: 'depart', fromIndex: 0 };
}

function sumTimeS(steps: RouteStep[]): number {
  return steps.reduce((sumS, step) => sumS + step.timeS, 0);
}

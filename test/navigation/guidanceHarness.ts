import type { RouteResponse } from '@pacenote/contract';

import { getFixesAlongRoute, simulateDrive } from './driveSimulation';
import type { Offset } from './geometries';
import { buildResponse, buildRoute, buildRouteMetadata } from './routeBuilders';
import { offsetCoordinate, toCoordinate } from '../../src/domain/geo';
import {
  getDeadlineMs,
  type GuidanceContext,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
  type GuidanceUpdate,
  startGuidance,
  type TripOptions,
  updateGuidance,
} from '../../src/domain/navigation';
import { formatPrompt, getPromptDurationS } from '../../src/services/navigation/formatPrompt';
import { selectTrip } from '../../src/services/navigation/selectTrip';
import type { LocationFix } from '../../src/types/location';
import { buildCoordinate, buildFix, START_TIME_MS } from '../builders/fixes';

/** 1 km north, a right turn, then 1 km east. */
export const CORNER: Offset[] = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
];

export const GUIDANCE_CONTEXT: GuidanceContext = {
  timeMs: START_TIME_MS,
  getPromptDurationS: (prompt) => getPromptDurationS(prompt, 'km'),
};

/** Runs the guidance state machine with one fix per second, and records its events. */
export class GuidanceHarness {
  state: GuidanceState;
  events: GuidanceEvent[] = [];
  timeMs = START_TIME_MS;
  /** The end time of all prompts so far, at 15 characters per second. */
  speechEndMs = START_TIME_MS;

  constructor({ state, events }: GuidanceUpdate) {
    this.state = state;
    this.recordEvents(events);
  }

  get trip() {
    return selectTrip(this.state);
  }

  get spokenTexts() {
    return this.getEvents('speak').map(({ prompt }) => formatPrompt(prompt, 'km'));
  }

  getEvents<Type extends GuidanceEvent['type']>(type: Type) {
    return this.events.filter(
      (event): event is Extract<GuidanceEvent, { type: Type }> => event.type === type,
    );
  }

  clearEvents() {
    this.events = [];
  }

  dispatchInput(input: GuidanceInput) {
    const { state, events } = updateGuidance(this.state, input, this.timeMs);
    this.state = state;
    this.recordEvents(events);
  }

  private recordEvents(events: GuidanceEvent[]) {
    this.events.push(...events);
    for (const event of events) {
      if (event.type !== 'speak') continue;
      const durationMs = (formatPrompt(event.prompt, 'km').length / 15) * 1000;
      this.speechEndMs = Math.max(this.speechEndMs, this.timeMs) + durationMs;
    }
  }

  sendFix(overrides: Partial<LocationFix>) {
    this.timeMs += 1000;
    const fixes = [buildFix({ ts: this.timeMs, ...overrides })];
    this.dispatchInput({ type: 'fixes', fixes });
  }

  /** Delivers the first `durationS` of a drive at 10 m/s in one batch. */
  sendBatch(durationS: number) {
    const samples = simulateDrive(this.state.routePolyline, { speedKmh: 36 });
    const fixes = samples.slice(1, durationS + 1).map(({ fix }) => fix);
    this.timeMs += durationS * 1000;
    this.dispatchInput({ type: 'fixes', fixes });
  }

  parkAt(offset: Offset, fixCount: number) {
    for (let count = 0; count < fixCount; count++) this.sendFix(buildCoordinate(...offset));
  }

  /** Follows the current route from the matched position to `endM`. */
  driveTo(endM: number, speedKmh = 36) {
    const { routePolyline, navState } = this.state;
    for (const fix of getFixesAlongRoute(routePolyline, navState.progressM, endM, speedKmh)) {
      this.sendFix(fix);
    }
  }

  /** Advances `timeMs` by `durationS` without a fix, and dispatches each deadline. */
  advanceSeconds(durationS: number) {
    const endMs = this.timeMs + durationS * 1000;
    let deadlineMs = getDeadlineMs(this.state);
    while (deadlineMs !== null && deadlineMs <= endMs) {
      this.timeMs = deadlineMs;
      this.dispatchInput({ type: 'deadline' });
      deadlineMs = getDeadlineMs(this.state);
    }
    this.timeMs = endMs;
  }

  /** Drives in a straight line from `offset`, with a fix at the end of each second. */
  driveStraight(offset: Offset, headingDeg: number, durationS: number, speedKmh = 36) {
    for (let timeS = 1; timeS <= durationS; timeS++) {
      const distanceM = (timeS * speedKmh) / 3.6;
      const coordinate = offsetCoordinate(buildCoordinate(...offset), headingDeg, distanceM);
      this.sendFix({ ...coordinate, headingDeg, speedKmh });
    }
  }

  receiveResponse(response: RouteResponse) {
    const metadata = buildRouteMetadata('route-2');
    this.dispatchInput({ type: 'rerouteSucceeded', response, metadata });
  }

  receiveRoute(offsets: Offset[]) {
    this.receiveResponse(buildResponse(offsets));
  }
}

/** Starts guidance with the car at rest on the first point of `response`. */
export function startHarnessWithResponse(
  response: RouteResponse,
  options: Partial<TripOptions> = {},
) {
  const fix = buildFix(toCoordinate(response.geometry[0]));
  return new GuidanceHarness(startGuidance(buildRoute(response, options), fix, GUIDANCE_CONTEXT));
}

export function startHarness(offsets = CORNER, options: Partial<TripOptions> = {}) {
  return startHarnessWithResponse(buildResponse(offsets), options);
}

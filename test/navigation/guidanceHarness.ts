import { getFixesAlongRoute, simulateDrive } from './driveSimulation';
import type { Offset } from './geometries';
import { buildResponse, buildRoute } from './routeBuilders';
import {
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
  type GuidanceUpdate,
  startGuidance,
  type TripOptions,
  updateGuidance,
} from '../../src/domain/navigation';
import { formatPrompt } from '../../src/services/navigation/formatPrompt';
import { selectTrip } from '../../src/services/navigation/selectTrip';
import type { LocationFix } from '../../src/types/location';
import { buildCoordinate, buildFix, START_TIME_MS } from '../builders/fixes';

/** 1 km north, a right turn, then 1 km east. */
export const CORNER: Offset[] = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
];

/** Runs the guidance state machine with one fix per second, and records its events. */
export class GuidanceHarness {
  state: GuidanceState;
  events: GuidanceEvent[];
  timeMs = START_TIME_MS;

  constructor({ state, events }: GuidanceUpdate) {
    this.state = state;
    this.events = events;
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
    const { state, events } = updateGuidance(this.state, input);
    this.state = state;
    this.events.push(...events);
  }

  sendFix(overrides: Partial<LocationFix>) {
    this.timeMs += 1000;
    const fixes = [buildFix({ ts: this.timeMs, ...overrides })];
    this.dispatchInput({ type: 'fixes', fixes, timeMs: this.timeMs });
  }

  /** Delivers the first `durationS` of a drive at 10 m/s in one batch. */
  sendBatch(durationS: number) {
    const samples = simulateDrive(this.state.routePolyline, { speedKmh: 36 });
    const fixes = samples.slice(1, durationS + 1).map(({ fix }) => fix);
    this.timeMs += durationS * 1000;
    this.dispatchInput({ type: 'fixes', fixes, timeMs: this.timeMs });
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

  receiveRoute(offsets: Offset[]) {
    const route = buildRoute(buildResponse(offsets), { tracking: this.state.route.tracking });
    this.dispatchInput({ type: 'rerouteSucceeded', route: { ...route, id: 'route-2' } });
  }
}

/** Starts guidance with the car at rest on the route's first point. */
export function startHarness(offsets = CORNER, options: Partial<TripOptions> = {}) {
  const route = buildRoute(buildResponse(offsets), options);
  return new GuidanceHarness(startGuidance(route, buildFix(buildCoordinate(...offsets[0]))));
}

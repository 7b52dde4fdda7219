import type { Coordinate, RouteOption } from '@pacenote/contract';

import type { Announcer } from './announcer';
import type { StoredRoute } from './routeRepository';
import { RouteStorage, type RouteStorageDependencies } from './routeStorage';
import { selectTrip } from './selectTrip';
import { estimateHeadingDeg } from '../../domain/location';
import {
  createRoute,
  fitRouteToCar,
  getDeadlineMs,
  type GuidanceContext,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
  type GuidanceUpdate,
  restartGuidance,
  resumeGuidance,
  type RouteMetadata,
  startGuidance,
  type TripOptions,
  updateGuidance,
} from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { Unsubscribe } from '../../types/device';
import type { TrackFix } from '../../types/location';
import type { Milestone } from '../../types/navigation';
import { ListenerSet } from '../../utils/listenerSet';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import type { LocationService } from '../location/locationService';
import type { Timeline } from '../location/timeline';

/** A stored route that is older starts a new trip to its destination. */
const MAX_RESUME_AGE_MS = 12 * 3_600_000;

interface Dependencies extends RouteStorageDependencies, Pick<AppDependencies, 'createId'> {
  announcer: Announcer;
  apiClient: Pick<ApiClient, 'requestRoute'>;
  locationService: Pick<LocationService, 'setConsumerActive'>;
  stores: Stores;
  timeline: Timeline;
}

/** Dispatches inputs to the guidance state machine, publishes its state and executes its events. */
export class NavigationService {
  private readonly announcer: Announcer;
  private readonly routeStorage: RouteStorage;
  private readonly rerouteRequest = new LatestRequest();
  private readonly milestoneListeners = new ListenerSet<Milestone>();
  private readonly tripStartListeners = new ListenerSet();
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  private guidance: GuidanceState | null = null;
  private resumable: StoredRoute | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.announcer = dependencies.announcer;
    this.routeStorage = new RouteStorage(dependencies);
  }

  addMilestoneListener(listener: (milestone: Milestone) => void): Unsubscribe {
    return this.milestoneListeners.addListener(listener);
  }

  /** `listener` runs after Start and Resume, once the store has the trip. */
  addTripStartListener(listener: () => void): Unsubscribe {
    return this.tripStartListeners.addListener(listener);
  }

  handleFixes(trackFixes: TrackFix[]): void {
    if (this.guidance === null) return;
    const { lastFix } = this.guidance;
    const fixes = trackFixes.map((fix, index) => ({
      ...fix,
      headingDeg: estimateHeadingDeg(trackFixes[index - 1] ?? lastFix, fix),
    }));
    this.dispatchInput({ type: 'fixes', fixes });
  }

  /** Sets the trip synchronously, replacing one that is in progress or resumable. */
  async startTrip(option: RouteOption, options: TripOptions): Promise<void> {
    const { hasSignal, headingDeg, lastFix } = this.dependencies.stores.location.getState();
    const fix = hasSignal && lastFix ? { ...lastFix, headingDeg } : null;
    const metadata = this.createRouteMetadata();
    const route = createRoute(fitRouteToCar(option, fix).route, { ...options, ...metadata });
    // The replaced trip must not be offered again if the new route cannot be stored.
    const isReplacingTrip = this.guidance !== null || this.resumable !== null;
    await Promise.all([
      isReplacingTrip && this.routeStorage.deleteRoute(),
      this.beginTrip(startGuidance(route, fix, this.createContext())),
    ]);
  }

  async loadResumableRoute(): Promise<void> {
    const storedRoute = await this.routeStorage.loadRoute();
    if (this.guidance === null) this.setResumable(storedRoute);
  }

  /** Sets the trip synchronously. */
  async resumeTrip(): Promise<void> {
    if (this.resumable === null) return;
    const { progressM, route, savedAt } = this.resumable;
    const ageMs = this.dependencies.clock.getTimeMs() - Date.parse(savedAt);
    const state =
      ageMs > MAX_RESUME_AGE_MS
        ? restartGuidance(route, this.createRouteMetadata(), this.createContext())
        : resumeGuidance(route, progressM, this.createContext());
    await this.beginTrip({ state, events: [] });
  }

  async discardResumableRoute(): Promise<void> {
    if (this.resumable === null) return;
    this.setResumable(null);
    await this.routeStorage.deleteRoute();
  }

  async endTrip(): Promise<void> {
    if (this.guidance === null) return;
    const { locationService, stores } = this.dependencies;
    this.guidance = null;
    clearTimeout(this.deadlineTimer);
    this.rerouteRequest.abortRequest();
    this.announcer.stopSpeech();
    stores.navigation.setState({ trip: null });
    await Promise.all([
      this.routeStorage.deleteRoute(),
      locationService.setConsumerActive('navigation', false),
    ]);
  }

  retryReroute(): void {
    this.dispatchInput({ type: 'retryReroute' });
  }

  private async beginTrip(update: GuidanceUpdate): Promise<void> {
    this.rerouteRequest.abortRequest();
    this.announcer.stopSpeech();
    this.applyUpdate(update);
    this.setResumable(null);
    this.tripStartListeners.emitEvent();
    if (!update.state.isFinished) {
      await this.dependencies.locationService.setConsumerActive('navigation', true);
    }
  }

  private dispatchInput(input: GuidanceInput): void {
    if (this.guidance === null || this.guidance.isFinished) return;
    this.applyUpdate(updateGuidance(this.guidance, input, this.dependencies.timeline.getTimeMs()));
  }

  private applyUpdate({ state, events }: GuidanceUpdate): void {
    this.guidance = state;
    if (!state.isFinished) void this.routeStorage.saveRoute(state.route, state.navState.progressM);
    this.scheduleDeadline(state);
    for (const event of events) this.handleEvent(event);
    this.dependencies.stores.navigation.setState({ trip: selectTrip(state) });
  }

  private scheduleDeadline(state: GuidanceState): void {
    clearTimeout(this.deadlineTimer);
    const deadlineMs = getDeadlineMs(state);
    if (deadlineMs === null) return;
    this.deadlineTimer = setTimeout(
      () => this.dispatchInput({ type: 'deadline' }),
      deadlineMs - state.timeMs,
    );
  }

  private handleEvent(event: GuidanceEvent): void {
    switch (event.type) {
      case 'routeReplaced':
        return this.announcer.stopOldRouteSpeech();
      case 'speak':
        return this.announcer.announcePrompt(event.prompt);
      case 'discardPendingPrompt':
        return this.announcer.discardPendingPrompt();
      case 'milestone':
        this.milestoneListeners.emitEvent(event.milestone);
        return this.announcer.showMilestone(event.milestone);
      case 'wentOffRoute':
        return this.announcer.signalOffRoute();
      case 'requestRoute':
        return void this.requestReroute(event.from, event.to);
      case 'cancelReroute':
        return this.rerouteRequest.abortRequest();
      case 'finished':
        return void this.finishGuidance();
    }
  }

  private requestReroute(from: Coordinate, to: Coordinate): Promise<void> {
    return this.rerouteRequest.sendRequest(
      (signal) => this.dependencies.apiClient.requestRoute(from, to, signal),
      (result) =>
        this.dispatchInput(
          result.status === 'ok'
            ? {
                type: 'rerouteSucceeded',
                response: result.value,
                metadata: this.createRouteMetadata(),
              }
            : { type: 'rerouteFailed', failure: result.failure },
        ),
    );
  }

  /**
   * A locked phone can suspend the app when location updates stop, so they stop after the speech
   * ends.
   */
  private async finishGuidance(): Promise<void> {
    await Promise.all([this.routeStorage.deleteRoute(), this.announcer.waitForSpeechEnd()]);
    if (this.guidance?.isFinished) {
      await this.dependencies.locationService.setConsumerActive('navigation', false);
    }
  }

  private setResumable(storedRoute: StoredRoute | null): void {
    this.resumable = storedRoute;
    this.dependencies.stores.navigation.setState({ resumableRoute: storedRoute?.route ?? null });
  }

  private createContext(): GuidanceContext {
    return {
      timeMs: this.dependencies.timeline.getTimeMs(),
      getPromptDurationS: (prompt) => this.announcer.getPromptDurationS(prompt),
    };
  }

  private createRouteMetadata(): RouteMetadata {
    const { clock, createId } = this.dependencies;
    return {
      id: createId(),
      createdAt: new Date(clock.getTimeMs()).toISOString(),
      arrivalInstruction: messages.voice.arrivalInstruction,
      roadEndInstruction: messages.voice.roadEndInstruction,
    };
  }
}

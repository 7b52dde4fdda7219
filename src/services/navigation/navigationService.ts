import type { Coordinate, RouteOption } from '@pacenote/contract';

import { Announcer, type AnnouncerDependencies } from './announcer';
import { RouteStorage } from './routeStorage';
import { selectTrip } from './selectTrip';
import {
  createRoute,
  fitRouteToCar,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
  type GuidanceUpdate,
  resumeGuidance,
  startGuidance,
  type TripOptions,
  updateGuidance,
} from '../../domain/navigation';
import { messages } from '../../i18n';
import type { AppDependencies } from '../../types/dependencies';
import type { Milestone, Route } from '../../types/navigation';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import type { Database } from '../database/database';
import type { LocationService } from '../location/locationService';

interface Dependencies extends AnnouncerDependencies, Pick<AppDependencies, 'clock' | 'createId'> {
  apiClient: Pick<ApiClient, 'requestRoute'>;
  database: Database;
  locationService: Pick<LocationService, 'addFixListener' | 'setConsumerActive'>;
}

type MilestoneListener = (milestone: Milestone) => void;

/** Feeds the guidance state machine, publishes its state and carries out its events. */
export class NavigationService {
  private readonly announcer: Announcer;
  private readonly routeStorage: RouteStorage;
  private readonly rerouteRequest = new LatestRequest();
  private readonly milestoneListeners = new Set<MilestoneListener>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private guidance: GuidanceState | null = null;
  private resumableProgressM = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.announcer = new Announcer(dependencies);
    this.routeStorage = new RouteStorage(dependencies);
    dependencies.locationService.addFixListener((fixes) => {
      this.dispatchInput({ type: 'fixes', fixes, timeMs: dependencies.clock.getTimeMs() });
    });
  }

  /** Returns a function that removes `listener`. */
  addMilestoneListener(listener: MilestoneListener): () => void {
    this.milestoneListeners.add(listener);
    return () => this.milestoneListeners.delete(listener);
  }

  /** Sets the trip synchronously, replacing one that is in progress or resumable. */
  async startTrip(option: RouteOption, options: TripOptions): Promise<void> {
    const { lastFix, speedKmh } = this.dependencies.stores.location.getState();
    // Without a live speed, `lastFix` is too old or too coarse to match to the route.
    const currentFix = speedKmh === null ? null : lastFix;
    const { route } = fitRouteToCar(option, currentFix);
    await this.beginTrip(startGuidance(this.createRoute(route, options), currentFix));
  }

  async loadResumableRoute(): Promise<void> {
    const storedRoute = await this.routeStorage.loadRoute();
    if (storedRoute === null || this.guidance !== null) return;
    this.resumableProgressM = storedRoute.progressM;
    this.dependencies.stores.navigation.setState({ resumableRoute: storedRoute.route });
  }

  /** Sets the trip synchronously. */
  async resumeTrip(): Promise<void> {
    const { resumableRoute } = this.dependencies.stores.navigation.getState();
    if (resumableRoute === null) return;
    await this.beginTrip({
      state: resumeGuidance(resumableRoute, this.resumableProgressM),
      events: [],
    });
  }

  async discardResumableRoute(): Promise<void> {
    const { navigation } = this.dependencies.stores;
    if (navigation.getState().resumableRoute === null) return;
    navigation.setState({ resumableRoute: null });
    await this.routeStorage.deleteRoute();
  }

  async endTrip(): Promise<void> {
    if (this.guidance === null) return;
    this.guidance = null;
    this.cancelReroute();
    this.announcer.stopSpeech();
    this.dependencies.stores.navigation.setState({ trip: null });
    await this.releaseResources();
  }

  retryReroute(): void {
    this.dispatchInput({ type: 'retryReroute' });
  }

  private async beginTrip(update: GuidanceUpdate): Promise<void> {
    this.cancelReroute();
    this.applyUpdate(update);
    if (!update.state.isFinished) {
      await this.dependencies.locationService.setConsumerActive('navigation', true);
    }
  }

  private dispatchInput(input: GuidanceInput): void {
    if (this.guidance === null) return;
    const update = updateGuidance(this.guidance, input);
    if (update.state !== this.guidance) this.applyUpdate(update);
  }

  private applyUpdate({ state, events }: GuidanceUpdate): void {
    const { route, navState } = state;
    this.guidance = state;
    if (!state.isFinished) {
      void this.routeStorage.saveRoute(route, navState.progressM);
    }
    for (const event of events) this.handleEvent(event, route);
    this.dependencies.stores.navigation.setState({ trip: selectTrip(state), resumableRoute: null });
  }

  private handleEvent(event: GuidanceEvent, route: Route): void {
    switch (event.type) {
      case 'routeStarted':
        return this.announcer.stopSpeech();
      case 'speak':
        return this.announcer.announcePrompt(event.prompt);
      case 'discardWaitingPrompt':
        return this.announcer.discardWaitingPrompt();
      case 'milestone':
        for (const listener of this.milestoneListeners) listener(event.milestone);
        return this.announcer.announceMilestone(event.milestone);
      case 'wentOffRoute':
        return this.announcer.announceOffRoute();
      case 'requestRoute':
        return this.requestReroute(event.from, event.to, route);
      case 'scheduleRetry':
        this.retryTimer = setTimeout(() => this.retryReroute(), event.delayMs);
        return;
      case 'cancelReroute':
        return this.cancelReroute();
      case 'finished':
        return void this.finishGuidance();
    }
  }

  private requestReroute(from: Coordinate, to: Coordinate, options: TripOptions): void {
    const { apiClient, clock } = this.dependencies;
    clearTimeout(this.retryTimer);
    void this.rerouteRequest.sendRequest(
      (signal) => apiClient.requestRoute(from, to, signal),
      (result) =>
        this.dispatchInput(
          result.status === 'ok'
            ? { type: 'rerouteSucceeded', route: this.createRoute(result.value, options) }
            : { type: 'rerouteFailed', failure: result.failure, timeMs: clock.getTimeMs() },
        ),
    );
  }

  private cancelReroute(): void {
    clearTimeout(this.retryTimer);
    this.rerouteRequest.abortRequest();
  }

  private createRoute(response: RouteOption, options: TripOptions): Route {
    const { clock, createId } = this.dependencies;
    return createRoute(response, {
      ...options,
      id: createId(),
      createdAt: new Date(clock.getTimeMs()).toISOString(),
      arrivalInstruction: messages.voice.arrivalInstruction,
    });
  }

  /** A locked phone can suspend the app when location updates stop, so they outlast the speech. */
  private async finishGuidance(): Promise<void> {
    await Promise.all([this.routeStorage.deleteRoute(), this.announcer.waitForSpeechEnd()]);
    if (this.guidance?.isFinished) {
      await this.dependencies.locationService.setConsumerActive('navigation', false);
    }
  }

  private async releaseResources(): Promise<void> {
    await Promise.all([
      this.routeStorage.deleteRoute(),
      this.dependencies.locationService.setConsumerActive('navigation', false),
    ]);
  }
}

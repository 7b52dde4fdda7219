import { createStore } from 'zustand/vanilla';

import { INITIAL_CAR_VIEW_STATE, type RecordingResult } from './carSnapshot';
import type { Stores } from '../../stores';
import type { DestinationState } from '../../stores/destinationState';
import type { NavigationState } from '../../stores/navigationState';
import type { RecordingState } from '../../stores/recordingState';
import type { Milestone } from '../../types/navigation';

const TRIP_ALERT_TIMEOUT_MS = 15_000;
const MILESTONE_DURATION_MS = 5000;

/** Holds the car's view state and synchronizes it with changes made on the phone. */
export class CarViewModel {
  readonly store = createStore(() => INITIAL_CAR_VIEW_STATE);
  private alertTimer: ReturnType<typeof setTimeout> | undefined;
  private milestoneTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly stores: Stores) {}

  clearTimers(): void {
    clearTimeout(this.alertTimer);
    clearTimeout(this.milestoneTimer);
  }

  showMilestone(milestone: Milestone): void {
    clearTimeout(this.milestoneTimer);
    this.store.setState({ milestone });
    this.milestoneTimer = setTimeout(
      () => this.store.setState({ milestone: null }),
      MILESTONE_DURATION_MS,
    );
  }

  /** An alert covers the map, so during a trip it closes after `TRIP_ALERT_TIMEOUT_MS`. */
  showAlert(recordingResult: RecordingResult): void {
    clearTimeout(this.alertTimer);
    this.store.setState({ recordingResult });
    if (this.stores.navigation.getState().trip !== null) {
      this.alertTimer = setTimeout(() => this.dismissAlert(), TRIP_ALERT_TIMEOUT_MS);
    }
  }

  dismissAlert(): void {
    this.store.setState({ recordingResult: null });
  }

  /** A destination chosen on the phone opens only on an idle map, where it covers no panel. */
  handlePlanChange({ plan }: DestinationState): void {
    const { screen } = this.store.getState();
    const { navigation, recording } = this.stores;
    const isIdle = navigation.getState().trip === null && recording.getState().status === 'idle';
    if (plan === null && screen === 'destinations') {
      this.store.setState({ screen: 'map' });
    } else if (plan !== null && screen === 'map' && isIdle) {
      this.store.setState({ screen: 'destinations', candidatePlaces: [] });
    }
  }

  handleTripChange({ trip }: NavigationState, previous: NavigationState): void {
    if (trip !== null && previous.trip === null) this.store.setState(INITIAL_CAR_VIEW_STATE);
    if (trip === null && previous.trip !== null) this.store.setState({ isOverview: false });
  }

  handleRecordingChange({ status }: RecordingState, previous: RecordingState): void {
    if (status !== previous.status && (status === 'starting' || status === 'saving')) {
      this.dismissAlert();
    }
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DestinationState, INITIAL_DESTINATION_STATE } from './destinationState';
import { type DriveLogState, INITIAL_DRIVE_LOG_STATE } from './driveLogState';
import { INITIAL_LOCATION_STATE, type LocationState } from './locationState';
import { INITIAL_NAVIGATION_STATE, type NavigationState } from './navigationState';
import { INITIAL_RECORDING_STATE, type RecordingState } from './recordingState';
import { INITIAL_SAVED_PLACES_STATE, type SavedPlacesState } from './savedPlacesState';
import type { Settings } from './settingsState';
import { INITIAL_STARTUP_STATE, type StartupState } from './startupState';
import { INITIAL_SUBSCRIPTION_STATE, type SubscriptionState } from './subscriptionState';
import type { ToastState } from './toastState';

export interface StoreStates {
  destination: DestinationState;
  driveLog: DriveLogState;
  location: LocationState;
  navigation: NavigationState;
  recording: RecordingState;
  savedPlaces: SavedPlacesState;
  settings: Settings;
  startup: StartupState;
  subscription: SubscriptionState;
  toast: ToastState;
}

/** Services write to the stores; the phone's screens and the car display read them. */
export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(defaultSettings: Settings): Stores {
  return {
    destination: createStore(() => INITIAL_DESTINATION_STATE),
    driveLog: createStore(() => INITIAL_DRIVE_LOG_STATE),
    location: createStore(() => INITIAL_LOCATION_STATE),
    navigation: createStore(() => INITIAL_NAVIGATION_STATE),
    recording: createStore(() => INITIAL_RECORDING_STATE),
    savedPlaces: createStore(() => INITIAL_SAVED_PLACES_STATE),
    settings: createStore(() => defaultSettings),
    startup: createStore(() => INITIAL_STARTUP_STATE),
    subscription: createStore(() => INITIAL_SUBSCRIPTION_STATE),
    toast: createStore<ToastState>(() => ({ toast: null })),
  };
}

import type { Place } from '@pacenote/contract';

import { CAR_STORE_NAMES, type CarSnapshot } from './carSnapshot';
import { buildCarTemplate } from './carTemplate';
import { CarViewModel } from './carViewModel';
import { getListedPlaces } from './searchTemplate';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { CarAction, CarTemplate } from '../../types/car';
import type { AppDependencies } from '../../types/dependencies';
import type { Unsubscribe } from '../../types/device';
import { isPresetId, type PresetId, type SavedPlace } from '../../types/savedPlace';
import type { ApiClient } from '../api/apiClient';
import type { DriveLogService } from '../driveLog/driveLogService';
import type { DestinationService } from '../navigation/destinationService';
import type { NavigationService } from '../navigation/navigationService';
import type { RecordingService } from '../recording/recordingService';
import { runInForeground } from '../runInForeground';
import type { LocalityService } from '../search/localityService';
import { PlaceSearch } from '../search/placeSearch';
import type { SavedPlacesService } from '../search/savedPlacesService';
import type { SettingsService } from '../settingsService';
import type { ToastService } from '../toastService';

/** Updates the arrival time while there are no fixes. */
const REFRESH_INTERVAL_MS = 15_000;

export interface CarControllerDependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'clock' | 'operatingSystem'
> {
  apiClient: ApiClient;
  destinationService: DestinationService;
  localityService: LocalityService;
  driveLogService: DriveLogService;
  navigationService: NavigationService;
  recordingService: RecordingService;
  savedPlacesService: SavedPlacesService;
  settingsService: SettingsService;
  stores: Stores;
  toastService: ToastService;
}

/** Maps store changes to templates and actions to service calls, for one subscriber's car. */
export class CarController {
  private readonly placeSearch: PlaceSearch;
  private readonly viewModel: CarViewModel;
  private readonly is24Hour: boolean;
  private subscriptions: Unsubscribe[] = [];
  private refreshTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly dependencies: CarControllerDependencies) {
    this.placeSearch = new PlaceSearch(dependencies);
    this.viewModel = new CarViewModel(dependencies.stores);
    this.is24Hour = dependencies.operatingSystem.uses24HourClock();
  }

  startListening(onTemplate: (template: CarTemplate) => void): void {
    const { navigationService, recordingService, stores } = this.dependencies;
    const { placeSearch, viewModel } = this;
    const emitTemplate = (): void => onTemplate(buildCarTemplate(this.getSnapshot()));
    viewModel.handlePlanChange(stores.destination.getState());
    this.subscriptions = [
      // The view model subscribes first, so that no template has an outdated view state.
      stores.destination.subscribe((state) => viewModel.handlePlanChange(state)),
      stores.navigation.subscribe((state, previous) => viewModel.handleTripChange(state, previous)),
      stores.recording.subscribe((state, previous) =>
        viewModel.handleRecordingChange(state, previous),
      ),
      navigationService.addMilestoneListener((milestone) => viewModel.showMilestone(milestone)),
      recordingService.addStopListener((result) => viewModel.showAlert(result)),
      viewModel.store.subscribe(emitTemplate),
      placeSearch.store.subscribe(emitTemplate),
      ...CAR_STORE_NAMES.map((name) => stores[name].subscribe(emitTemplate)),
    ];
    this.refreshTimer = setInterval(emitTemplate, REFRESH_INTERVAL_MS);
    emitTemplate();
  }

  stopListening(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(this.refreshTimer);
    this.viewModel.clearTimers();
    this.placeSearch.closeSearch();
  }

  async handleAction(action: CarAction): Promise<unknown> {
    const { destinationService, navigationService, savedPlacesService, settingsService, stores } =
      this.dependencies;
    const viewStore = this.viewModel.store;
    switch (action.type) {
      case 'goBack':
        return this.goBack();
      case 'openSearch':
        return this.openSearch();
      case 'openThemes':
        return viewStore.setState({ screen: 'themes' });
      case 'dismissAlert':
        return this.viewModel.dismissAlert();
      case 'changeQuery':
        return this.placeSearch.setQuery(action.query);
      case 'submitQuery':
        return this.placeSearch.submitQuery();
      case 'removeLocality':
        return this.placeSearch.removeLocality();
      case 'searchCategory':
        return this.placeSearch.submitNewQuery(action.category);
      case 'choosePreset':
        return this.choosePreset(action.presetId);
      case 'selectPlace':
        return this.selectPlace(action.place);
      case 'toggleSavedPlace':
        return savedPlacesService.togglePlace(action.place);
      case 'editPlace':
        return viewStore.setState({
          placeEdit: { savedPlace: action.savedPlace, hasFailed: false },
        });
      case 'renamePlace':
        return this.applyPlaceEdit((place) => savedPlacesService.renamePlace(place, action.text));
      case 'removePlace':
        return this.applyPlaceEdit((place) => savedPlacesService.removePlace(place));
      case 'selectTheme':
        viewStore.setState({ screen: 'map' });
        return settingsService.updateSetting('themeId', action.themeId);
      case 'selectRoute':
        return destinationService.selectRoute(action.routeIndex);
      case 'retryRoute':
        return destinationService.retryRoute();
      case 'startTrip':
        viewStore.setState({ isOverview: false });
        return destinationService.startPlannedTrip();
      case 'retryReroute':
        return navigationService.retryReroute();
      case 'endTrip':
        return navigationService.endTrip();
      case 'resumeTrip':
        return navigationService.resumeTrip();
      case 'discardResumableRoute':
        return navigationService.discardResumableRoute();
      case 'toggleVoice':
        return settingsService.updateSetting('voiceOn', !stores.settings.getState().voiceOn);
      case 'toggleOverview':
        return viewStore.setState(({ isOverview }) => ({ isOverview: !isOverview }));
      case 'toggleTracking':
        return destinationService.setTracking(!stores.destination.getState().isTracking);
      case 'startRecording':
        return this.startRecording();
      case 'chooseDriveEnd':
        return this.chooseDriveEnd(action.endsEarlier);
      case 'stopRecording':
        return this.stopRecording();
    }
  }

  private getSnapshot(): CarSnapshot {
    const { clock, stores } = this.dependencies;
    return {
      destination: stores.destination.getState(),
      location: stores.location.getState(),
      navigation: stores.navigation.getState(),
      recording: stores.recording.getState(),
      savedPlaces: stores.savedPlaces.getState(),
      settings: stores.settings.getState(),
      search: this.placeSearch.store.getState(),
      view: this.viewModel.store.getState(),
      timeMs: clock.getTimeMs(),
      is24Hour: this.is24Hour,
    };
  }

  private async openSearch(): Promise<void> {
    // The query is reset first, so that the previous results are never shown.
    const localityRefresh = this.placeSearch.openSearch();
    this.viewModel.store.setState({ screen: 'search', placeEdit: null });
    await localityRefresh;
  }

  private async choosePreset(presetId: PresetId): Promise<void> {
    const localityRefresh = this.viewModel.store.getState().placeEdit && this.closePlaceEditor();
    this.placeSearch.setPresetId(presetId);
    await localityRefresh;
  }

  /** After a failed write the editor stays open, with the typed text. */
  private async applyPlaceEdit(
    storeChange: (place: SavedPlace) => Promise<boolean>,
  ): Promise<void> {
    const { placeEdit } = this.viewModel.store.getState();
    if (placeEdit === null) return;
    if (await storeChange(placeEdit.savedPlace)) await this.closePlaceEditor();
    else this.viewModel.store.setState({ placeEdit: { ...placeEdit, hasFailed: true } });
  }

  /** Opens the list of saved places, and clears the plan because it holds the unedited place. */
  private closePlaceEditor(): Promise<void> {
    const localityRefresh = this.openSearch();
    this.dependencies.destinationService.clearPlan();
    return localityRefresh;
  }

  /** After a failed write the whole drive stays saved, and Drive Summary shows the choice again. */
  private async chooseDriveEnd(endsEarlier: boolean): Promise<void> {
    const result = this.viewModel.store.getState().recordingResult;
    if (result?.outcome !== 'saved' || result.earlierEnd === null) return;
    const stats = endsEarlier ? result.earlierEnd : result.drive;
    const isStored = await this.dependencies.driveLogService.chooseDriveEnd(result.drive, stats);
    const drive = isStored ? { ...result.drive, ...stats } : result.drive;
    this.viewModel.showAlert({ outcome: 'saved', drive, earlierEnd: null });
  }

  private goBack(): void {
    const { screen, candidatePlaces, placeEdit } = this.viewModel.store.getState();
    if (placeEdit !== null) {
      this.viewModel.store.setState({ placeEdit: null });
      return;
    }
    if (screen === 'search' && this.placeSearch.store.getState().presetId !== null) {
      this.placeSearch.setPresetId(null);
      return;
    }
    const isOpenedFromSearch = screen === 'destinations' && candidatePlaces.length > 0;
    this.viewModel.store.setState({ screen: isOpenedFromSearch ? 'search' : 'map' });
    if (screen === 'destinations') this.dependencies.destinationService.clearPlan();
  }

  private async selectPlace(place: Place): Promise<void> {
    const snapshot = this.getSnapshot();
    const { presetId } = snapshot.search;
    if (snapshot.view.screen === 'search' && presetId !== null) {
      this.placeSearch.setPresetId(null);
      await this.dependencies.savedPlacesService.setPreset(presetId, place);
      return;
    }
    const routeRequest = this.dependencies.destinationService.selectPlace(place);
    // The list is copied, because selecting a place reorders the recent destinations.
    if (snapshot.view.screen === 'search') {
      const isShortcut = snapshot.search.status === 'empty' && isPresetId(place.category ?? '');
      const candidatePlaces = isShortcut ? [place] : getListedPlaces(snapshot);
      this.viewModel.store.setState({ screen: 'destinations', candidatePlaces });
    }
    await routeRequest;
  }

  private async startRecording(): Promise<void> {
    const result = await this.dependencies.recordingService.startRecording();
    if (result === 'failed') this.viewModel.showAlert({ outcome: 'startFailed' });
  }

  /** Stop on the phone opens Drive Summary. Stop on the car leaves the phone's screen unchanged. */
  private async stopRecording(): Promise<void> {
    const { appLifecycle, recordingService, toastService } = this.dependencies;
    const result = await recordingService.stopRecording();
    if (result?.outcome !== 'saved') return;
    runInForeground(appLifecycle, () => {
      toastService.showToast({ message: messages.car.savedToast, tone: 'success' });
    });
  }
}

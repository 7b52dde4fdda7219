import type { DrivingSide, Lane, Place, RouteStep, ShortcutCategory } from '@pacenote/contract';

import type { Unsubscribe } from './device';
import type { SpeedReading, RoundedDistance, Quantity } from './quantity';
import type { RouteSummary } from './routeSummary';
import type { PresetId, SavedPlace } from './savedPlace';
import type { Tone } from './tone';
import type { TripStatus } from './tripStatus';

/** A head unit's screen. It draws one template at a time and holds no state of the app. */
export interface CarSurface {
  isConnected(): boolean;
  addConnectionListener(listener: (isConnected: boolean) => void): Unsubscribe;
  addActionListener(listener: (action: CarAction) => void): Unsubscribe;
  /** Called only while connected, and never with a template equal to the one on screen. */
  showTemplate(template: CarTemplate): void;
}

/**
 * Each button and row includes its action. The surface creates only `goBack`, the query actions and
 * `renamePlace`.
 */
export type CarAction =
  | { type: 'goBack' | 'openSearch' | 'openThemes' | 'dismissAlert' }
  | { type: 'changeQuery'; query: string }
  | { type: 'submitQuery' | 'removeLocality' }
  | { type: 'searchCategory'; category: ShortcutCategory }
  | { type: 'choosePreset'; presetId: PresetId }
  | { type: 'selectPlace' | 'toggleSavedPlace'; place: Place }
  | { type: 'editPlace'; savedPlace: SavedPlace }
  | { type: 'removePlace' }
  | { type: 'renamePlace'; text: string }
  | { type: 'selectRoute'; routeIndex: number }
  | { type: 'selectTheme'; themeId: string }
  | { type: 'retryRoute' | 'startTrip' | 'retryReroute' | 'endTrip' }
  | { type: 'resumeTrip' | 'discardResumableRoute' }
  | { type: 'toggleVoice' | 'toggleOverview' | 'toggleTracking' }
  | { type: 'startRecording' | 'stopRecording' }
  | { type: 'chooseDriveEnd'; endsEarlier: boolean };

export type CarIcon =
  | 'edit'
  | 'error'
  | 'follow'
  | 'information'
  | 'location'
  | 'milestone'
  | 'offline'
  | 'overview'
  | 'record'
  | 'search'
  | 'success'
  | 'themes'
  | 'voiceOff'
  | 'voiceOn';

export interface CarButton {
  label: string;
  action: CarAction;
  variant?: 'filled' | 'destructive' | 'tonal';
  icon?: CarIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** Shows only its icon. */
export type CarMapButton = Required<Pick<CarButton, 'label' | 'action' | 'icon'>>;

export interface CarStat {
  label: string;
  quantity: Quantity;
  /** The same value in another unit. */
  secondaryQuantity?: Quantity;
}

export interface CarNotice {
  icon: CarIcon;
  tone: Tone;
  title: string;
  body: string;
  /** At most two. */
  buttons?: CarButton[];
}

export interface CarAlert extends CarNotice {
  stats?: CarStat[];
}

export interface CarManeuver extends Pick<
  RouteStep,
  'roadName' | 'exitNumber' | 'roadRefs' | 'towards'
> {
  /** Differs after a reroute, because CarPlay updates only the distance of a known id. */
  id: string;
  maneuverType: string;
  drivingSide: DrivingSide;
  instruction: string;
  roundaboutExit?: number;
}

/** Head units format distances themselves, so each is given as a number and as text. */
export type CarGuidance =
  | {
      kind: 'maneuver';
      maneuver: CarManeuver;
      thenManeuver: CarManeuver | null;
      /** Null until the junction is near. */
      lanes: Lane[] | null;
      distance: RoundedDistance;
      formattedDistance: Quantity;
    }
  | { kind: 'status'; status: TripStatus; retryButton: CarButton | null };

export interface CarPanel {
  stats: CarStat[];
  button: CarButton;
}

export interface CarTrip {
  routeId: string;
  guidance: CarGuidance;
  remainingDistance: RoundedDistance;
  /** Rounded to a whole minute. */
  remainingTimeS: number;
  /** Null unless the route is tracked. */
  percent: number | null;
  speedReading: SpeedReading;
  /** The road that the car is on, for the head unit's instrument cluster. */
  roadName: string | null;
  /** True in a tunnel without fixes. */
  isPositionEstimated: boolean;
  etaPanel: CarPanel;
}

export interface CarPlaceRow extends Pick<Place, 'category'> {
  title: string;
  subtitle: string;
  /** Straight-line distance from the car. Null without a position. */
  distance: Quantity | null;
  action: CarAction;
}

export interface CarShortcut {
  label: string;
  category: ShortcutCategory | PresetId;
  action: CarAction;
}

interface CarRouteRow extends RouteSummary {
  isSelected: boolean;
  action: CarAction;
}

interface CarThemeRow {
  themeId: string;
  title: string;
  action: CarAction;
}

interface CarMessageTemplate {
  kind: 'message';
  text: string;
}

/** The root template. It hosts `DrivingMap`, which reads position and geometry from the stores. */
export interface CarMapTemplate {
  kind: 'map';
  /** The setting, which `DrivingMap` resolves against the appearance when it is `auto`. */
  themeId: string;
  cameraMode: 'headingUp' | 'overview';
  /** At most four. */
  mapButtons: CarMapButton[];
  trip: CarTrip | null;
  /** Has no stats until a recording starts. */
  recordingPanel: CarPanel;
  notice: CarNotice | null;
  alert: CarAlert | null;
}

export interface CarSearchTemplate {
  kind: 'search';
  placeholder: string;
  query: string;
  /** The words that are sent after `query`. Its action removes them. */
  localityChip: { label: string; action: CarAction } | null;
  /** Home, Work and the place categories, while `query` is empty. */
  shortcuts: CarShortcut[];
  isLoading: boolean;
  sectionTitle: string;
  rows: CarPlaceRow[];
  /** Explains why `rows` is empty. */
  notice: CarNotice | null;
}

/** The head unit's trip selector, over the map of the selected destination's route. */
export interface CarDestinationsTemplate {
  kind: 'destinations';
  title: string;
  rows: CarPlaceRow[];
  selectedIndex: number;
  /** The one to three routes to the selected destination. Empty until they are calculated. */
  routeRows: CarRouteRow[];
  /** Set when the selected route ends far from the destination. */
  roadEndNote: string | null;
  /** Replaces `routeRows` when no route can be calculated. */
  notice: CarNotice | null;
  /** The star. Null for Home and Work, because the car offers no Undo. */
  saveToggle: { label: string; isOn: boolean; action: CarAction } | null;
  /** Null unless the selected destination is saved. */
  editButton: CarMapButton | null;
  trackingToggle: { label: string; isOn: boolean; action: CarAction };
  /** Go, or Retry after a failure that another attempt can resolve. */
  button: CarButton;
}

/** One text field for a saved place's label. Submitting it reports `renamePlace`. */
export interface CarPlaceEditorTemplate {
  kind: 'placeEditor';
  title: string;
  address: string;
  field: { label: string; initialText: string; placeholder: string; maxLength: number };
  /** Set after a change that could not be stored. */
  errorMessage: string | null;
  /** Remove and, for Home and Work, Change address. */
  buttons: CarButton[];
}

export interface CarThemesTemplate {
  kind: 'themes';
  title: string;
  rows: CarThemeRow[];
  selectedIndex: number;
}

/** A list over the map. During a trip, `guidance` is shown beside it. */
type CarListTemplate = (
  CarSearchTemplate | CarDestinationsTemplate | CarPlaceEditorTemplate | CarThemesTemplate
) & {
  guidance: CarGuidance | null;
};

/** Plain data of bounded size: no functions and no route geometry. */
export type CarTemplate = CarMessageTemplate | CarMapTemplate | CarListTemplate;

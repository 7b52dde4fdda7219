import type { Coordinate } from '@pacenote/contract';

export type RouteUnits = 'km' | 'mi';
export type ColorScheme = 'light' | 'dark';
export type MapThemeId = 'midnight' | 'daylight' | 'ember' | 'paper' | 'trail' | 'orbit';

export interface Settings {
  themeId: MapThemeId;
  voiceOn: boolean;
  routeUnits: RouteUnits;
  appearance: ColorScheme | 'system';
  /** Where the map opens until the first fix. */
  lastCenter: Coordinate;
  /** "Always" permission is requested once, on the first Record. */
  hasRequestedBackgroundLocation: boolean;
}

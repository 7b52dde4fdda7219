import type { ColorScheme } from '../types/settings';

export interface MapTheme {
  id: string;
  name: string;
  /** A Mapbox style as `owner/style`. */
  styleRef: string;
  /** Whether the tiles are dark or light, which determines the color of text drawn on them. */
  colorScheme: ColorScheme;
  hasSatelliteImagery: boolean;
  routeColor: string;
  casingColor: string;
  /** Shows before tiles load. */
  backgroundColor: string;
  /** Street and water colors of the drawn preview that shows before tiles load. */
  streetColor: string;
  waterColor: string;
}

export const mapThemes = {
  midnight: {
    id: 'midnight',
    name: 'Midnight',
    styleRef: 'mapbox/navigation-night-v1',
    colorScheme: 'dark',
    hasSatelliteImagery: false,
    routeColor: '#818cf8',
    casingColor: '#3730a3',
    backgroundColor: '#171a30',
    streetColor: '#343a68',
    waterColor: '#16224a',
  },
  daylight: {
    id: 'daylight',
    name: 'Daylight',
    styleRef: 'mapbox/navigation-day-v1',
    colorScheme: 'light',
    hasSatelliteImagery: false,
    routeColor: '#4f46e5',
    casingColor: '#ffffff',
    backgroundColor: '#e9eaf3',
    streetColor: '#ffffff',
    waterColor: '#b8d4f5',
  },
  ember: {
    id: 'ember',
    name: 'Ember',
    styleRef: 'mapbox/dark-v11',
    colorScheme: 'dark',
    hasSatelliteImagery: false,
    routeColor: '#fb923c',
    casingColor: '#7c2d12',
    backgroundColor: '#242424',
    streetColor: '#454545',
    waterColor: '#151515',
  },
  paper: {
    id: 'paper',
    name: 'Paper',
    styleRef: 'mapbox/light-v11',
    colorScheme: 'light',
    hasSatelliteImagery: false,
    routeColor: '#e11d48',
    casingColor: '#ffffff',
    backgroundColor: '#efefed',
    streetColor: '#ffffff',
    waterColor: '#d9dadb',
  },
  trail: {
    id: 'trail',
    name: 'Trail',
    styleRef: 'mapbox/outdoors-v12',
    colorScheme: 'light',
    hasSatelliteImagery: false,
    routeColor: '#7c3aed',
    casingColor: '#ffffff',
    backgroundColor: '#e8e2cd',
    streetColor: '#ffffff',
    waterColor: '#9ccbee',
  },
  orbit: {
    id: 'orbit',
    name: 'Orbit',
    styleRef: 'mapbox/satellite-streets-v12',
    colorScheme: 'dark',
    hasSatelliteImagery: true,
    routeColor: '#22d3ee',
    casingColor: '#083344',
    backgroundColor: '#37382b',
    streetColor: '#77756a',
    waterColor: '#12303c',
  },
} satisfies Record<string, MapTheme>;

/** The `themeId` that follows the app's appearance. */
export const AUTO_THEME_ID = 'auto';

export const THEME_IDS = [AUTO_THEME_ID, ...Object.values(mapThemes).map(({ id }) => id)];

export const autoMapThemes: Record<ColorScheme, MapTheme> = {
  dark: mapThemes.midnight,
  light: mapThemes.daylight,
};

export function resolveMapTheme(themeId: string, colorScheme: ColorScheme): MapTheme {
  return Object.values(mapThemes).find(({ id }) => id === themeId) ?? autoMapThemes[colorScheme];
}

/** The route line while the car is off it. */
export const staleRouteColors = { routeColor: '#64748b', casingColor: '#334155' };

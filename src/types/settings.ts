export type RouteUnits = 'km' | 'mi';
export type SpeedUnit = 'kmh' | 'mph';
export type ColorScheme = 'light' | 'dark';
export type MapThemeId = 'midnight' | 'daylight' | 'ember' | 'paper' | 'trail' | 'orbit';

export type RouteUnits = 'km' | 'mi';
export type SpeedUnit = 'kmh' | 'mph';
export type ColorScheme = 'light' | 'dark';

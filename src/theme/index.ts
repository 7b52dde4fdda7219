export * from './colors';
export * from './layout';
export * from './mapThemes';
export * from './typography';

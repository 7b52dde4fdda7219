export * from './mercator';
export * from './spherical';

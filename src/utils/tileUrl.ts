import type { AppConfig } from '../types/dependencies';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

export function getTileUrlTemplate(
  { tileBaseUrl, mapboxToken }: Pick<AppConfig, 'tileBaseUrl' | 'mapboxToken'>,
  styleRef: string,
): string {
  const query = mapboxToken === null ? '' : `?access_token=${encodeURIComponent(mapboxToken)}`;
  return `${tileBaseUrl}/styles/v1/${styleRef}/tiles/256/{z}/{x}/{y}@2x${query}`;
}

export function getTileUrl(template: string, { z, x, y }: TileIndex): string {
  return template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

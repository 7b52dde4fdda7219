import type { LonLat } from '@pacenote/contract';

import {
  findSegmentIndex,
  getPositionAtDistance,
  type RoutePolyline,
  type RoutePosition,
} from './routePolyline';
import type { RouteLine } from '../../types/navigation';
import { toLonLat } from '../geo';

/**
 * Each part but the last ends at the next multiple of its block size. A part of n points therefore
 * changes once per n points of progress, so the amortized number of points redrawn per fix is
 * constant.
 */
const BLOCK_SIZES = [16, 512, 16_384];
const EMPTY_PART: LonLat[] = [];

export interface TrimmedLine {
  /** Always `BLOCK_SIZES.length + 1` parts. */
  parts: RouteLine;
  progressM: number;
  /** The point at `progressM`. */
  start: RoutePosition;
  /** For each part, the index in `RoutePolyline.points` at which it ends. */
  endIndexes: number[];
}

/** The line from `progressM` onwards. It shares each unchanged part with `previous`. */
export function trimRouteLine(
  routePolyline: RoutePolyline,
  previous: TrimmedLine | null,
  progressM: number,
): TrimmedLine {
  if (previous?.progressM === progressM) return previous;

  const { points, lengthM } = routePolyline;
  const lastIndex = points.length - 1;
  const nextIndex = findSegmentIndex(routePolyline, progressM) + 1;
  const endIndexes = [
    ...BLOCK_SIZES.map((size) => Math.min(lastIndex, Math.ceil(nextIndex / size) * size)),
    lastIndex,
  ];
  const start = getPositionAtDistance(routePolyline, progressM);

  const parts = endIndexes.map((endIndex, partIndex) => {
    if (partIndex === 0) {
      return progressM < lengthM
        ? [toLonLat(start), ...points.slice(nextIndex, endIndex + 1)]
        : EMPTY_PART;
    }
    const startIndex = endIndexes[partIndex - 1];
    if (previous?.endIndexes[partIndex - 1] === startIndex) return previous.parts[partIndex];
    return startIndex < endIndex ? points.slice(startIndex, endIndex + 1) : EMPTY_PART;
  });
  return { parts, progressM, start, endIndexes };
}

/** The whole of `geometry`, in as many parts as a trimmed line has. */
export function createRouteLine(geometry: LonLat[]): RouteLine {
  return [...BLOCK_SIZES.map(() => EMPTY_PART), geometry.length > 1 ? geometry : EMPTY_PART];
}

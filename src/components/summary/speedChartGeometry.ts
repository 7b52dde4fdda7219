export interface ChartPoint {
  x: number;
  y: number;
}

const TICK_STEPS = [10, 20, 30, 40, 50, 75];
const LARGEST_TICK_STEP = 100;
const MAX_INTERVAL_COUNT = 3;

/** Evenly spaced round speeds, from 0 to the first one at or above `peakSpeed`. */
export function computeSpeedTicks(peakSpeed: number): number[] {
  const step =
    TICK_STEPS.find((candidate) => candidate * MAX_INTERVAL_COUNT >= peakSpeed) ??
    LARGEST_TICK_STEP;
  const intervalCount = Math.max(1, Math.ceil(peakSpeed / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/**
 * An SVG path through `points`, which must be evenly spaced in `x`. It is a monotone cubic spline:
 * each segment stays between its end values, so the curve never overshoots a sample.
 */
export function createMonotonePath(points: ChartPoint[]): string {
  const commands = points.map((point, index) => {
    if (index === 0) return `M${formatPoint(point)}`;
    const previous = points[index - 1];
    const handleWidth = (point.x - previous.x) / 3;
    const controlPoints = [
      { x: previous.x + handleWidth, y: previous.y + computeTangent(points, index - 1) / 3 },
      { x: point.x - handleWidth, y: point.y - computeTangent(points, index) / 3 },
      point,
    ];
    return `C${controlPoints.map(formatPoint).join(' ')}`;
  });
  return commands.join(' ');
}

/** Change in `y` per point: the harmonic mean of both neighboring slopes, and 0 at an extremum. */
function computeTangent(points: ChartPoint[], index: number): number {
  if (index === 0 || index === points.length - 1) return 0;
  const slopeBefore = points[index].y - points[index - 1].y;
  const slopeAfter = points[index + 1].y - points[index].y;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function formatPoint({ x, y }: ChartPoint): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

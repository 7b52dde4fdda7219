import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From the end of the first tap to the end of the second. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
const DOUBLE_TAP_RADIUS = 40;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

/** Shared by all controls, because the one that received the first tap may be unmounted. */
let previousTap: Tap | null = null;

function isDoubleTapAcrossControls(first: Tap, second: Tap): boolean {
  return (
    second.controlId !== first.controlId &&
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a predicate for a control's press events. It rejects the second tap of a double tap that
 * began on another control, which this one has replaced. A press with no position, such as a screen
 * reader's, is always accepted.
 */
export function useDoubleTapFilter(): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();
  return (event) => acceptPress(controlId, event);
}

function acceptPress(controlId: string, event?: GestureResponderEvent): boolean {
  if (event?.nativeEvent.pageX === undefined) return true;
  // Unlike `timeStamp`, the touch's own time excludes the rendering of the next screen.
  const { pageX: x, pageY: y, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
  const tap = { controlId, x, y, timeMs };
  if (previousTap !== null && isDoubleTapAcrossControls(previousTap, tap)) return false;
  previousTap = tap;
  return true;
}

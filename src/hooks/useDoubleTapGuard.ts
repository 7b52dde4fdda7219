import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True for a moment after `controlKey` changes. A control that replaces the one just tapped
 * ignores touches meanwhile, so the second half of a double tap does not undo the first.
 */
export function useDoubleTapGuard(controlKey: string, keyBeforeMount = controlKey): boolean {
  const [settledKey, setSettledKey] = useState(keyBeforeMount);

  useEffect(() => {
    if (controlKey === settledKey) return undefined;
    const timer = setTimeout(() => setSettledKey(controlKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [controlKey, settledKey]);

  return controlKey !== settledKey;
}

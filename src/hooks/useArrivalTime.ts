import { useEffect, useReducer, useState } from 'react';

import { useApp } from '../contexts/AppContext';
import type { Quantity } from '../types/quantity';
import { formatClockTime } from '../utils/format';

const REFRESH_INTERVAL_MS = 15_000;

/**
 * The clock time `remainingTimeS` from now. A timer updates it while `remainingTimeS` is constant.
 */
export function useArrivalTime(remainingTimeS: number): Quantity {
  const { clock, operatingSystem } = useApp();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [is24Hour] = useState(() => operatingSystem.uses24HourClock());

  useEffect(() => {
    const interval = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return formatClockTime(clock.getTimeMs() + remainingTimeS * 1000, is24Hour);
}

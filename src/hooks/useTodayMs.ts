import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { useApp } from '../contexts/AppContext';

/** Bounds the delay after a change of the phone's clock or time zone. */
const MAX_UPDATE_INTERVAL_MS = 60_000;

/** The start of the current day. Updates at midnight and on each return to the foreground. */
export function useTodayMs(): number {
  const { appLifecycle, clock } = useApp();
  const [todayMs, setTodayMs] = useState(() => startOfDay(clock.getTimeMs()).getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      clearTimeout(timer);
      if (!appLifecycle.isInForeground()) return;
      const timeMs = clock.getTimeMs();
      const midnightDelayMs = endOfDay(timeMs).getTime() + 1 - timeMs;
      setTodayMs(startOfDay(timeMs).getTime());
      timer = setTimeout(updateToday, Math.min(midnightDelayMs, MAX_UPDATE_INTERVAL_MS));
    }

    updateToday();
    const removeLifecycleListener = appLifecycle.addChangeListener(updateToday);
    return () => {
      clearTimeout(timer);
      removeLifecycleListener();
    };
  }, [appLifecycle, clock]);

  return todayMs;
}

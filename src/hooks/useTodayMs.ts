import { startOfDay } from 'date-fns/startOfDay';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from '../contexts/AppContext';
import type { Clock } from '../types/device';

/** The start of the current day. A tab stays mounted for days, so it is read again on return. */
export function useTodayMs(): number {
  const { appLifecycle, clock } = useApp();
  const [todayMs, setTodayMs] = useState(() => getTodayMs(clock));

  useFocusEffect(
    useCallback(() => {
      setTodayMs(getTodayMs(clock));
      return appLifecycle.addChangeListener(() => setTodayMs(getTodayMs(clock)));
    }, [appLifecycle, clock]),
  );

  return todayMs;
}

function getTodayMs(clock: Clock): number {
  return startOfDay(clock.getTimeMs()).getTime();
}

import { useIsFocused } from 'expo-router';

import { useSpeedUnit } from './useSpeedUnit';
import { useAppStore } from '../contexts/AppContext';
import type { Quantity } from '../types/quantity';
import { formatSpeed } from '../utils/format';

/** Has no value on a hidden screen, so that a fix does not render it. */
export function useLiveSpeed(): Quantity {
  const isFocused = useIsFocused();
  return formatSpeed(
    useAppStore('location', (state) => (isFocused ? state.speedKmh : null)),
    useSpeedUnit(),
  );
}

export function useHasGpsSignal(): boolean {
  return useAppStore('location', (state) => state.hasSignal);
}

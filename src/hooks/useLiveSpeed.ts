import { useSpeedUnit } from './useSpeedUnit';
import { useAppStore } from '../contexts/AppContext';
import { formatSpeed, type Quantity } from '../utils/format';

export function useLiveSpeed(): Quantity {
  return formatSpeed(
    useAppStore('location', (state) => state.speedKmh),
    useSpeedUnit(),
  );
}

export function useHasGpsSignal(): boolean {
  return useAppStore('location', (state) => state.hasSignal);
}

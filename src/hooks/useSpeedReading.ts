import { useSpeedUnit } from './useSpeedUnit';
import { useAppStore } from '../contexts/AppContext';
import { getSpeedReading } from '../services/navigation/speedReading';
import type { SpeedReading } from '../types/quantity';

export function useSpeedReading(): SpeedReading {
  const speedKmh = useAppStore('location', (state) => state.speedKmh);
  const limitKmh = useAppStore('navigation', (state) => state.trip?.speedLimitKmh ?? null);
  return getSpeedReading(speedKmh, limitKmh, useSpeedUnit());
}

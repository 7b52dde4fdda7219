import { useSpeedUnit } from './useSpeedUnit';
import { useAppStore } from '../contexts/AppContext';
import { getSpeedReading, type SpeedReading } from '../services/navigation/speedReading';

export function useSpeedReading(): SpeedReading {
  const speedKmh = useAppStore('location', (state) => state.speedKmh);
  const limitKmh = useAppStore('navigation', (state) => state.trip?.speedLimitKmh ?? null);
  return getSpeedReading(speedKmh, limitKmh, useSpeedUnit());
}

import { useAppStore } from '../contexts/AppContext';
import type { SpeedUnit } from '../types/settings';

/** The unit to pass to `formatSpeed` and `convertSpeed`. */
export function useSpeedUnit(): SpeedUnit {
  return useAppStore('settings', (settings) => settings.speedUnit);
}

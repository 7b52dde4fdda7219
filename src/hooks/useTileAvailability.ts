import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMapTheme } from './useMapTheme';
import { useApp, useAppStore } from '../contexts/AppContext';
import { getTileIndex } from '../domain/map/tileIndex';
import { getTileUrlTemplate } from '../utils/tileUrl';

/** A tile at this zoom is about 2 km wide. */
const AREA_ZOOM = 14;

/** False while the tile server does not respond. Checked on focus, and when the theme or area changes. */
export function useTileAvailability(): boolean {
  const { config, tileAvailabilityService } = useApp();
  const isFocused = useIsFocused();
  const urlTemplate = getTileUrlTemplate(config, useMapTheme().styleRef);
  const lastCenter = useAppStore('settings', (settings) => settings.lastCenter);
  const areaKey = useAppStore('location', ({ lastFix }) =>
    isFocused ? JSON.stringify(getTileIndex(lastFix ?? lastCenter, AREA_ZOOM)) : null,
  );
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    if (areaKey === null) return;
    return tileAvailabilityService.watchAvailability(urlTemplate, setIsAvailable);
  }, [areaKey, tileAvailabilityService, urlTemplate]);

  return isAvailable;
}

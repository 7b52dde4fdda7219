import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMapTheme } from './useMapTheme';
import { useApp, useAppStore } from '../contexts/AppContext';
import { getProbeTileUrl, watchTileAvailability } from '../services/tileAvailability';
import { getTileUrlTemplate } from '../utils/tileUrl';

/** False while the tile server does not answer. Checked on focus, and when the theme or area changes. */
export function useTileAvailability(): boolean {
  const { config, httpAdapter } = useApp();
  const isFocused = useIsFocused();
  const template = getTileUrlTemplate(config, useMapTheme().styleRef);
  const lastCenter = useAppStore('settings', (settings) => settings.lastCenter);
  const tileUrl = useAppStore('location', ({ lastFix }) =>
    isFocused ? getProbeTileUrl(template, lastFix ?? lastCenter) : null,
  );
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    return tileUrl === null
      ? undefined
      : watchTileAvailability(httpAdapter, tileUrl, setIsAvailable);
  }, [httpAdapter, tileUrl]);

  return isAvailable;
}

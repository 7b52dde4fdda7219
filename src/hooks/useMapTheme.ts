import { useAppStore } from '../contexts/AppContext';
import { type MapTheme, mapThemes } from '../theme';

export function useMapTheme(): MapTheme {
  return useAppStore('settings', (settings) => mapThemes[settings.themeId]);
}

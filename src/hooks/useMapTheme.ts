import { useAppStore } from '../contexts/AppContext';
import { useAppColorScheme } from '../contexts/ColorSchemeContext';
import { type MapTheme, resolveMapTheme } from '../theme';

export function useMapTheme(): MapTheme {
  const themeId = useAppStore('settings', (settings) => settings.themeId);
  return resolveMapTheme(themeId, useAppColorScheme());
}

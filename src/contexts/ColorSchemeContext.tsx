import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
} from 'react';
import { useColorScheme } from 'react-native';

import { useApp, useAppStore } from './AppContext';
import { type Palette, palettes } from '../theme';
import type { ColorScheme } from '../types/settings';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Resolves the appearance setting against the system's color scheme. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  const { operatingSystem } = useApp();
  const appearance = useAppStore('settings', (settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const overriddenScheme = appearance === 'system' ? null : appearance;

  useEffect(() => {
    operatingSystem.overrideColorScheme(overriddenScheme);
  }, [operatingSystem, overriddenScheme]);

  return (
    <ColorSchemeContext value={overriddenScheme ?? systemScheme}>{children}</ColorSchemeContext>
  );
}

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useAppColorScheme()];
}

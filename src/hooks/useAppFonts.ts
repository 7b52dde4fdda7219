import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useApp } from '../contexts/AppContext';
import { fontFamilies } from '../theme';

// Each weight is imported by its own path, because the package's index bundles all of them.
const FONT_ASSETS = {
  [fontFamilies.regular]: SourceSans3_400Regular,
  [fontFamilies.semibold]: SourceSans3_600SemiBold,
  [fontFamilies.bold]: SourceSans3_700Bold,
};

/** True once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const { logger } = useApp();
  const [isLoaded, error] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (error) logger.logError('Failed to load the bundled fonts', error);
  }, [error, logger]);

  return isLoaded || error !== null;
}

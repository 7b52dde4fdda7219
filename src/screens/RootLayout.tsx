import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { RepairResultDialog } from '../components/app/RepairResultDialog';
import { SplashView } from '../components/app/SplashView';
import { StartupFailure } from '../components/app/StartupFailure';
import { useAppStore } from '../contexts/AppContext';
import { useAppColorScheme, usePalette } from '../contexts/ColorSchemeContext';
import { CompactLayoutProvider } from '../contexts/CompactLayoutContext';
import { LockWarningProvider } from '../contexts/LockWarningContext';
import { useAppFonts } from '../hooks/useAppFonts';
import { motionDurationMs } from '../theme';

export function RootLayout(): ReactElement {
  const colorScheme = useAppColorScheme();
  const startupStatus = useAppStore('startup', (state) => state.status);
  const isLoading = !useAppFonts() || startupStatus === 'starting';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <SplashView />;
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {startupStatus !== 'ready' ? (
        <StartupFailure status={startupStatus} />
      ) : (
        <CompactLayoutProvider>
          <LockWarningProvider>
            <RootStack />
          </LockWarningProvider>
          <RepairResultDialog />
        </CompactLayoutProvider>
      )}
    </>
  );
}

function RootStack(): ReactElement {
  const { background } = usePalette();
  const baseTheme = useAppColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack
        screenOptions={{
          headerShown: false,
          animationDuration: motionDurationMs.medium,
        }}
      >
        <Stack.Screen name="(tabs)" />
        {/* An edge swipe would conflict with panning the map. */}
        <Stack.Screen name="navigation" options={{ animation: 'fade', gestureEnabled: false }} />
        {/* Under an opaque modal, Android destroys the map and creates it again. */}
        <Stack.Screen
          name="search"
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen
          name="pin"
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
        {/* Not a native modal: on iOS, Terms and Privacy would be pushed underneath it. */}
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ThemeProvider>
  );
}

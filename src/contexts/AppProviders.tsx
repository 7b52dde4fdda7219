import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, type AppContextValue } from './AppContext';
import { ColorSchemeProvider } from './ColorSchemeContext';

interface AppProvidersProps {
  app: AppContextValue;
  children: ReactNode;
}

export function AppProviders({ app, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <ColorSchemeProvider>{children}</ColorSchemeProvider>
      </AppContext>
    </GestureHandlerRootView>
  );
}
